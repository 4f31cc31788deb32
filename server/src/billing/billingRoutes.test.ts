import { expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';

const db = await openTestDatabase();

async function statusOf(member) {
  return (await member.get('/account')).json().entitlement.status;
}

test('a purchase answers with the account and its new entitlement', async () => {
  const server = await buildTestServer({ db });
  const member = await server.signIn();

  expect((await member.buy('trial')).json()).toMatchObject({
    email: member.email,
    entitlement: { status: 'trial', until: '2027-01-17T12:00:00.000Z' },
  });
});

test('a trial expires by the server’s clock, at its last second', async () => {
  const server = await buildTestServer({ db });
  const member = await server.signIn();
  await member.buy('trial');

  server.passTime({ days: 7, seconds: -1 });
  expect(await statusOf(member)).toBe('trial');

  server.passTime({ seconds: 1 });
  expect(await statusOf(member)).toBe('expired');
});

test('renewing ends an expiry', async () => {
  const server = await buildTestServer({ db });
  const member = await server.signIn();
  await member.buy('expired');

  await member.buy('active');

  expect(await statusOf(member)).toBe('active');
});

test('a purchase entitles nobody else', async () => {
  const server = await buildTestServer({ db });
  const other = await server.signIn();

  await (await server.signIn()).buy('active');

  expect(await statusOf(other)).toBe('none');
});

test('a refused receipt leaves the entitlement as it was', async () => {
  const server = await buildTestServer({ db });
  const member = await server.signIn();
  await member.buy('active');

  const response = await member.buy('forged');

  expect(response.json().code).toBe('purchaseRefused');
  expect(await statusOf(member)).toBe('active');
});

test('an old subscription in one store does not end a live one in the other', async () => {
  const server = await buildTestServer({ db });
  const member = await server.signIn();
  await member.buy('active', 'google');

  await member.buy('expired', 'apple');

  expect(await statusOf(member)).toBe('active');
});

test('a slow answer from the store does not undo one that was asked for later', async () => {
  const slowServer = await buildTestServer({ db });
  const laterServer = await buildTestServer({ db });
  laterServer.passTime({ minutes: 1 });
  const member = await slowServer.signIn();
  await (await laterServer.signIn(member.email)).buy('expired');

  await member.buy('active');

  expect(await statusOf(member)).toBe('expired');
});
