import type { PublishedModule } from '@self-care/domain/api/content';
import { fetchModule } from '../../../api/contentApi';
import type { Database, Reader } from '../../../db/database';
import type { Files } from '../../../device/files/files';
import type { OpenedMember } from '../../../member';
import { downloadRecordings, recordingsFolderOf } from './recordings';

export async function findKeptModule(db: Reader, id: string): Promise<PublishedModule | null> {
  const [row] = await db.all<{ body: string }>('SELECT body FROM kept_modules WHERE id = ?', [id]);
  return row ? (JSON.parse(row.body) as PublishedModule) : null;
}

function write(db: Database, sql: string, params: string[]): Promise<void> {
  return db.transaction((tx) => tx.run(sql, params), 'background');
}

/** The words are stored first, so that a lesson opens while its recordings are on their way. */
export async function keepModule(member: OpenedMember, files: Files, id: string): Promise<void> {
  const { db, api } = member;
  const [listed] = await db.all<{ revision: string }>(
    'SELECT revision FROM catalogue_modules WHERE id = ?',
    [id],
  );
  const module = await fetchModule(api, id);
  // Otherwise a copy that is newer than the catalogue would look out of date, again and again.
  const { revision } = listed ?? module;
  const body = JSON.stringify(module);
  await write(db, 'REPLACE INTO kept_modules VALUES (?, ?, FALSE, ?)', [id, revision, body]);
  await downloadRecordings(files, recordingsFolderOf(files, member.id, id), module);
  await write(db, 'UPDATE kept_modules SET is_whole = TRUE WHERE id = ?', [id]);
}

/** Progress and answers are the member's own records, and stay. */
export async function removeModule(member: OpenedMember, files: Files, id: string): Promise<void> {
  await files.removeFolder(recordingsFolderOf(files, member.id, id));
  await write(member.db, 'DELETE FROM kept_modules WHERE id = ?', [id]);
}

export async function keepMissingModules(
  member: OpenedMember,
  files: Files,
  ids: string[],
): Promise<void> {
  const missing = await member.db.all<{ id: string }>(
    'SELECT DISTINCT value AS id FROM json_each(?) WHERE value NOT IN (SELECT id FROM kept_modules)',
    [JSON.stringify(ids)],
  );
  for (const { id } of missing) await keepModule(member, files, id);
}

/** New versions go first, so that one recording which will not come holds none of them up. */
export async function updateKeptModules(member: OpenedMember, files: Files): Promise<void> {
  const behind = await member.db.all<{ id: string }>(
    `SELECT id FROM kept_modules AS kept JOIN catalogue_modules AS listed USING (id)
     WHERE kept.revision <> listed.revision OR NOT is_whole
     ORDER BY kept.revision = listed.revision`,
  );
  for (const { id } of behind) await keepModule(member, files, id);
}

/** A module may have been withdrawn because it was wrong, so no copy outlives it. */
export async function removeWithdrawnModules(member: OpenedMember, files: Files): Promise<void> {
  const withdrawn = await member.db.all<{ id: string }>(
    `SELECT id FROM kept_modules
     WHERE id NOT IN (SELECT id FROM catalogue_modules) AND EXISTS (SELECT 1 FROM catalogue_modules)`,
  );
  for (const { id } of withdrawn) await removeModule(member, files, id);
}
