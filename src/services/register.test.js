import fs from 'node:fs';
import { createSampleContext, listCachedFiles, listStoredFiles } from '../../tests/support/backups';
import { writeTemporaryFile } from '../../tests/support/node/files';
import { createTestPlatform } from '../../tests/support/testPlatform';
import { createClassFixture } from '../../tests/support/testRegister';
import { DATABASE_NAME } from '../db/connection';
import { writeKeyRecord } from '../security/databaseKey';
import { listMembers } from './members/members';
import { eraseRegister, openRegister } from './register';

function readDatabaseFile(platform, suffix = '') {
  return fs.readFileSync(platform.sqlite.getPath(DATABASE_NAME + suffix));
}

async function createClosedRegister() {
  const { context } = await createClassFixture();
  await context.database.close();
  return context.platform;
}

test('reopens the stored members', async () => {
  const platform = await createClosedRegister();

  expect(await listMembers(await openRegister(platform))).toHaveLength(3);
});

test('writes no readable name to the database file', async () => {
  const platform = await createClosedRegister();

  expect(readDatabaseFile(platform).toString('latin1')).not.toMatch(/chevalier|SQLite format/i);
});

test('writes no readable name to the write-ahead log', async () => {
  const { context } = await createClassFixture();

  const log = readDatabaseFile(context.platform, '-wal');

  expect(log.length).toBeGreaterThan(0);
  expect(log.toString('latin1')).not.toMatch(/chevalier/i);
});

test('rejects a wrong key and leaves the file unchanged', async () => {
  const platform = await createClosedRegister();
  const originalBytes = readDatabaseFile(platform);
  await writeKeyRecord(platform.keyStore, { name: DATABASE_NAME, keyHex: '0'.repeat(64) });

  await expect(openRegister(platform)).rejects.toMatchObject({
    code: 'startup.errors.databaseUnreadable',
  });
  expect(readDatabaseFile(platform).equals(originalBytes)).toBe(true);
});

test('creates no key when the key of an existing database is missing', async () => {
  const platform = await createClosedRegister();
  await platform.keyStore.deleteKey();

  await expect(openRegister(platform)).rejects.toMatchObject({ code: 'startup.errors.keyMissing' });
  expect(await platform.keyStore.readKey()).toBeNull();
});

test('creates no key when the key store throws', async () => {
  const keyStore = {
    readKey: jest.fn().mockRejectedValue(new Error('keychain locked')),
    writeKey: jest.fn(),
  };

  await expect(openRegister(createTestPlatform({ keyStore }))).rejects.toThrow('keychain locked');
  expect(keyStore.writeKey).not.toHaveBeenCalled();
});

test('treats a key without a database as a first launch', async () => {
  const platform = await createClosedRegister();
  await platform.sqlite.deleteDatabase(DATABASE_NAME);

  expect(await listMembers(await openRegister(platform))).toEqual([]);
});

test('rejects a newer schema version and leaves the file unchanged', async () => {
  const { platform, database } = await openRegister(createTestPlatform());
  await database.exec('PRAGMA user_version = 999');
  await database.close();
  const originalBytes = readDatabaseFile(platform);

  await expect(openRegister(platform)).rejects.toMatchObject({
    code: 'startup.errors.databaseTooNew',
  });
  expect(readDatabaseFile(platform).equals(originalBytes)).toBe(true);
});

test.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
])('sets PRAGMA %s to %s', async (name, expectedValue) => {
  const { database } = await openRegister(createTestPlatform());

  expect(await database.get(`PRAGMA ${name}`)).toEqual({ [name]: expectedValue });
});

test('keeps a database when the stored key names another file', async () => {
  const platform = await createClosedRegister();
  await writeKeyRecord(platform.keyStore, { name: 'other.db', keyHex: '0'.repeat(64) });

  await expect(openRegister(platform)).rejects.toMatchObject({ code: 'startup.errors.keyMissing' });
  expect(await platform.sqlite.listDatabaseNames()).toEqual([DATABASE_NAME]);
});

test('erases the key, the database, the photos and the cached files', async () => {
  const context = await createSampleContext();
  const { platform } = context;
  await writeTemporaryFile(platform.files, 'members.csv', 'Aubert');

  await eraseRegister(context);

  expect(await platform.keyStore.readKey()).toBeNull();
  expect(await listStoredFiles(platform)).toEqual([]);
  expect(listCachedFiles(platform)).toEqual([]);
});

test('leaves no readable register when an erase is interrupted', async () => {
  const context = await createSampleContext();
  context.platform.sqlite.deleteDatabase = jest.fn().mockRejectedValue(new Error('I/O error'));

  await expect(eraseRegister(context)).rejects.toThrow('I/O error');

  await expect(openRegister(context.platform)).rejects.toMatchObject({
    code: 'startup.errors.keyMissing',
  });
});
