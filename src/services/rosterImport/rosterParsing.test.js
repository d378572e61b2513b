import fc from 'fast-check';
import expectedByFileName from '../../../tests/fixtures/rosters/expected.json';
import { parseColumn, parseLines, readRosterFixture } from '../../../tests/support/rosters';
import { TODAY } from '../../../tests/support/testPlatform';
import { readFileSheets } from '../../csv/roster/sheets';
import { parseRoster } from './rosterParsing';

test.each(Object.entries(expectedByFileName))('reads %s', async (fileName, expectedResult) => {
  const sheets = await readFileSheets(readRosterFixture(fileName));

  const { entries, errors, dateQuestion } = await parseRoster(sheets, { today: TODAY });

  expect({ members: entries.map(({ member }) => member), errors }).toMatchObject(expectedResult);
  expect(dateQuestion).toBeUndefined();
});

describe('a list without a header', () => {
  test.each([
    [['Inès Aubert', 'Malo Bernard']],
    [['1. Inès Aubert', '2. Malo Bernard']],
    [['- Aubert Inès', '- Bernard Malo']],
    [['Aubert, Inès', 'Bernard, Malo']],
    [['1\tInès\tAubert\tPlayer', '2\tMalo\tParent\tPlayer']],
  ])('finds the names of %j', async (lines) => {
    expect((await parseLines(lines)).members).toMatchObject([
      { firstName: 'Inès', lastName: 'Aubert' },
      { firstName: 'Malo' },
    ]);
  });

  test('finds the other fields from their values', async () => {
    expect(
      (await parseLines(['AUBERT Inès;F;24/06/2015;06 39 98 00 01;a@example.org'])).members,
    ).toMatchObject([
      { sex: 'female', birthDate: '2015-06-24', phone: '06 39 98 00 01', email: 'a@example.org' },
    ]);
  });

  test.each([
    ['Inès Aubert 06 39 98 00 01', { phone: '06 39 98 00 01' }],
    ['Inès Aubert (24/06/2015)', { birthDate: '2015-06-24' }],
    ['Inès Aubert <a@example.org>', { email: 'a@example.org' }],
  ])('reads the detail after the name in %j', async (line, expectedFields) => {
    expect((await parseLines([line])).members).toMatchObject([
      { lastName: 'Aubert', ...expectedFields },
    ]);
  });

  test('reads several names on one line', async () => {
    expect((await parseLines(['Inès Aubert, Adam Roux, Lina Simon'])).members).toHaveLength(3);
  });

  test('takes unknown words above dates for a header', async () => {
    expect(
      await parseLines(['Vorname;Nachname;Geburtstag', 'Anna;Weber;24.06.2015']),
    ).toMatchObject({
      members: [{ firstName: 'Anna', lastName: 'Weber' }],
      errors: [],
    });
  });

  test('skips the first row when told that it is a header', async () => {
    expect(
      (await parseLines(['Judo Mercredi', 'Inès Aubert'], { hasHeader: true })).members,
    ).toHaveLength(1);
  });
});

test.each([
  ['noNameColumn', ['Item,Colour,Price', 'Belt,Red,12']],
  ['noNameColumn', ['email,phone', 'a@example.org,0639980001']],
  ['noNameColumn', ['Prénom', 'Inès']],
  ['noRows', ['firstName,lastName']],
])('reports %s for %j', async (reason, lines) => {
  expect((await parseLines(lines)).tableError.code).toBe(`rosterImport.errors.${reason}`);
});

describe('date order', () => {
  test('asks when the column proves neither order', async () => {
    expect((await parseColumn('DOB', ['03/04/2014'])).dateQuestion).toEqual({
      text: '03/04/2014',
      order: null,
      readings: { dayFirst: '2014-04-03', monthFirst: '2014-03-04' },
    });
  });

  test('applies the answer', async () => {
    expect(
      (await parseColumn('DOB', ['03/04/2014'], { dateOrder: 'monthFirst' })).members[0].birthDate,
    ).toBe('2014-03-04');
  });

  test("rejects a date that contradicts the column's order", async () => {
    expect(
      (await parseColumn('DOB', ['25/12/2013', '26/12/2013', '12/27/2013'])).errors,
    ).toMatchObject([{ line: 4, field: 'birthDate' }]);
  });
});

describe('rows left out', () => {
  test.each([
    ['DOB', '31/02/2015', 'birthDate', 'invalid'],
    ['DOB', '2031-01-01', 'birthDate', 'invalid'],
    ['Email', 'nguyen.example.org', 'email', 'invalid'],
    ['Phone', 'ask mum', 'phone', 'invalid'],
    ['Parent phone', 'at work', 'emergencyContacts', 'invalid'],
    ['Licence', '9,6E+11', 'licenceNo', 'invalid'],
    ['Groups', 'x'.repeat(61), 'groups', 'tooLong'],
  ])('rejects the %s %j', async (heading, value, field, reason) => {
    expect((await parseColumn(heading, [value])).errors).toMatchObject([
      { line: 2, name: 'Inès Aubert', field, reason, value },
    ]);
  });

  test.each([
    ['Élève;Sexe', 'repeatedHeader'],
    ['Total : 2 élèves;', 'notMember'],
    ['2 élèves;', 'notMember'],
    ['Moyenne de la classe;', 'notMember'],
    ['Édité le 04/09/2026;', 'notMember'],
    ['VIDAL;Émile;M', 'extraCells'],
  ])('lists %j as %s', async (row, reason) => {
    const { members, errors } = await parseLines([
      'Élève;Sexe',
      'ROUX Adam;M',
      row,
      'SIMON Lina;F',
    ]);

    expect(members).toHaveLength(2);
    expect(errors).toMatchObject([{ line: 3, reason }]);
  });

  test.each([[['Nom;Prénom', 'Total;Léa']], [['Élève', 'PAGE Léa']], [['Élève', 'CLASSE Léa']]])(
    'keeps a member whose name looks like a footer in %j',
    async (lines) => {
      expect((await parseLines(lines)).members).toMatchObject([{ firstName: 'Léa' }]);
    },
  );

  test('accounts for every non-empty row', async () => {
    const cell = fc.constantFrom(
      '',
      'Roux',
      'Léa',
      'Total',
      '24/06/2015',
      '31/02/15',
      '12',
      '-',
      '@',
    );
    const rows = fc.array(fc.array(cell, { minLength: 1, maxLength: 6 }), { maxLength: 8 });
    const property = fc.asyncProperty(rows, async (cellRows) => {
      const lines = [
        'Nom;Prénom;Né le;Tél',
        'Aubert;Inès;;',
        ...cellRows.map((cells) => cells.join(';')),
      ];
      const { entries, errors } = await parseLines(lines);

      expect(entries.length + errors.length).toBe(
        1 + cellRows.filter((cells) => cells.some(Boolean)).length,
      );
    });

    await fc.assert(property, { seed: 7, numRuns: 100 });
  });
});

test('reports its progress through a long list', async () => {
  const onProgress = jest.fn();

  await parseLines(['Nom;Prénom', ...Array(500).fill('Roux;Adam')], { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.1, 0.3, expect.closeTo(0.65)]);
});
