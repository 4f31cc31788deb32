import { expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';

const db = await openTestDatabase();

test('a new account has its address, no entitlement, and who runs the server and the guide', async () => {
  const server = await buildTestServer({ db, guideProvider: 'Example AI' });
  const member = await server.signIn();

  expect((await member.get('/account')).json()).toEqual({
    email: member.email,
    entitlement: { status: 'none', until: null },
    purchaseId: expect.any(String),
    guideProvider: 'Example AI',
    operator: { name: 'Test operator', email: 'operator@example.com' },
  });
});

test('each account has a purchase id of its own, which is not its user id', async () => {
  const server = await buildTestServer({ db });
  const [first, second] = [await server.signIn(), await server.signIn()];

  const { purchaseId } = await first.account();

  expect((await first.account()).purchaseId).toBe(purchaseId);
  expect([first.userId, (await second.account()).purchaseId]).not.toContain(purchaseId);
});
