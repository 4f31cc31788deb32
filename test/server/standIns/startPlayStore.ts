import { randomUUID } from 'node:crypto';
import { auth } from '@googleapis/androidpublisher';
import { createGoogleStore } from '../../../server/src/billing/google/googleStore.ts';
import { type Answer, type Call, startLoopback } from './startLoopback.ts';
import { createTokenIssuer } from './tokenIssuer.ts';

const packageName = 'com.example.selfcare';
const productId = 'monthly';
const PUSH = { pushAudience: 'self-care', pushAccount: 'push@example.com' };
const PURCHASES = `/androidpublisher/v3/applications/${packageName}/purchases`;

const issuer = await createTokenIssuer();

/** Google Play on loopback, with the real adapter pointed at it. Tests edit what `sell` gives. */
export async function startPlayStore(now: () => Date) {
  const sold = new Map();
  const acknowledgements: { token: string; body: object }[] = [];

  function sell(changes: object = {}) {
    const purchase = {
      token: `${randomUUID()}.AO-J1O_x`,
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      lineItems: [{ productId, expiryTime: '2027-02-10T12:00:00Z' }],
      ...changes,
    };
    sold.set(purchase.token, purchase);
    return purchase;
  }

  async function answer({ path, headers, body }: Call): Promise<Answer> {
    if (path === '/certs') return [200, issuer.keySet];
    if (headers.authorization !== 'Bearer test') return [401];

    const [, token] = /\/tokens\/([^:]*)/.exec(path);
    const purchase = sold.get(token);
    if (!purchase) return [400, { error: { code: 400, message: 'Invalid Value' } }];
    if (path === `${PURCHASES}/subscriptionsv2/tokens/${token}`) return [200, purchase];

    const product = `${PURCHASES}/subscriptions/${productId}`;
    if (path !== `${product}/tokens/${token}:acknowledge`) return [404];
    acknowledgements.push({ token, body: JSON.parse(body) });
    purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    delete purchase.outOfAppPurchaseContext;
    return [200, {}];
  }

  /** The headers and body with which Pub/Sub pushes a notification. */
  async function pushOf(notification: object, claims: object = {}, signer = issuer) {
    const token = await signer.sign({
      iss: 'https://accounts.google.com',
      aud: PUSH.pushAudience,
      email: PUSH.pushAccount,
      email_verified: true,
      exp: now().getTime() / 1000 + 3600,
      ...claims,
    });
    const data = Buffer.from(JSON.stringify({ packageName, ...notification })).toString('base64');
    const body = { message: { data, messageId: randomUUID() } };
    return { headers: { authorization: `Bearer ${token}` }, body };
  }

  const loopback = await startLoopback(answer);
  // A service account's credentials would call on Google's own fixed address for a token.
  const credentials = new auth.OAuth2({ endpoints: { oauth2TokenUrl: `${loopback.url}/token` } });
  credentials.setCredentials({ access_token: 'test' });

  const urls = { api: loopback.url, keys: `${loopback.url}/certs` };
  const store = createGoogleStore({ packageName, productId, ...PUSH, credentials, now }, urls);
  return { loopback, store, credentials, sell, pushOf, acknowledgements };
}
