import { expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { closeGracefully } from './closeGracefully.ts';

const db = await openTestDatabase();

test('a request under way is answered after the server has stopped listening', async () => {
  const { app, listen } = await buildTestServer({ db });
  const arrived = Promise.withResolvers();
  app.get('/slow', async () => {
    arrived.resolve();
    await expect.poll(() => app.server.listening).toBe(false);
    return 'finished';
  });
  const response = fetch(`${await listen()}/slow`);
  await arrived.promise;

  await closeGracefully(app);

  expect(await (await response).text()).toBe('finished');
});
