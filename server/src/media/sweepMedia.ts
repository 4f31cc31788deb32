import { rm, rmdir, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { mediaPath } from '@self-care/domain/records/vaultEntry';
import { subHours } from 'date-fns/subHours';
import { lockAccount } from '../account/accountQueries.ts';
import { countFile, forgetIfUnnamed, listUncounted, listUnnamedSince } from './mediaQueries.ts';
import {
  incomingPathOf,
  listPaths,
  memberFolderOf,
  nullIf,
  ownerOf,
  storedSize,
} from './mediaVolume.ts';
import type { MediaServices } from './receiveFile.ts';

/** Time for a phone that was offline to bring back an entry that another phone deleted. */
const UNNAMED_HOURS = 14 * 24;
const ABANDONED_HOURS = 24;

export async function removeUnnamedFiles({ db, mediaDir, now }: MediaServices): Promise<void> {
  const since = subHours(now(), UNNAMED_HOURS);

  for (const path of await listUnnamedSince(db, since)) {
    await db.transaction().execute(async (tx) => {
      await lockAccount(tx, ownerOf(path));
      if (!(await forgetIfUnnamed(tx, path, since))) return;

      await rm(join(mediaDir, path), { force: true });
      await rmdir(join(mediaDir, dirname(path))).catch(nullIf('ENOTEMPTY', 'ENOENT'));
    });
  }
}

/** A server that is killed leaves its uploads' temporary files behind. */
export async function removeAbandonedUploads({ mediaDir, now }: MediaServices): Promise<void> {
  for (const path of await listPaths(mediaDir, incomingPathOf('*', '*'))) {
    const file = await stat(join(mediaDir, path)).catch(nullIf('ENOENT'));
    const isAbandoned = file && file.mtime < subHours(now(), ABANDONED_HOURS);
    if (isAbandoned) await rm(join(mediaDir, path), { force: true });
  }
}

/** A restored database has not heard of newer files, so it would never remove them. */
export async function countStrayFiles({ db, mediaDir, now }: MediaServices): Promise<void> {
  for (const folder of await listPaths(mediaDir, memberFolderOf('*'))) {
    const found = await listPaths(mediaDir, `${folder}/*/*`);
    const paths = found.filter((path) => mediaPath.safeParse(path).success);

    for (const path of await listUncounted(db, paths)) {
      const bytes = await storedSize(mediaDir, path);
      if (bytes !== null) await countFile(db, { path, bytes }, now());
    }
  }
}
