import type { Files } from '../../../device/files/files';
import type { Vault } from '../vault';

const UNNAMED_FILES = `SELECT path FROM media_files
  WHERE NOT EXISTS (SELECT 1 FROM media_names WHERE media_names.path = media_files.path)`;

/** Where this phone keeps the ciphertext that the server keeps at `path`. */
export function placeOf(files: Files, path: string): string {
  const [, memberId = '', , name] = path.split('/');
  return `${files.mediaFolderOf(memberId)}/vault/${name}`;
}

export async function listHeld(files: Files, paths: string[]): Promise<string[]> {
  const held: string[] = [];
  for (const path of paths) {
    if ((await files.sizeOf(placeOf(files, path))) !== null) held.push(path);
  }
  return held;
}

async function remove({ db, files }: Vault, unnamed: { path: string }[]): Promise<void> {
  if (unnamed.length === 0) return;
  for (const { path } of unnamed) await files.remove(placeOf(files, path));
  await db.transaction(async (tx) => {
    for (const { path } of unnamed) await tx.run('DELETE FROM media_files WHERE path = ?', [path]);
  }, 'background');
}

/** A conflict copy shares its original's files, so one entry's deletion may not free them. */
export async function removeIfUnnamed(vault: Vault, paths: string[]): Promise<void> {
  const sql = `${UNNAMED_FILES} AND path IN (SELECT value FROM json_each(?))`;
  await remove(vault, await vault.db.all(sql, [JSON.stringify(paths)]));
}

/** Only at launch. Later, an unnamed file may be one whose entry is about to be saved. */
export async function removeAllUnnamed(vault: Vault): Promise<void> {
  await remove(vault, await vault.db.all(UNNAMED_FILES));
}
