import { onTestFinished } from 'vitest';
import { logErrors } from '../../dev/logErrors';
import { openDatabase } from '../../server/src/db/database';
import { buildTestServer } from '../server/buildTestServer';

/** Points a phone at a server on the shared database, with its own log and an empty media volume. */
export async function ownServerFor(phone) {
  const db = openDatabase(process.env.TEST_DATABASE_URL, logErrors);
  onTestFinished(() => db.destroy());
  const server = await buildTestServer({ db, now: () => new Date() });
  phone.server.url = await server.listen();
  return server;
}
