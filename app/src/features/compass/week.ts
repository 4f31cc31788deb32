import { formatDay, weekStartOf } from '../../dates';

/** The last week can be ahead of today's, after a flight east over the date line. */
export function isCheckInDue(lastWeekStart: string | null, today: string): boolean {
  return lastWeekStart === null || lastWeekStart < weekStartOf(today);
}

export function describeWeek(weekStart: string, today: string): string {
  if (weekStart === weekStartOf(today)) return 'This week';
  const isThisYear = weekStart.slice(0, 4) === today.slice(0, 4);
  return `Week of ${formatDay(weekStart, isThisYear ? 'd MMMM' : 'd MMMM yyyy')}`;
}
