import { DATABASE_NAME, openDatabase } from '../db/connection';
import {
  createKeyRecord,
  derivePhotoKey,
  readKeyRecord,
  writeKeyRecord,
} from '../security/databaseKey';
import { AppError } from '../utils/AppError';
import { deleteOrphanPhotos } from './photos';

export const KEY_MISSING_ERROR = 'startup.errors.keyMissing';

export async function hasRegister({ sqlite }) {
  return (await sqlite.listDatabaseNames()).length > 0;
}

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
  const keyRecord = await createKeyRecord(crypto, DATABASE_NAME);
  await writeKeyRecord(keyStore, keyRecord);
  return keyRecord;
}

async function deleteDatabases(sqlite, { exceptName } = {}) {
  for (const name of await sqlite.listDatabaseNames()) {
    if (name !== exceptName) await sqlite.deleteDatabase(name);
  }
}

/**
 * Opens the register, creating it at first launch, and returns the context that every other
 * service takes as its first parameter: `{ platform, database, photoKey }`.
 */
export async function openRegister(platform) {
  const keyRecord = await loadKeyRecord(platform);
  const database = await openDatabase(platform.sqlite, keyRecord);
  const context = { platform, database, photoKey: derivePhotoKey(keyRecord.keyHex) };

  // A failed cleanup runs again at the next launch and must not keep the register closed.
  await deleteDatabases(platform.sqlite, { exceptName: keyRecord.name }).catch(platform.logError);
  await platform.files.deleteTemporaryFiles().catch(platform.logError);
  await deleteOrphanPhotos(context).catch(platform.logError);
  return context;
}

/** Deletes the key, the databases, the photos and the cached files. Closes `database`, if any. */
export async function eraseRegister({ platform, database }) {
  const { keyStore, sqlite, photoStore, files } = platform;
  // The key goes first, so that an interrupted erase leaves no readable register.
  await keyStore.deleteKey();
  await database?.close();
  await files.deleteTemporaryFiles();
  await deleteDatabases(sqlite);
  for (const fileName of await photoStore.listFileNames()) await photoStore.deleteFile(fileName);
}
