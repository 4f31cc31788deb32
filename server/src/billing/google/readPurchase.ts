import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';
import type { Subscription } from '../store.ts';

export type Purchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

/** One that is cancelled runs to the end of what was paid for. */
const STATES_WITH_ACCESS = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
const STATES_NEVER_PAID = ['PENDING', 'PENDING_PURCHASE_CANCELED'];

/** Google passes on whatever text the phone gave it. */
const purchaseIdIfAny = z.uuid().optional().catch(undefined);

function purchaseIdOf({ externalAccountIdentifiers, outOfAppPurchaseContext }: Purchase) {
  return purchaseIdIfAny.parse(
    externalAccountIdentifiers?.obfuscatedExternalAccountId ??
      outOfAppPurchaseContext?.expiredExternalAccountIdentifiers?.obfuscatedExternalAccountId,
  );
}

/** Gives null unless this is a completed purchase of our product. */
export function readPurchase(
  token: string,
  purchase: Purchase,
  productId: string,
  now: Date,
): Subscription | null {
  const state = purchase.subscriptionState?.replace('SUBSCRIPTION_STATE_', '') ?? '';
  // A plan that is due to take over later is listed too, with no expiry yet.
  const item = purchase.lineItems?.find((line) => line.productId === productId && line.expiryTime);
  if (!item?.expiryTime || STATES_NEVER_PAID.includes(state)) return null;

  const expiry = new Date(item.expiryTime);
  const hasAccess = STATES_WITH_ACCESS.includes(state);
  const { linkedPurchaseToken, outOfAppPurchaseContext, acknowledgementState } = purchase;
  return {
    id: token,
    isSandbox: Boolean(purchase.testPurchase),
    status: item.offerPhase?.freeTrial ? 'trial' : 'active',
    until: hasAccess || expiry < now ? expiry : now,
    purchaseId: purchaseIdOf(purchase),
    replaces: linkedPurchaseToken ?? outOfAppPurchaseContext?.expiredPurchaseToken ?? undefined,
    awaitsConfirming: hasAccess && acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
