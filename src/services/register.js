import { DATABASE_NAME, DATABASE_UNREADABLE_ERROR, openDatabase } from '../db/connection';
import { DATABASE_TOO_NEW_ERROR } from '../db/migrate';
import {
  createKeyRecord,
  derivePhotoKey,
  readKeyRecord,
  writeKeyRecord,
} from '../security/databaseKey';
import { AppError } from '../utils/AppError';
import { deleteOrphanPhotos, deletePhotoFiles, recoverPendingPhoto } from './members/photos';

const KEY_MISSING_ERROR = 'startup.errors.keyMissing';

/**
 * Returns the stored key record, or stores a new one at first launch. A key store that throws fails
 * the launch, since a new key would make an existing database unreadable for good.
 */
async function loadKeyRecord({ keyStore, sqlite, crypto }) {
  const storedRecord = await readKeyRecord(keyStore);
  const databaseNames = await sqlite.listDatabaseNames();
  if (databaseNames.includes(storedRecord?.name)) return storedRecord;
  if (databaseNames.length > 0) {
    throw new AppError(KEY_MISSING_ERROR, `the key store has no key for ${databaseNames}`);
  }
  // A directory that cannot be read also lists as empty, so a stored key is never replaced.
  const keyRecord = storedRecord ?? (await createKeyRecord(crypto, DATABASE_NAME));
  await writeKeyRecord(keyStore, keyRecord);
  return keyRecord;
}

/** Deletes the database that a restore replaced, or that an interrupted restore left behind. */
async function deleteUnusedDatabases({ sqlite }, keyRecord) {
  const unusedNames = (await sqlite.listDatabaseNames()).filter((name) => name !== keyRecord.name);
  for (const name of unusedNames) await sqlite.deleteDatabase(name);
}

/**
 * Opens the register, creating it at first launch, and returns the context that every other
 * service takes as its first parameter: `{ platform, database, photoKey }`. `onProgress` reports the
 * deletion of unused photos, of which a restore can leave thousands.
 */
export async function openRegister(platform, { onProgress } = {}) {
  const keyRecord = await loadKeyRecord(platform);
  const database = await openDatabase(platform.sqlite, keyRecord);
  const context = { platform, database, photoKey: derivePhotoKey(keyRecord.keyHex) };

  // A failed cleanup runs again at the next launch and must not keep the register closed.
  await deleteUnusedDatabases(platform, keyRecord).catch(platform.logError);
  // On a full disk, Android's key store keeps a write in memory only and reports no error. That
  // may have happened during a restore, or during a first launch that failed and is being retried.
  await writeKeyRecord(platform.keyStore, keyRecord).catch(platform.logError);
  await recoverPendingPhoto(context).catch(platform.logError);
  await platform.files.deleteTemporaryFiles().catch(platform.logError);
  await deleteOrphanPhotos(context, onProgress).catch(platform.logError);
  return context;
}

/** Lists what the leader can do about the `error` that kept the register closed, best first. */
export function listRecoveryActions({ code }) {
  if (code === DATABASE_TOO_NEW_ERROR) return ['retry'];
  const isPermanent = code === KEY_MISSING_ERROR || code === DATABASE_UNREADABLE_ERROR;
  return isPermanent ? ['restore', 'retry', 'erase'] : ['retry', 'restore'];
}

/** Deletes the key, the databases, the photos and the cached files. Closes `database`, if any. */
export async function eraseRegister({ platform, database }) {
  const { keyStore, sqlite, photoStore, files } = platform;
  // The key goes first, so that an interrupted erase leaves no readable register.
  await keyStore.deleteKey();
  await database?.close();
  await files.deleteTemporaryFiles();
  for (const name of await sqlite.listDatabaseNames()) await sqlite.deleteDatabase(name);
  await deletePhotoFiles(photoStore, await photoStore.listFileNames());
}
