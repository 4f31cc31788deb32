import 'reflect-metadata';
import { AuthorityInfoAccessExtension } from '@peculiar/x509';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildTestServer } from '../../../../test/server/buildTestServer.ts';
import { databaseHolds } from '../../../../test/server/databaseHolds.ts';
import { openTestDatabase } from '../../../../test/server/openTestDatabase.ts';
import { createCertificateChain } from '../../../../test/server/standIns/certificateChain.ts';
import { startAppStore } from '../../../../test/server/standIns/startAppStore.ts';
import { workThroughJobs } from '../../../../test/server/workThroughJobs.ts';
import { recheckLapsed } from '../followStores.ts';

const db = await openTestDatabase();
const YESTERDAY = '2027-01-09T12:00:00.000Z';
const FEBRUARY = '2027-02-10T12:00:00.000Z';
const MARCH = '2027-03-10T12:00:00.000Z';
let apple;
let server;
let member;
let subscription;

beforeEach(async () => {
  await db.deleteFrom('subscriptions').execute();
  apple = await startAppStore(() => server.services.now());
  server = await buildTestServer({ db, stores: { apple: apple.store } });
  member = await server.signIn();
  subscription = apple.sell({ appAccountToken: (await member.account()).purchaseId });
});

function change(transaction) {
  Object.assign(subscription.transaction, transaction);
}

async function sendReceipt(sender = member) {
  return (await sender.buy(await apple.sign(subscription.transaction))).json();
}

async function deliver(body) {
  const url = '/billing/apple/notifications';
  return (await server.app.inject({ method: 'POST', url, body })).statusCode;
}

async function notify(type, changes) {
  return deliver(await apple.notificationOf(subscription, type, changes));
}

async function entitlementOf(someone = member) {
  return (await someone.account()).entitlement;
}

describe('a receipt', () => {
  test.each(['Production', 'Sandbox'])('from %s gives access to its end', async (environment) => {
    change({ environment });

    expect((await sendReceipt()).entitlement).toEqual({ status: 'active', until: FEBRUARY });
  });

  test.each([
    ['FREE_TRIAL', 'trial'],
    ['PAY_UP_FRONT', 'active'],
  ])('for an introductory offer of %s is %s', async (offerDiscountType, status) => {
    change({ offerType: 1, offerDiscountType });

    expect((await sendReceipt()).entitlement.status).toBe(status);
  });

  test.each([
    ['expired', 2, { expiresDate: Date.parse(YESTERDAY) }],
    ['in billing retry', 3, {}],
    ['revoked', 5, {}],
    ['refunded, though its status lags', 1, { revocationDate: Date.parse(YESTERDAY) }],
  ])('gives no access once the subscription is %s', async (_state, status, changes) => {
    const signedWhileLive = await apple.sign(subscription.transaction);
    subscription.status = status;
    change(changes);

    expect((await member.buy(signedWhileLive)).json().entitlement.status).toBe('expired');
  });

  test.each([
    ['another app', { bundleId: 'com.example.other' }],
    ['another product', { productId: 'stickers' }],
    ['Xcode', { environment: 'Xcode' }],
    ['a transaction that Apple does not know', { originalTransactionId: '1' }],
  ])('for %s is refused', async (_what, changes) => {
    change(changes);

    expect((await sendReceipt()).code).toBe('purchaseRefused');
  });

  test('under a look-alike certificate chain is refused', async () => {
    const forger = await createCertificateChain();

    const response = await member.buy(await forger.sign(subscription.transaction));

    expect(response.json().code).toBe('purchaseRefused');
  });

  test('under another receipt’s signature is refused', async () => {
    const [header, payload] = (await apple.sign(subscription.transaction)).split('.');
    const signature = (await apple.sign({})).split('.')[2];

    expect((await member.buy(`${header}.${payload}.${signature}`)).statusCode).toBe(422);
  });

  test('is not blamed when Apple refuses our own key, and the log says why', async () => {
    apple.loopback.failsWith = [401];

    expect((await sendReceipt()).code).toBe('unavailable');
    expect(server.logLines).toContainEqual(expect.objectContaining({ code: 'HTTP_401' }));
  });

  test('is not blamed when its certificate’s revocation cannot be checked', async () => {
    apple.loopback.failsWith = [503];
    const ocsp = new AuthorityInfoAccessExtension({ ocsp: apple.loopback.url });
    const chain = await createCertificateChain([ocsp]);
    const online = await startAppStore(() => new Date(), {
      roots: [chain.root],
      onlineChecks: true,
    });
    server.services.stores.apple = online.store;

    expect((await member.buy(await chain.sign(subscription.transaction))).statusCode).toBe(503);
  });
});

describe('a subscription’s owner', () => {
  test('is the account it was bought for, even if another sends its receipt first', async () => {
    const stranger = await server.signIn();

    expect((await sendReceipt(stranger)).message).toContain('belongs to another');
    expect((await entitlementOf(stranger)).status).toBe('none');
  });

  test('is only one of two accounts that claim an unowned one at once', async () => {
    change({ appAccountToken: undefined });

    const answers = await Promise.all([member, await server.signIn()].map(sendReceipt));

    expect(answers.filter(({ code }) => code === 'purchaseRefused')).toHaveLength(1);
  });

  test('changes when the same Apple ID buys again for another account', async () => {
    await sendReceipt();
    const second = await server.signIn();
    change({ appAccountToken: (await second.account()).purchaseId });

    expect((await sendReceipt(second)).entitlement.status).toBe('active');
    expect((await entitlementOf(member)).status).toBe('none');
  });

  test('changes on a restore straight after a deletion, and Apple is told', async () => {
    await sendReceipt();
    await member.delete('/account');

    const account = await sendReceipt(await server.signIn());
    await workThroughJobs(server);

    expect(account.entitlement.status).toBe('active');
    expect(subscription.transaction.appAccountToken).toBe(account.purchaseId);
  });

  test('may be a family member, of whom Apple cannot be told', async () => {
    change({ appAccountToken: undefined, inAppOwnershipType: 'FAMILY_SHARED' });

    const account = await sendReceipt();
    await workThroughJobs(server);

    expect(account.entitlement.status).toBe('active');
    expect(server.logLines.filter(({ event }) => event === 'error')).toEqual([]);
  });
});

describe('a notification', () => {
  test.each(['Production', 'Sandbox'])('from %s needs no receipt', async (environment) => {
    change({ environment });

    await notify('SUBSCRIBED');

    expect((await entitlementOf()).status).toBe('active');
  });

  test('of a renewal turns a trial into a longer subscription', async () => {
    change({ offerDiscountType: 'FREE_TRIAL' });
    await sendReceipt();
    change({ offerDiscountType: undefined, transactionId: '2', expiresDate: Date.parse(MARCH) });

    await notify('DID_RENEW');

    expect(await entitlementOf()).toEqual({ status: 'active', until: MARCH });
  });

  test('of a grace period gives access to the end of it', async () => {
    change({ expiresDate: Date.parse(YESTERDAY) });
    subscription.status = 4;
    subscription.renewal.gracePeriodExpiresDate = Date.parse(FEBRUARY);

    await notify('DID_FAIL_TO_RENEW');

    expect(await entitlementOf()).toEqual({ status: 'active', until: FEBRUARY });
  });

  test('of a refund ends access, which an older one, late and twice, does not bring back', async () => {
    await sendReceipt();
    const older = await apple.notificationOf(subscription, 'DID_RENEW');
    subscription.status = 5;
    change({ revocationDate: Date.parse(YESTERDAY) });

    expect([await notify('REFUND'), await deliver(older), await deliver(older)]).toEqual([
      204, 204, 204,
    ]);
    expect(await entitlementOf()).toEqual({ status: 'expired', until: YESTERDAY });
  });

  test('of a refund for an earlier month leaves this month’s access', async () => {
    const earlier = { ...subscription.transaction, revocationDate: Date.parse(YESTERDAY) };

    await notify('REFUND', { signedTransactionInfo: await apple.sign(earlier) });

    expect((await entitlementOf()).status).toBe('active');
  });

  test.each(['TEST', 'NOT_YET_INVENTED'])(
    'of type %s, with no transaction, is taken',
    async (type) => {
      expect(await notify(type, { signedTransactionInfo: undefined })).toBe(204);
    },
  );

  test('about a deleted account is taken, and nothing is kept', async () => {
    await member.delete('/account');

    expect(await notify('DID_RENEW')).toBe(204);
    expect(await databaseHolds(db, subscription.transaction.originalTransactionId)).toBe(false);
  });

  test('for another app is refused', async () => {
    expect(await notify('SUBSCRIBED', { appAppleId: 999 })).toBe(403);
  });

  test('with a forged transaction inside is refused', async () => {
    const forged = await (await createCertificateChain()).sign(subscription.transaction);

    expect(await notify('SUBSCRIBED', { signedTransactionInfo: forged })).toBe(403);
  });

  test.each([{}, { signedPayload: 'a.b.c' }])('of %j is refused', async (body) => {
    expect(await deliver(body)).toBe(403);
  });

  test('gets a 5xx while Apple cannot be asked, so that it is sent again', async () => {
    apple.loopback.failsWith = [500, { errorCode: 5000001 }];

    expect(await notify('DID_RENEW')).toBe(503);
  });
});

describe('a subscription that runs out with no notification', () => {
  beforeEach(async () => {
    change({ environment: 'Sandbox' });
    await sendReceipt();
    server.passTime({ days: 31 });
  });

  test('is found to have renewed', async () => {
    change({ expiresDate: Date.parse(MARCH) });

    await recheckLapsed(server.services);

    expect(await entitlementOf()).toEqual({ status: 'active', until: MARCH });
  });

  test('is not asked about again once it is known to have ended', async () => {
    await recheckLapsed(server.services);
    apple.loopback.failsWith = [500];

    await recheckLapsed(server.services);

    expect(server.logLines.filter(({ event }) => event === 'error')).toEqual([]);
  });
});
