// A month is written as "2027-01".

import { localDateOf } from '@self-care/domain/localTime';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { formatDay } from '../../dates';

export function monthOf(localDate: string): string {
  return localDate.slice(0, 7);
}

export function daysOf(month: string): { from: string; to: string } {
  const from = `${month}-01`;
  return { from, to: localDateOf(lastDayOfMonth(parseISO(from))) };
}

export function nameMonth(month: string): string {
  return formatDay(`${month}-01`, 'MMMM yyyy');
}
