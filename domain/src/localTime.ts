import { format } from 'date-fns/format';
import { z } from 'zod';

/** Always with milliseconds and in UTC, so that instants sort as text. */
export const instant = z.iso.datetime({ precision: 3 });
export const localDate = z.iso.date();
export const localTime = z.iso.time({ precision: -1 });

/** What the member's calendar and clock showed. It never moves when the phone changes zone. */
export type LocalStamp = { localDate: string; localTime: string };

export function localDateOf(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function localStampOf(date: Date): LocalStamp {
  return { localDate: localDateOf(date), localTime: format(date, 'HH:mm') };
}
