import { decryptContents, decryptRecords, splitChunks } from '../../../tests/support/backupFormat';
import {
  BACKUP_PASSWORD,
  createBackupBytes,
  createSampleContext,
  listCachedFiles,
  readContents,
  restoreBytes,
} from '../../../tests/support/backups';
import { readSharedFile } from '../../../tests/support/sharedFiles';
import { createBackup } from './backup';
import { createMember, listMembers } from '../members/members';
import { setPasscode } from '../lock/passcode';
import { getSettings } from '../settings';

jest.mock('../../config/backup', () => require('../../../tests/support/quickBackupConfig'));

const decryptText = (file) => Buffer.concat(decryptRecords(file, BACKUP_PASSWORD)).toString();

test('shares one file named after the date', async () => {
  const context = await createSampleContext();

  await createBackupBytes(context);

  expect(context.platform.shareSheet.sharedFiles).toMatchObject([
    { fileName: 'Rollside-2027-03-10.rollside' },
  ]);
});

test('writes no readable name to the file', async () => {
  const file = await createBackupBytes(await createSampleContext());

  expect(file.toString('latin1')).not.toMatch(/aubert|members/i);
});

test('uses a new salt for each backup', async () => {
  const context = await createSampleContext();

  const first = splitChunks(await createBackupBytes(context));
  const second = splitChunks(await createBackupBytes(context));

  expect(second.header).not.toEqual(first.header);
});

test('holds neither the passcode nor the entitlement', async () => {
  const context = await createSampleContext();
  await setPasscode(context, { passcode: '1234' });

  expect(decryptText(await createBackupBytes(context))).not.toMatch(/passcode|entitlement/);
});

test('holds the id of a member once, however many rows refer to it', async () => {
  const context = await createSampleContext();
  const { enrolments } = await readContents(context);

  const text = decryptText(await createBackupBytes(context));

  expect(text.match(new RegExp(enrolments[0].memberId, 'g'))).toHaveLength(1);
});

test.each(['1234567', 'e\u0301'.repeat(7), '🥋'.repeat(7)])(
  'rejects the 7-character password %s',
  async (password) => {
    await expect(createBackup(await createSampleContext(), { password })).rejects.toThrow(
      'tooShort',
    );
  },
);

test('records no date, since the file may not have been saved', async () => {
  const context = await createSampleContext();

  await createBackupBytes(context);

  expect((await getSettings(context)).lastBackupAt).toBeNull();
});

test('reports progress that rises to 1', async () => {
  const fractions = [];

  await createBackupBytes(await createSampleContext(), {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('leaves no file when it is cancelled', async () => {
  const context = await createSampleContext();
  function onProgress(fraction) {
    if (fraction > 0.5) throw new Error('cancelled');
  }

  await expect(createBackupBytes(context, { onProgress })).rejects.toThrow('cancelled');
  expect(listCachedFiles(context.platform)).toEqual([]);
});

test('shares nothing when the disk fills', async () => {
  const context = await createSampleContext();
  const { files, shareSheet } = context.platform;
  const file = await files.createTemporaryFile('full.rollside');
  file.writeBytes = jest.fn().mockResolvedValueOnce().mockRejectedValue(new Error('disk is full'));
  files.createTemporaryFile = async () => file;

  await expect(createBackupBytes(context)).rejects.toThrow('disk is full');
  expect(shareSheet.sharedFiles).toEqual([]);
});

describe('with a photo file missing', () => {
  async function backUpWithMissingPhoto() {
    const context = await createSampleContext();
    const { photoPath } = await context.database.get('SELECT photoPath FROM members');
    await context.platform.photoStore.deleteFile(photoPath);
    return { context, backup: await createBackup(context, { password: BACKUP_PASSWORD }) };
  }

  test('counts the skipped photo', async () => {
    expect((await backUpWithMissingPhoto()).backup.skippedPhotoCount).toBe(1);
  });

  test('restores the other photo to its own member', async () => {
    const { context } = await backUpWithMissingPhoto();

    const restored = await restoreBytes(context, readSharedFile(context.platform));

    const { members } = await readContents(restored);
    expect(members.map((member) => member.photoHex !== null)).toEqual([false, false, true]);
  });
});

describe('a write during the backup', () => {
  async function backUpDuringWrite() {
    const context = await createSampleContext();
    const originalContents = await readContents(context);
    let writePromise;
    context.platform.sqlite.onStatement = () => {
      writePromise ??= createMember(context, { firstName: 'Maya', lastName: 'Nguyen' });
    };
    const file = await createBackupBytes(context);
    await writePromise;
    return { context, originalContents, file };
  }

  test('is stored', async () => {
    expect(await listMembers((await backUpDuringWrite()).context)).toContainEqual(
      expect.objectContaining({ lastName: 'Nguyen' }),
    );
  });

  test('is not in the backup', async () => {
    const { originalContents, file } = await backUpDuringWrite();

    expect(decryptContents(file, BACKUP_PASSWORD)).toEqual(originalContents);
  });
});
