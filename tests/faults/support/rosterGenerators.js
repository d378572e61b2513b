import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { HEADING_SYNONYMS } from '../../../src/csv/roster/synonyms';
import expectedByFileName from '../../fixtures/rosters/expected.json';
import { readRosterFixture } from '../../support/rosters';
import { generateIndex, generateMutations } from './mutations';

const WORKBOOK_NAME = 'footclubs.xlsx';

const TEXT_TOKENS = ['"', '""', ';', ',', '\t', '\r', '\n', '\0', '\uFEFF', 'sep=|\n', '\\', '|'];
const XML_TOKENS = ['<', '>', '"', '&', '&#0;', '&#xD800;', '_x0000_', '</row>', '<c>', '<!--'];
const XML_VALUES = [
  '',
  '0',
  '-1',
  '1e9',
  '1e999',
  '1048576',
  'XFD1',
  'zzzzzzz1',
  '&#0;',
  '_xD800_',
];
const HEADINGS = [
  ...Object.values(HEADING_SYNONYMS).flatMap((synonyms) => synonyms.slice(0, 2)),
  ...['Parent name', 'Parent phone', 'Tél mère', 'contact2Phone', 'contact999999999Phone', ''],
];
const NAMES = ['Léa', 'ROUX', 'ROUX Léa', 'Roux, Léa', 'de la', 'Jr.', ', ', '1.', '()', "'", '-'];
const CELLS = [
  ...['04/06/2014', '31/02/2014', '0000-01-01', '00/00/00', '41794', '99999', '4 juin 14'],
  ...['06 39 98 45 67', 'Dana: +33 (0)6 39 98 45 67', 'a@example.org; b@', '@', '9.6E+11'],
  ...['constructor', '__proto__', "'=1+1", '="0123"', 'A|a|\\|', 'G', 'oui', '\u0301', '\u202E'],
  ...['x'.repeat(60), '🥋'.repeat(31), 'ﷺ'.repeat(60), '9'.repeat(10_001), ''],
];

const ENCODERS = [
  (text) => Buffer.from(text),
  (text) => Buffer.from(`\uFEFF${text}`),
  (text) => Buffer.from(text, 'latin1'),
  (text) => Buffer.from(text, 'utf16le'),
  (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
  (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').subarray(0, -1),
];

function formatTable(rows, delimiter) {
  const quoteCell = (cell) => `"${cell.replaceAll('"', '""')}"`;
  return rows.map((cells) => cells.map(quoteCell).join(delimiter)).join('\r\n');
}

/** Generates well-formed tables of edge-case values, in every encoding. */
export function generateTables() {
  const names = fc.oneof(fc.constantFrom(...NAMES), fc.string({ unit: 'binary' }));
  const createRows = (firstCells, otherCells) =>
    fc
      .tuple(firstCells, fc.array(otherCells, { minLength: 3, maxLength: 3 }))
      .map((parts) => parts.flat());
  const headers = createRows(
    fc.constantFrom(['firstName', 'lastName'], ['Nom', 'Prénom'], ['Élève', ''], ['', '']),
    fc.constantFrom(...HEADINGS),
  );
  const rows = createRows(fc.tuple(names, names), fc.oneof(fc.constantFrom(...CELLS), names));
  return fc
    .tuple(headers, fc.array(rows), fc.constantFrom(';', ',', '\t'), fc.constantFrom(...ENCODERS))
    .map(([header, body, delimiter, encode]) => encode(formatTable([header, ...body], delimiter)));
}

export function generateDamagedTextFiles() {
  return fc
    .constantFrom(...Object.keys(expectedByFileName).filter((name) => name !== WORKBOOK_NAME))
    .chain((fileName) => generateMutations(readRosterFixture(fileName), TEXT_TOKENS));
}

export function generateDamagedArchives() {
  return generateMutations(readRosterFixture(WORKBOOK_NAME));
}

/** Generates copies of the XML `bytes` in which one attribute value or text node is replaced. */
function generateValueReplacements(bytes) {
  const xml = Buffer.from(bytes).toString();
  const values = [...xml.matchAll(/(?<==")[^"]+|(?<=>)[^<]+/g)];
  return fc
    .tuple(generateIndex(values.length), fc.constantFrom(...XML_VALUES))
    .map(([valueIndex, replacement]) => {
      const { index, 0: value } = values[valueIndex];
      return Buffer.from(xml.slice(0, index) + replacement + xml.slice(index + value.length));
    });
}

/** Generates valid archives in which one of the XML files that the reader parses is damaged. */
export function generateDamagedWorkbooks() {
  const entries = unzipSync(readRosterFixture(WORKBOOK_NAME));
  const names = Object.keys(entries).filter((name) => /^xl\/(?!theme).*\.(xml|rels)$/.test(name));
  return fc
    .constantFrom(...names)
    .chain((name) =>
      fc
        .oneof(
          generateMutations(entries[name], XML_TOKENS),
          generateValueReplacements(entries[name]),
        )
        .map((bytes) => zipSync({ ...entries, [name]: new Uint8Array(bytes) }, { level: 0 })),
    );
}
