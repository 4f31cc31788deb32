import { Directory, type File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { filesIn, removeIfThere } from './disk';

// Expo's modules write plain files to folders of their own choosing, outside any member's.

/** Emptied after each use, so they hold something only after a kill. */
export function clearLibraryFolders(): void {
  for (const name of ['ImagePicker', 'ImageManipulator', 'Print']) {
    removeIfThere(new Directory(Paths.cache, name));
  }
}

export function pickedPhotosFolder(): Directory {
  return new Directory(Paths.cache, 'ImagePicker');
}

/** A recording's name begins with its member's id. */
export function recordingsOf(memberId: string): File[] {
  const folder = new Directory(Paths.cache, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio');
  return filesIn(folder).filter(({ name }) => name.startsWith(`${memberId}.`));
}
