import { strFromU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { AppError } from '../../utils/AppError';
import { assertCellCount, assertUnzippedSize, createRosterError } from './limits';
import { countGridCells } from './sheetExtent';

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

function countWorkbookCells(entries) {
  return Object.values(entries)
    .map((content) => strFromU8(content))
    .filter((xml) => xml.includes('sheetData'))
    .reduce((cellCount, sheetXml) => cellCount + countGridCells(sheetXml), 0);
}

function formatCell(value) {
  // A date cell arrives as UTC midnight. toJSON is null for a number too large to be a date.
  if (value instanceof Date) return value.toJSON()?.split('T')[0] ?? '########';
  return String(value ?? '').normalize('NFC');
}

async function readGrids(bytes) {
  const entries = unzipXmlEntries(bytes);
  assertIsWorkbook(entries);
  assertCellCount(countWorkbookCells(entries));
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
