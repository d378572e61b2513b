import { SCHEMA_VERSION } from '../src/db/migrate';
import { openRegister } from '../src/services/register';
import sampleContents from './fixtures/contents.json';
import { decryptContents } from './support/backupFormat';
import {
  BACKUP_PASSWORD,
  createBackupBytes,
  createSampleContext,
  readContents,
  restoreBytes,
} from './support/backups';
import { createTestContext } from './support/testRegister';
import { createFixturePlatform, readFixtureBackup } from './support/schemaFixtures';

test('node:crypto decrypts every row and photo as the format page specifies', async () => {
  const file = await createBackupBytes(await createSampleContext());

  expect(decryptContents(file, BACKUP_PASSWORD)).toMatchObject(sampleContents);
});

test('the header stores format version 1 and scrypt at N=2^15, r=8, p=1', async () => {
  const file = await createBackupBytes(await createTestContext());

  expect([...file.subarray(0, 12)]).toEqual([...Buffer.from('ROLLSIDE'), 1, 15, 8, 1]);
});

const SCHEMA_VERSIONS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);

describe.each(SCHEMA_VERSIONS)('schema version %i', (schemaVersion) => {
  test('restores the committed backup', async () => {
    const restored = await restoreBytes(
      await createTestContext(),
      readFixtureBackup(schemaVersion),
    );

    expect(await readContents(restored)).toEqual(sampleContents);
  });

  test('opens the committed database', async () => {
    const context = await openRegister(await createFixturePlatform(schemaVersion));

    expect(await readContents(context)).toEqual(sampleContents);
  });
});
