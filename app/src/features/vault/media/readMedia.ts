import { isRefusal } from '../../../api/apiErrors';
import { downloadFile } from '../../../api/mediaApi';
import { MemberError } from '../../../memberError';
import { openFromFile, type Unreadable } from '../keys/envelope';
import type { Vault } from '../vault';
import { placeOf } from './heldFiles';

type Unavailable = Unreadable | 'missing';

const PROBLEMS: Record<Unavailable, string> = {
  missing: 'This file is missing. It isn’t on this phone or on our server.',
  damaged: 'This file is damaged, so it won’t open.',
  keyMissing: 'This file needs another recovery phrase.',
  newerApp: 'Update the app to open this file.',
};

/** A download is kept only once it has opened, so a bad one never takes a file's place. */
async function download(vault: Vault, path: string): Promise<Uint8Array | Unreadable> {
  const { api, files, random, memberId } = vault;
  const place = `${files.cacheFolderOf(memberId)}/${random.id()}`;
  try {
    await downloadFile(api, files, { path, place });
    const plain = await openFromFile(vault, path, await files.read(place));
    if (typeof plain !== 'string') await files.move(place, placeOf(files, path));
    return plain;
  } finally {
    await files.remove(place);
  }
}

async function openHeld(vault: Vault, path: string): Promise<Uint8Array | Unavailable> {
  const place = placeOf(vault.files, path);
  if ((await vault.files.sizeOf(place)) === null) return 'missing';
  return openFromFile(vault, path, await vault.files.read(place));
}

/**
 * A file's plain bytes, or the reason that nobody can have them. It downloads a file that this
 * phone lacks or holds damaged, and rejects if that needs a connection which it does not have.
 */
export async function readMedia(vault: Vault, path: string): Promise<Uint8Array | Unavailable> {
  const held = await openHeld(vault, path);
  if (held !== 'missing' && held !== 'damaged') return held;
  try {
    return await download(vault, path);
  } catch (error) {
    if (isRefusal(error, 'notFound')) return held;
    throw error;
  }
}

/** As `readMedia`, but it rejects with words for the member where there are no bytes. */
export async function requireMedia(vault: Vault, path: string): Promise<Uint8Array> {
  const plain = await readMedia(vault, path);
  if (typeof plain === 'string') throw new MemberError(PROBLEMS[plain]);
  return plain;
}
