import { account } from '@self-care/domain/api/account';
import { receipt } from '@self-care/domain/api/billing';
import { type AccountServices, readAccount } from '../account/readAccount.ts';
import type { SignedInApp } from '../auth/requireSession.ts';
import type { Services } from '../services.ts';
import { saveEntitlement } from './entitlementQueries.ts';

type BillingServices = AccountServices & Pick<Services, 'receipts'>;

export function addBillingRoutes(app: SignedInApp, services: BillingServices): void {
  const { db, receipts } = services;
  const schema = { body: receipt, response: { 200: account } };

  app.post('/billing/purchases', { schema }, async ({ member, body }) => {
    const subscription = await receipts.verify(body, member.id);
    await saveEntitlement(db, member.id, subscription);
    return readAccount(services, member.id);
  });
}
