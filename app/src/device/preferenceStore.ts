import { AsyncStorage } from 'expo-sqlite/kv-store';

/** Not encrypted, so it holds nothing private. Unlike the keychain, it goes with an uninstall. */
export type PreferenceStore = {
  read(): Promise<string | null>;
  write(json: string): Promise<void>;
};

export const preferenceStore: PreferenceStore = {
  read: () => AsyncStorage.getItemAsync('preferences'),
  write: (json) => AsyncStorage.setItemAsync('preferences', json),
};
