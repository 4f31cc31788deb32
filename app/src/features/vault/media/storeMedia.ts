import { bytesToHex } from '@noble/hashes/utils.js';
import { MAX_MEDIA_BYTES } from '@self-care/domain/api/media';
import type { StoredPhoto, StoredRecording } from '@self-care/domain/vault/entryContent';
import type { Photo } from '../../../device/photos/reencode';
import { MemberError } from '../../../memberError';
import { sealForFile } from '../keys/envelope';
import { requireWritingKey } from '../keys/writingKey';
import type { Vault } from '../vault';
import { placeOf } from './heldFiles';

// Each of these encrypts to disk and gives what goes in the entry's content. A file that no entry
// names by the next launch is removed.

async function storeFile(vault: Vault, entryId: string, plain: Uint8Array): Promise<string> {
  const { db, files, random, memberId } = vault;
  const path = `users/${memberId}/${entryId}/${bytesToHex(random.bytes(16))}`;
  const envelope = await sealForFile(vault, await requireWritingKey(vault), path, plain);
  if (envelope.length > MAX_MEDIA_BYTES)
    throw new MemberError('This file is over the 25 MB limit.');

  // The row comes first, so that a kill cannot leave a file that nothing knows about.
  await db.transaction(
    (tx) => tx.run('INSERT INTO media_files (path, is_unsent) VALUES (?, true)', [path]),
    'background',
  );
  await files.write(placeOf(files, path), envelope);
  return path;
}

export async function storePhoto(
  vault: Vault,
  entryId: string,
  photo: Photo,
): Promise<StoredPhoto> {
  return {
    path: await storeFile(vault, entryId, photo.jpeg),
    thumbnailPath: await storeFile(vault, entryId, photo.thumbnail),
    width: photo.width,
    height: photo.height,
  };
}

export async function storeRecording(
  vault: Vault,
  entryId: string,
  { m4a, seconds }: { m4a: Uint8Array; seconds: number | null },
): Promise<StoredRecording> {
  return { path: await storeFile(vault, entryId, m4a), seconds };
}
