import { localDateOf } from '@self-care/domain/localTime';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { formatDay } from '../../dates';

/** The Monday on or before a day. */
export function weekStartOf(localDate: string): string {
  return localDateOf(startOfISOWeek(parseISO(localDate)));
}

/** The last week can be ahead of today's, after a flight east over the date line. */
export function isCheckInDue(lastWeekStart: string | null, today: string): boolean {
  return lastWeekStart === null || lastWeekStart < weekStartOf(today);
}

export function describeWeek(weekStart: string, today: string): string {
  if (weekStart === weekStartOf(today)) return 'This week';
  const isThisYear = weekStart.slice(0, 4) === today.slice(0, 4);
  return `Week of ${formatDay(weekStart, isThisYear ? 'd MMMM' : 'd MMMM yyyy')}`;
}
