import { openRegister } from '../src/services/register';
import sampleContents from './fixtures/version-1/contents.json';
import { decryptContents } from './support/backupFormat';
import {
  BACKUP_PASSWORD,
  createBackupBytes,
  createSampleContext,
  readContents,
  restoreBytes,
} from './support/backups';
import { createTestContext } from './support/testRegister';
import { createVersionOnePlatform, readVersionOneBackup } from './support/versionOneFixtures';

test('node:crypto decrypts every row and photo as the format page specifies', async () => {
  const file = await createBackupBytes(await createSampleContext());

  expect(decryptContents(file, BACKUP_PASSWORD)).toMatchObject(sampleContents);
});

test('the header stores format version 1 and scrypt at N=2^15, r=8, p=1', async () => {
  const file = await createBackupBytes(await createTestContext());

  expect([...file.subarray(0, 12)]).toEqual([...Buffer.from('ROLLSIDE'), 1, 15, 8, 1]);
});

test('restores the committed version 1 backup', async () => {
  const restored = await restoreBytes(await createTestContext(), readVersionOneBackup());

  expect(await readContents(restored)).toMatchObject(sampleContents);
});

test('opens the committed version 1 database', async () => {
  const context = await openRegister(await createVersionOnePlatform());

  expect(await readContents(context)).toMatchObject(sampleContents);
});
