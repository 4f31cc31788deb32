import type { Report } from '@self-care/domain/import/imported';
import type { EntryContent } from '@self-care/domain/vault/entryContent';
import { findRecord } from '../../../db/readRecords';
import { findEntry } from '../../vault/entries/readEntries';
import { addEntries, saveEntry } from '../../vault/entries/writeEntries';
import { removeIfUnnamed } from '../../vault/media/heldFiles';
import type { Vault } from '../../vault/vault';
import type { PlannedEntry } from '../plan/plan';
import { countMedia } from '../plan/planEntry';
import { type SaveJob, storeMedia } from './storeMedia';

const TOO_LARGE =
  'It was kept whole, but is over 1 MB, so it stays on this phone until you shorten it.';

async function commit(vault: Vault, entry: PlannedEntry, content: EntryContent): Promise<void> {
  const { id, instant, offer } = entry;
  if (offer !== 'addMedia') {
    return addEntries(vault, [{ id, content, createdAt: instant ? new Date(instant) : undefined }]);
  }

  const held = await findEntry(vault, id);
  if (!held?.content || countMedia(held.content) > 0) return;
  const { photos, recordings } = content;
  await saveEntry(vault, held, { ...held.content, photos, recordings });
}

async function removeStrayFiles(vault: Vault, entryId: string): Promise<void> {
  const rows = await vault.db.all<{ path: string }>(
    'SELECT path FROM media_files WHERE path GLOB ?',
    [`users/${vault.memberId}/${entryId}/*`],
  );
  const paths = rows.map(({ path }) => path);
  await removeIfUnnamed(vault, paths);
}

/** The files go first and the entry last, so it never appears without them. Gives what was saved. */
export async function savePlannedEntry(
  entry: PlannedEntry,
  job: SaveJob,
  report: Report,
): Promise<EntryContent> {
  const { vault } = job;
  try {
    const content = { ...entry.content, ...(await storeMedia(entry, job, report)) };
    await commit(vault, entry, content);

    const saved = await findRecord(vault.db, 'vault_entries', entry.id);
    if (saved?.syncState === 'failed') report(TOO_LARGE);
    return content;
  } catch (error) {
    // After a kill, the next launch does this.
    await removeStrayFiles(vault, entry.id);
    throw error;
  }
}
