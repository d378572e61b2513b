import { AppError } from '../utils/AppError';
import { migrateDatabase, readSchemaVersion } from './migrate';
import { createQueuedDatabase } from './queuedDatabase';

/** The file created at first launch. A restore replaces it with a file of another name. */
export const DATABASE_NAME = 'rollside.db';

export const DATABASE_UNREADABLE_ERROR = 'startup.errors.databaseUnreadable';

// SQLCipher decrypts a page at every cache miss, hence the 32 MB cache. Without a limit, the
// write-ahead log would keep the size of its largest transaction, such as a migration.
const CONNECTION_SETTINGS = `
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA journal_size_limit = 8388608;
  PRAGMA cache_size = -32768;`;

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

/** A key record without `pageByteCount` belongs to a file with SQLCipher's default page size. */
function buildCipherSettings({ keyHex, pageByteCount = 4096 }) {
  // A PRAGMA cannot take a bound parameter.
  if (!/^[0-9a-f]{64}$/.test(keyHex)) throw new TypeError('keyHex must be 64 hexadecimal digits');
  return `PRAGMA key = "x'${keyHex}'"; PRAGMA cipher_page_size = ${Number(pageByteCount)};`;
}

async function connectDatabase(sqlite, keyRecord, { journalMode, foreignKeys, schemaVersion }) {
  const cipherSettings = buildCipherSettings(keyRecord);
  const connection = await sqlite.openDatabase(keyRecord.name);
  const database = allowRepeatedClose(createQueuedDatabase(connection));
  try {
    await database.exec(cipherSettings);
    // This read rejects a wrong key and a newer schema before anything is written.
    await readSchemaVersion(database);
    await database.exec(`PRAGMA journal_mode = ${journalMode}; ${CONNECTION_SETTINGS}`);
    await migrateDatabase(database, schemaVersion);
    await database.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
    return database;
  } catch (error) {
    await database.close();
    throw isCorruptionError(error) ? createUnreadableError(error) : error;
  }
}

/** Opens the database `keyRecord.name` with the raw 256-bit `keyRecord.keyHex`, and migrates it. */
export function openDatabase(sqlite, keyRecord) {
  return connectDatabase(sqlite, keyRecord, { journalMode: 'WAL', foreignKeys: 'ON' });
}

/** Creates a database at `schemaVersion` for a bulk load, during which foreign keys are off. */
export function createStagingDatabase(sqlite, keyRecord, schemaVersion) {
  // A rollback journal writes each new page once, where a write-ahead log writes it twice.
  const settings = { journalMode: 'DELETE', foreignKeys: 'OFF', schemaVersion };
  return connectDatabase(sqlite, keyRecord, settings);
}

/** Empties the write-ahead log, which holds old copies of deleted rows. Not inside a transaction. */
export function truncateWriteAheadLog(database) {
  return database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
}
