import { AppError } from '../utils/AppError';
import { migrateDatabase, readSchemaVersion } from './migrate';
import { createQueuedDatabase } from './queuedDatabase';

export const DATABASE_NAME = 'rollside.db';

// SQLCipher decrypts a page at every cache miss, hence the 32 MB cache.
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32768;`;

// Matched by text because Android garbles SQLite's error codes.
const UNREADABLE_PATTERN = /file is not a database|malformed/;

/** Opens the database `name` with the raw 256-bit key `keyHex`, and migrates it. */
export async function openDatabase(sqlite, { name, keyHex }) {
  // PRAGMA key cannot take a bound parameter.
  if (!/^[0-9a-f]{64}$/.test(keyHex)) throw new TypeError('keyHex must be 64 hexadecimal digits');

  const database = createQueuedDatabase(await sqlite.openDatabase(name));
  try {
    await database.exec(`PRAGMA key = "x'${keyHex}'"`);
    // This read rejects a wrong key and a newer schema before anything is written.
    await readSchemaVersion(database);
    await database.exec(CONNECTION_SETTINGS);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    if (!UNREADABLE_PATTERN.test(error.message)) throw error;
    throw new AppError('startup.errors.databaseUnreadable', `database ${name} is unreadable`, {
      cause: error,
    });
  }
}

/** Empties the write-ahead log, which holds old copies of deleted rows. Not inside a transaction. */
export function truncateWriteAheadLog(database) {
  return database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
}
