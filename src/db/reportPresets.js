import { insertRows, updateRow } from './rows';

function serializeReport({ rowType, columns, filters }) {
  return { rowType, columns: JSON.stringify(columns), filters: JSON.stringify(filters) };
}

export async function selectPresets(database) {
  const rows = await database.all('SELECT * FROM reportPresets');
  return rows.map((row) => ({
    ...row,
    columns: JSON.parse(row.columns),
    filters: JSON.parse(row.filters),
  }));
}

export function insertPreset(database, { id, name, report }) {
  return insertRows(database, 'reportPresets', [{ id, name, ...serializeReport(report) }]);
}

export function updatePresetReport(database, id, report) {
  return updateRow(database, 'reportPresets', id, serializeReport(report));
}
