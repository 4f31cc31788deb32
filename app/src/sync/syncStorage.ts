import type { Cursor } from '@self-care/domain/api/sync';
import { collectionNames } from '@self-care/domain/records/collections';
import type { SyncRecord } from '@self-care/domain/sync/readRecord';
import type { Reader, Transaction } from '../db/database';
import { phoneState } from '../db/phoneState';
import type { RecordKey } from '../db/readRecords';
import { writeBody } from '../db/writeRecords';
import { IS_HELD_BACK } from './mediaQueue';

export const syncCursor = phoneState<Cursor>('syncCursor');

const IS_READY_TO_SEND = `sync_state = 'local' AND NOT ${IS_HELD_BACK}`;

export async function listQueue(db: Reader): Promise<RecordKey[]> {
  // SQLite uses the partial index only where the query repeats its condition.
  const keys = await db.all<RecordKey>(
    `SELECT collection, record_id AS id FROM sync_records
     WHERE sync_state <> 'synced' AND ${IS_READY_TO_SEND}`,
  );
  return collectionNames.flatMap((name) => keys.filter((key) => key.collection === name));
}

export async function isEverythingSynced(db: Reader): Promise<boolean> {
  const unsynced = await db.all(`SELECT 1 FROM sync_records WHERE sync_state <> 'synced' LIMIT 1`);
  return unsynced.length === 0;
}

export async function findSyncRecord(
  db: Reader,
  { collection, id }: RecordKey,
  condition = 'TRUE',
): Promise<SyncRecord | null> {
  const [row] = await db.all<{ version: string; body: string | null }>(
    `SELECT version, body FROM sync_records LEFT JOIN ${collection} ON id = record_id
     WHERE collection = ? AND record_id = ? AND ${condition}`,
    [collection, id],
  );
  if (!row) return null;
  return {
    collection,
    id,
    version: JSON.parse(row.version) as SyncRecord['version'],
    body: JSON.parse(row.body ?? 'null') as SyncRecord['body'],
  };
}

/** Null if it has been settled since it was listed, or has gained a file that must go first. */
export function findReadyRecord(db: Reader, key: RecordKey): Promise<SyncRecord | null> {
  return findSyncRecord(db, key, IS_READY_TO_SEND);
}

/** Stores a record under the version that it already has. */
export async function putRecord(
  tx: Transaction,
  { collection, id, version, body }: SyncRecord,
  state: 'local' | 'synced',
): Promise<void> {
  await writeBody(tx, collection, id, body);
  await tx.run('REPLACE INTO sync_records VALUES (?, ?, ?, ?, NULL)', [
    collection,
    id,
    JSON.stringify(version),
    state,
  ]);
}

/** For a record that the server once had and now needs again. Says whether it was `synced`. */
export async function queueAgain(tx: Transaction, { collection, id }: RecordKey): Promise<boolean> {
  const changed = await tx.all(
    `UPDATE sync_records SET sync_state = 'local'
     WHERE collection = ? AND record_id = ? AND sync_state = 'synced' RETURNING 1`,
    [collection, id],
  );
  return changed.length > 0;
}

export function queueEverything(tx: Transaction): Promise<void> {
  return tx.run(`UPDATE sync_records SET sync_state = 'local', problem = NULL`);
}
