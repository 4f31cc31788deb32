import { runMigrations } from 'graphile-worker';
import { sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import { queueOptions } from '../jobs/queueOptions.ts';
import type { Log } from '../log.ts';
import { openDatabase, openPool } from './database.ts';
import { accounts } from './migrations/001-accounts.ts';
import { records } from './migrations/002-records.ts';
import { guide } from './migrations/003-guide.ts';
import { content } from './migrations/004-content.ts';
import { media } from './migrations/005-media.ts';
import { appleDeletionErrors } from './migrations/006-apple-deletion-errors.ts';
import { subscriptions } from './migrations/007-subscriptions.ts';
import { damagedRecords } from './migrations/008-damaged-records.ts';

/** Add to the end. A migration that has been released never changes. */
const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-records': records,
  '003-guide': guide,
  '004-content': content,
  '005-media': media,
  '006-apple-deletion-errors': appleDeletionErrors,
  '007-subscriptions': subscriptions,
  '008-damaged-records': damagedRecords,
};

async function migrateJobQueue(databaseUrl: string, log: Log): Promise<void> {
  const pool = openPool(databaseUrl, log);
  await runMigrations(queueOptions(pool, log)).finally(() => pool.end());
}

/** Any number of servers can start at once. They take turns, by Kysely's lock and then by ours. */
export async function migrate(databaseUrl: string, log: Log): Promise<void> {
  await using db = openDatabase(databaseUrl, log);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;

  await db.transaction().execute(async (tx) => {
    await sql`select pg_advisory_xact_lock(hashtext('job queue migrations'))`.execute(tx);
    await migrateJobQueue(databaseUrl, log);
  });
}
