import type { Entitlement } from '@self-care/domain/api/billing';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatTime } from '../../clockTime';
import { accessOf, type CachedAccount } from './access';

const NOTICE_DAYS = 2;

/** It never says "renews", since only the store knows whether the member has cancelled. */
export function describeSubscription(
  account: CachedAccount,
  now: Date,
): { title: string; detail: string } {
  const { status, until } = account.entitlement;
  if (status === 'none' || status === 'expired') {
    const title = status === 'none' ? 'No subscription' : 'Subscription ended';
    return { title, detail: 'All that you saved is still yours to read.' };
  }

  const title = status === 'trial' ? 'Free trial' : 'Subscribed';
  if (until === null || new Date(until) <= now || accessOf(account, now) === 'unconfirmed') {
    return { title, detail: 'We’ll check this when the app next connects.' };
  }
  const day = format(new Date(until), 'd MMMM yyyy');
  return { title, detail: status === 'trial' ? `Ends on ${day}.` : `Runs to ${day}.` };
}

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
