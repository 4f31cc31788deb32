import { beforeEach, describe, expect, test } from 'vitest';
import { buildTestServer } from '../../../../test/server/buildTestServer.ts';
import { openTestDatabase } from '../../../../test/server/openTestDatabase.ts';
import { startPlayStore } from '../../../../test/server/standIns/startPlayStore.ts';
import { createTokenIssuer } from '../../../../test/server/standIns/tokenIssuer.ts';
import { workThroughJobs } from '../../../../test/server/workThroughJobs.ts';
import { credentialsOf } from './googleStore.ts';

const db = await openTestDatabase();
const FEBRUARY = '2027-02-10T12:00:00.000Z';
const MARCH = '2027-03-10T12:00:00.000Z';
let play;
let server;
let member;
let purchase;

beforeEach(async () => {
  play = await startPlayStore(() => server.services.now());
  server = await buildTestServer({ db, stores: { google: play.store } });
  member = await server.signIn();
  const obfuscatedExternalAccountId = (await member.account()).purchaseId;
  purchase = play.sell({ externalAccountIdentifiers: { obfuscatedExternalAccountId } });
});

async function sendReceipt({ token } = purchase, sender = member) {
  return (await sender.buy(token, 'google')).json();
}

function about({ token }) {
  return {
    subscriptionNotification: { version: '1.0', notificationType: 4, purchaseToken: token },
  };
}

async function deliver(push) {
  const url = '/billing/google/notifications';
  return (await server.app.inject({ method: 'POST', url, ...push })).statusCode;
}

async function notify(notification = about(purchase), claims = {}, signer = undefined) {
  return deliver(await play.pushOf(notification, claims, signer));
}

async function entitlementOf(someone = member) {
  return (await someone.account()).entitlement;
}

test('asking for our own access token has a time limit', () => {
  const { transporter } = credentialsOf({ email: 'play@example.com', key: 'unused' });

  expect(transporter.defaults.timeout).toBe(10_000);
});

describe('a receipt', () => {
  test('gives access to its end', async () => {
    expect((await sendReceipt()).entitlement).toEqual({ status: 'active', until: FEBRUARY });
  });

  test('in its free phase is a trial', async () => {
    purchase.lineItems[0].offerPhase = { freeTrial: {} };

    expect((await sendReceipt()).entitlement.status).toBe('trial');
  });

  test.each([
    ['CANCELED', 'active'],
    ['IN_GRACE_PERIOD', 'active'],
    ['ON_HOLD', 'expired'],
    ['PAUSED', 'expired'],
    ['EXPIRED', 'expired'],
    ['PENDING', 'none'],
    ['PENDING_PURCHASE_CANCELED', 'none'],
  ])('in the state %s leaves the member %s', async (state, status) => {
    purchase.subscriptionState = `SUBSCRIPTION_STATE_${state}`;

    await sendReceipt();

    expect((await entitlementOf()).status).toBe(status);
  });

  test.each(['made-up', '..', 'a/../b', '\ud83d'])(
    'with the token %j is refused',
    async (token) => {
      expect((await sendReceipt({ token })).code).toBe('purchaseRefused');
    },
  );

  test.each([
    ['another app’s', 400],
    ['long expired', 410],
  ])('that Google calls %s is refused', async (_what, status) => {
    play.loopback.failsWith = [status, { error: { code: status } }];

    expect((await sendReceipt()).code).toBe('purchaseRefused');
  });

  test('for another product is refused', async () => {
    purchase.lineItems[0].productId = 'stickers';

    expect((await sendReceipt()).code).toBe('purchaseRefused');
  });

  test('of another member’s is refused', async () => {
    const stranger = await server.signIn();

    expect((await sendReceipt(purchase, stranger)).code).toBe('purchaseRefused');
    expect((await entitlementOf(stranger)).status).toBe('none');
  });

  test('that names no account of ours serves only the first to send it', async () => {
    purchase.externalAccountIdentifiers.obfuscatedExternalAccountId = 'not an id';

    expect((await sendReceipt()).entitlement.status).toBe('active');
    expect((await sendReceipt(purchase, await server.signIn())).code).toBe('purchaseRefused');
  });

  test('is not blamed when our service account lacks permission', async () => {
    play.loopback.failsWith = [401, { error: { code: 401 } }];

    expect((await sendReceipt()).code).toBe('unavailable');
  });

  test('is not blamed when Google refuses our own key with a 400', async () => {
    play.credentials.setCredentials({ refresh_token: 'withdrawn' });
    play.loopback.failsWith = [400, { error: 'invalid_grant' }];

    expect((await sendReceipt()).code).toBe('unavailable');
  });
});

describe('acknowledging', () => {
  test('happens once, however often the purchase is reported', async () => {
    await sendReceipt();
    await notify();

    await workThroughJobs(server);

    expect(play.acknowledgements).toEqual([{ token: purchase.token, body: {} }]);
  });

  test('is tried again after a failure', async () => {
    await sendReceipt();
    play.loopback.failsWith = [403];
    await workThroughJobs(server);
    play.loopback.failsWith = undefined;

    await workThroughJobs(server);

    expect(play.acknowledgements).toHaveLength(1);
  });

  test.each([
    ['is still pending', { subscriptionState: 'SUBSCRIPTION_STATE_PENDING' }],
    ['reached no account', { externalAccountIdentifiers: undefined }],
  ])('is left undone for a purchase that %s', async (_why, changes) => {
    Object.assign(purchase, changes);
    await notify();

    await workThroughJobs(server);

    expect(play.acknowledgements).toEqual([]);
  });
});

describe('a purchase that replaces another', () => {
  let upgrade;

  beforeEach(() => {
    upgrade = play.sell({ linkedPurchaseToken: purchase.token });
    upgrade.lineItems[0].expiryTime = MARCH;
  });

  test('goes to the older one’s owner', async () => {
    await sendReceipt();

    await notify(about(upgrade));

    expect((await entitlementOf()).until).toBe(MARCH);
  });

  test('retires the older token, even one that is first sent afterwards', async () => {
    upgrade.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    await sendReceipt(upgrade);

    expect((await sendReceipt(purchase)).entitlement.status).toBe('expired');
  });

  test('retires nothing while its payment is pending', async () => {
    upgrade.subscriptionState = 'SUBSCRIPTION_STATE_PENDING';
    await sendReceipt();

    await notify(about(upgrade));

    expect(await entitlementOf()).toEqual({ status: 'active', until: FEBRUARY });
  });
});

describe('subscribing again in the Play Store', () => {
  let again;

  beforeEach(async () => {
    const expiredExternalAccountIdentifiers = purchase.externalAccountIdentifiers;
    again = play.sell({ outOfAppPurchaseContext: { expiredExternalAccountIdentifiers } });
    await notify(about(again));
    await workThroughJobs(server);
  });

  test('is acknowledged with the account’s purchase id', async () => {
    const obfuscatedAccountId = (await member.account()).purchaseId;

    expect(play.acknowledgements[0].body).toEqual({ externalAccountIds: { obfuscatedAccountId } });
  });

  test('stays with the account after Google drops the link to it', async () => {
    again.lineItems[0].expiryTime = MARCH;

    await notify(about(again));

    expect(await entitlementOf()).toEqual({ status: 'active', until: MARCH });
  });
});

describe('a notification', () => {
  test('of a refund ends access', async () => {
    await sendReceipt();
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

    await notify({ voidedPurchaseNotification: { purchaseToken: purchase.token, productType: 1 } });

    expect((await entitlementOf()).status).toBe('expired');
  });

  test('of a purchase that comes after its expiry gives no access', async () => {
    const late = await play.pushOf(about(purchase));
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

    await deliver(late);

    expect((await entitlementOf()).status).toBe('expired');
  });

  test.each([
    ['a test', () => ({ testNotification: { version: '1.0' } })],
    ['for another app', () => ({ ...about(purchase), packageName: 'com.example.other' })],
    ['malformed', () => ({ subscriptionNotification: 'junk' })],
  ])('that is %s is taken, and changes nothing', async (_what, notification) => {
    expect(await notify(notification())).toBe(204);
    expect((await entitlementOf()).status).toBe('none');
  });

  test.each([
    ['another service account', { email: 'other@example.com' }],
    ['an unverified address', { email_verified: false }],
    ['another audience', { aud: 'other' }],
    ['another issuer', { iss: 'https://example.com' }],
    ['a past expiry', { exp: 1 }],
  ])('whose token names %s is refused', async (_what, claims) => {
    expect(await notify(about(purchase), claims)).toBe(403);
  });

  test('whose token another key signed is refused', async () => {
    expect(await notify(about(purchase), {}, await createTokenIssuer())).toBe(403);
  });

  test('with no token is refused', async () => {
    expect(await deliver({ ...(await play.pushOf(about(purchase))), headers: {} })).toBe(403);
  });

  test('gets a 5xx while Google cannot be asked, so that it is sent again', async () => {
    await notify();
    play.loopback.failsWith = [403];

    expect(await notify()).toBe(503);
  });
});
