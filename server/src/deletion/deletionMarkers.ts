import { appendFile, mkdir, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { nullIf } from '../media/mediaVolume.ts';

/**
 * A marker is named for a deleted account's user id, and holds the hashes of its session tokens.
 * It lies on the media volume, where restoring the database cannot undo it.
 */
const MARKERS = 'deleted';

const userIdShape = z.uuid();

export async function writeMarker(
  mediaDir: string,
  userId: string,
  tokenHashes: string[],
): Promise<void> {
  await mkdir(join(mediaDir, MARKERS), { recursive: true });
  // A deletion that is repeated after a restore may know of fewer tokens, so it only adds.
  await appendFile(join(mediaDir, MARKERS, userId), `\n${tokenHashes.join('\n')}`, { flush: true });
}

export async function readMarker(mediaDir: string, userId: string): Promise<string[]> {
  const text = await readFile(join(mediaDir, MARKERS, userId), 'utf8');
  return text.match(/^[0-9a-f]{64}$/gm) ?? [];
}

export async function listMarkedUserIds(mediaDir: string): Promise<string[]> {
  const names = await readdir(join(mediaDir, MARKERS)).catch(nullIf('ENOENT'));
  return names?.filter((name) => userIdShape.safeParse(name).success) ?? [];
}
