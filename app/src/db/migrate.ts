import { type Connection, createDatabase, type Database } from './database';
import { syncTables } from './migrations/001-sync';
import { dailyTables } from './migrations/002-daily';
import { compassTables } from './migrations/003-compass';
import { journeyTables } from './migrations/004-journey';
import { vaultTables } from './migrations/005-vault';

/** Append only. A released migration is never edited. */
const migrations = [syncTables, dailyTables, compassTables, journeyTables, vaultTables];

async function migrate(db: Database): Promise<void> {
  const [row] = await db.all<{ user_version: number }>('PRAGMA user_version');
  if (!row || row.user_version > migrations.length) {
    throw new Error('This database was written by a newer version of the app.');
  }
  if (row.user_version === migrations.length) return;

  await db.transaction(async (tx) => {
    for (const script of migrations.slice(row.user_version)) await tx.exec(script);
    await tx.exec(`PRAGMA user_version = ${migrations.length}`);
  }, 'background');
}

export async function openMigrated(connection: Connection): Promise<Database> {
  const db = createDatabase(connection);
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}
