import { localStampOf } from '@self-care/domain/localTime';
import { blankContent, type StoredPhoto } from '@self-care/domain/vault/entryContent';
import { findVersion } from '../../../db/readRecords';
import type { Memo } from '../../../device/audio/memo';
import type { Photo } from '../../../device/photos/reencode';
import type { ReadableEntry } from '../entries/entry';
import { addEntries, newSlot, saveEntry, withChanges } from '../entries/writeEntries';
import type { Vault } from '../vault';
import { removeIfUnnamed } from './heldFiles';
import { storePhoto, storeRecording } from './storeMedia';

/** Makes a recording into a voice entry, once only, and then deletes the plain file. */
export async function keepMemo(vault: Vault, memo: Memo): Promise<void> {
  const { entryId: id, startedAt } = memo;
  const isKept = (await findVersion(vault.db, 'vault_entries', id)) !== null;
  if (!isKept) {
    const recordings = [await storeRecording(vault, id, memo)];
    const content = { ...blankContent('voice', localStampOf(startedAt)), recordings };
    await addEntries(vault, [{ id, content, createdAt: startedAt }]);
  }
  await memo.discard();
}

/** Adds photos to an entry, or with null makes a new entry of them. Gives the entry's id. */
export async function keepPhotos(
  vault: Vault,
  entry: ReadableEntry | null,
  added: Photo[],
): Promise<string> {
  const now = vault.clock.now();
  const slot = entry ?? newSlot(vault.random.id(), now);
  const content = entry?.content ?? blankContent('photo', localStampOf(now));

  const photos = [...content.photos];
  for (const photo of added) photos.push(await storePhoto(vault, slot.id, photo));
  const saved = await saveEntry(vault, slot, withChanges(content, { photos }));
  return saved.id;
}

export async function removePhoto(
  vault: Vault,
  entry: ReadableEntry,
  photo: StoredPhoto,
): Promise<void> {
  const photos = entry.content.photos.filter(({ path }) => path !== photo.path);
  await saveEntry(vault, entry, withChanges(entry.content, { photos }));
  await removeIfUnnamed(vault, [photo.path, photo.thumbnailPath]);
}
