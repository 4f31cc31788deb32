import { expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openOwnDatabase, openTestDatabase } from '../../../test/server/openTestDatabase.ts';

const db = await openTestDatabase();

test.each(['Bearer made-up', 'Bearer ', 'Basic c2FtOg=='])(
  '%j is refused',
  async (authorization) => {
    const { app } = await buildTestServer({ db });

    const response = await app.inject({ url: '/account', headers: { authorization } });

    expect(response.statusCode).toBe(401);
  },
);

test('a token that cannot be checked is not a refused one', async () => {
  const failingDb = await openOwnDatabase();
  const server = await buildTestServer({ db: failingDb });
  const member = await server.signIn();
  await failingDb.schema.dropTable('sessions').execute();

  expect((await member.get('/account')).statusCode).toBe(500);
});
