import { UnreachableError } from '@self-care/app/src/api/apiErrors';
import type { Files } from '@self-care/app/src/device/files/files';
import { cacheFolderOf, mediaFolderOf } from '@self-care/app/src/device/files/paths';

/** Kept in memory. After a reload, whatever had synced is downloaded again. */
export const blobs = new Map<string, Blob>();

export function blobAt(path: string): Blob {
  const blob = blobs.get(path);
  if (!blob) throw new Error(`There is no file at ${path}`);
  return blob;
}

export function urlOf(path: string): string {
  return URL.createObjectURL(blobs.get(path) ?? new Blob());
}

export async function bytesOf(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

function pathsUnder(folder: string): string[] {
  return [...blobs.keys()].filter((path) => path.startsWith(`${folder}/`));
}

async function removeFolder(folder: string): Promise<void> {
  for (const path of pathsUnder(folder)) blobs.delete(path);
}

function unreachable(): never {
  throw new UnreachableError();
}

export const files: Files = {
  mediaFolderOf,
  cacheFolderOf,
  read: async (path) => bytesOf(blobAt(path)),
  readAt: async (path, offset, length) => bytesOf(blobAt(path).slice(offset, offset + length)),
  write: async (path, bytes) => void blobs.set(path, new Blob([bytes.slice()])),
  append: async (path, bytes) =>
    void blobs.set(path, new Blob([blobs.get(path) ?? '', bytes.slice()])),
  list: async (folder) =>
    pathsUnder(folder)
      .map((path) => path.slice(folder.length + 1))
      .filter((name) => !name.includes('/')),
  sizeOf: async (path) => blobs.get(path)?.size ?? null,
  async move(path, newPath) {
    blobs.set(newPath, blobAt(path));
    blobs.delete(path);
  },
  remove: async (path) => void blobs.delete(path),
  removeFolder,
  clearCache: (memberId) => removeFolder(cacheFolderOf(memberId)),
  async eraseMember(memberId) {
    await removeFolder(cacheFolderOf(memberId));
    await removeFolder(mediaFolderOf(memberId));
  },
  async upload(path, url, given) {
    const headers = { ...given, 'content-type': 'application/octet-stream' };
    const init = { method: 'PUT', headers, body: blobAt(path) };
    return (await fetch(url, init).catch(unreachable)).status;
  },
  async download(url, path, headers) {
    const response = await fetch(url, { headers }).catch(unreachable);
    if (response.ok) blobs.set(path, await response.blob().catch(unreachable));
    return response.status;
  },
};
