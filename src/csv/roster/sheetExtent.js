import { assertColumnCount, assertLineCount } from './limits';

const EXCEL_MAX_ROW_NUMBER = 1_048_576;
const ROW_OR_CELL_TAG_PATTERN = /<(?:\w+:)?(row|c)\s[^<>]*>/g;
const REFERENCE_ATTRIBUTE_PATTERN = /\sr\s*=\s*["']([^"']*)/;
const REFERENCE_PATTERN = /^([A-Z]*)(\d+)$/;

function parseColumnNumber(letters) {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

// read-excel-file takes any text for a reference, and would create a billion rows for "1e9".
function parseReference(reference) {
  const match = REFERENCE_PATTERN.exec(reference);
  if (!match || Number(match[2]) > EXCEL_MAX_ROW_NUMBER) {
    throw new RangeError(`reference must name a row or a cell of a sheet, received ${reference}`);
  }
  return { columnNumber: parseColumnNumber(match[1]), rowNumber: Number(match[2]) };
}

/**
 * Counts the cells from A1 to the last row and column that have a value, all of which
 * read-excel-file allocates. Throws if that row or column is over the limit.
 */
export function countGridCells(sheetXml) {
  let lastRowNumber = 0;
  let rowCount = 0;
  let columnCount = 0;
  for (const [tag, tagName] of sheetXml.matchAll(ROW_OR_CELL_TAG_PATTERN)) {
    const reference = REFERENCE_ATTRIBUTE_PATTERN.exec(tag)?.[1];
    if (!reference) continue;
    const { columnNumber, rowNumber } = parseReference(reference);
    lastRowNumber = Math.max(lastRowNumber, rowNumber);
    if (tagName === 'c' && !tag.endsWith('/>')) {
      rowCount = lastRowNumber;
      columnCount = Math.max(columnCount, columnNumber);
    }
  }
  assertLineCount(rowCount);
  assertColumnCount(columnCount);
  return rowCount * columnCount;
}
