import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { createAppleStore } from '../../../server/src/billing/apple/appleStore.ts';
import { createCertificateChain } from './certificateChain.ts';
import { type Answer, type Call, startLoopback } from './startLoopback.ts';

const APP = {
  bundleId: 'com.example.selfcare',
  appId: 1234,
  productId: 'monthly',
  issuerId: 'issuer',
  keyId: 'KEY',
};
const SIGNED_DATE = Date.parse('2027-01-10T12:00Z');

const chain = await createCertificateChain();
const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

function aTransaction(changes: object) {
  const id = String(randomInt(1e14));
  return {
    originalTransactionId: id,
    transactionId: id,
    bundleId: APP.bundleId,
    productId: APP.productId,
    subscriptionGroupIdentifier: '1',
    type: 'Auto-Renewable Subscription',
    inAppOwnershipType: 'PURCHASED',
    environment: 'Production',
    quantity: 1,
    originalPurchaseDate: SIGNED_DATE,
    purchaseDate: SIGNED_DATE,
    signedDate: SIGNED_DATE,
    expiresDate: Date.parse('2027-02-10T12:00Z'),
    ...changes,
  };
}

async function signedParts({ status, transaction, renewal }) {
  const { originalTransactionId, productId, environment, signedDate } = transaction;
  const renewalInfo = { originalTransactionId, productId, environment, signedDate, ...renewal };
  return {
    status,
    signedTransactionInfo: await chain.sign(transaction),
    signedRenewalInfo: await chain.sign(renewalInfo),
  };
}

/** The body of a notification about a subscription as it stands now. */
async function notificationOf(subscription, notificationType: string, changes: object = {}) {
  const { bundleId, environment, signedDate } = subscription.transaction;
  const appAppleId = environment === 'Production' ? APP.appId : undefined;
  const data = {
    bundleId,
    environment,
    appAppleId,
    ...(await signedParts(subscription)),
    ...changes,
  };
  const payload = { notificationType, notificationUUID: randomUUID(), version: '2.0', signedDate };
  return { signedPayload: await chain.sign({ ...payload, data }) };
}

/** The App Store on loopback, with the real adapter pointed at it. Tests edit what `sell` gives. */
export async function startAppStore(now: () => Date, changes: object = {}) {
  const sold = new Map();

  function sell(transactionChanges: object) {
    const subscription = { status: 1, transaction: aTransaction(transactionChanges), renewal: {} };
    sold.set(subscription.transaction.originalTransactionId, subscription);
    return subscription;
  }

  async function answer({ method, path, headers, body }: Call): Promise<Answer> {
    const token = headers.authorization.replace('Bearer ', '');
    const checks = { issuer: APP.issuerId, audience: 'appstoreconnect-v1' };
    if (!(await jwtVerify(token, publicKey, checks).catch(() => null))) return [401];

    const [, environment, id] = /^\/(\w+)\/inApps\/v1\/\w+\/(\d+)/.exec(path);
    const subscription = sold.get(id);
    if (subscription?.transaction.environment !== environment) return [404, { errorCode: 4040010 }];

    if (method === 'PUT') {
      const isShared = subscription.transaction.inAppOwnershipType === 'FAMILY_SHARED';
      if (isShared) return [400, { errorCode: 4000185 }];
      subscription.transaction.appAccountToken = JSON.parse(body).appAccountToken;
      return [200];
    }
    const lastTransactions = [{ originalTransactionId: id, ...(await signedParts(subscription)) }];
    const data = [{ subscriptionGroupIdentifier: '1', lastTransactions }];
    return [200, { environment, bundleId: APP.bundleId, appAppleId: APP.appId, data }];
  }

  const loopback = await startLoopback(answer);
  const store = createAppleStore(
    { ...APP, privateKey, roots: [chain.root], onlineChecks: false, now, ...changes },
    { production: `${loopback.url}/Production`, sandbox: `${loopback.url}/Sandbox` },
  );
  return { loopback, store, sell, sign: chain.sign, notificationOf };
}
