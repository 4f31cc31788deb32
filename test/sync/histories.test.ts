import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { collectionNames } from '@self-care/domain/records/collections';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { logErrors } from '../../dev/logErrors.ts';
import { buildServer } from '../../server/src/buildServer.ts';
import { openDatabase } from '../../server/src/db/database.ts';
import { createTestDatabase } from '../server/openTestDatabase.ts';
import { createTestServices } from '../server/testServices.ts';
import { listMemberTables } from './backups';
import { expectSound } from './expectSound';
import { createHistory, ROTA } from './history';
import { play } from './play';
import { settle } from './settle';
import { statedRules } from './statedRules';

const { SYNC_RUNS, SYNC_SEED } = z
  .object({
    SYNC_RUNS: z.coerce.number().int().min(1).default(ROTA.length),
    SYNC_SEED: z.coerce.number().int().min(0).default(1),
  })
  .parse(process.env);
const seeds = Array.from({ length: SYNC_RUNS }, (_, index) => SYNC_SEED + index);

async function startServerInProcess() {
  // PostgreSQL itself is never killed here, so a commit need not wait for the disk.
  const url = new URL(await createTestDatabase());
  url.searchParams.set('options', '--synchronous_commit=off');
  const db = openDatabase(url.href, logErrors);
  const media = await mkdtempDisposable(join(tmpdir(), 'self-care-'));
  afterAll(() => Promise.all([db.destroy(), media.remove()]));

  const now = () => new Date('2027-01-08T09:00Z');
  const services = createTestServices({ db, mediaDir: media.path, now, mailbox: new Map() });
  return {
    ...services,
    app: await buildServer(services),
    memberTables: await listMemberTables(db),
  };
}

const server = await startServerInProcess();

test('every collection has a stated rule', () => {
  expect(Object.keys(statedRules)).toEqual(collectionNames);
});

test('every collection has histories that write to it', () => {
  // The Vault's histories write its keys as well as its entries.
  const written = new Set([...ROTA, 'vault_keys']);

  expect(written).toEqual(new Set(collectionNames));
});

test.concurrent.each(seeds)('history %i converges and loses nothing', async (seed) => {
  const history = await createHistory(server, seed);
  try {
    await play(history);
    await settle(history);
    await expectSound(history);
  } catch (cause) {
    const replay = `SYNC_SEED=${seed} SYNC_RUNS=1 npm run test:sync`;
    throw new Error([cause.message, replay, ...history.story].join('\n'), { cause });
  } finally {
    history.databases.dispose();
  }
});
