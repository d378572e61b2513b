import { screen } from '@testing-library/react-native';
import { updateRow } from '../../src/db/rows';
import { createPreset, listPresets } from '../../src/services/statistics/reportPresets';
import { buildReport, createHistoryFixture } from '../support/attendanceHistory';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { readSharedRows } from '../support/sharedFiles';
import { TODAY } from '../support/testPlatform';

const HISTORY = { 'Inès Aubert': 'PA' };
const MEMBER_RATES = { rowType: 'member', columns: ['lastName', 'rate'] };

/** Opens Stats with one preset, "Term". */
async function openStats(reportOptions = MEMBER_RATES) {
  const { context } = await createHistoryFixture(HISTORY);
  await createPreset(context, { name: 'Term', report: buildReport(reportOptions) });
  await renderApp(context, '/stats');
  return context;
}

async function applyPreset() {
  await pressControl('Saved reports');
  await pressControl(/^Term/);
}

test('previews a column as soon as it is chosen', async () => {
  await openStats();

  await pressControl('Customise report');
  await pressControl('Location', 'checkbox');

  expect(await screen.findAllByText('Dojo')).toHaveLength(2);
});

test('saves the report as a preset', async () => {
  const context = await openStats();

  await pressControl('Customise report');
  await pressControl('Session', 'radio');
  await pressControl('Save report');
  await typeText('Report name', 'Sessions');
  await pressControl('Save');

  expect((await listPresets(context))[0]).toMatchObject({
    name: 'Sessions',
    rowType: 'session',
    filters: { period: { type: 'season', offset: 0 } },
  });
});

test('says under the field that a name is taken', async () => {
  await openStats();

  await pressControl('Customise report');
  await pressControl('Save report');
  await typeText('Report name', 'term');
  await pressControl('Save');

  expect(await screen.findByText('Another report already has this name.')).toBeOnTheScreen();
});

test('exports the rows and columns of an applied preset', async () => {
  const context = await openStats();

  await applyPreset();
  await pressControl('Export CSV');

  expect(readSharedRows(context.platform)).toEqual([
    ['Last name', 'Rate (%)'],
    ['Aubert', '50'],
  ]);
});

test('updates the applied preset', async () => {
  const context = await openStats();
  await applyPreset();

  await pressControl('Customise report');
  await pressControl('First name', 'checkbox');
  await pressControl('Save report');
  await pressControl('Update');

  expect(await listPresets(context)).toMatchObject([
    { columns: ['lastName', 'firstName', 'rate'] },
  ]);
});

test('renames a preset', async () => {
  await openStats();

  await pressControl('Saved reports');
  await pressControl('Actions for Term');
  await pressControl('Rename');
  await typeText('Report name', 'Spring term');
  await pressControl('Save');

  expect(await screen.findByText('Spring term')).toBeOnTheScreen();
});

test('deletes a preset after a confirmation', async () => {
  await openStats();

  await pressControl('Saved reports');
  await pressControl('Actions for Term');
  await pressControl('Delete');
  await screen.findByText('Delete “Term”?');
  await pressControl('Delete');

  expect(await screen.findByText('No saved report')).toBeOnTheScreen();
});

test('says that a preset’s group was deleted, and counts nobody', async () => {
  await openStats({ groupId: 'deletedGroup' });

  await applyPreset();

  expect(await screen.findByText(/^Deleted group: this filter/)).toBeOnTheScreen();
  expect(await screen.findByText('No roll to count')).toBeOnTheScreen();
});

test('says that a preset’s class was deleted with its rolls kept', async () => {
  const { context, slotId } = await createHistoryFixture(HISTORY);
  await createPreset(context, { name: 'Term', report: buildReport({ slotId }) });
  await updateRow(context.database, 'slots', slotId, { deletedAt: TODAY });
  await renderApp(context, '/stats');

  await applyPreset();

  expect(await screen.findByText(/\(deleted\): only the rolls that you kept/)).toBeOnTheScreen();
});

test('tells the leader when the file cannot be written', async () => {
  const { platform } = await openStats();
  jest.spyOn(platform.files, 'createTemporaryFile').mockRejectedValue(new Error('disk is full'));

  await pressControl('Export CSV');

  expect(await screen.findByText(/^The file could not be made/)).toBeOnTheScreen();
});
