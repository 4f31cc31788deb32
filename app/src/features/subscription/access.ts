import type { Account } from '@self-care/domain/api/account';
import { isEntitled } from '@self-care/domain/api/billing';

const TRUSTED_FOR_MS = 72 * 60 * 60_000;

export type CachedAccount = Account & { checkedAt: string };

/** `unconfirmed`: the subscription was live when the server last spoke, over 72 hours ago. */
export type Access = 'full' | 'unsubscribed' | 'unconfirmed';

export function accessOf(account: CachedAccount | null, now: Date): Access {
  if (account === null) return 'unconfirmed';
  if (!isEntitled(account.entitlement)) return 'unsubscribed';
  // `until` is not checked: the store may have renewed while this phone was offline.
  const sinceChecked = Math.abs(now.getTime() - Date.parse(account.checkedAt));
  return sinceChecked <= TRUSTED_FOR_MS ? 'full' : 'unconfirmed';
}
