import type { Account } from '@self-care/domain/api/account';
import { fetchAccount } from '../../api/accountApi';
import type { Database } from '../../db/database';
import { phoneState } from '../../db/phoneState';
import type { Clock } from '../../device/clock';
import type { OpenedMember } from '../../member';
import type { CachedAccount } from './access';

export const cachedAccount = phoneState<CachedAccount>('account');
export const hasDeclinedPaywall = phoneState<boolean>('hasDeclinedPaywall');

export function cacheAccount(db: Database, account: Account, now: Date): Promise<void> {
  const cached = { ...account, checkedAt: now.toISOString() };
  return db.transaction((tx) => cachedAccount.write(tx, cached), 'background');
}

export async function refreshAccount({ db, api }: OpenedMember, clock: Clock): Promise<void> {
  const account = await fetchAccount(api);
  await cacheAccount(db, account, clock.now());
}
