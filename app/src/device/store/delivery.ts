import type { Receipt } from '@self-care/domain/api/billing';
import {
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  getTransactionJwsIOS,
  initConnection,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

/** Sends a receipt to our server. The store is told that it was delivered only after that. */
export type Deliver = (receipt: Receipt) => Promise<void>;

/** The paywall and the standing listener both hear of one purchase, and share one delivery. */
const underWay = new Map<string, Promise<void>>();

function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

async function deliverThenFinish(purchase: Purchase, deliver: Deliver): Promise<void> {
  const token = purchase.purchaseToken;
  if (!token) throw new Error('The store gave a purchase without its token.');
  await deliver({ store: Platform.OS === 'ios' ? 'apple' : 'google', token });
  if (isAcknowledged(purchase)) return;
  // The member already has what they paid for, and an unfinished purchase comes round again.
  await finishTransaction({ purchase }).catch(() => undefined);
}

export function handOver(purchase: Purchase, deliver: Deliver): Promise<void> {
  if (purchase.purchaseState === 'pending') return Promise.resolve();
  const delivery =
    underWay.get(purchase.id) ??
    deliverThenFinish(purchase, deliver).finally(() => underWay.delete(purchase.id));
  underWay.set(purchase.id, delivery);
  return delivery;
}

/** Side by side, so that one which the server refuses holds back no other. */
export async function handOverAll(purchases: Purchase[], deliver: Deliver): Promise<void> {
  await Promise.all(purchases.map((purchase) => handOver(purchase, deliver)));
}

/**
 * Some releases of the library list an unfinished transaction by its bare id, which our server
 * refuses. The product's latest signed one leads it to the same subscription.
 */
async function withSignedToken(purchase: Purchase): Promise<Purchase> {
  return { ...purchase, purchaseToken: await getTransactionJwsIOS(purchase.productId) };
}

export async function findUnfinished(): Promise<Purchase[]> {
  await initConnection();
  if (Platform.OS === 'ios') {
    const unfinished = await getPendingTransactionsIOS();
    return Promise.all(unfinished.map(withSignedToken));
  }
  const owned = await getAvailablePurchases();
  return owned.filter((purchase) => !isAcknowledged(purchase));
}
