import { screen } from '@testing-library/react-native';
import { setPasscode } from '../../src/services/lock/passcode';
import { writePhoto } from '../../src/services/members/photos';
import { getSettings } from '../../src/services/settings';
import {
  createBackupBytes,
  createSampleContext,
  listCachedFiles,
  listStoredFiles,
} from '../support/backups';
import { advanceTime, pressControl, renderApp, typeText } from '../support/renderApp';
import {
  pickBackup,
  submitBackupForm,
  submitBackupPassword,
  submitErase,
  submitRestore,
  suspendApp,
  typePasscode,
} from '../support/securityScreens';
import { failStatements } from '../support/statements';

jest.mock('../../src/config/backup', () => require('../support/quickBackupConfig'));

const PASSCODE = '2468';

async function renderSampleApp(url, { hasPasscode } = {}) {
  const context = await createSampleContext();
  const { platform } = context;
  const file = await createBackupBytes(context);
  platform.shareSheet.sharedFiles.length = 0;
  if (hasPasscode) await setPasscode(context, { passcode: PASSCODE });
  await renderApp(context, url);
  if (hasPasscode) await typePasscode(PASSCODE);
  return { context, platform, file, originalFiles: await listStoredFiles(platform) };
}

/** Makes `photoStore[method]` wait until the returned function is called. */
function blockPhotoStore({ photoStore }, method) {
  const original = photoStore[method];
  let unblock;
  const unblockPromise = new Promise((resolve) => {
    unblock = resolve;
  });
  photoStore[method] = (...parameters) => unblockPromise.then(() => original(...parameters));
  return async () => {
    unblock();
    await advanceTime();
  };
}

describe('backup', () => {
  test.each([
    ['short', 'short', 'Use at least 8 characters.'],
    ['long enough', 'long enougj', 'The two passwords are different.'],
  ])('refuses "%s" confirmed as "%s"', async (password, confirmation, expectedMessage) => {
    await renderSampleApp('/settings/backup');

    await submitBackupForm(password, confirmation);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('shows its date in Settings once the leader says that it is saved', async () => {
    await renderSampleApp('/settings');

    await pressControl('Back up');
    await submitBackupForm();
    await pressControl('Yes, it is saved');

    expect(await screen.findByText('10 Mar 2027')).toBeOnTheScreen();
  });

  test('shares the same file again, and records no date, when it was not saved', async () => {
    const { context, platform } = await renderSampleApp('/settings/backup');

    await submitBackupForm();
    await pressControl('No, share it again');

    const [firstFile] = platform.shareSheet.sharedFiles;
    expect(platform.shareSheet.sharedFiles).toEqual([firstFile, firstFile]);
    expect((await getSettings(context)).lastBackupAt).toBeNull();
  });

  test('returns to the form without an error after Cancel', async () => {
    const { platform } = await renderSampleApp('/settings/backup');
    const unblockPhotoStore = blockPhotoStore(platform, 'readFile');
    await submitBackupForm();

    await pressControl('Cancel');
    await unblockPhotoStore();

    expect(await screen.findByText('Create the backup')).toBeOnTheScreen();
    expect(screen.queryByText(/could not be made/)).toBeNull();
    expect(platform.shareSheet.sharedFiles).toEqual([]);
  });

  test('shares nothing without the passcode', async () => {
    const { platform } = await renderSampleApp('/settings/backup', { hasPasscode: true });

    await submitBackupForm();
    await pressControl('Cancel');

    expect(platform.shareSheet.sharedFiles).toEqual([]);
  });
});

describe('restore', () => {
  test('shows the date and counts before replacing anything', async () => {
    const { platform, file, originalFiles } = await renderSampleApp('/settings/restore');

    await pickBackup(platform, file);
    await submitBackupPassword();

    expect(await screen.findByText('Backup of 10 March 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Members, 3')).toBeOnTheScreen();
    expect(await listStoredFiles(platform)).toEqual(originalFiles);
  });

  test('refuses an unrelated file before asking for a password', async () => {
    const { platform } = await renderSampleApp('/settings/restore');

    await pickBackup(platform, 'firstName,lastName');

    expect(await screen.findByText('Backup could not be opened')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Backup password')).toBeNull();
  });

  test('says to update the app for a newer backup', async () => {
    const { platform, file } = await renderSampleApp('/settings/restore');

    await pickBackup(platform, file.fill(2, 8, 9));

    expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
  });

  test('reports damage that is found after the confirmation', async () => {
    const { platform, file } = await renderSampleApp('/settings/restore');

    await submitRestore(platform, file.subarray(0, -1));

    expect(await screen.findByText('Backup could not be opened')).toBeOnTheScreen();
  });

  test('says that nothing has changed when the disk fills', async () => {
    const { platform, file } = await renderSampleApp('/settings/restore');
    failStatements(platform, /INSERT INTO "attendance"/);

    await submitRestore(platform, file);

    expect(await screen.findByText(/not restored, and nothing has changed/)).toBeOnTheScreen();
  });

  test('is cancelled, and deletes the picked copy, when the leader leaves', async () => {
    const { platform, file, originalFiles } = await renderSampleApp('/settings/restore');
    const unblockPhotoStore = blockPhotoStore(platform, 'writeFile');
    await submitRestore(platform, file);

    await pressControl('Back');
    await unblockPhotoStore();

    expect(await listStoredFiles(platform)).toEqual(originalFiles);
    expect(listCachedFiles(platform)).toEqual([]);
  });

  test('shows a progress bar while many replaced photos are deleted', async () => {
    const { context, platform, file } = await renderSampleApp('/settings/restore');
    for (let index = 0; index < 50; index += 1) await writePhoto(context, new Uint8Array(1));
    const { deleteFile } = platform.photoStore;
    platform.photoStore.deleteFile = (fileName) =>
      new Promise((resolve) => setTimeout(() => resolve(deleteFile(fileName)), 1000));

    await submitRestore(platform, file);

    expect(await screen.findByRole('progressbar', { name: 'Finishing the restore' })).toBeVisible();
    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  });

  test('asks for the passcode once', async () => {
    const { platform, file } = await renderSampleApp('/settings/restore', { hasPasscode: true });

    await submitRestore(platform, file);
    await typePasscode(PASSCODE);

    expect(await screen.findByText('Judo U12')).toBeOnTheScreen();
  });

  test('stays locked when it finishes under the lock', async () => {
    const { platform, file } = await renderSampleApp('/settings/restore', { hasPasscode: true });
    const unblockPhotoStore = blockPhotoStore(platform, 'writeFile');
    await submitRestore(platform, file);
    await typePasscode(PASSCODE);

    await suspendApp(platform, 60_000);
    await unblockPhotoStore();
    await typePasscode(PASSCODE);

    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  });
});

describe('erase', () => {
  test('is disabled until the whole word is typed', async () => {
    await renderSampleApp('/settings/erase');

    await typeText('Type ERASE to confirm', 'ERAS');

    expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
  });

  test('deletes nothing without the passcode', async () => {
    const { platform, originalFiles } = await renderSampleApp('/settings/erase', {
      hasPasscode: true,
    });

    await submitErase();
    await pressControl('Cancel');

    expect(await listStoredFiles(platform)).toEqual(originalFiles);
  });
});
