import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';
import { MemberError } from '../memberError';
import { appState } from './appState';
import { errorCodeOf } from './errorCode';
import { buy, findOffer } from './store/buying';
import { type Deliver, findUnfinished, handOver, handOverAll } from './store/delivery';
import type { Offer } from './store/offers';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export type Billing = {
  loadOffer(): Promise<Offer>;
  /** `purchaseId` is the account's own, which the store repeats to our server. */
  purchase(deliver: Deliver, purchaseId: string): Promise<PurchaseOutcome>;
  restore(deliver: Deliver): Promise<void>;
  /** Opens the store's page, where the member can cancel. */
  manage(): Promise<void>;
  /** Delivers what completes later or was left unfinished: now, and at each return to the app. */
  watchPurchases(deliver: Deliver): () => void;
};

function blameStore(error: unknown): never {
  if (error instanceof MemberError) throw error;
  throw new MemberError(
    'The store couldn’t do that. Check your connection and your store account, then try again.',
  );
}

async function restore(deliver: Deliver): Promise<void> {
  await initConnection().catch(blameStore);
  await restorePurchases().catch(blameStore);
  await handOverAll(await getAvailablePurchases().catch(blameStore), deliver);
}

async function readRefusal(error: unknown, deliver: Deliver): Promise<PurchaseOutcome> {
  const code = errorCodeOf(error);
  if (code === ErrorCode.UserCancelled) return 'cancelled';
  if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'pending';
  if (code !== ErrorCode.AlreadyOwned) return blameStore(error);

  const [owned] = await getAvailablePurchases().catch(blameStore);
  return owned ? complete(owned, deliver) : blameStore(error);
}

async function complete(purchase: Purchase, deliver: Deliver): Promise<PurchaseOutcome> {
  await handOver(purchase, deliver);
  return purchase.purchaseState === 'pending' ? 'pending' : 'purchased';
}

function watchPurchases(deliver: Deliver): () => void {
  // What cannot be delivered stays unfinished with the store, and so is tried again.
  const tryLater = () => undefined;
  const catchUp = () =>
    findUnfinished()
      .then((unfinished) => handOverAll(unfinished, deliver))
      .catch(tryLater);

  const updates = purchaseUpdatedListener((purchase) =>
    handOver(purchase, deliver).catch(tryLater),
  );
  const stopWatchingApp = appState.onChange((state) => state === 'active' && catchUp());
  void catchUp();

  return () => {
    updates.remove();
    stopWatchingApp();
  };
}

export function createStoreBilling(productId: string): Billing {
  return {
    loadOffer: () => findOffer(productId).then(({ offer }) => offer, blameStore),
    purchase: (deliver, purchaseId) =>
      buy(productId, purchaseId).then(
        (purchase) => complete(purchase, deliver),
        (error) => readRefusal(error, deliver),
      ),
    restore,
    manage: () =>
      deepLinkToSubscriptions({
        skuAndroid: productId,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      }).catch(blameStore),
    watchPurchases,
  };
}
