import { glob, stat } from 'node:fs/promises';
import { join } from 'node:path';

/** `path` is always one that `mediaPath` has accepted, so it cannot lead out of the volume. */
export type MediaFile = { path: string; bytes: number };

export function memberFolderOf(userId: string): string {
  return `users/${userId}`;
}

export function ownerOf(path: string): string {
  const [, userId = ''] = path.split('/');
  return userId;
}

/** Where an upload lies until it is whole. Either part may be `*`, to make a pattern. */
export function incomingPathOf(userId: string, name: string): string {
  return `incoming/${userId}.${name}`;
}

export function listPaths(mediaDir: string, pattern: string): Promise<string[]> {
  return Array.fromAsync(glob(pattern, { cwd: mediaDir }));
}

/** For a `catch`. It turns the file errors that a caller expects into null, and throws the rest. */
export function nullIf(...codes: string[]): (error: NodeJS.ErrnoException) => null {
  return (error) => {
    if (codes.includes(error.code ?? '')) return null;
    throw error;
  };
}

/** The volume says what is held, and not the database, since either can be restored alone. */
export async function storedSize(mediaDir: string, path: string): Promise<number | null> {
  const file = await stat(join(mediaDir, path)).catch(nullIf('ENOENT'));
  return file?.size ?? null;
}

export async function listMissing(mediaDir: string, paths: string[]): Promise<string[]> {
  const missing: string[] = [];
  for (const path of new Set(paths)) {
    if ((await storedSize(mediaDir, path)) === null) missing.push(path);
  }
  return missing;
}
