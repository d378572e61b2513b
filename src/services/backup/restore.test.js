import fs from 'node:fs';
import {
  createBackupBytes,
  createSampleContext,
  listStoredFiles,
  openBackupBytes,
  readContents,
  reopenRegister,
  restoreBytes,
} from '../../../tests/support/backups';
import { createTestPlatform } from '../../../tests/support/testPlatform';
import { createTestContext, seedMembers } from '../../../tests/support/testRegister';
import { DATABASE_NAME } from '../../db/connection';
import { selectSettings } from '../../db/settings';
import { getTimestamp } from '../clock';
import { setPasscode } from '../lock/passcode';
import { openRegister } from '../register';
import { restoreBackup } from './restore';
import { getSettings, savePreferences } from '../settings';

jest.mock('../../config/backup', () => require('../../../tests/support/quickBackupConfig'));

/** Backs up the sample register, then adds a member, so that the two contents differ. */
async function createRestoreFixture() {
  const context = await createSampleContext();
  const backupContents = await readContents(context);
  const file = await createBackupBytes(context);
  await seedMembers(context, ['Maya Nguyen']);
  return { context, file, backupContents, currentContents: await readContents(context) };
}

/** Calls `onOperation` before each SQL statement and each change to a file or the key store. */
function interceptOperations({ sqlite, photoStore, keyStore }, onOperation) {
  sqlite.onStatement = onOperation;
  for (const [adapter, method] of [
    [sqlite, 'deleteDatabase'],
    [photoStore, 'writeFile'],
    [photoStore, 'deleteFile'],
    [keyStore, 'writeKey'],
  ]) {
    const original = adapter[method];
    adapter[method] = async (...parameters) => {
      onOperation();
      return original(...parameters);
    };
  }
}

test('reads the date and counts of a backup', async () => {
  const { context, file } = await createRestoreFixture();

  expect(await openBackupBytes(context, file)).toMatchObject({
    createdAt: getTimestamp(context),
    counts: { memberCount: 3, photoCount: 2, rollCount: 1, attendanceCount: 4 },
  });
});

test('replaces every row and photo', async () => {
  const { context, file, backupContents } = await createRestoreFixture();

  expect(await readContents(await restoreBytes(context, file))).toEqual(backupContents);
});

test('deletes the replaced database and photos', async () => {
  const { context, file } = await createRestoreFixture();
  const originalFiles = await listStoredFiles(context.platform);

  await restoreBytes(context, file);

  const storedFiles = await listStoredFiles(context.platform);
  expect(storedFiles.filter((name) => originalFiles.includes(name))).toEqual([]);
});

test('restores several batches of members on a new device in free mode', async () => {
  const context = await createSampleContext();
  await context.database.exec(`
    WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 997)
    INSERT INTO members (id, firstName, lastName, createdAt, updatedAt, sortName, searchText)
    SELECT 'id' || n, 'Pupil', 'N' || n, '', '', '', '' FROM numbers;
    INSERT OR IGNORE INTO attendance
    SELECT sessions.rowId, members.rowId, 'late', lastName, '' FROM sessions, members;`);
  const newDevice = await createTestContext({ isSubscribed: false });

  const restored = await restoreBytes(newDevice, await createBackupBytes(context));

  expect(await readContents(restored)).toEqual(await readContents(context));
});

test('restores an empty register', async () => {
  const file = await createBackupBytes(await createTestContext());

  const restored = await restoreBytes(await createSampleContext(), file);

  expect(Object.values(await readContents(restored)).flat()).toEqual([]);
});

test('accepts the password in another Unicode normalisation form', async () => {
  const context = await createSampleContext();
  const file = await createBackupBytes(context, { password: 'été à Noël'.normalize('NFC') });

  const backup = await openBackupBytes(context, file, 'été à Noël'.normalize('NFD'));

  expect(backup.counts.memberCount).toBe(3);
});

test.each([
  ['l’été à Noël', "l'été à Noël"],
  ['“judo club”', '"judo club"'],
  ['«\u00a0judo club\u00a0»', '"judo club"'],
  ['judo—club', 'judo--club'],
])('accepts the iOS smart punctuation of %s typed as %s', async (password, typedPassword) => {
  const context = await createSampleContext();
  const file = await createBackupBytes(context, { password });

  const backup = await openBackupBytes(context, file, typedPassword);

  expect(backup.counts.memberCount).toBe(3);
});

test("keeps this device's settings and takes the backup's date", async () => {
  const { context: source, file } = await createRestoreFixture();
  const context = await createTestContext({ isSubscribed: false });
  context.platform.clock.setNow('2027-06-01T09:00');
  await setPasscode(context, { passcode: '2468' });
  await savePreferences(context, { language: 'fr' });
  const settings = await selectSettings(context.database);

  const { database } = await restoreBytes(context, file);

  expect(await selectSettings(database)).toEqual({
    ...settings,
    lastBackupAt: getTimestamp(source),
  });
});

test('leaves no new file when it is cancelled at the last step', async () => {
  const { context, file } = await createRestoreFixture();
  const originalFiles = await listStoredFiles(context.platform);
  function onProgress(fraction) {
    if (fraction === 1) throw new Error('cancelled');
  }

  await expect(restoreBytes(context, file, { onProgress })).rejects.toThrow('cancelled');
  expect(await listStoredFiles(context.platform)).toEqual(originalFiles);
});

test('changes nothing when the disk fills at any operation', async () => {
  const { file, currentContents, ...fixture } = await createRestoreFixture();
  let { context } = fixture;
  let operationCountdown = Infinity;
  interceptOperations(context.platform, () => {
    operationCountdown -= 1;
    if (operationCountdown === 0) throw new Error('database or disk is full');
  });

  let failureCount = 0;
  for (;;) {
    const backup = await openBackupBytes(context, file);
    operationCountdown = failureCount + 1;
    const [result] = await Promise.allSettled([restoreBackup(context, { backup })]);
    if (operationCountdown > 0) break;
    failureCount += 1;

    expect(result.reason.message).toBe('database or disk is full');
    context = await reopenRegister(context);
    expect(await readContents(context)).toEqual(currentContents);
  }
  expect(failureCount).toBeGreaterThan(30);
});

test('leaves the old or the new register when the process stops at any operation', async () => {
  const { context, file, backupContents, currentContents } = await createRestoreFixture();
  const { directory, keyStore } = context.platform;
  // A copy of the open files is what a killed process leaves on disk.
  const snapshots = [];
  interceptOperations(context.platform, () => {
    const platform = createTestPlatform();
    fs.cpSync(directory, platform.directory, { recursive: true });
    snapshots.push({ platform, keyPromise: keyStore.readKey() });
  });
  await restoreBytes(context, file);

  const outcomes = new Set();
  for (const { platform, keyPromise } of snapshots) {
    await platform.keyStore.writeKey(await keyPromise);
    outcomes.add(JSON.stringify(await readContents(await openRegister(platform))));
    expect(await listStoredFiles(platform)).toHaveLength(3);
  }
  expect([...outcomes].map((json) => JSON.parse(json))).toEqual([currentContents, backupContents]);
});

describe.each([
  [
    'is unreadable',
    ({ sqlite }) => fs.writeFileSync(sqlite.getPath(DATABASE_NAME), 'x'.repeat(8192)),
  ],
  ['has no key', ({ keyStore }) => keyStore.deleteKey()],
])('over a database that %s', (_description, damageRegister) => {
  async function createRecoveryFixture() {
    const { context, ...fixture } = await createRestoreFixture();
    await setPasscode(context, { passcode: '2468' });
    await context.database.close();
    await damageRegister(context.platform);
    return { ...fixture, context: { platform: context.platform, database: null } };
  }

  test('restores every row and photo', async () => {
    const { context, file, backupContents } = await createRecoveryFixture();

    const restored = await restoreBytes(context, file, { isRecovery: true });

    expect(await readContents(restored)).toEqual(backupContents);
  });

  test('offers a new passcode', async () => {
    const { context, file } = await createRecoveryFixture();

    const restored = await restoreBytes(context, file, { isRecovery: true });

    expect(await getSettings(restored)).toMatchObject({
      hasPasscode: false,
      passcodeOffered: false,
    });
  });

  test('leaves the old file untouched when the restore fails', async () => {
    const { context, file } = await createRecoveryFixture();
    const databasePath = context.platform.sqlite.getPath(DATABASE_NAME);
    const originalBytes = fs.readFileSync(databasePath);

    await expect(restoreBytes(context, file.subarray(0, -1), { isRecovery: true })).rejects.toThrow(
      'failed authentication',
    );
    expect(fs.readFileSync(databasePath).equals(originalBytes)).toBe(true);
  });
});
