import { inferFields, inferValueField } from './columnInference';
import { hasNameFields, mapHeadingsToFields } from './columnMapping';
import { createColumns, listSamples } from './columns';
import { HEADER_SEARCH_ROW_COUNT, scoreHeaderRow } from './headings';
import { findTopScoringItem } from './scoring';

const countFilledCells = (row) => row.cells.filter(Boolean).length;

function findRecognizedHeader(rows) {
  // A title such as "Élèves" loses a tie against a row that has several cells.
  const bestRow = findTopScoringItem(rows.slice(0, HEADER_SEARCH_ROW_COUNT), (row) => [
    scoreHeaderRow(row.cells),
    countFilledCells(row) > 1,
  ]);
  // In a list without a header, a value such as "Player" recurs in the next row.
  const nextCells = rows[rows.indexOf(bestRow) + 1]?.cells ?? [];
  const distinctCells = bestRow.cells.filter((cell, index) => cell !== nextCells[index]);
  return scoreHeaderRow(bestRow.cells) > 1 || scoreHeaderRow(distinctCells) > 0 ? bestRow : null;
}

/** True when the first row has a plain word above a column of dates, phone numbers or emails. */
function startsWithUnknownHeader([firstRow, ...otherRows]) {
  return firstRow.cells.some(
    (cell, index) => /^[^\d@]+$/.test(cell) && inferValueField(listSamples(otherRows, index)),
  );
}

/**
 * Splits `sheet` into `titleRows`, a `header` (or null) and `rows`, and suggests a `field` for each
 * of its `columns` that `fieldByColumnIndex` does not name. Where no heading is recognised,
 * `hasHeader` says whether the first row is a header.
 */
export function findTable(sheet, { hasHeader, fieldByColumnIndex = {} } = {}) {
  const recognizedHeader = findRecognizedHeader(sheet.rows);
  const isFirstRowHeader = hasHeader ?? startsWithUnknownHeader(sheet.rows);
  const header = recognizedHeader ?? (isFirstRowHeader ? sheet.rows[0] : null);
  const headerLine = header?.line ?? 0;
  const rows = sheet.rows.filter((row) => row.line > headerLine);

  const columns = createColumns(header, rows);
  const fields = recognizedHeader ? mapHeadingsToFields(columns) : inferFields(columns);
  const getField = (column) =>
    column.index in fieldByColumnIndex ? fieldByColumnIndex[column.index] : fields.get(column);
  return {
    titleRows: sheet.rows.filter((row) => row.line < headerLine),
    header,
    isHeaderRecognized: recognizedHeader !== null,
    rows,
    columns: columns.map((column) => ({ ...column, field: getField(column) ?? null })),
  };
}

/** Returns the index of the longest sheet among those that look most like a list of people. */
export function findRosterSheetIndex(sheets) {
  if (sheets.length === 1) return 0;
  const tables = sheets.map((sheet) => findTable(sheet));
  const bestTable = findTopScoringItem(tables, ({ columns, isHeaderRecognized, rows }) => [
    rows.length > 0,
    hasNameFields(columns),
    isHeaderRecognized,
    rows.length,
  ]);
  return tables.indexOf(bestTable);
}
