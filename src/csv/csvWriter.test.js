import { formatCsvRows, writeCsv } from './csvWriter';

test.each([
  ['en', 'Inès,,0.5,-2\r\n'],
  ['fr', 'Inès;;0,5;-2\r\n'],
])('uses the separator and decimal mark of %s', (language, expectedText) => {
  expect(formatCsvRows([['Inès', null, 0.5, -2]], language)).toBe(expectedText);
});

test.each([
  ['a,b', '"a,b"'],
  ['a;b', '"a;b"'],
  ['a\nb', '"a\nb"'],
  ['a "b"', '"a ""b"""'],
])('quotes %j', (text, expectedCell) => {
  expect(formatCsvRows([[text]], 'en')).toBe(`${expectedCell}\r\n`);
});

test.each(['=1+1', '+33 6 39 98 00 01', '-2+3', '@SUM(A1)', "'=1"])('keeps %j as text', (text) => {
  expect(formatCsvRows([[text]], 'en')).toBe(`'${text}\r\n`);
});

test('writes a byte order mark and the header, then each batch', async () => {
  const chunks = [];

  await writeCsv({ language: 'en', header: ['é'], rowBatches: [[[1], [2]], [[3]]] }, (bytes) =>
    chunks.push(Buffer.from(bytes).toString()),
  );

  expect(chunks).toEqual(['\uFEFFé\r\n', '1\r\n2\r\n', '3\r\n']);
});

test('escapes a value that repeats the row above', () => {
  expect(formatCsvRows([['=1'], ['=1'], ['2']], 'en')).toBe("'=1\r\n'=1\r\n2\r\n");
});
