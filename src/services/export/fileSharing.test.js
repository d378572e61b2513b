import { sanitizeFileName } from './fileSharing';

test.each([
  ['Judo U12 · mars 2027.csv', 'Judo-U12-mars-2027.csv'],
  ['../6e B: 100% #1?.pdf', '6e-B-100-1.pdf'],
  ['Éveil.csv', 'Éveil.csv'],
  ['🥋.csv', 'Rollside.csv'],
  [`${'a'.repeat(300)}.csv`, `${'a'.repeat(60)}.csv`],
])('sanitises file name %#', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});
