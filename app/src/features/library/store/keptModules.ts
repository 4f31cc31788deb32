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
  const module = await fetchModule(api, id);
  const body = JSON.stringify(module);
  await write(db, 'REPLACE INTO kept_modules VALUES (?, ?, FALSE, ?)', [id, module.revision, body]);
  await downloadRecordings(files, recordingsFolderOf(files, member.id, id), module);
  await write(db, 'UPDATE kept_modules SET is_whole = TRUE WHERE id = ?', [id]);
}

/** Progress and answers are the member's own records, and stay. */
export async function removeModule(member: OpenedMember, files: Files, id: string): Promise<void> {
  await files.removeFolder(recordingsFolderOf(files, member.id, id));
  await write(member.db, 'DELETE FROM kept_modules WHERE id = ?', [id]);
}
