import { deleteDatabaseAsync } from 'expo-sqlite';
import { openConnection } from '../../src/platform/sqlite';

const KEY_ITEM = 'rollside.databaseKey';
const DATABASE_ITEM_PREFIX = 'rollside.database.';
const getDatabaseItem = (name) => DATABASE_ITEM_PREFIX + name;

export const keyStore = {
  readKey: async () => localStorage.getItem(KEY_ITEM),
  writeKey: async (value) => localStorage.setItem(KEY_ITEM, value),
  deleteKey: async () => localStorage.removeItem(KEY_ITEM),
};

/** expo-sqlite's browser build: unencrypted, and unable to list its databases. */
export const sqlite = {
  async openDatabase(name) {
    const connection = await openConnection(name);
    localStorage.setItem(getDatabaseItem(name), 'exists');
    return connection;
  },

  async listDatabaseNames() {
    return Object.keys(localStorage)
      .filter((item) => item.startsWith(DATABASE_ITEM_PREFIX))
      .map((item) => item.slice(DATABASE_ITEM_PREFIX.length));
  },

  async deleteDatabase(name) {
    await deleteDatabaseAsync(name);
    localStorage.removeItem(getDatabaseItem(name));
  },
};
