import { subHours } from 'date-fns/subHours';
import { errorLine } from '../log.ts';
import type { Services } from '../services.ts';
import { recordFinding } from './recordFinding.ts';
import type { StoreName, SubscriptionKey } from './store.ts';
import { findHeldSubscription, listLapsedUnheard } from './subscriptionQueries.ts';

/** As far back as a restored backup can reach. */
const RECHECK_HOURS = 30 * 24;

type StoreServices = Pick<Services, 'db' | 'stores' | 'now'>;

export async function refreshSubscription(
  { db, stores, now }: StoreServices,
  store: StoreName,
  key: SubscriptionKey,
): Promise<void> {
  const checkedAt = now();
  const subscription = await stores[store].lookUp(key);
  if (subscription) await recordFinding(db, { ...subscription, store, checkedAt });
}

/** Finds renewals whose notification went missing, or was undone by a database restore. */
export async function recheckLapsed(
  services: StoreServices & Pick<Services, 'log'>,
): Promise<void> {
  const { db, now, log } = services;
  const lapsed = await listLapsedUnheard(db, subHours(now(), RECHECK_HOURS), now());

  for (const { store, ...key } of lapsed) {
    try {
      await refreshSubscription(services, store, key);
    } catch (error) {
      // The next run tries it again, and it must not hold up the others.
      log(errorLine('job recheckLapsed', error));
    }
  }
}

export async function confirmPurchase(
  { db, stores }: StoreServices,
  { store, id }: GraphileWorker.Tasks['confirmPurchase'],
): Promise<void> {
  const held = await findHeldSubscription(db, store, id);
  if (held) await stores[store].confirm(held, held.purchaseId);
}
