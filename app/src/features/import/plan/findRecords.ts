import type { Reader } from '../../../db/database';
import type { RecordKey } from '../../../db/readRecords';

/** Few enough that one transaction never keeps a screen's read waiting. */
const BATCH_SIZE = 250;

/** A record's JSON. It is null if the record was deleted, and undefined if it was never here. */
export type Found = string | null | undefined;

/** Cuts a list into runs of one collection each, in the same order. */
export function batchesOf<Item extends RecordKey>(items: Item[]): Item[][] {
  const batches: Item[][] = [];
  for (const item of items) {
    const batch = batches.at(-1);
    const fits = batch && batch.length < BATCH_SIZE && batch[0]?.collection === item.collection;
    if (fits) batch.push(item);
    else batches.push([item]);
  }
  return batches;
}

/** What this phone knows of each record in a batch, by id. */
export async function findRecords(db: Reader, batch: RecordKey[]): Promise<Map<string, Found>> {
  const collection = batch[0]?.collection;
  if (!collection) return new Map();

  const rows = await db.all<{ id: string; body: string | null }>(
    `SELECT record_id AS id, body FROM sync_records LEFT JOIN ${collection} ON id = record_id
     WHERE collection = ? AND record_id IN (SELECT value FROM json_each(?))`,
    [collection, JSON.stringify(batch.map(({ id }) => id))],
  );
  return new Map(rows.map(({ id, body }) => [id, body]));
}
