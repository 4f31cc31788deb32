import { expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openOwnDatabase } from '../../../test/server/openTestDatabase.ts';

test('the server is healthy only while its database answers', async () => {
  const db = await openOwnDatabase();
  const { app } = await buildTestServer({ db });
  expect((await app.inject('/health')).statusCode).toBe(200);

  await db.destroy();

  expect((await app.inject('/health')).statusCode).toBe(503);
});
