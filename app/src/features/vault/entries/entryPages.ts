import type { SqlValue } from '../../../db/database';
import { listRecords, PAGE_SIZE } from '../../../db/readRecords';
import type { Vault } from '../vault';
import { type Entry, openEntry } from './entry';

export type Condition = { sql: string; params: SqlValue[] };

export const EVERY_ENTRY: Condition = { sql: 'true', params: [] };

/** Decrypts the page that follows an entry, newest first. */
export async function openPage(
  vault: Vault,
  where: Condition,
  after: Entry | null,
): Promise<Entry[]> {
  const older = after
    ? { sql: '(created_at, id) < (?, ?)', params: [after.createdAt, after.id] }
    : EVERY_ENTRY;
  const records = await listRecords(
    vault.db,
    'vault_entries',
    `WHERE ${where.sql} AND ${older.sql} ORDER BY created_at DESC, id DESC LIMIT ?`,
    [...where.params, ...older.params, PAGE_SIZE],
  );
  return Promise.all(records.map((record) => openEntry(vault, record)));
}
