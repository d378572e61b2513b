import fs from 'node:fs';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { readTextSheets } from '../../src/csv/roster/sheets';
import { importRoster } from '../../src/services/rosterImport/rosterImport';
import { parseRoster } from '../../src/services/rosterImport/rosterParsing';
import { TODAY } from './testPlatform';

export function readRosterFixture(fileName) {
  return new Uint8Array(fs.readFileSync(path.join(__dirname, '../fixtures/rosters', fileName)));
}

/** Parses the text made of `lines`. The result also lists the `members` of its entries. */
export async function parseLines(lines, choices) {
  const roster = await parseRoster(readTextSheets(lines.join('\n')), { today: TODAY, ...choices });
  return { ...roster, members: roster.entries.map(({ member }) => member) };
}

/** Parses one row for each of `values`, which stand under `heading` beside a valid name. */
export function parseColumn(heading, values, choices) {
  const rows = values.map((value) => `Inès\tAubert\t${value}`);
  return parseLines([`First name\tLast name\t${heading}`, ...rows], choices);
}

export async function importLines(context, lines, options) {
  return importRoster(context, { entries: (await parseLines(lines)).entries, ...options });
}

export function createZip(textByName) {
  const entries = Object.entries(textByName).map(([name, text]) => [
    name,
    new Uint8Array(strToU8(text)),
  ]);
  return zipSync(Object.fromEntries(entries), { level: 1 });
}

function buildCellXml(value, reference) {
  return typeof value === 'number'
    ? `<c r="${reference}"><v>${value}</v></c>`
    : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function buildSheetXml(rows, firstRowNumber) {
  const rowsXml = rows.map((values, rowIndex) => {
    const rowNumber = firstRowNumber + rowIndex;
    const cellsXml = values.map((value, index) =>
      buildCellXml(value, 'ABCDEFGH'[index] + rowNumber),
    );
    return `<row r="${rowNumber}">${cellsXml.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
}

/** Builds a minimal .xlsx file. */
export function createWorkbook(rowsBySheetName, { firstRowNumber = 1 } = {}) {
  const names = Object.keys(rowsBySheetName);
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';
  const sheetsXml = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="${name}"/>`,
  );
  const relationshipsXml = names.map(
    (name) => `<Relationship Id="${name}" Type="${type}" Target="worksheets/${name}.xml"/>`,
  );
  const sheetEntries = names.map((name) => [
    `xl/worksheets/${name}.xml`,
    buildSheetXml(rowsBySheetName[name], firstRowNumber),
  ]);
  return createZip({
    'xl/workbook.xml': `<workbook xmlns:r="r"><sheets>${sheetsXml.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationshipsXml.join('')}</Relationships>`,
    ...Object.fromEntries(sheetEntries),
  });
}
