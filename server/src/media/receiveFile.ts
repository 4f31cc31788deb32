import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { lockAccount } from '../account/accountQueries.ts';
import { ACCOUNT_DELETED } from '../auth/requireSession.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { countFile } from './mediaQueries.ts';
import { incomingPathOf, type MediaFile, ownerOf, storedSize } from './mediaVolume.ts';
import { requireRoomFor } from './storageLimit.ts';

export type MediaServices = Pick<Services, 'db' | 'mediaDir' | 'now'>;

async function writeToDisk(body: Readable, place: string): Promise<void> {
  try {
    await mkdir(dirname(place), { recursive: true });
    await using file = await open(place, 'wx');
    await file.writeFile(body.iterator({ destroyOnReturn: false }));
    await file.sync();
  } finally {
    // After a failed write the rest is read and dropped, or the phone would never hear the refusal.
    body.resume();
  }
}

async function moveDurably(from: string, to: string): Promise<void> {
  await mkdir(dirname(to), { recursive: true });
  await rename(from, to);
  await using folder = await open(dirname(to));
  await folder.sync();
}

/** The account's lock makes this take turns with other uploads, with sweeping and with deletion. */
function keepFile(services: MediaServices, file: MediaFile, incoming: string): Promise<void> {
  const { db, mediaDir, now } = services;

  return db.transaction().execute(async (tx) => {
    const hasAccount = await lockAccount(tx, ownerOf(file.path));
    if (!hasAccount) throw new Refusal('accountDeleted', ACCOUNT_DELETED);
    // A file is written once. This is a retry whose first answer was lost.
    if ((await storedSize(mediaDir, file.path)) !== null) return;

    await requireRoomFor(tx, file);
    await countFile(tx, file, now());
    await moveDurably(incoming, join(mediaDir, file.path));
  });
}

/** Streams an upload to a temporary file, so that only a whole one ever has its real path. */
export async function receiveFile(
  services: MediaServices,
  file: MediaFile,
  body: Readable,
): Promise<void> {
  const incoming = join(services.mediaDir, incomingPathOf(ownerOf(file.path), randomUUID()));
  try {
    await writeToDisk(body, incoming);
    await keepFile(services, file, incoming);
  } finally {
    await rm(incoming, { force: true });
  }
}
