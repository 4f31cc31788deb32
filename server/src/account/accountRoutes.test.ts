import { expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';

const db = await openTestDatabase();

test('a new account has its address, no entitlement, and the guide’s provider', async () => {
  const server = await buildTestServer({ db, guideProvider: 'Example AI' });
  const member = await server.signIn();

  expect((await member.get('/account')).json()).toEqual({
    email: member.email,
    entitlement: { status: 'none', until: null },
    guideProvider: 'Example AI',
  });
});
