import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { fileAt, removeIfThere } from './files/disk';

/** Neither can tell whether the member went through with it. */
export type Sharing = {
  /** Takes over a file in the cache folder, so do not remove it. Its name gives its type. */
  shareFile(path: string): Promise<void>;
  shareText(text: string): Promise<void>;
};

export const sharing: Sharing = {
  async shareFile(path) {
    const file = fileAt(path);
    try {
      await shareAsync(file.uri);
    } finally {
      // On Android the other app may read it much later, so it stays until the cache is cleared.
      if (Platform.OS === 'ios') removeIfThere(file);
    }
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
