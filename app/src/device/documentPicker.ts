import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { createWhole, fileAt, moveTo } from './files/disk';

type Choice = { name: string; size: number } | 'cancelled' | 'tooLarge';

export type DocumentPicker = {
  /** Copies the chosen file to `path`, from disk to disk. The caller removes the copy. */
  choose(path: string, maxBytes: number): Promise<Choice>;
};

async function bringIn(chosen: File, path: string): Promise<void> {
  // iOS has already made the app a temporary copy. Android lends the member's own file.
  if (Platform.OS === 'ios') await moveTo(path, chosen);
  else await createWhole(path, (draft) => chosen.copy(draft));
}

export const documentPicker: DocumentPicker = {
  async choose(path, maxBytes) {
    // The library would make its copy on the main thread, and freeze the app for a large archive.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const chosen = assets?.[0];
    if (!chosen) return 'cancelled';

    const isTooLarge = (chosen.size ?? 0) > maxBytes;
    if (isTooLarge && Platform.OS === 'android') return 'tooLarge';
    await bringIn(new File(chosen.uri), path);

    // Measured again, since a cloud drive may not have known the size.
    const copy = fileAt(path);
    if (copy.size <= maxBytes) return { name: chosen.name, size: copy.size };
    copy.delete();
    return 'tooLarge';
  },
};
