import { randomUUID } from 'expo-crypto';
import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { isInCache, namesIn } from './paths';

export const UNFINISHED = '.unfinished';

export function uriOf(path: string): string {
  const root = isInCache(path) ? Paths.cache : Paths.document;
  return root.uri + namesIn(path).map(encodeURIComponent).join('/');
}

export function fileAt(path: string): File {
  return new File(uriOf(path));
}

export function folderAt(path: string): Directory {
  return new Directory(uriOf(path));
}

export function filesIn(folder: Directory): File[] {
  return folder.exists ? folder.list().filter((item) => item instanceof File) : [];
}

export function removeIfThere(item: File | Directory): void {
  if (item.exists) item.delete();
}

function makeFolderFor(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export async function moveTo(path: string, file: File): Promise<void> {
  const target = fileAt(path);
  makeFolderFor(target);
  await file.move(target, { overwrite: true });
}

/** `fill` works on a file beside the real one, so that a kill never leaves half a file. */
export async function createWhole(
  path: string,
  fill: (draft: File) => Promise<unknown>,
): Promise<void> {
  const draft = new File(fileAt(path).parentDirectory, randomUUID() + UNFINISHED);
  makeFolderFor(draft);
  try {
    await fill(draft);
    await moveTo(path, draft);
  } catch (error) {
    removeIfThere(draft);
    throw error;
  }
}

export async function withOpen<Result>(
  file: File,
  mode: FileMode,
  work: (handle: FileHandle) => Promise<Result>,
): Promise<Result> {
  const handle = file.open(mode);
  try {
    return await work(handle);
  } finally {
    handle.close();
  }
}

/** Not `file.write`. On a full disk that can stop short on Android, and raises natively on iOS. */
export async function appendTo(file: File, bytes: Uint8Array): Promise<void> {
  if (!file.exists) file.create({ intermediates: true });
  await withOpen(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
}
