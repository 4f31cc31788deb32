import { isEntitled } from '@self-care/domain/api/billing';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { readEntitlement } from './entitlementQueries.ts';

/** `feature` begins the refusal's sentence. */
export async function requireEntitlement(
  { db, now }: Pick<Services, 'db' | 'now'>,
  userId: string,
  feature: string,
): Promise<void> {
  if (isEntitled(await readEntitlement(db, userId, now()))) return;

  const message = `${feature} needs a trial or a subscription. Help is always free.`;
  throw new Refusal('subscriptionNeeded', message);
}
