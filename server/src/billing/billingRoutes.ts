import { account } from '@self-care/domain/api/account';
import { receipt } from '@self-care/domain/api/billing';
import { readUser } from '../account/accountQueries.ts';
import { type AccountServices, readAccount } from '../account/readAccount.ts';
import { bearerTokenOf, type SignedInApp } from '../auth/requireSession.ts';
import type { App } from '../http/createApp.ts';
import { perMinute } from '../http/rateLimits.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { refreshSubscription } from './followStores.ts';
import { recordFinding } from './recordFinding.ts';

const NOT_CONFIRMED =
  'The store hasn’t confirmed this purchase. If a payment is pending, access starts once it clears.';
const NOT_YOURS =
  'This subscription belongs to another Self Care account. Sign in to that account to use it.';
const NO_ANSWER = 'We couldn’t reach the store. Your purchase is safe. Try Restore in a moment.';

type BillingServices = AccountServices & Pick<Services, 'stores' | 'rateLimits'>;

function storeIsDown(cause: unknown): never {
  throw new Refusal('unavailable', NO_ANSWER, { cause });
}

export function addPurchaseRoutes(app: SignedInApp, services: BillingServices): void {
  const { db, stores, now, rateLimits } = services;
  const schema = { body: receipt, response: { 200: account } };
  const config = { rateLimit: perMinute(rateLimits.strict) };

  app.post('/billing/purchases', { schema, config }, async ({ member, body: { store, token } }) => {
    const buyer = await readUser(db, member.id);
    const checkedAt = now();
    const subscription = await stores[store].verify(token, buyer.purchaseId).catch(storeIsDown);
    if (!subscription) throw new Refusal('purchaseRefused', NOT_CONFIRMED);

    const owner = await recordFinding(db, { ...subscription, store, checkedAt }, buyer);
    if (owner?.id !== member.id) throw new Refusal('purchaseRefused', NOT_YOURS);
    return readAccount(services, member.id);
  });
}

/** A store sends a notification again until it gets a 2xx, so that comes only once it is stored. */
export function addNotificationRoutes(app: App, services: BillingServices): void {
  for (const store of receipt.shape.store.options) {
    app.post(`/billing/${store}/notifications`, async (request, reply) => {
      const notification = { body: request.body, bearerToken: bearerTokenOf(request) };
      const key = await services.stores[store].readNotification(notification).catch(storeIsDown);
      if (key === 'forged') throw new Refusal('notificationRefused', 'The store didn’t sign this.');

      if (key !== 'irrelevant') await refreshSubscription(services, store, key).catch(storeIsDown);
      return reply.status(204).send();
    });
  }
}
