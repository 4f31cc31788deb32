import { posix } from 'node:path';
import { UnreachableError } from '../../app/src/api/apiErrors';
import { cacheFolderOf, mediaFolderOf, namesIn } from '../../app/src/device/files/paths';
import { bytesOf } from './bytes';

export const recordingsFolderOf = (memberId) => `recordings/${memberId}`;

function unreachable() {
  throw new UnreachableError();
}

/** The phone's disk. `contents` maps each path to its bytes. Set `isFull` to make writes fail. */
export function fakeFiles(network) {
  const contents = new Map();

  function stored(path) {
    if (!contents.has(path)) throw new Error(`There is no file at ${path}`);
    return contents.get(path);
  }

  function store(path, ...parts) {
    if (files.isFull) throw new Error('ENOSPC (No space left on device)');
    contents.set(namesIn(path).join('/'), bytesOf(...parts));
  }

  async function removeFolder(folder) {
    for (const path of contents.keys()) if (path.startsWith(`${folder}/`)) contents.delete(path);
  }

  const files = {
    contents,
    isFull: false,
    pathsHolding: (words) =>
      [...contents.keys()].filter((path) => Buffer.from(stored(path)).includes(words)),

    mediaFolderOf,
    cacheFolderOf,
    read: async (path) => stored(path).slice(),
    readAt: async (path, offset, length) => stored(path).slice(offset, offset + length),
    write: async (path, bytes) => store(path, bytes),
    append: async (path, bytes) => store(path, contents.get(path) ?? [], bytes),
    list: async (folder) =>
      [...contents.keys()]
        .filter((path) => posix.dirname(path) === folder)
        .map((path) => posix.basename(path)),
    sizeOf: async (path) => contents.get(path)?.length ?? null,
    async move(path, newPath) {
      contents.set(namesIn(newPath).join('/'), stored(path));
      contents.delete(path);
    },
    remove: async (path) => void contents.delete(path),
    removeFolder,
    clearCache: (memberId) => removeFolder(cacheFolderOf(memberId)),
    async eraseMember(memberId) {
      for (const folderOf of [mediaFolderOf, cacheFolderOf, recordingsFolderOf]) {
        await removeFolder(folderOf(memberId));
      }
    },
    async upload(path, url, given) {
      const headers = { ...given, 'content-type': 'application/octet-stream' };
      const init = { method: 'PUT', headers, body: stored(path) };
      const response = await network.fetch(url, init).catch(unreachable);
      return response.status;
    },
    async download(url, path, headers) {
      const response = await network.fetch(url, { method: 'GET', headers }).catch(unreachable);
      if (response.ok) store(path, await response.arrayBuffer().catch(unreachable));
      return response.status;
    },
  };
  return files;
}
