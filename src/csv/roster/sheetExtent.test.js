import { strFromU8, unzipSync } from 'fflate';
import { createWorkbook, createZip } from '../../../tests/support/rosters';
import { countGridCells } from './sheetExtent';
import { readFileSheets } from './sheets';

function createWorkbookFromXml(rowsXml) {
  const entries = Object.entries(unzipSync(createWorkbook({ List: [] })));
  return createZip({
    ...Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)])),
    'xl/worksheets/List.xml': `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
  });
}

test('does not count formatted cells after the last value', () => {
  const sheetXml =
    '<row r="2"><c r="C2"><v>1</v></c></row><row r="90000"><c r="XFD90000" s="1"/></row>';

  expect(countGridCells(sheetXml)).toBe(6);
});

test.each([
  ['damagedWorkbook', '<row r="1e9"><c r="A1"><v>1</v></c></row>'],
  ['damagedWorkbook', '<row r="1"><c r="zzzzzzz1"><v>1</v></c></row>'],
  ['tooManyRows', '<row r="1048576"><c r="SF1"><v>1</v></c></row>'],
  ['tooManyRows', "<x:row r='1048576'><x:c r='SF1048576'><x:v>1</x:v></x:c></x:row>"],
  ['tooManyCells', '<row r="40000"><c r="SF40000"><v>1</v></c></row>'],
])('reports %s for %s', async (reason, rowsXml) => {
  await expect(readFileSheets(createWorkbookFromXml(rowsXml))).rejects.toMatchObject({
    code: `rosterImport.errors.${reason}`,
  });
});
