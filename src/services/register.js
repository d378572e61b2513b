import { DATABASE_NAME, openDatabase } from '../db/connection';
import { derivePhotoKey, loadDatabaseKey } from '../security/databaseKey';
import { deleteOrphanPhotos } from './photos';

/**
 * Opens the register, creating it at first launch, and returns the context that every other
 * service takes as its first parameter: `{ platform, database, photoKey }`.
 */
export async function openRegister(platform) {
  const hasDatabase = await platform.sqlite.hasDatabase(DATABASE_NAME);
  const keyHex = await loadDatabaseKey(platform, { hasDatabase });
  const database = await openDatabase(platform.sqlite, { name: DATABASE_NAME, keyHex });
  const context = { platform, database, photoKey: derivePhotoKey(keyHex) };

  // A failed cleanup runs again at the next launch and must not keep the register closed.
  await platform.files.deleteTemporaryFiles().catch(platform.logError);
  await deleteOrphanPhotos(context).catch(platform.logError);
  return context;
}
