import { type Migration, Migrator } from 'kysely/migration';
import type { Database } from './database.ts';
import { accounts } from './migrations/001-accounts.ts';
import { records } from './migrations/002-records.ts';
import { guide } from './migrations/003-guide.ts';
import { content } from './migrations/004-content.ts';

/** Add to the end. A migration that has been released never changes. */
const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-records': records,
  '003-guide': guide,
  '004-content': content,
};

/** Kysely holds an advisory lock meanwhile, so any number of servers can start at once. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
