import { type Entitlement, isEntitled } from '@self-care/domain/api/billing';
import { Refusal } from '../http/refusal.ts';

/** `feature` begins the refusal's sentence. */
export function requireEntitlement(entitlement: Entitlement, feature: string): void {
  if (isEntitled(entitlement)) return;

  const message = `${feature} needs a trial or a subscription. Help is always free.`;
  throw new Refusal('subscriptionNeeded', message);
}
