import { listExistingUserIds } from '../account/accountQueries.ts';
import { markTokensDeleted } from '../auth/sessionQueries.ts';
import type { Services } from '../services.ts';
import { closeAccount } from './closeAccount.ts';
import { listMarkedUserIds, readMarker } from './deletionMarkers.ts';

/** Deletes again each account that a database restore has brought back. */
export async function repeatDeletions(
  services: Pick<Services, 'db' | 'mediaDir' | 'masterKey'>,
): Promise<void> {
  const { db, mediaDir } = services;

  for (const userId of await listExistingUserIds(db, await listMarkedUserIds(mediaDir))) {
    // These include the phones that signed in after the backup was taken.
    await markTokensDeleted(db, await readMarker(mediaDir, userId));
    await closeAccount(services, userId);
  }
}
