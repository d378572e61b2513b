import { unescapeFormula } from '../cellEscapes';
import { decodeText } from './decodeText';
import { parseDelimitedText } from './delimitedText';
import { tabulateFreeText } from './freeText';
import {
  assertColumnCount,
  assertFileSize,
  createRosterError,
  MAX_CELL_LENGTH,
  MAX_COLUMN_COUNT,
} from './limits';
import { readWorkbook } from './workbook';

// A sheet is `{ name, rows }`. A row is `{ line, cells }`, and has at least one cell that is not empty.

const SIGNATURE_BYTE_COUNT = 16;
const ZIP_SIGNATURE = 'PK\x03\x04';
const REFUSED_SIGNATURES = {
  picture: /^(\x89PNG|\xFF\xD8\xFF|GIF8|RIFF.{4}WEBP|.{4}ftyp(hei|mif|avif)|II\*\0|MM\0\*)/s,
  pdf: /^%PDF-/,
  legacyWorkbook: /^\xD0\xCF.\xE0/,
};
const MARKUP_PATTERN = /^\s*<(\?xml|!doctype|html|head|meta|style|table)/i;

function cleanCell(cell) {
  // Some systems write ="0123" so that Excel keeps the leading zero.
  return unescapeFormula(
    cell
      .trim()
      .slice(0, MAX_CELL_LENGTH)
      .replace(/^="([^"]*)"$/, '$1'),
  );
}

function createSheet({ name, grid }) {
  const rows = grid.map((cells, index) => {
    assertColumnCount(cells.findLastIndex(Boolean) + 1);
    return { line: index + 1, cells: cells.slice(0, MAX_COLUMN_COUNT).map(cleanCell) };
  });
  return { name, rows: rows.filter((row) => row.cells.some(Boolean)) };
}

function createSheets(grids) {
  const sheets = grids.map(createSheet).filter((sheet) => sheet.rows.length > 0);
  if (sheets.length === 0) throw createRosterError('empty', 'every cell is empty');
  return sheets;
}

/** Returns the one sheet of pasted or decoded `text`, in an array. */
export function readTextSheets(text) {
  assertFileSize(text.length);
  if (text.includes('\0')) throw createRosterError('unsupported', 'text contains a NUL character');
  if (MARKUP_PATTERN.test(text)) throw createRosterError('markup', 'text is HTML or XML');
  return createSheets([
    { name: null, grid: tabulateFreeText(parseDelimitedText(text.normalize('NFC'))) },
  ]);
}

/** Resolves to the non-empty sheets of a file. Its content decides its type, never its name. */
export async function readFileSheets(bytes) {
  assertFileSize(bytes.length);
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  for (const [reason, pattern] of Object.entries(REFUSED_SIGNATURES)) {
    if (pattern.test(signature)) throw createRosterError(reason, `file signature is ${reason}`);
  }
  return signature.startsWith(ZIP_SIGNATURE)
    ? createSheets(await readWorkbook(bytes))
    : readTextSheets(decodeText(bytes));
}
