import { localDateOf } from '@self-care/domain/localTime';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export function shiftDay(localDate: string, days: number): string {
  return localDateOf(addDays(parseISO(localDate), days));
}

/** The Monday on or before a day. */
export function weekStartOf(localDate: string): string {
  return localDateOf(startOfISOWeek(parseISO(localDate)));
}

export function daysBetween(earlier: string, later: string): number {
  return differenceInCalendarDays(parseISO(later), parseISO(earlier));
}

/** Takes a date-fns pattern. `parseISO` reads a bare date as local, so no zone can move the day. */
export function formatDay(localDate: string, pattern: string): string {
  return format(parseISO(localDate), pattern);
}

export function describeDay(localDate: string, today: string): string {
  if (localDate === today) return 'Today';
  if (localDate === shiftDay(today, -1)) return 'Yesterday';
  const isThisYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatDay(localDate, isThisYear ? 'EEEE d MMMM' : 'd MMMM yyyy');
}
