import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import { Platform } from 'react-native';
import { withCheckedWrites } from './checkedWrites';

/** Names hold letters, digits, dots, hyphens and underscores. Values stay under 2 KB. */
export type SecureStore = {
  read(name: string): Promise<string | null>;
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
};

const options = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const keychain: SecureStore = {
  read: (name) => getItemAsync(name, options),
  write: (name, value) => setItemAsync(name, value, options),
  remove: (name) => deleteItemAsync(name, options),
};

export const secureStore = Platform.OS === 'android' ? withCheckedWrites(keychain) : keychain;
