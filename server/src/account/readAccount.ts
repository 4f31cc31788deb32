import type { Account } from '@self-care/domain/api/account';
import { readEntitlement } from '../billing/entitlementQueries.ts';
import type { Services } from '../services.ts';
import { readUser } from './accountQueries.ts';

export type AccountServices = Pick<Services, 'db' | 'guideProvider' | 'operator' | 'now'>;

export async function readAccount(
  { db, guideProvider, operator, now }: AccountServices,
  userId: string,
): Promise<Account> {
  const { email, purchaseId } = await readUser(db, userId);
  return {
    email,
    purchaseId,
    entitlement: await readEntitlement(db, userId, now()),
    guideProvider,
    operator,
  };
}
