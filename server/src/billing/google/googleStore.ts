import { androidpublisher, auth } from '@googleapis/androidpublisher';
import type { Store, Subscription } from '../store.ts';
import { createPushReader, type PushOptions } from './pushReader.ts';
import { type Purchase, readPurchase } from './readPurchase.ts';

const GOOGLE_URLS = {
  api: 'https://androidpublisher.googleapis.com/',
  keys: 'https://www.googleapis.com/oauth2/v3/certs',
};
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIMEOUT_MS = 10_000;

/** For a token that is made up, another app's, or more than 60 days past its expiry. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
/** A token goes into a URL's path, where `..` or a broken character must not. */
const TOKEN_SHAPE = /^\w[!-~]{0,2000}$/;

type Credentials = InstanceType<typeof auth.OAuth2>;
type Options = PushOptions & { productId: string; credentials: Credentials };

export function credentialsOf(serviceAccount: { email: string; key: string }): Credentials {
  // The API client's timeout does not cover this one's request for an access token.
  const transporterOptions = { timeout: TIMEOUT_MS };
  return new auth.JWT({ ...serviceAccount, scopes: [SCOPE], transporterOptions });
}

function nullIfUnknown(error: Error & { status?: number }): null {
  if (error.status && UNKNOWN_TOKEN_STATUSES.includes(error.status)) return null;
  throw error;
}

export function createGoogleStore(options: Options, urls = GOOGLE_URLS): Store {
  const { packageName, productId, credentials, now } = options;
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: credentials,
    rootUrl: urls.api,
    timeout: TIMEOUT_MS,
  });

  async function fetchPurchase(token: string): Promise<Purchase | null> {
    if (!TOKEN_SHAPE.test(token)) return null;

    // Google refuses our own key with a 400 too, which must not pass for an unknown purchase.
    await credentials.getAccessToken();
    const response = await purchases.subscriptionsv2
      .get({ packageName, token })
      .catch(nullIfUnknown);
    return response?.data ?? null;
  }

  async function verify(token: string): Promise<Subscription | null> {
    const purchase = await fetchPurchase(token);
    return purchase && readPurchase(token, purchase, productId, now());
  }

  return {
    verify,
    readNotification: createPushReader(options, urls.keys),
    lookUp: ({ id }) => verify(id),

    /** Google refunds a purchase that nobody acknowledges within three days. */
    async confirm({ id: token }, obfuscatedAccountId) {
      const purchase = await fetchPurchase(token);
      if (!purchase || !readPurchase(token, purchase, productId, now())?.awaitsConfirming) return;

      // Only a purchase made in the Play Store itself can be given an account this late.
      const account = { externalAccountIds: { obfuscatedAccountId } };
      await purchases.subscriptions.acknowledge({
        packageName,
        subscriptionId: productId,
        token,
        requestBody: purchase.outOfAppPurchaseContext ? account : {},
      });
    },
  };
}
