import type { Account } from '@self-care/domain/api/account';
import type { Receipt } from '@self-care/domain/api/billing';
import { fetchAccount, submitReceipt } from '../../api/accountApi';
import { phoneState } from '../../db/phoneState';
import type { Clock } from '../../device/clock';
import type { OpenedMember } from '../../member';
import type { CachedAccount } from './access';

export const cachedAccount = phoneState<CachedAccount>('account');
export const hasDeclinedPaywall = phoneState<boolean>('hasDeclinedPaywall');

export async function refreshAccount({ db, api }: OpenedMember, clock: Clock): Promise<Account> {
  const before = await cachedAccount.read(db);
  const account = await fetchAccount(api);

  await db.transaction(async (tx) => {
    // The store's sheet closing starts a refresh, whose slow answer must not undo the purchase.
    const isOvertaken = (await cachedAccount.read(tx))?.checkedAt !== before?.checkedAt;
    if (isOvertaken) return;
    await cachedAccount.write(tx, { ...account, checkedAt: clock.now().toISOString() });
  }, 'background');
  return account;
}

export async function deliverReceipt(
  { db, api }: OpenedMember,
  clock: Clock,
  receipt: Receipt,
): Promise<void> {
  const account = await submitReceipt(api, receipt);
  const cached = { ...account, checkedAt: clock.now().toISOString() };
  await db.transaction((tx) => cachedAccount.write(tx, cached), 'background');
}
