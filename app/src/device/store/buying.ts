import {
  fetchProducts,
  initConnection,
  isEligibleForIntroOfferIOS,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from 'expo-iap';
import { MemberError } from '../../memberError';
import { readAppleOffer, readGoogleOffer, type StoreOffer } from './offers';

function notOnSale(): never {
  throw new MemberError('The store isn’t offering the subscription right now. Please try later.');
}

export async function findOffer(productId: string): Promise<StoreOffer> {
  await initConnection();
  const [product] = (await fetchProducts({ skus: [productId], type: 'subs' })) ?? [];
  if (product?.type !== 'subs') return notOnSale();
  if (product.platform === 'android') return readGoogleOffer(product) ?? notOnSale();

  const groupId = product.subscriptionGroupIdIOS;
  return readAppleOffer(product, groupId ? await isEligibleForIntroOfferIOS(groupId) : false);
}

/** Shows the store's sheet. Cancelling is among the errors that it rejects with. */
export async function buy(sku: string, purchaseId: string): Promise<Purchase> {
  const { offerToken } = await findOffer(sku);
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  const request = {
    apple: { sku, appAccountToken: purchaseId },
    google: { skus: [sku], subscriptionOffers, obfuscatedAccountId: purchaseId },
  };

  let listeners: { remove(): void }[] = [];
  const outcome = new Promise<Purchase>((resolve, reject) => {
    listeners = [purchaseUpdatedListener(resolve), purchaseErrorListener(reject)];
    requestPurchase({ type: 'subs', request }).then((result) => {
      // iOS sends no event for a transaction that it has announced before, and only returns it.
      const [purchase] = [result].flat();
      if (purchase) resolve(purchase);
    }, reject);
  });
  return outcome.finally(() => listeners.forEach((listener) => listener.remove()));
}
