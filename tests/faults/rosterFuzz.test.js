import fc from 'fast-check';
import { readFileSheets } from '../../src/csv/roster/sheets';
import messages from '../../src/i18n/locales/en/rosterImport.json';
import { importRoster } from '../../src/services/rosterImport/rosterImport';
import { parseRoster } from '../../src/services/rosterImport/rosterParsing';
import { createBackupBytes, readContents, restoreBytes } from '../support/backups';
import { TODAY } from '../support/testPlatform';
import { createTestContext } from '../support/testRegister';
import {
  generateDamagedArchives,
  generateDamagedTextFiles,
  generateDamagedWorkbooks,
  generateTables,
} from './support/rosterGenerators';
import { FUZZ_OPTIONS } from './support/settings';

jest.mock('../../src/config/backup', () => require('../support/quickBackupConfig'));

const ERROR_CODES = Object.keys(messages.errors).map((reason) => `rosterImport.errors.${reason}`);

const choiceSets = fc.record(
  {
    hasHeader: fc.boolean(),
    dateOrder: fc.constantFrom('dayFirst', 'monthFirst'),
    nameOrder: fc.constantFrom('firstLast', 'lastFirst'),
    fieldByColumnIndex: fc.dictionary(
      fc.nat(4).map(String),
      fc.constantFrom('fullName', 'birthDate', 'category', 'groups', 'contact1Phone', null),
      { maxKeys: 1 },
    ),
  },
  { requiredKeys: [] },
);

/** Resolves to null if `bytes` are refused with an error that has its own explanation. */
function readSheetsUnlessRefused(bytes) {
  return readFileSheets(new Uint8Array(bytes)).catch((error) => {
    if (!ERROR_CODES.includes(error.code)) throw error;
    return null;
  });
}

function hasExplanation({ reason, field }) {
  return typeof (messages.reasons[reason][field] ?? messages.reasons[reason]) === 'string';
}

async function expectImportOrRefusal(context, bytes, choices) {
  const sheets = await readSheetsUnlessRefused(bytes);
  if (!sheets) return;

  // The preview shows the table beside its error, so this must not throw even an AppError.
  const { table, tableError, entries, errors } = await parseRoster(sheets, {
    today: TODAY,
    ...choices,
  });
  if (tableError) {
    expect(ERROR_CODES).toContain(tableError.code);
    return;
  }
  expect(entries.length + errors.length).toBe(table.rows.length);
  expect(errors.filter((error) => !hasExplanation(error))).toEqual([]);

  const { addedCount, knownCount } = await importRoster(context, { entries });
  expect(addedCount + knownCount).toBe(entries.length);
}

/** Runs every generated file through one register, and resolves to its context. */
async function importGeneratedFiles(files) {
  const context = await createTestContext();
  await fc.assert(
    fc.asyncProperty(files, choiceSets, (bytes, choices) =>
      expectImportOrRefusal(context, bytes, choices),
    ),
    FUZZ_OPTIONS,
  );
  return context;
}

test.each([
  ['table of edge-case values', generateTables],
  ['damaged text file', generateDamagedTextFiles],
  ['damaged .xlsx archive', generateDamagedArchives],
  ['workbook with damaged XML', generateDamagedWorkbooks],
])('imports any %s, or refuses it with an explanation', async (_description, generateFiles) => {
  const context = await importGeneratedFiles(generateFiles());

  expect((await readContents(context)).members.length).toBeGreaterThan(0);
});

test('restores whatever an import has stored from its backup', async () => {
  const context = await importGeneratedFiles(generateTables());
  const contents = await readContents(context);

  const restored = await restoreBytes(context, await createBackupBytes(context));

  expect(await readContents(restored)).toEqual(contents);
});
