import { DatabaseSync } from 'node:sqlite';
import { openMigrated } from '../../app/src/db/migrate';
import { saveRecord } from '../../app/src/db/writeRecords';
import { connectionTo } from '../fakes/nodeSqlite';

/** An empty, migrated phone database, for tests that need no server. */
export async function openDatabase(sqlite = new DatabaseSync(':memory:')) {
  const db = await openMigrated(connectionTo(sqlite));
  const save = (collection, id, body) =>
    db.transaction((tx) => saveRecord(tx, collection, id, body));
  return { db, save, sqlite };
}
