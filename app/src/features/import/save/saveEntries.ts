import type { Problem } from '@self-care/domain/import/imported';
import { entryReporter } from '@self-care/domain/import/problems';
import { listRecords } from '../../../db/readRecords';
import { findEntry } from '../../vault/entries/readEntries';
import { addEntries, saveEntry } from '../../vault/entries/writeEntries';
import { removeIfUnnamed } from '../../vault/media/heldFiles';
import type { Vault } from '../../vault/vault';
import type { PlannedEntry } from '../plan/plan';
import { countMedia } from '../plan/planEntry';
import { type SaveJob, storeMedia } from './storeMedia';

const ENTRIES_PER_COMMIT = 25;

const TOO_LARGE =
  'It was kept whole, but is over 1 MB, so it stays on this phone until you shorten it.';

/** An entry with media ends its batch, so that a stop costs no more than that entry's files. */
export function* entryBatchesOf(entries: PlannedEntry[]): Generator<PlannedEntry[]> {
  const batch: PlannedEntry[] = [];
  for (const entry of entries) {
    batch.push(entry);
    if (entry.media.length > 0 || batch.length === ENTRIES_PER_COMMIT) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

async function addMediaToHeld(vault: Vault, { id, content }: PlannedEntry): Promise<void> {
  const held = await findEntry(vault, id);
  if (!held?.content || countMedia(held.content) > 0) return;
  const { photos, recordings } = content;
  await saveEntry(vault, held, { ...held.content, photos, recordings });
}

async function commit(vault: Vault, entries: PlannedEntry[]): Promise<void> {
  const newEntries = [];
  for (const entry of entries) {
    const { id, content, instant, offer } = entry;
    if (offer === 'addMedia') await addMediaToHeld(vault, entry);
    else newEntries.push({ id, content, createdAt: instant ? new Date(instant) : undefined });
  }
  await addEntries(vault, newEntries);
}

async function findTooLarge({ db }: Vault, entries: PlannedEntry[]): Promise<PlannedEntry[]> {
  const failed = await listRecords(
    db,
    'vault_entries',
    `WHERE sync_state = 'failed' AND id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(entries.map(({ id }) => id))],
  );
  return entries.filter((entry) => failed.some(({ id }) => id === entry.id));
}

async function removeStrayFiles(vault: Vault, entryId: string): Promise<void> {
  const rows = await vault.db.all<{ path: string }>(
    'SELECT path FROM media_files WHERE path GLOB ?',
    [`users/${vault.memberId}/${entryId}/*`],
  );
  const paths = rows.map(({ path }) => path);
  await removeIfUnnamed(vault, paths);
}

/** The files go first and the entries last, so none appears without them. Gives what was saved. */
export async function saveEntries(
  batch: PlannedEntry[],
  job: SaveJob,
  problems: Problem[],
): Promise<PlannedEntry[]> {
  const reporterOf = ({ content }: PlannedEntry) =>
    entryReporter(problems, 'Entry', content.localDate);

  const entries: PlannedEntry[] = [];
  try {
    for (const entry of batch) {
      const media = await storeMedia(entry, job, reporterOf(entry));
      entries.push({ ...entry, content: { ...entry.content, ...media } });
    }
    await commit(job.vault, entries);
  } catch (error) {
    // After a kill, the next launch does this.
    for (const { id } of batch) await removeStrayFiles(job.vault, id);
    throw error;
  }

  for (const entry of await findTooLarge(job.vault, entries)) reporterOf(entry)(TOO_LARGE);
  return entries;
}
