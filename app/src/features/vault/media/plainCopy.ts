import type { Vault } from '../vault';
import { requireMedia } from './readMedia';

/** For the player and the share sheet, which take only a file. Whoever uses it removes it. */
export async function writePlainCopy(
  vault: Vault,
  path: string,
  extension: 'm4a' | 'jpg',
): Promise<string> {
  const { files, random, memberId } = vault;
  const place = `${files.cacheFolderOf(memberId)}/${random.id()}.${extension}`;
  await files.write(place, await requireMedia(vault, path));
  return place;
}
