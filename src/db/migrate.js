import { AppError } from '../utils/AppError';
import { MIGRATIONS } from './migrations';

export const SCHEMA_VERSION = MIGRATIONS.length;
export const DATABASE_TOO_NEW_ERROR = 'startup.errors.databaseTooNew';

/** Returns the database's schema version, and throws if it is newer than this release knows. */
export async function readSchemaVersion(database) {
  const { user_version: version } = await database.get('PRAGMA user_version');
  if (version > SCHEMA_VERSION) {
    throw new AppError(
      DATABASE_TOO_NEW_ERROR,
      `schema version must be at most ${SCHEMA_VERSION}, received ${version}`,
    );
  }
  return version;
}

/**
 * Turns foreign keys off, or rebuilding a table would delete the rows that refer to it. The caller
 * turns them back on.
 */
export async function migrateDatabase(database, targetVersion = SCHEMA_VERSION) {
  await database.exec('PRAGMA foreign_keys = OFF');
  for (let version = await readSchemaVersion(database); version < targetVersion; version += 1) {
    await database.transaction(async (transaction) => {
      await transaction.exec(MIGRATIONS[version]);
      await transaction.exec(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
