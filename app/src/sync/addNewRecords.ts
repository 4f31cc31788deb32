import type { RawRecord } from '@self-care/domain/api/sync';
import { collectionNames } from '@self-care/domain/records/collections';
import { readRecord, type SyncRecord } from '@self-care/domain/sync/readRecord';
import type { Transaction } from '../db/database';

const HAS_THIS_KEY = 'collection = value ->> 0 AND record_id = value ->> 1';

async function findKnownPlaces(tx: Transaction, pulled: RawRecord[]): Promise<Set<number>> {
  const rows = await tx.all<{ place: number }>(
    `SELECT key AS place FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM sync_records WHERE ${HAS_THIS_KEY})
        OR EXISTS (SELECT 1 FROM unreadable_records WHERE ${HAS_THIS_KEY})`,
    [JSON.stringify(pulled.map(({ collection, id }) => [collection, id]))],
  );
  return new Set(rows.map(({ place }) => place));
}

async function insertRows(tx: Transaction, into: string, rows: string[][]): Promise<void> {
  if (rows.length === 0) return;
  const placeholders = rows.map((row) => `(${row.map(() => '?').join()})`);
  await tx.run(`INSERT INTO ${into} VALUES ${placeholders.join()}`, rows.flat());
}

async function insertSynced(tx: Transaction, records: SyncRecord[]): Promise<void> {
  for (const name of collectionNames) {
    const bodies = records
      .filter(({ collection, body }) => collection === name && body !== null)
      .map(({ id, body }) => [id, JSON.stringify(body)]);
    await insertRows(tx, `${name} (id, body)`, bodies);
  }
  await insertRows(
    tx,
    'sync_records (collection, record_id, version, sync_state)',
    records.map(({ collection, id, version }) => [
      collection,
      id,
      JSON.stringify(version),
      'synced',
    ]),
  );
}

/**
 * A record that this phone has never held cannot conflict, so a page of them is stored in a few
 * statements, and no screen waits long behind a first sync. Gives the rest, to apply one by one.
 */
export async function addNewRecords(tx: Transaction, pulled: RawRecord[]): Promise<RawRecord[]> {
  const knownPlaces = await findKnownPlaces(tx, pulled);
  const added: SyncRecord[] = [];
  const rest: RawRecord[] = [];

  for (const [place, raw] of pulled.entries()) {
    const record = knownPlaces.has(place) ? null : readRecord(raw).record;
    if (record) added.push(record);
    else rest.push(raw);
  }
  await insertSynced(tx, added);
  return rest;
}
