import { formatDay, shiftDay } from '../../dates';
import { monthOf, yearOf } from '../mood/year/month';

/** Local dates. Both ends are in it. */
export type DayRange = { from: string; to: string };

export function lastDays(dayCount: number, today: string): DayRange {
  return { from: shiftDay(today, 1 - dayCount), to: today };
}

export function isWithin({ from, to }: DayRange, localDate: string): boolean {
  return localDate >= from && localDate <= to;
}

/** An end that is moved past the other takes it along, so a range is never back to front. */
export function withEnd(range: DayRange, end: keyof DayRange, localDate: string): DayRange {
  const moved = { ...range, [end]: localDate };
  return moved.from <= moved.to ? moved : { from: localDate, to: localDate };
}

export function nameRange({ from, to }: DayRange): string {
  const last = formatDay(to, 'd MMMM yyyy');
  if (from === to) return last;
  if (monthOf(from) === monthOf(to)) return `${formatDay(from, 'd')} to ${last}`;
  if (yearOf(from) === yearOf(to)) return `${formatDay(from, 'd MMMM')} to ${last}`;
  return `${formatDay(from, 'd MMM yyyy')} to ${formatDay(to, 'd MMM yyyy')}`;
}
