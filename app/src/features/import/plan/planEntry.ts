import type { ArrivingEntry } from '@self-care/domain/import/arrivals';
import type { Report } from '@self-care/domain/import/imported';
import { derivedId } from '@self-care/domain/sync/derivedId';
import type { EntryContent } from '@self-care/domain/vault/entryContent';
import { findVersion } from '../../../db/readRecords';
import { findEntry } from '../../vault/entries/readEntries';
import type { Vault } from '../../vault/vault';
import type { PlannedEntry } from './plan';

const HAS_FEWER_FILES =
  'It is here already, with fewer photos or recordings. To get the file’s, delete it and import again.';

export function countMedia({ photos, recordings }: EntryContent): number {
  return photos.length + recordings.length;
}

function planForHeld(
  entry: ArrivingEntry,
  held: EntryContent,
  report: Report,
): PlannedEntry | null {
  if (countMedia(held) >= entry.media.length) return null;
  if (countMedia(held) === 0) return { ...entry, offer: 'addMedia' };
  report(HAS_FEWER_FILES);
  return null;
}

/**
 * Null where there is nothing to save. An entry that is here but will not open, as after a lost
 * phrase, is never replaced: the file's goes beside it, under an id that follows from its own.
 */
export async function planEntry(
  vault: Vault,
  entry: ArrivingEntry,
  report: Report,
): Promise<PlannedEntry | null> {
  const isKnown = async (id: string) => (await findVersion(vault.db, 'vault_entries', id)) !== null;
  if (!(await isKnown(entry.id))) return { ...entry, offer: null };

  const held = await findEntry(vault, entry.id);
  if (held?.content) return planForHeld(entry, held.content, report);
  if (held?.unreadable === 'newerApp') return null;

  const copy = { ...entry, id: derivedId(entry.id, 'readable copy') };
  if (held || (await isKnown(copy.id))) return planEntry(vault, copy, report);
  return { ...entry, offer: 'bringBack' };
}
