import fc from 'fast-check';
import { importLines } from '../../../tests/support/rosters';
import { readSharedFile, readSharedText } from '../../../tests/support/sharedFiles';
import { TODAY } from '../../../tests/support/testPlatform';
import { createTestContext } from '../../../tests/support/testRegister';
import { readFileSheets } from '../../csv/roster/sheets';
import { selectFullMembers } from '../../db/fullMembers';
import { exportMembers, exportTemplate } from './memberExport';
import { importRoster } from '../rosterImport/rosterImport';
import { parseRoster } from '../rosterImport/rosterParsing';
import { SEXES } from '../schemas/member';

const FILE = { fileName: 'members.csv', language: 'en' };

async function exportFirstNames(filters) {
  const context = await createTestContext();
  await importLines(context, ['Name,Archived', 'Inès Aubert,', 'Léa Roux,yes', 'Tom Simon,']);
  await exportMembers(context, { ...FILE, filters });
  const [, ...lines] = readSharedText(context.platform).trim().split('\r\n');
  return lines.map((line) => line.split(',')[0]);
}

test('exports everyone by default, archived or not', async () => {
  expect(await exportFirstNames()).toEqual(['Inès', 'Léa', 'Tom']);
});

test('exports the members who match the filters', async () => {
  expect(await exportFirstNames({ query: 'sim' })).toEqual(['Tom']);
});

test('the template is the header alone', async () => {
  const context = await createTestContext();

  await exportTemplate(context, FILE);

  expect(readSharedText(context.platform)).toBe(
    '\uFEFFfirstName,lastName,birthDate,phone,email,licenceNo,category,groups,sex,address,notes,medicalAlert,archived,contact1Name,contact1Relation,contact1Phone\r\n',
  );
});

describe('export then import', () => {
  const TOKENS = [...'aZé李😀0 ,;"\'=+-@|\\\t\n', 'N/A', 'Total', 'Nom', '="1"'];
  const text = fc
    .string({ unit: fc.constantFrom(...TOKENS), minLength: 1, maxLength: 5 })
    .map((value) => value.trim())
    .filter(Boolean);
  const singleLineText = text.map((value) => value.replace(/\s/g, ' '));
  const optional = (arbitrary) => fc.option(arbitrary, { freq: 3 });
  const phone = fc.constantFrom(
    '+33 6 39 98 00 01',
    '+33639980001',
    '06.39.98.00.01',
    '639980001',
    '112',
  );
  const member = fc.record({
    firstName: singleLineText,
    lastName: singleLineText,
    birthDate: optional(fc.constantFrom('2016-02-29', '1948-03-04')),
    sex: optional(fc.constantFrom(...SEXES)),
    licenceNo: optional(text),
    phone: optional(phone),
    email: optional(fc.constantFrom('a@example.org', '+a,b@example.org')),
    address: optional(text),
    notes: optional(text),
    medicalAlert: optional(text),
    category: optional(text),
    groups: fc.array(text, { maxLength: 3 }),
    archived: fc.boolean(),
    emergencyContacts: fc.array(fc.record({ name: text, relation: optional(text), phone }), {
      maxLength: 4,
    }),
  });

  /** Replaces the register's members with `entries`, duplicates included, and reads them back. */
  async function replaceMembers(context, entries) {
    await context.database.run('DELETE FROM members');
    await importRoster(context, { entries, linesAddedAsNew: entries.map(({ line }) => line) });
    return (await selectFullMembers(context.database)).map(({ id, ...fields }) => fields);
  }

  test.each(['en', 'fr'])('gives the same members in %s', async (language) => {
    const context = await createTestContext();
    const property = fc.asyncProperty(
      fc.array(member, { minLength: 1, maxLength: 6 }),
      async (members) => {
        const expectedMembers = await replaceMembers(
          context,
          members.map((fields, line) => ({ line, member: fields })),
        );

        await exportMembers(context, { ...FILE, language });
        const sheets = await readFileSheets(new Uint8Array(readSharedFile(context.platform)));
        const { entries } = await parseRoster(sheets, { today: TODAY });

        expect(await replaceMembers(context, entries)).toEqual(expectedMembers);
      },
    );

    await fc.assert(property, { seed: 7, numRuns: 40 });
  });
});
