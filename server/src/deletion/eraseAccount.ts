import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { deleteUser } from '../account/accountQueries.ts';
import { incomingPathOf, listPaths, memberFolderOf } from '../media/mediaVolume.ts';
import type { Services } from '../services.ts';
import { writeMarker } from './deletionMarkers.ts';

/** Every step can be repeated, since the job is tried again until all of them have worked. */
export async function eraseAccount(
  { db, mediaDir }: Pick<Services, 'db' | 'mediaDir'>,
  { userId, tokenHashes }: GraphileWorker.Tasks['eraseAccount'],
): Promise<void> {
  // This comes first. With no row to lock, an upload in flight can no longer keep its file.
  await deleteUser(db, userId);

  const uploads = await listPaths(mediaDir, incomingPathOf(userId, '*'));
  for (const path of [memberFolderOf(userId), ...uploads]) {
    await rm(join(mediaDir, path), { recursive: true, force: true });
  }

  // This comes last, so that a full disk cannot hold up the erasing.
  await writeMarker(mediaDir, userId, tokenHashes);
}
