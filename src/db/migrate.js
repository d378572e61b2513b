import { AppError } from '../utils/AppError';
import { INITIAL_SCHEMA } from './migrations/001-initial-schema';

/** The script at index n takes a database from schema version n to n + 1. Append only. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** Returns the database's schema version, and throws if it is newer than this release knows. */
export async function readSchemaVersion(database) {
  const { user_version: version } = await database.get('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new AppError(
      'startup.errors.databaseTooNew',
      `schema version must be at most ${MIGRATIONS.length}, received ${version}`,
    );
  }
  return version;
}

export async function migrateDatabase(database) {
  for (let version = await readSchemaVersion(database); version < MIGRATIONS.length; version += 1) {
    await database.transaction(async (transaction) => {
      await transaction.exec(MIGRATIONS[version]);
      await transaction.exec(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
