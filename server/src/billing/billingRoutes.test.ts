import { expect, test, vi } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { closedStore } from './receipts.ts';

const db = await openTestDatabase();

function buy(member, token) {
  return member.post('/billing/purchases', { store: 'apple', token });
}

async function statusOf(member) {
  return (await member.get('/account')).json().entitlement.status;
}

test('a purchase answers with the account and its new entitlement', async () => {
  const server = await buildTestServer({ db });
  const member = await server.signIn();

  expect((await buy(member, 'trial')).json()).toMatchObject({
    email: member.email,
    entitlement: { status: 'trial', until: '2027-01-17T12:00:00.000Z' },
  });
});

test('a trial expires by the server’s clock, at its last second', async () => {
  const server = await buildTestServer({ db });
  const member = await server.signIn();
  await buy(member, 'trial');

  server.passTime({ days: 7, seconds: -1 });
  expect(await statusOf(member)).toBe('trial');

  server.passTime({ seconds: 1 });
  expect(await statusOf(member)).toBe('expired');
});

test('renewing ends an expiry', async () => {
  const server = await buildTestServer({ db });
  const member = await server.signIn();
  await buy(member, 'expired');

  await buy(member, 'active');

  expect(await statusOf(member)).toBe('active');
});

test('a purchase entitles nobody else', async () => {
  const server = await buildTestServer({ db });
  const other = await server.signIn();

  await buy(await server.signIn(), 'active');

  expect(await statusOf(other)).toBe('none');
});

test('a refused receipt leaves the entitlement as it was', async () => {
  const server = await buildTestServer({ db });
  const member = await server.signIn();
  await buy(member, 'active');

  const response = await buy(member, 'forged');

  expect(response.json().code).toBe('purchaseRefused');
  expect(await statusOf(member)).toBe('active');
});

test('a receipt is checked for the member who sent it', async () => {
  const verify = vi.fn().mockResolvedValue({ status: 'active', until: new Date('2028-01-01') });
  const server = await buildTestServer({ db, receipts: { verify } });
  const member = await server.signIn();

  await buy(member, 'signed');

  expect(verify).toHaveBeenCalledWith({ store: 'apple', token: 'signed' }, member.userId);
});

test('a server with no store says so', async () => {
  const server = await buildTestServer({ db, receipts: closedStore });

  const response = await buy(await server.signIn(), 'trial');

  expect(response.statusCode).toBe(422);
  expect(response.json().message).toBe('This server isn’t set up to confirm purchases yet.');
});
