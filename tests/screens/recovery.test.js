import { screen } from '@testing-library/react-native';
import fs from 'node:fs';
import { DATABASE_NAME } from '../../src/db/connection';
import * as backupHooks from '../../src/hooks/backup';
import { readKeyRecord } from '../../src/security/databaseKey';
import { createBackupBytes, createSampleContext } from '../support/backups';
import { registerCleanup } from '../support/cleanup';
import { pressControl, renderApp } from '../support/renderApp';
import { submitErase, submitRestore } from '../support/securityScreens';

jest.mock('../../src/config/backup', () => require('../support/quickBackupConfig'));

const RECOVERY_TITLE = 'Your register could not be opened';

/** Closes the register and flips one bit in the first page of `table`. */
async function corruptTable({ database, platform }, table) {
  const { rootpage } = await database.get('SELECT rootpage FROM sqlite_schema WHERE name = ?', [
    table,
  ]);
  await database.close();
  const databasePath = platform.sqlite.getPath(DATABASE_NAME);
  const bytes = fs.readFileSync(databasePath);
  const { pageByteCount } = await readKeyRecord(platform.keyStore);
  bytes[(rootpage - 1) * pageByteCount] ^= 1;
  fs.writeFileSync(databasePath, bytes);
}

async function deleteKey({ database, platform }) {
  await database.close();
  await platform.keyStore.deleteKey();
}

test.each([
  ['a missing key', deleteKey],
  ['a damaged settings table', (context) => corruptTable(context, 'settings')],
  ['a damaged members table', (context) => corruptTable(context, 'members')],
  ['a damaged table that only Today reads', (context) => corruptTable(context, 'slots')],
])('restores a backup after %s', async (_description, damageRegister) => {
  const context = await createSampleContext();
  const file = await createBackupBytes(context);
  await damageRegister(context);
  await renderApp(context);
  await screen.findByText(/has been left as it is/);

  await pressControl('Restore a backup');
  await submitRestore(context.platform, file);
  await pressControl('Not now');

  expect(await screen.findByText('Judo U12')).toBeOnTheScreen();
});

test('switches to the restored register when the replaced one fails to close', async () => {
  const context = await createSampleContext();
  const file = await createBackupBytes(context);
  const openSpy = jest.spyOn(context.platform.sqlite, 'openDatabase');
  await renderApp(context, '/settings/restore');
  const connection = await openSpy.mock.results[0].value;
  connection.close = jest.fn().mockRejectedValue(new Error('disk I/O error'));

  await submitRestore(context.platform, file);

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});

test('erases an unreadable register after a typed confirmation', async () => {
  const context = await createSampleContext();
  await deleteKey(context);
  await renderApp(context);

  await pressControl('Erase and start again');
  await submitErase();
  await pressControl('Not now');

  expect(await screen.findByText('Create your first class')).toBeOnTheScreen();
});

test('opens the register on Retry once the key store answers', async () => {
  const context = await createSampleContext();
  jest
    .spyOn(context.platform.keyStore, 'readKey')
    .mockRejectedValueOnce(new Error('keychain locked'));
  await renderApp(context);
  await screen.findByText(RECOVERY_TITLE);

  await pressControl('Retry');

  expect(await screen.findByText('Judo U12')).toBeOnTheScreen();
});

test('offers neither restore nor erase for a database from a newer version', async () => {
  const context = await createSampleContext();
  await context.database.exec('PRAGMA user_version = 999');

  await renderApp(context);

  expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Retry');
});

test('returns to Today on Retry after a render error', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const hookSpy = jest.spyOn(backupHooks, 'useLastBackupDate').mockImplementation(() => {
    throw new Error('render failed');
  });
  registerCleanup(() => [consoleSpy, hookSpy].forEach((spy) => spy.mockRestore()));
  await renderApp(await createSampleContext());
  await pressControl('Settings', 'tab');
  await screen.findByText('Something went wrong');

  await pressControl('Retry');

  expect(await screen.findByText('Judo U12')).toBeOnTheScreen();
});
