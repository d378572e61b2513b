import { setPasscode } from '../../src/services/lock/passcode';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { readSharedText } from '../support/sharedFiles';
import { createClassFixture } from '../support/testRegister';

const listSharedNames = ({ platform }) =>
  platform.shareSheet.sharedFiles.map((file) => file.fileName);

test('exports all data only after the passcode is given', async () => {
  const { context } = await createClassFixture();
  await setPasscode(context, { passcode: '1234' });
  const enterPasscode = async () => {
    for (const digit of '1234') await pressControl(digit);
    await advanceTime(500);
  };
  await renderApp(context, '/settings/export');
  await enterPasscode();

  await pressControl('Export all data');
  expect(listSharedNames(context)).toEqual([]);
  await enterPasscode();

  expect(listSharedNames(context)).toEqual(['Rollside-data-2027-03-10.zip']);
});

test('exports members with a French name and separator in French', async () => {
  const { context } = await createClassFixture();
  context.platform.locale = { listLanguages: () => ['fr'] };
  await renderApp(context, '/settings/export');

  await pressControl(/Tous les champs/, 'radio');
  await pressControl('Exporter les adhérents');

  expect(listSharedNames(context)).toEqual(['Rollside-adherents-2027-03-10.csv']);
  expect(readSharedText(context.platform)).toContain('Inès;Aubert;');
});
