import { AppError } from '../utils/AppError';
import { migrateDatabase, readSchemaVersion } from './migrate';
import { createQueuedDatabase } from './queuedDatabase';

/** The file created at first launch. A restore replaces it with a file of another name. */
export const DATABASE_NAME = 'rollside.db';

export const DATABASE_UNREADABLE_ERROR = 'startup.errors.databaseUnreadable';

// SQLCipher decrypts a page at every cache miss, hence the 32 MB cache.
const COMMON_SETTINGS = `
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32768;`;

const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  ${COMMON_SETTINGS}`;

// A rollback journal writes each new page once, where a write-ahead log writes it twice.
const BULK_LOAD_SETTINGS = `
  PRAGMA journal_mode = DELETE;
  PRAGMA foreign_keys = OFF;
  ${COMMON_SETTINGS}`;

/** Matches by text because Android garbles SQLite's error codes. */
export function isCorruptionError(error) {
  return /file is not a database|image is malformed|malformed database/.test(error.message);
}

export function createUnreadableError(cause) {
  return new AppError(DATABASE_UNREADABLE_ERROR, 'the database is unreadable', { cause });
}

/** Makes `close` idempotent: an erase closes the database before the restart does. */
function allowRepeatedClose(database) {
  let closePromise;
  return { ...database, close: () => (closePromise ??= database.close()) };
}

async function connectDatabase(sqlite, { name, keyHex }, { settingsSql, schemaVersion }) {
  // PRAGMA key cannot take a bound parameter.
  if (!/^[0-9a-f]{64}$/.test(keyHex)) throw new TypeError('keyHex must be 64 hexadecimal digits');

  const database = allowRepeatedClose(createQueuedDatabase(await sqlite.openDatabase(name)));
  try {
    await database.exec(`PRAGMA key = "x'${keyHex}'"`);
    // This read rejects a wrong key and a newer schema before anything is written.
    await readSchemaVersion(database);
    await database.exec(settingsSql);
    await migrateDatabase(database, schemaVersion);
    return database;
  } catch (error) {
    await database.close();
    throw isCorruptionError(error) ? createUnreadableError(error) : error;
  }
}

/** Opens the database `keyRecord.name` with the raw 256-bit `keyRecord.keyHex`, and migrates it. */
export function openDatabase(sqlite, keyRecord) {
  return connectDatabase(sqlite, keyRecord, { settingsSql: CONNECTION_SETTINGS });
}

/** Creates a database at `schemaVersion` for a bulk load, during which foreign keys are off. */
export function createStagingDatabase(sqlite, keyRecord, schemaVersion) {
  return connectDatabase(sqlite, keyRecord, { settingsSql: BULK_LOAD_SETTINGS, schemaVersion });
}

/** Empties the write-ahead log, which holds old copies of deleted rows. Not inside a transaction. */
export function truncateWriteAheadLog(database) {
  return database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
}
