import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectFullMembers } from '../../src/db/fullMembers';
import { listMembers } from '../../src/services/members/members';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { createWorkbook, importLines, readRosterFixture } from '../support/rosters';
import { failStatements } from '../support/statements';
import { createFreeContext } from '../support/subscription';
import { createClassFixture, createTestContext, generateNames } from '../support/testRegister';

const readMembers = ({ database }) => selectFullMembers(database);

async function previewFile(content, { context, url = '/import' } = {}) {
  const testContext = context ?? (await createTestContext());
  testContext.platform.documentPicker.nextFile = { name: '5B.csv', content };
  await renderApp(testContext, url);
  await pressControl('Choose a file');
  return testContext;
}

test('previews a Windows-1252 file without writing anything', async () => {
  const context = await previewFile(readRosterFixture('pronote-windows-1252.csv'));

  expect(await screen.findByText('5B.csv · 3 rows')).toBeOnTheScreen();
  expect(screen.getByLabelText('New, 3')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Élèves, Full name' })).toBeOnTheScreen();
  expect(screen.getByText('04/06/2014 is 4 June 2014')).toBeOnTheScreen();
  expect(await readMembers(context)).toEqual([]);
});

test('names the cause when the file is a picture', async () => {
  await previewFile([0xff, 0xd8, 0xff, 0xe0]);

  expect(await screen.findByText(/^This file is a picture/)).toBeOnTheScreen();
});

test('imports a file with no name column once one is chosen', async () => {
  const context = await previewFile('Payer name,Phone\nAnne Roux,0639980001');
  expect(await screen.findByText(/^No name column was found/)).toBeOnTheScreen();

  await pressControl('Payer name, Not imported');
  await pressControl('Full name', 'radio');
  await pressControl('Import 1 member');

  expect(await readMembers(context)).toMatchObject([{ firstName: 'Anne', lastName: 'Roux' }]);
});

test('waits for the date order when the column proves neither', async () => {
  const context = await previewFile('Name,DOB\nAva Brooks,03/04/2014');
  expect(
    await screen.findByRole('button', { name: 'First choose how to read dates' }),
  ).toBeDisabled();

  await pressControl(/^4 March 2014/, 'radio');
  await pressControl('Import 1 member');

  expect(await readMembers(context)).toMatchObject([{ birthDate: '2014-03-04' }]);
});

test('imports another sheet of a workbook', async () => {
  const context = await previewFile(
    createWorkbook({ U12: [['Nom'], ['ROUX Adam']], U14: [['Nom'], ['SIMON Lina']] }),
  );

  await pressControl(/^Sheet to import, U12/);
  await pressControl(/^U14/, 'radio');
  await pressControl('Import 1 member');

  expect(await readMembers(context)).toMatchObject([{ lastName: 'SIMON' }]);
});

test('imports pasted names in the chosen order into the chosen class', async () => {
  const { context, slotId } = await createClassFixture({ names: ['Inès Aubert'] });
  await renderApp(context, '/import');

  await pressControl(/Paste a list/);
  await typeText('Your list', 'Thomas Robin');
  await pressControl('Check the list');
  await pressControl(/Last names come first/, 'radio');
  await pressControl(/^Enrol them in, No class/);
  await pressControl(/^Judo U12/, 'radio');
  await pressControl('Import 1 member');

  expect(await screen.findByText('1 member enrolled')).toBeOnTheScreen();
  expect(await listMembers(context, { slotId })).toMatchObject([
    { lastName: 'Aubert' },
    { lastName: 'Thomas' },
  ]);
});

test('keeps the pasted text on going back from the preview', async () => {
  await renderApp(await createTestContext(), '/import');
  await pressControl(/Paste a list/);
  await typeText('Your list', 'Léa Roux');
  await pressControl('Check the list');
  await screen.findByText('1 row');

  await pressControl('Back');

  expect(await screen.findByLabelText('Your list')).toHaveDisplayValue('Léa Roux');
});

test('asks before filling the class that it was opened for beyond capacity', async () => {
  const { context, slotId } = await createClassFixture({ activity: { capacity: 3 } });
  await previewFile('Name\nLéa Roux', { context, url: `/import?slotId=${slotId}` });

  await pressControl('Import 1 member');
  await pressControl(/anyway/);

  expect(await listMembers(context, { slotId })).toHaveLength(4);
});

test('adds a match on name alone as new when its switch is on', async () => {
  const { context } = await createClassFixture({ names: ['Inès Aubert'] });
  await previewFile('Name\nInès Aubert', { context });
  expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();

  await pressControl(/^Add Inès Aubert as new/, 'switch');
  await pressControl('Import 1 member');

  expect(await readMembers(context)).toHaveLength(2);
});

test('restores an archived match when its switch is on', async () => {
  const context = await createTestContext();
  await importLines(context, ['Name,Archived', 'Léa Roux,yes']);
  await previewFile('Name\nLéa Roux', { context });

  await pressControl(/Restore 1 archived member/, 'switch');
  await pressControl('Update 1 member');

  expect(await readMembers(context)).toMatchObject([{ archived: false }]);
});

test('reports the rows skipped at the free limit', async () => {
  const context = await createFreeContext({ memberCount: 9 });
  await previewFile(readRosterFixture('mixed-line-endings.csv'), { context });
  expect(await screen.findByText('2 rows will be skipped')).toBeOnTheScreen();

  await pressControl('Import 1 member');

  expect(await screen.findByText('2 rows were skipped')).toBeOnTheScreen();
});

test('shows the preview after Retry when reading the stored members failed', async () => {
  const context = await createTestContext();
  failStatements(context.platform, /FROM emergencyContacts AS contacts/);
  await previewFile('firstName,lastName\nAdam,Roux', { context });
  context.platform.sqlite.onStatement = null;

  await pressControl('Retry');

  expect(await screen.findByRole('button', { name: 'Import 1 member' })).toBeOnTheScreen();
});

test('stays on the preview when the write fails', async () => {
  const context = await previewFile('Name\nLéa Roux');
  failStatements(context.platform, /INSERT INTO "members"/);

  await pressControl('Import 1 member');

  expect(await screen.findByText(/^That did not go through/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 member' })).toBeEnabled();
});

describe('a slow import', () => {
  /** Starts to import 600 members, and stops where the import waits for its bar to be painted. */
  async function startSlowImport() {
    const rows = generateNames(600).map((name) => name.replace(' ', ','));
    const context = await previewFile(['firstName,lastName', ...rows].join('\n'));
    const importButton = await screen.findByRole('button', { name: 'Import 600 members' });
    context.platform.sqlite.onStatement = () => jest.setSystemTime(Date.now() + 100);
    await act(async () => {
      fireEvent.press(importButton);
    });
    await act(async () => jest.runOnlyPendingTimers());
    return context;
  }

  test('adds nobody after Cancel, and says so', async () => {
    const context = await startSlowImport();

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(await screen.findByText('Import cancelled. Nothing was changed.')).toBeOnTheScreen();
    expect(await readMembers(context)).toEqual([]);
  });

  test('accepts no change of column', async () => {
    await startSlowImport();

    fireEvent.press(screen.getByRole('button', { name: 'firstName, First name' }));

    // An open sheet would hide the screen from this query.
    expect(screen.getByText('Importing…')).toBeOnTheScreen();
  });
});
