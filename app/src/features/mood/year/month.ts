// A month is written as "2027-01", and a year as "2027".

import { localDateOf } from '@self-care/domain/localTime';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { formatDay } from '../../../dates';

function numbered(prefix: string, count: number): string[] {
  return Array.from({ length: count }, (_, n) => `${prefix}-${String(n + 1).padStart(2, '0')}`);
}

export function yearOf(localDate: string): string {
  return localDate.slice(0, 4);
}

export function monthOf(localDate: string): string {
  return localDate.slice(0, 7);
}

export function eachMonthOf(year: string): string[] {
  return numbered(year, 12);
}

export function eachDayOf(month: string): string[] {
  return numbered(month, getDaysInMonth(parseISO(month)));
}

export function daysOf(month: string): { from: string; to: string } {
  const from = `${month}-01`;
  return { from, to: localDateOf(lastDayOfMonth(parseISO(from))) };
}

export function nameMonth(month: string, pattern = 'MMMM yyyy'): string {
  return formatDay(`${month}-01`, pattern);
}
