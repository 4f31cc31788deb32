// The child process behind `startServer`. It owns all that it stores, so it can clean up alone.
import { once } from 'node:events';
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { logErrors } from '../../dev/logErrors.ts';
import { readLibrary } from '../../scripts/content/readLibrary.ts';
import { buildServer } from '../../server/src/buildServer.ts';
import { publishLibrary } from '../../server/src/content/publishLibrary.ts';
import { openDatabase } from '../../server/src/db/database.ts';
import { waitForStopSignal } from '../../server/src/http/closeGracefully.ts';
import { runCommand } from '../../server/src/runCommand.ts';
import { serveUntil } from '../../server/src/serveUntil.ts';
import {
  createMigratedDatabase,
  databaseUrlOf,
  dropDatabase,
  newDatabaseName,
} from './testDatabases.ts';
import { addTestRoutes } from './testRoutes.ts';
import { createTestServices, type Mailbox, OUT_OF_REACH } from './testServices.ts';

const [libraryFolder] = process.argv.slice(2);

async function serve(databaseUrl: string, stopped: Promise<unknown>): Promise<void> {
  await using db = openDatabase(databaseUrl, logErrors);
  // A bad file fails the library's own test. It need not fail every test of the app as well.
  await publishLibrary(db, readLibrary(libraryFolder).modules);

  await using media = await mkdtempDisposable(join(tmpdir(), 'self-care-'));
  const mediaDir = media.path;
  const mailbox: Mailbox = new Map();
  const sendLimits = { pauseSeconds: 0, perHour: OUT_OF_REACH };
  const services = createTestServices({ db, mediaDir, now: () => new Date(), mailbox, sendLimits });

  const app = await buildServer(services);
  addTestRoutes(app, services, mailbox);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  // Without a callback, sending to a parent that has died would crash before the clean-up.
  process.send?.({ url, databaseUrl }, () => {});

  await serveUntil(stopped, { app, services, databaseUrl });
}

await runCommand(async () => {
  const parentGone = process.connected ? once(process, 'disconnect') : Promise.resolve();
  const stopped = Promise.race([parentGone, waitForStopSignal()]);
  const name = newDatabaseName();
  await createMigratedDatabase(name);
  try {
    await serve(databaseUrlOf(name), stopped);
  } finally {
    await dropDatabase(name);
  }
});

// The channel to the parent would keep this process alive.
process.exit();
