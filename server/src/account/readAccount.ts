import type { Account } from '@self-care/domain/api/account';
import { readEntitlement } from '../billing/entitlementQueries.ts';
import type { Services } from '../services.ts';
import { readEmail } from './accountQueries.ts';

export type AccountServices = Pick<Services, 'db' | 'guideProvider' | 'now'>;

export async function readAccount(
  { db, guideProvider, now }: AccountServices,
  userId: string,
): Promise<Account> {
  return {
    email: await readEmail(db, userId),
    entitlement: await readEntitlement(db, userId, now()),
    guideProvider,
  };
}
