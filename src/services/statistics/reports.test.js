import {
  buildReport,
  createHistoryFixture,
  seedGroup,
} from '../../../tests/support/attendanceHistory';
import { readSharedRows } from '../../../tests/support/sharedFiles';
import { createTestContext } from '../../../tests/support/testRegister';
import { AVAILABLE_COLUMNS, ROW_TYPES } from '../../config/reports';
import { deleteRow } from '../../db/rows';
import { createPreset, listPresets, PRESET_NAME_ERROR, renamePreset } from './reportPresets';
import { exportReport, previewReport } from './reports';

const HISTORY = { 'Inès Aubert': 'PLA', 'Malo Bernard': 'EEE' };

async function exportRows(context, reportOptions, language = 'en') {
  await exportReport(context, { report: buildReport(reportOptions), language });
  return readSharedRows(context.platform);
}

describe('exportReport', () => {
  test('writes one row per member, with an empty rate where the divisor is 0', async () => {
    const { context } = await createHistoryFixture(HISTORY);
    const columns = ['lastName', 'sessionCount', 'late', 'rate'];

    expect(await exportRows(context, { rowType: 'member', columns })).toEqual([
      ['Last name', 'Sessions', 'Late', 'Rate (%)'],
      ['Aubert', '3', '1', '67'],
      ['Bernard', '3', '0', ''],
    ]);
  });

  test('writes one row per session', async () => {
    const { context } = await createHistoryFixture(HISTORY);
    const columns = ['date', 'memberCount', 'rate'];

    expect(await exportRows(context, { rowType: 'session', columns })).toEqual([
      ['Date', 'Members', 'Rate (%)'],
      ['2027-02-24', '2', '100'],
      ['2027-03-03', '2', '100'],
      ['2027-03-10', '2', '0'],
    ]);
  });

  test('writes each record once for a member of two groups', async () => {
    const { context, memberIds } = await createHistoryFixture(HISTORY);
    await seedGroup(context, 'Team', [memberIds[0]]);
    await seedGroup(context, 'Beginners', memberIds);

    const rows = await exportRows(context, { columns: ['lastName', 'groups'], groupId: 'Team' });

    expect(rows.slice(1)).toEqual(Array(3).fill(['Aubert', 'Beginners|Team']));
  });

  test('translates headings and statuses', async () => {
    const { context } = await createHistoryFixture({ 'Inès Aubert': 'J' });

    expect(await exportRows(context, { columns: ['lastName', 'status'] }, 'fr')).toEqual([
      ['Nom', 'Statut'],
      ['Aubert', 'Absence justifiée'],
    ]);
  });

  test('names the file after its dates and filters', async () => {
    const { context, slotId } = await createHistoryFixture(HISTORY);

    await exportRows(context, { period: { type: 'week', offset: -1 }, slotId });

    expect(context.platform.shareSheet.sharedFiles.at(-1).fileName).toBe(
      'Attendance-2027-03-01-2027-03-07-Judo-U12-Wed-17-00.csv',
    );
  });

  test('writes every record in date order across batches', async () => {
    const { context, sessionKeys } = await createHistoryFixture({ 'Inès Aubert': 'P'.repeat(60) });

    const rows = await exportRows(context, { columns: ['date', 'status'] });

    expect(rows.slice(1).map(([date]) => date)).toEqual(sessionKeys.map((key) => key.slice(-10)));
  });

  test('shares nothing when onProgress cancels the export', async () => {
    const { context } = await createHistoryFixture(HISTORY);
    const onProgress = () => Promise.reject(new Error('cancelled'));

    const result = exportReport(context, { report: buildReport(), language: 'en', onProgress });

    await expect(result).rejects.toThrow('cancelled');
    expect(context.platform.shareSheet.sharedFiles).toEqual([]);
  });

  test('refuses a deleted group instead of exporting everyone', async () => {
    const { context, memberIds } = await createHistoryFixture(HISTORY);
    await seedGroup(context, 'Team', memberIds);
    await deleteRow(context.database, 'groups', 'Team');

    await expect(exportRows(context, { groupId: 'Team' })).rejects.toMatchObject({
      code: 'stats.errors.emptyReport',
    });
  });
});

describe('previewReport', () => {
  test('returns the first five rows and counts them all', async () => {
    const { context } = await createHistoryFixture(HISTORY);

    const preview = await previewReport(context, { report: buildReport(), language: 'en' });

    expect([preview.rows.length, preview.rowCount]).toEqual([5, 6]);
  });

  test.each(ROW_TYPES)('has a value for every column of a %s row', async (rowType) => {
    const { context } = await createHistoryFixture(HISTORY);
    const report = buildReport({ rowType, columns: AVAILABLE_COLUMNS[rowType] });

    const { rows } = await previewReport(context, { report, language: 'en' });

    expect(rows[0].filter((value) => value !== undefined)).toHaveLength(report.columns.length);
  });
});

describe('presets', () => {
  test('rejects a name that differs from another only by case and accents', async () => {
    const context = await createTestContext();
    await createPreset(context, { name: 'Été', report: buildReport() });

    const result = createPreset(context, { name: ' ete ', report: buildReport() });

    await expect(result).rejects.toMatchObject({ code: PRESET_NAME_ERROR });
  });

  test('lets a preset change the case of its own name', async () => {
    const context = await createTestContext();
    const presetId = await createPreset(context, { name: 'term', report: buildReport() });

    await renamePreset(context, { presetId, name: 'Term' });

    expect(await listPresets(context)).toMatchObject([{ name: 'Term' }]);
  });

  test('rejects a column that the row type does not offer', async () => {
    const context = await createTestContext();
    const report = buildReport({ rowType: 'member', columns: ['reason'] });

    await expect(createPreset(context, { name: 'Term', report })).rejects.toThrow(/columns/);
  });
});
