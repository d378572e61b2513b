import { escapeFormula } from './cellEscapes';

export const CSV_MIME_TYPE = 'text/csv';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';
const NEEDS_QUOTES_PATTERN = /[",;\t\r\n]/;

// What Excel expects in each language.
const DIALECTS = {
  en: { separator: ',', decimalMark: '.' },
  fr: { separator: ';', decimalMark: ',' },
};

function formatCell(value, dialect) {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') return String(value).replace('.', dialect.decimalMark);
  const text = escapeFormula(String(value));
  return NEEDS_QUOTES_PATTERN.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Formats `rows`, each an array of text, numbers and null, as CSV lines. */
export function formatCsvRows(rows, language) {
  const dialect = DIALECTS[language];
  const lines = [];
  let previous = { row: [], cells: [] };
  for (const row of rows) {
    // The rows of one session repeat most of their values.
    const cells = row.map((value, index) =>
      value === previous.row[index] ? previous.cells[index] : formatCell(value, dialect),
    );
    lines.push(cells.join(dialect.separator) + LINE_ENDING);
    previous = { row, cells };
  }
  return lines.join('');
}

/**
 * Passes a UTF-8 CSV file to `writeBytes`, one batch at a time. `rowBatches` is an iterable or an
 * async iterable of arrays of rows.
 */
export async function writeCsv({ language, header, rowBatches }, writeBytes) {
  const encoder = new TextEncoder();
  await writeBytes(encoder.encode(BYTE_ORDER_MARK + formatCsvRows([header], language)));
  for await (const rows of rowBatches) {
    await writeBytes(encoder.encode(formatCsvRows(rows, language)));
  }
}
