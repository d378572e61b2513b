import fs from 'node:fs';
import path from 'node:path';
import { createTestPlatform } from './testPlatform';

// Each directory holds the register of fixtures/contents.json as that schema version stored it.
// Every later version must open these files unchanged.

function readFixture(schemaVersion, fileName) {
  return fs.readFileSync(path.join(__dirname, `../fixtures/version-${schemaVersion}`, fileName));
}

export function readFixtureBackup(schemaVersion) {
  return readFixture(schemaVersion, 'backup.rollside');
}

/** Returns a platform that holds the database of `schemaVersion`, its key and its photos. */
export async function createFixturePlatform(schemaVersion) {
  const platform = createTestPlatform();
  const databasePath = platform.sqlite.getPath('rollside.db');
  fs.writeFileSync(databasePath, readFixture(schemaVersion, 'rollside.db'));
  await platform.keyStore.writeKey(readFixture(schemaVersion, 'key-store.json').toString());
  for (const fileName of ['photo-1.bin', 'photo-2.bin']) {
    await platform.photoStore.writeFile(fileName, readFixture(schemaVersion, fileName));
  }
  return platform;
}
