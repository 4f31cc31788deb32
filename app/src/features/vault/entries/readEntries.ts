import type { EntryType } from '@self-care/domain/vault/entryContent';
import { findRecord } from '../../../db/readRecords';
import { blindMark } from '../keys/blindMark';
import { readKeys } from '../keys/keyring';
import type { Vault } from '../vault';
import { type Entry, openEntry, type ReadableEntry } from './entry';
import { EVERY_ENTRY, openPage } from './entryPages';
import { labelNewArrivals } from './labels';

/**
 * The page after an entry, newest first. An empty page is the end. Without a type, it includes
 * the entries that will not open, each with the reason in `unreadable`.
 */
export async function listEntryPage(
  vault: Vault,
  after: Entry | null,
  type: EntryType | null = null,
): Promise<Entry[]> {
  if (type === null) return openPage(vault, EVERY_ENTRY, after);
  await labelNewArrivals(vault);
  return openPage(vault, { sql: 'type = ?', params: [type] }, after);
}

export async function findEntry(vault: Vault, id: string): Promise<Entry | null> {
  const record = await findRecord(vault.db, 'vault_entries', id);
  return record && openEntry(vault, record);
}

/** The newest page of what was written in one lesson. */
export async function listLessonEntries(vault: Vault, lessonId: string): Promise<ReadableEntry[]> {
  await labelNewArrivals(vault);
  const marks = (await readKeys(vault)).map((key) => blindMark(key, lessonId));
  const isMarked = {
    sql: 'lesson_mark IN (SELECT value FROM json_each(?))',
    params: [JSON.stringify(marks)],
  };
  const entries = await openPage(vault, isMarked, null);
  return entries.filter((entry) => entry.content !== undefined);
}
