import fc from 'fast-check';
import { parseLines } from '../../../tests/support/rosters';
import { planImport } from './rosterPlanning';

const HEADER = 'firstName,lastName,birthDate,licenceNo,email';

async function planRows({ stored = [], rows, ...options }) {
  const storedMembers = (await parseLines([HEADER, ...stored])).members.map((member, id) => ({
    ...member,
    id,
  }));
  const { entries } = await parseLines([HEADER, ...rows]);
  return planImport({ entries, storedMembers, remainingCount: Infinity, ...options });
}

const PAIRS = [
  ['the same licence', 'Léa,Roux,,0048', 'LEA,ROUX,2015-06-04,48', 'known', null],
  [
    'the same name and birth date',
    'Léa,Le Gall,2015-06-04',
    'LEA,LEGALL,2015-06-04',
    'known',
    null,
  ],
  ['the same name alone', 'Léa,Roux,2015-06-04', 'Léa,Roux', 'known', 'nameOnly'],
  ['the same licence alone', 'Léa,Roux,,48', 'Léa,Simon,,48', 'known', 'licenceOnly'],
  ['another birth date', 'Léa,Roux,2015-06-04', 'Léa,Roux,2016-06-04', 'new', undefined],
  ['another licence', 'Léa,Roux,2015-06-04,48', 'Léa,Roux,2015-06-04,49', 'new', undefined],
  ['only the same email', 'Léa,Roux,,,a@example.org', 'Tom,Roux,,,a@example.org', 'new', undefined],
  ['the same pending licence', 'Léa,Roux,,en cours', 'Tom,Simon,,en cours', 'new', undefined],
];

function findLastRow({ newRows, knownRows }) {
  const row = knownRows[0] ?? newRows.at(-1);
  return [row.outcome, row.match?.ambiguity];
}

test.each(PAIRS)(
  'classifies a row with %s as a member',
  async (_description, first, second, ...expected) => {
    expect(findLastRow(await planRows({ stored: [first], rows: [second] }))).toEqual(expected);
  },
);

test.each(PAIRS)(
  'classifies a row with %s as an earlier row',
  async (_description, first, second, ...expected) => {
    expect(findLastRow(await planRows({ rows: [first, second] }))).toEqual(expected);
  },
);

test('adds a match on name alone as new when asked', async () => {
  const plan = await planRows({
    stored: ['Léa,Roux'],
    rows: ['Léa,Roux,2015-06-04'],
    linesAddedAsNew: [2],
  });

  expect(plan).toMatchObject({
    newRows: [{ line: 2 }],
    ambiguousRows: [{ line: 2 }],
    completedPeople: [],
  });
});

test('matches only one of two same-name rows with birth dates to a member without one', async () => {
  const plan = await planRows({
    stored: ['Léa,Roux'],
    rows: ['Léa,Roux,2015-06-04', 'Léa,Roux,2016-01-20'],
  });

  expect(plan).toMatchObject({ knownRows: [{ line: 2 }], newRows: [{ line: 3 }] });
});

test('pairs two identical rows with two identical members', async () => {
  const { knownRows } = await planRows({
    stored: ['Léa,Roux', 'Léa,Roux'],
    rows: ['Léa,Roux', 'Léa,Roux'],
  });

  expect(knownRows.map(({ person }) => person.stored.id)).toEqual([0, 1]);
});

test('leaves a member to the row that matches with certainty', async () => {
  const { knownRows } = await planRows({
    stored: ['Léa,Roux,2015-06-04', 'Léa,Roux,2016-01-20'],
    rows: ['Léa,Roux', 'Léa,Roux,2015-06-04'],
  });

  expect(knownRows.map(({ person }) => person.stored.id)).toEqual([1, 0]);
});

test('skips the repeat of a skipped row', async () => {
  const plan = await planRows({ rows: ['Léa,Roux', 'Léa,Roux'], remainingCount: 0 });

  expect(plan).toMatchObject({ skippedRows: [{ line: 2 }, { line: 3 }], enrollablePeople: [] });
});

test('a second import of any list of same-name rows adds and changes nobody', async () => {
  const row = fc
    .tuple(
      fc.constantFrom('Léa,Roux', 'Tom,Roux'),
      fc.constantFrom('', '2015-06-04', '2016-01-20'),
      fc.constantFrom('', '48', '49'),
    )
    .map((cells) => cells.join());
  const property = fc.asyncProperty(fc.array(row, { minLength: 1, maxLength: 6 }), async (rows) => {
    const storedMembers = (await planRows({ rows })).newPeople.map(({ member }) => member);

    expect(await planRows({ rows, storedMembers })).toMatchObject({
      newRows: [],
      completedPeople: [],
    });
  });

  await fc.assert(property, { seed: 7, numRuns: 200 });
});
