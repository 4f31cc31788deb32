import type { Reader, Transaction } from '../db/database';

// These are conditions on a row of `sync_records`.
const AWAITS_PHRASE = `EXISTS (
  SELECT 1 FROM vault_entries
  WHERE id = record_id AND key_id NOT IN (SELECT key_id FROM vault_keys)
)`;
const AWAITS_FILES = `EXISTS (
  SELECT 1 FROM media_names CROSS JOIN media_files USING (path)
  WHERE entry_id = record_id AND is_unsent
)`;

/** An entry goes only once another phone could open it: after its wrapped key and its files. */
export const IS_HELD_BACK = `(collection = 'vault_entries' AND (${AWAITS_PHRASE} OR ${AWAITS_FILES}))`;

/** In random order, so that a few which keep failing cannot always stand in front. */
export async function listEntriesToUpload(db: Reader): Promise<string[]> {
  const rows = await db.all<{ id: string }>(
    `SELECT record_id AS id FROM sync_records INDEXED BY unsynced_records
     WHERE sync_state <> 'synced' AND sync_state = 'local' AND collection = 'vault_entries'
       AND ${AWAITS_FILES} AND NOT ${AWAITS_PHRASE}
     ORDER BY random()`,
  );
  return rows.map(({ id }) => id);
}

export async function listUnsentFiles(db: Reader, entryId: string): Promise<string[]> {
  const rows = await db.all<{ path: string }>(
    `SELECT path FROM media_names CROSS JOIN media_files USING (path)
     WHERE entry_id = ? AND is_unsent`,
    [entryId],
  );
  return rows.map(({ path }) => path);
}

function setUnsent(tx: Transaction, paths: string[], isUnsent: boolean): Promise<void> {
  return tx.run(
    'UPDATE media_files SET is_unsent = ? WHERE path IN (SELECT value FROM json_each(?))',
    [Number(isUnsent), JSON.stringify(paths)],
  );
}

export function markFilesSent(tx: Transaction, paths: string[]): Promise<void> {
  return setUnsent(tx, paths, false);
}

/** Call it after every page, since an entry can come back pages after its files were reported. */
export async function queueFilesAgain(tx: Transaction, paths: string[]): Promise<void> {
  await setUnsent(tx, paths, true);
  await tx.run(
    `UPDATE sync_records SET sync_state = 'local'
     WHERE collection = 'vault_entries' AND sync_state = 'synced' AND record_id IN (
       SELECT entry_id FROM media_files CROSS JOIN media_names USING (path) WHERE is_unsent
     )`,
  );
}
