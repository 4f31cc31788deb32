import { localDate, localTime } from '../localTime.ts';

// These work on numbers alone. A Date would move a time that the phone's own zone once skipped.

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function isPlausibleYear(year: number): boolean {
  return year >= 1600 && year < 3000;
}

/** YYYY-MM-DD, or null if there is no such day. January is 1. */
export function calendarDate(year: number, month: number, day: number): string | null {
  if (!isPlausibleYear(year)) return null;
  return localDate.safeParse(`${year}-${twoDigits(month)}-${twoDigits(day)}`).data ?? null;
}

/** HH:mm, or null if there is no such time. */
export function clockTime(hour: number, minute: number): string | null {
  return localTime.safeParse(`${twoDigits(hour)}:${twoDigits(minute)}`).data ?? null;
}
