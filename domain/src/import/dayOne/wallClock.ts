import { addMinutes } from 'date-fns/addMinutes';
import { parseISO } from 'date-fns/parseISO';
import { calendarDate, clockTime, isPlausibleYear } from '../calendar.ts';

type WallClock = { date: string; time: string };

const TIMESTAMP = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?(Z|[+-]\d\d(?::?\d\d)?)?$/;
/** How phones name a zone that is only an offset: "GMT+0530", "GMT-05:00" or "GMT+2". */
const FIXED_ZONE = /^(?:GMT|UTC)([+-])(\d\d?):?(\d\d)?$/;
/** Formatted text is read back, since Hermes gets `formatToParts` wrong on iOS. */
const BRITISH_FORMAT = /^(\d+)\/(\d+)\/(\d+)\D+(\d+):(\d+)$/;

// Making a formatter costs far more than using one, and a journal has few zones.
const formatters = new Map<string, Intl.DateTimeFormat | null>();

/** Day One writes UTC, so a timestamp that lost its "Z" is never read in the phone's zone. */
export function readInstant(timestamp: string): Date | null {
  const match = TIMESTAMP.exec(timestamp);
  if (!match) return null;
  const [, offset] = match;
  const instant = parseISO(offset ? timestamp : `${timestamp}Z`);
  return isPlausibleYear(instant.getUTCFullYear()) ? instant : null;
}

/** What calendar and clock showed in a zone at that instant, or null if the zone is unknown. */
export function wallClockIn(zone: string, instant: Date): WallClock | null {
  const [, sign, hours, minutes = 0] = FIXED_ZONE.exec(zone) ?? [];
  if (sign) {
    const offset = Number(hours) * 60 + Number(minutes);
    return wallClockInUtc(addMinutes(instant, sign === '+' ? offset : -offset));
  }

  const shown = formatterFor(zone)?.format(instant) ?? '';
  const [, day, month, year, hour, minute] = BRITISH_FORMAT.exec(shown) ?? [];
  const date = calendarDate(Number(year), Number(month), Number(day));
  const time = clockTime(Number(hour), Number(minute));
  return date !== null && time !== null ? { date, time } : null;
}

export function wallClockInUtc(instant: Date): WallClock {
  const timestamp = instant.toISOString();
  return { date: timestamp.slice(0, 10), time: timestamp.slice(11, 16) };
}

function formatterFor(zone: string): Intl.DateTimeFormat | null {
  if (!formatters.has(zone)) formatters.set(zone, createFormatter(zone));
  return formatters.get(zone) ?? null;
}

function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  } catch {
    return null;
  }
}
