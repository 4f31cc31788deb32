import {
  type PlainCollection,
  plainCollections,
  type PlainRecord,
} from '@self-care/domain/export/format';
import type { Reader } from '../../../db/database';
import { listRecords } from '../../../db/readRecords';
import { WORK } from '../../../longTask';

const RECORDS_PER_PAGE = 200;

export function listRecordPage(
  db: Reader,
  collection: PlainCollection,
  after: PlainRecord | null,
): Promise<PlainRecord[]> {
  const params = [after?.id ?? '', RECORDS_PER_PAGE];
  const page = listRecords(db, collection, 'WHERE id > ? ORDER BY id LIMIT ?', params);
  return page as Promise<PlainRecord[]>;
}

export async function countRows(db: Reader, table: string): Promise<number> {
  const [row] = await db.all<{ count: number }>(`SELECT count(*) AS count FROM ${table}`);
  return row?.count ?? 0;
}

export async function measureWork(db: Reader): Promise<number> {
  // Moods are written twice: as records, and as a table.
  let records = await countRows(db, 'mood_entries');
  for (const collection of plainCollections) records += await countRows(db, collection);

  const entries = await countRows(db, 'vault_entries');
  const mediaFiles = await countRows(db, 'media_names');
  return records * WORK.record + entries * WORK.entry + mediaFiles * WORK.mediaFile;
}
