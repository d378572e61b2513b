import { deleteDatabaseAsync } from 'expo-sqlite';
import { openConnection } from '../../src/platform/sqlite';

const KEY_ITEM = 'rollside.databaseKey';
const getDatabaseItem = (name) => `rollside.database.${name}`;

export const keyStore = {
  readKey: async () => localStorage.getItem(KEY_ITEM),
  writeKey: async (keyHex) => localStorage.setItem(KEY_ITEM, keyHex),
  deleteKey: async () => localStorage.removeItem(KEY_ITEM),
};

/** expo-sqlite's browser build: unencrypted, and unable to say whether a database exists. */
export const sqlite = {
  async openDatabase(name) {
    const connection = await openConnection(name);
    localStorage.setItem(getDatabaseItem(name), 'exists');
    return connection;
  },

  hasDatabase: async (name) => localStorage.getItem(getDatabaseItem(name)) !== null,

  async deleteDatabase(name) {
    if (await sqlite.hasDatabase(name)) await deleteDatabaseAsync(name);
    localStorage.removeItem(getDatabaseItem(name));
  },
};
