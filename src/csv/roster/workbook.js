import { strFromU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { AppError } from '../../utils/AppError';
import {
  assertColumnCount,
  assertLineCount,
  assertUnzippedSize,
  createRosterError,
} from './limits';

const EXCEL_MAX_ROW_NUMBER = 1_048_576;
const REFERENCE_PATTERN = /\sr="([A-Z]*)(\d+)"[^<>]{0,300}>/g;

function unzipXmlEntries(bytes) {
  // A filter that refuses every entry reads the sizes without decompressing anything.
  let unzippedByteCount = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unzippedByteCount += originalSize;
      return false;
    },
  });
  assertUnzippedSize(unzippedByteCount);
  return unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
}

function assertIsWorkbook(entries) {
  if (entries['xl/workbook.xml']) return;
  const reason = entries['content.xml'] ? 'openDocument' : 'unsupported';
  throw createRosterError(reason, 'the archive has no xl/workbook.xml');
}

function parseColumnNumber(letters) {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

// read-excel-file allocates the whole grid up to the last value, however sparse the sheet is.
function assertSheetExtent(sheetXml) {
  for (const [tag, columnLetters, rowDigits] of sheetXml.matchAll(REFERENCE_PATTERN)) {
    const rowNumber = Number(rowDigits);
    if (rowNumber > EXCEL_MAX_ROW_NUMBER) {
      throw new RangeError(
        `rowNumber must be at most ${EXCEL_MAX_ROW_NUMBER}, received ${rowNumber}`,
      );
    }
    const isCellWithValue = columnLetters !== '' && !tag.endsWith('/>');
    if (isCellWithValue) {
      assertLineCount(rowNumber);
      assertColumnCount(parseColumnNumber(columnLetters));
    }
  }
}

function formatCell(value) {
  // A date cell arrives as UTC midnight. toJSON is null for a number too large to be a date.
  if (value instanceof Date) return value.toJSON()?.split('T')[0] ?? '########';
  return String(value ?? '').normalize('NFC');
}

async function readGrids(bytes) {
  const entries = unzipXmlEntries(bytes);
  assertIsWorkbook(entries);
  for (const [name, content] of Object.entries(entries)) {
    if (name.startsWith('xl/worksheets/')) assertSheetExtent(strFromU8(content));
  }
  // read-excel-file inflates large entries in a Worker, which Hermes lacks, so it gets stored ones.
  const sheets = await readExcelFile(zipSync(entries, { level: 0 }));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    grid: data.map((values) => values.map(formatCell)),
  }));
}

/** Resolves to the `{ name, grid }` of each sheet of an .xlsx file, with every cell as text. */
export async function readWorkbook(bytes) {
  try {
    return await readGrids(bytes);
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw createRosterError('damagedWorkbook', 'the workbook is malformed', { cause: error });
  }
}
