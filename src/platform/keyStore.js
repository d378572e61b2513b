import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

const KEY_NAME = 'rollside.databaseKey';
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keyStore = {
  /** Resolves to null when no key is stored, and rejects when the keychain is unavailable. */
  readKey: () => getItemAsync(KEY_NAME, OPTIONS),
  writeKey: (value) => setItemAsync(KEY_NAME, value, OPTIONS),
  deleteKey: () => deleteItemAsync(KEY_NAME, OPTIONS),
};
