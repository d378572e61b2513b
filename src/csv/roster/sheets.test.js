import {
  createWorkbook,
  createZip,
  parseLines,
  readRosterFixture,
} from '../../../tests/support/rosters';
import { readFileSheets, readTextSheets } from './sheets';
import { findRosterSheetIndex } from './table';

// fflate's Node build would otherwise inflate in a worker thread, which Hermes cannot do.
jest.mock('worker_threads', () => ({}));

const toBytes = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));
const readCells = (text) => readTextSheets(text)[0].rows.map((row) => row.cells);
const matchError = (reason, params) =>
  expect.objectContaining({ code: `rosterImport.errors.${reason}`, params });

describe('delimited text', () => {
  test.each([';', ',', '\t'])('detects the delimiter %j under a title with commas', (delimiter) => {
    const text = `Judo, U12, 2027\nNom${delimiter}Prénom\nAubert${delimiter}Inès`;

    expect(readCells(text).at(-1)).toEqual(['Aubert', 'Inès']);
  });

  test('obeys a sep= line and does not count it', () => {
    expect(readTextSheets('sep=|\nNom|Prénom')[0].rows).toEqual([
      { line: 1, cells: ['Nom', 'Prénom'] },
    ]);
  });

  test('keeps a single "Last, First" column whole', () => {
    expect(readCells('Name\nAubert, Inès')).toEqual([['Name'], ['Aubert, Inès']]);
  });

  test('reads a quoted value after a space', () => {
    expect(readCells('Name, Address\nAva Brooks, "12 Elm St, ""B"""')[1][1]).toBe('12 Elm St, "B"');
  });

  test('unwraps a value written as a text formula', () => {
    expect(readCells('Nom;Licence\nAubert;="0048"')[1]).toEqual(['Aubert', '0048']);
  });

  test('names the line of an unclosed quote', () => {
    expect(() => readTextSheets('Nom;Prénom\nAubert;Inès\n"Roux;Adam\nSimon;Lina')).toThrow(
      matchError('unclosedQuote', { line: 3 }),
    );
  });

  test('does not count trailing empty rows against the limit', () => {
    expect(readCells(`Nom;Prénom\nAubert;Inès${'\n;'.repeat(100_000)}`)).toHaveLength(2);
  });
});

describe('refusals', () => {
  test.each([
    ['empty', 'no bytes', toBytes('')],
    ['empty', 'only delimiters', toBytes('\xEF\xBB\xBF;;\r\n;;\r\n')],
    ['picture', 'a PNG', toBytes('\x89PNG\r\n\x1A\n')],
    ['picture', 'a JPEG', toBytes('\xFF\xD8\xFF\xE0')],
    ['picture', 'a HEIC', toBytes('\0\0\0\x18ftypheic')],
    ['pdf', 'a PDF', toBytes('%PDF-1.7')],
    ['legacyWorkbook', 'an .xls', toBytes('\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1')],
    ['markup', 'an HTML table', toBytes('<html><table></table></html>')],
    ['openDocument', 'an .ods', createZip({ 'content.xml': '<a/>' })],
    ['unsupported', 'a .docx', createZip({ 'word/document.xml': '<a/>' })],
    ['unsupported', 'other binary data', toBytes('SQLite format 3\0')],
    ['damagedWorkbook', 'a truncated workbook', readRosterFixture('footclubs.xlsx').slice(0, 3000)],
  ])('reports %s for %s', async (reason, _description, bytes) => {
    await expect(readFileSheets(bytes)).rejects.toEqual(matchError(reason));
  });

  test('refuses over 10 MB', async () => {
    await expect(readFileSheets(new Uint8Array(10 * 1024 * 1024 + 1))).rejects.toEqual(
      matchError('fileTooLarge', { limit: 10 }),
    );
  });

  test('refuses a workbook over 50 MB unzipped', async () => {
    const bytes = createZip({ 'xl/workbook.xml': ' '.repeat(50 * 1024 * 1024 + 1) });

    await expect(readFileSheets(bytes)).rejects.toEqual(
      matchError('workbookTooLarge', { limit: 50 }),
    );
  });

  const parseTableOfLength = (rowCount) =>
    parseLines(['Nom;Prénom', ...Array(rowCount).fill('Roux;Adam')]);

  test('accepts 20,000 rows', async () => {
    expect((await parseTableOfLength(20_000)).entries).toHaveLength(20_000);
  });

  test('reports 20,001 rows as a table error, which the preview can show', async () => {
    expect((await parseTableOfLength(20_001)).tableError).toEqual(
      matchError('tooManyRows', { limit: 20_000 }),
    );
  });

  test('refuses 100,000 rows while reading', () => {
    expect(() => readTextSheets('Roux;Adam\n'.repeat(100_000))).toThrow(
      matchError('tooManyRows', { limit: 20_000 }),
    );
  });

  test('refuses a workbook with a value on its millionth row', async () => {
    const bytes = createWorkbook({ List: [['Nom']] }, { firstRowNumber: 1_000_000 });

    await expect(readFileSheets(bytes)).rejects.toEqual(
      matchError('tooManyRows', { limit: 20_000 }),
    );
  });

  test('refuses over 500 columns', () => {
    expect(() => readTextSheets('a;'.repeat(501))).toThrow(
      matchError('tooManyColumns', { limit: 500 }),
    );
  });
});

describe('workbooks', () => {
  test('numbers lines as the spreadsheet does', async () => {
    const [sheet] = await readFileSheets(
      createWorkbook({ List: [['Nom', 12]] }, { firstRowNumber: 4 }),
    );

    expect(sheet).toEqual({ name: 'List', rows: [{ line: 4, cells: ['Nom', '12'] }] });
  });

  test('composes decomposed accents', async () => {
    const [sheet] = await readFileSheets(createWorkbook({ List: [['SAI\u0308D']] }));

    expect(sheet.rows[0].cells).toEqual(['SAÏD']);
  });

  test('picks the longest list of people among the sheets', async () => {
    const sheets = await readFileSheets(
      createWorkbook({
        Fees: [['Item', 'Price'], ...Array(5).fill(['Belt', 12])],
        Coaches: [['Nom'], ['ROUX Adam']],
        Members: [['Nom'], ['AUBERT Inès'], ['SIMON Lina']],
      }),
    );

    expect(sheets[findRosterSheetIndex(sheets)].name).toBe('Members');
  });

  test('reads 5,000 rows without a Worker', async () => {
    const bytes = createWorkbook({ List: Array(5000).fill(['Aubert', 'Inès', 'U12']) });

    expect((await readFileSheets(bytes))[0].rows).toHaveLength(5000);
  });
});
