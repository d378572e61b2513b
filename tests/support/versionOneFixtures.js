import fs from 'node:fs';
import path from 'node:path';
import { createTestPlatform } from './testPlatform';

// These files were written by version 1.0.0. Every later version must open them unchanged.

const readFixture = (name) => fs.readFileSync(path.join(__dirname, '../fixtures/version-1', name));

export function readVersionOneBackup() {
  return readFixture('backup.rollside');
}

/** Returns a platform that holds the version 1 database and its key. */
export async function createVersionOnePlatform() {
  const platform = createTestPlatform();
  fs.writeFileSync(platform.sqlite.getPath('rollside.db'), readFixture('rollside.db'));
  await platform.keyStore.writeKey(readFixture('key-store.json').toString());
  for (const fileName of ['photo-1.bin', 'photo-2.bin']) {
    await platform.photoStore.writeFile(fileName, readFixture(fileName));
  }
  return platform;
}
