import { screen } from '@testing-library/react-native';
import {
  createSampleContext,
  listStoredFiles,
  readContents,
  reopenRegister,
} from '../support/backups';
import { pressControl, renderApp } from '../support/renderApp';
import {
  pickBackup,
  submitBackupForm,
  submitBackupPassword,
  submitErase,
  submitRestore,
} from '../support/securityScreens';
import { readSharedFile } from '../support/sharedFiles';
import { seedMembers } from '../support/testRegister';
import { readFixtureBackup } from '../support/schemaFixtures';

test('acceptance check 9: back up, erase and restore brings back every row and photo', async () => {
  const context = await createSampleContext();
  const { platform } = context;
  const originalContents = await readContents(context);
  await context.database.close();
  await renderApp(context, '/settings');

  await pressControl(/^Back up/);
  await submitBackupForm();
  await pressControl('Yes, it is saved');
  const file = readSharedFile(platform);

  await pressControl('Erase all data');
  await submitErase();
  await pressControl('Not now');
  expect(await screen.findByText('Create your first class')).toBeOnTheScreen();
  expect(await listStoredFiles(platform)).toEqual(['rollside.db']);

  await pressControl('Restore a backup');
  await submitRestore(platform, file);

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  expect(await screen.findByText('Judo U12')).toBeOnTheScreen();
  expect(await readContents(await reopenRegister(context))).toEqual(originalContents);
  expect(platform.loggedErrors).toEqual([]);
});

test('acceptance check 10: a wrong backup password shows an error and changes nothing', async () => {
  const context = await createSampleContext();
  await seedMembers(context, ['Maya Nguyen']);
  const originalContents = await readContents(context);
  await renderApp(context, '/settings');

  await pressControl('Restore');
  await pickBackup(context.platform, readFixtureBackup(1));
  await submitBackupPassword('another password');

  expect(await screen.findByText('Backup could not be opened')).toBeOnTheScreen();
  expect(await readContents(await reopenRegister(context))).toEqual(originalContents);
});
