import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { errorCodeOf } from '../errorCode';
import { appendTo, removeIfThere } from '../files/disk';
import { pickedPhotosFolder } from '../files/libraryFolders';
import { type Photo, reencode } from './reencode';

/** Photos arrive in memory, and leave no file behind. Cancelling gives an empty list. */
export type Photos = {
  take(): Promise<Photo[] | 'denied'>;
  /** The system's own picker needs no permission, so this is never denied. */
  choose(limit: number): Promise<Photo[]>;
  /** Rejects with a `MemberError` if the file is no picture that the phone can open. */
  reencode(file: Uint8Array): Promise<Photo>;
  /** Android can close the app behind the camera. Ask before the cache is cleared. */
  findInterrupted(): Promise<Photo[]>;
};

async function collect({ assets }: ImagePickerResult): Promise<Photo[]> {
  const originals = (assets ?? []).map(({ uri }) => new File(uri));
  try {
    const collected: Photo[] = [];
    // One at a time, since each is tens of megabytes once decoded.
    for (const original of originals) collected.push(await reencode(original));
    return collected;
  } finally {
    // For a type that it does not know, Android's picker hands over the member's own file.
    originals.filter(({ uri }) => uri.startsWith('file:')).forEach(removeIfThere);
  }
}

export const photos: Photos = {
  async take() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    try {
      return await collect(await launchCameraAsync());
    } catch (error) {
      // Before Android 10, the library asks for storage as well.
      if (errorCodeOf(error) === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
      throw error;
    }
  },
  async choose(selectionLimit) {
    // To the picker, 0 means no limit.
    if (selectionLimit < 1) return [];
    const options = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit };
    return collect(await launchImageLibraryAsync(options));
  },
  async reencode(bytes) {
    const original = new File(pickedPhotosFolder(), randomUUID());
    try {
      await appendTo(original, bytes);
      return await reencode(original);
    } finally {
      removeIfThere(original);
    }
  },
  async findInterrupted() {
    const pending = await getPendingResultAsync();
    return pending && 'assets' in pending ? collect(pending) : [];
  },
};
