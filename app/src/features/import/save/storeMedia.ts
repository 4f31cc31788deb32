import type { ArrivingEntry } from '@self-care/domain/import/arrivals';
import type { ImportedMedia, Report } from '@self-care/domain/import/imported';
import { ImportError, LostSourceError } from '@self-care/domain/import/importError';
import { shortName } from '@self-care/domain/import/problems';
import type { EntryContent } from '@self-care/domain/vault/entryContent';
import type { Photos } from '../../../device/photos/photos';
import type { Photo } from '../../../device/photos/reencode';
import { type Advance, WORK } from '../../../longTask';
import { MemberError } from '../../../memberError';
import { storePhoto, storeRecording } from '../../vault/media/storeMedia';
import type { Vault } from '../../vault/vault';

export type SaveJob = { vault: Vault; photos: Photos; advance: Advance };

type StoredMedia = Pick<EntryContent, 'photos' | 'recordings'>;

/** A fault of the one file. Anything else, such as a full disk, would cost every file after it. */
function isBadFile(error: unknown): error is Error {
  if (error instanceof LostSourceError) return false;
  return error instanceof ImportError || error instanceof MemberError;
}

/** Another app's photo is drawn again, which drops its location. One of ours has been already. */
async function photoOf({ read, own }: ImportedMedia, photos: Photos): Promise<Photo> {
  const bytes = await read();
  if (!own) return photos.reencode(bytes);

  const exported = await own.readThumbnail?.().catch(() => undefined);
  const thumbnail = exported ?? (await photos.reencode(bytes)).thumbnail;
  return { jpeg: bytes, thumbnail, width: own.width, height: own.height };
}

/** Encrypts an entry's files to disk, with only one in memory at a time. */
export async function storeMedia(
  { id, media }: ArrivingEntry,
  { vault, photos, advance }: SaveJob,
  report: Report,
): Promise<StoredMedia> {
  const stored: StoredMedia = { photos: [], recordings: [] };

  for (const file of media) {
    try {
      if (file.kind === 'photo') {
        stored.photos.push(await storePhoto(vault, id, await photoOf(file, photos)));
      } else {
        const recording = { m4a: await file.read(), seconds: file.seconds };
        stored.recordings.push(await storeRecording(vault, id, recording));
      }
    } catch (error) {
      if (!isBadFile(error)) throw error;
      report(`A ${file.kind} (${shortName(file.name)}) was left out. ${error.message}`);
    }
    await advance(WORK.mediaFile);
  }
  return stored;
}
