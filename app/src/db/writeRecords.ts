import type { BodyOf, CollectionName } from '@self-care/domain/records/collections';
import { conflictCopyId } from '@self-care/domain/sync/derivedId';
import { compareVersions, type Version } from '@self-care/domain/sync/version';
import { MemberError } from '../memberError';
import type { Transaction } from './database';
import { findRecord, findVersion, type RecordKey } from './readRecords';

export const TOO_LARGE_TO_SYNC =
  'This is over the 1 MB limit, so it stays on this phone. Shorten it to sync it.';
const CHANGED_ELSEWHERE =
  'This has changed on another phone, so it wasn’t deleted. Open it again to see what’s new.';

const OR_REPLACE_BODY = 'ON CONFLICT (id) DO UPDATE SET body = excluded.body';
const OR_ADVANCE_VERSION = `ON CONFLICT DO UPDATE
  SET version = json_patch(version, excluded.version), sync_state = 'local', problem = NULL`;

/** The record as an editor last saw it. */
export type Opened = { id: string; version: Version };

/** What an editor holds for a record that it has not saved yet. */
export function unsaved(id: string): Opened {
  return { id, version: {} };
}

/** Changes the collection's table alone. Features use `saveRecord`, which also queues the change. */
export function writeBody(
  tx: Transaction,
  collection: CollectionName,
  id: string,
  body: unknown,
): Promise<void> {
  if (body === null) return tx.run(`DELETE FROM ${collection} WHERE id = ?`, [id]);
  return tx.run(`INSERT INTO ${collection} (id, body) VALUES (?, ?) ${OR_REPLACE_BODY}`, [
    id,
    JSON.stringify(body),
  ]);
}

export async function saveRecord<Name extends CollectionName>(
  tx: Transaction,
  collection: Name,
  id: string,
  body: BodyOf<Name> | null,
): Promise<Opened> {
  await writeBody(tx, collection, id, body);
  await tx.run('UPDATE device SET saves = saves + 1');
  const [row] = await tx.all<{ version: string }>(
    `INSERT INTO sync_records (collection, record_id, version, sync_state)
     VALUES (?, ?, (SELECT json_object(id, saves) FROM device), 'local')
     ${OR_ADVANCE_VERSION} RETURNING version`,
    [collection, id],
  );
  if (!row) throw new Error('The save returned no version.');
  return { id, version: JSON.parse(row.version) as Version };
}

/** As `saveRecord` for each, in three statements, since every one is a trip to native code. */
export async function saveRecords<Name extends CollectionName>(
  tx: Transaction,
  collection: Name,
  records: { id: string; body: BodyOf<Name> }[],
): Promise<void> {
  const bodiesById = JSON.stringify(records.map(({ id, body }) => [id, body]));
  const ids = JSON.stringify(records.map(({ id }) => id));

  // Without a WHERE, SQLite takes the ON of an upsert for that of a join.
  await tx.run(
    `INSERT INTO ${collection} (id, body)
     SELECT value ->> 0, value -> 1 FROM json_each(?) WHERE true ${OR_REPLACE_BODY}`,
    [bodiesById],
  );
  await tx.run(
    `INSERT INTO sync_records (collection, record_id, version, sync_state)
     SELECT ?, value, json_object(device.id, saves + key + 1), 'local'
     FROM device, json_each(?) WHERE true ${OR_ADVANCE_VERSION}`,
    [collection, ids],
  );
  await tx.run('UPDATE device SET saves = saves + ?', [records.length]);
}

export async function deleteRecord(
  tx: Transaction,
  collection: CollectionName,
  id: string,
): Promise<void> {
  await saveRecord(tx, collection, id, null);
}

/** The editor's record if that is unchanged, and otherwise its copy, which may not exist yet. */
async function findOwnId(
  tx: Transaction,
  collection: CollectionName,
  { id, version }: Opened,
): Promise<string> {
  const current = await findVersion(tx, collection, id);
  if (current === null || compareVersions(current, version) === 'same') return id;
  // Where sync already moved this editor's text to a conflict copy, this is that same copy.
  return findOwnId(tx, collection, { id: conflictCopyId(id, version), version });
}

/**
 * Saves from an open editor. If a change was pulled underneath it, the text goes to a copy.
 * An editor that stays open passes the result to its next save.
 */
export async function saveEdit<Name extends CollectionName>(
  tx: Transaction,
  collection: Name,
  opened: Opened,
  body: BodyOf<Name>,
): Promise<Opened> {
  return saveRecord(tx, collection, await findOwnId(tx, collection, opened), body);
}

/** Deletes what an open editor shows, and never a change that was pulled underneath it. */
export async function deleteOpened(
  tx: Transaction,
  collection: CollectionName,
  opened: Opened,
): Promise<void> {
  const ownId = await findOwnId(tx, collection, opened);
  if (await findRecord(tx, collection, ownId)) return deleteRecord(tx, collection, ownId);
  if (await findRecord(tx, collection, opened.id)) throw new MemberError(CHANGED_ELSEWHERE);
}

export function markFailed(tx: Transaction, key: RecordKey, problem: string): Promise<void> {
  return tx.run(
    `UPDATE sync_records SET sync_state = 'failed', problem = ?
     WHERE collection = ? AND record_id = ?`,
    [problem, key.collection, key.id],
  );
}

export function retryRecord(
  tx: Transaction,
  collection: CollectionName,
  id: string,
): Promise<void> {
  return tx.run(
    `UPDATE sync_records SET sync_state = 'local', problem = NULL
     WHERE collection = ? AND record_id = ? AND sync_state = 'failed'`,
    [collection, id],
  );
}
