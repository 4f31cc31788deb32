import { FileMode } from 'expo-file-system';
import {
  appendTo,
  createWhole,
  fileAt,
  filesIn,
  folderAt,
  moveTo,
  removeIfThere,
  UNFINISHED,
  withOpen,
} from './disk';
import { clearLibraryFolders, recordingsOf } from './libraryFolders';
import { cacheFolderOf, mediaFolderOf } from './paths';
import { download, type RequestHeaders, upload } from './transfers';

/** A path is one of a member's two folders, then names with slashes. Folders appear as needed. */
export type Files = {
  /** For what is kept: ciphertext, and lessons' recordings. */
  mediaFolderOf(memberId: string): string;
  /** For plain files while they are in use. The system may empty it. */
  cacheFolderOf(memberId: string): string;
  read(path: string): Promise<Uint8Array>;
  /** Gives fewer bytes only at the end of the file. */
  readAt(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** The file appears whole or not at all. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** The names of the files directly inside, in no order. */
  list(folder: string): Promise<string[]>;
  /** Null where there is no such file. */
  sizeOf(path: string): Promise<number | null>;
  move(path: string, newPath: string): Promise<void>;
  remove(path: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  /** Removes every plain file, even one in use. It spares recordings that wait to be rescued. */
  clearCache(memberId: string): Promise<void>;
  eraseMember(memberId: string): Promise<void>;
  /** A PUT. Both transfers give the HTTP status, or reject with `UnreachableError`. */
  upload(path: string, url: string, headers: RequestHeaders): Promise<number>;
  /** The file appears only with a 200, and whole. */
  download(url: string, path: string, headers?: RequestHeaders): Promise<number>;
};

async function clearCache(memberId: string): Promise<void> {
  removeIfThere(folderAt(cacheFolderOf(memberId)));
  clearLibraryFolders();
}

export const files: Files = {
  mediaFolderOf,
  cacheFolderOf,
  read: async (path) => fileAt(path).bytes(),
  readAt: async (path, offset, length) =>
    withOpen(fileAt(path), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),
  write: (path, bytes) => createWhole(path, (draft) => appendTo(draft, bytes)),
  append: async (path, bytes) => appendTo(fileAt(path), bytes),
  list: async (folder) =>
    filesIn(folderAt(folder))
      .map(({ name }) => name)
      .filter((name) => !name.endsWith(UNFINISHED)),
  async sizeOf(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  move: async (path, newPath) => moveTo(newPath, fileAt(path)),
  remove: async (path) => removeIfThere(fileAt(path)),
  removeFolder: async (folder) => removeIfThere(folderAt(folder)),
  clearCache,
  async eraseMember(memberId) {
    await clearCache(memberId);
    recordingsOf(memberId).forEach(removeIfThere);
    removeIfThere(folderAt(mediaFolderOf(memberId)));
  },
  upload,
  download,
};
