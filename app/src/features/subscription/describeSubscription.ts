import type { Entitlement } from '@self-care/domain/api/billing';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatTime } from '../../clockTime';

const NOTICE_DAYS = 2;

/** Such as "tomorrow at 09:30", from two calendar days before a trial ends. Otherwise null. */
export function whenTrialEnds(
  { status, until }: Entitlement,
  now: Date,
  uses24HourClock: boolean,
): string | null {
  if (status !== 'trial' || until === null) return null;
  const end = new Date(until);
  const daysLeft = differenceInCalendarDays(end, now);
  if (end <= now || daysLeft > NOTICE_DAYS) return null;

  const day = ['today', 'tomorrow'][daysLeft] ?? `on ${format(end, 'EEEE')}`;
  return `${day} at ${formatTime(format(end, 'HH:mm'), uses24HourClock)}`;
}
