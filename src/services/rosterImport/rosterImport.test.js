import { importLines } from '../../../tests/support/rosters';
import { countCommits, failStatements, recordStatements } from '../../../tests/support/statements';
import { createFreeContext } from '../../../tests/support/subscription';
import {
  createClassFixture,
  createTestContext,
  generateNames,
} from '../../../tests/support/testRegister';
import { selectFullMembers } from '../../db/fullMembers';
import { OVER_CAPACITY_ERROR } from '../classes/enrolments';
import { listLabels } from '../members/labels';
import { listMembers } from '../members/members';

const readMembers = ({ database }) => selectFullMembers(database);

async function listLastNames(context, filters) {
  return (await listMembers(context, filters)).map((member) => member.lastName);
}

async function listLabelNames(context, kind) {
  return (await listLabels(context, { kind })).map((label) => label.name);
}

test('creates each unknown category and group once, ignoring case and accents', async () => {
  const context = await createTestContext();

  await importLines(context, [
    'Name,Category,Groups',
    'Léa Roux,U12,Élite|elite|Lundi',
    'Tom Simon,u12,ELITE',
  ]);

  expect(await listLabelNames(context, 'category')).toEqual(['U12']);
  expect(await readMembers(context)).toMatchObject([
    { groups: ['Élite', 'Lundi'] },
    { groups: ['Élite'] },
  ]);
});

test('a second import of the same list changes nothing', async () => {
  const context = await createTestContext();
  const lines = [
    'Name,DOB,Parent phone',
    'Léa Roux,2015-06-04,0639980001',
    'Léa Roux,2016-01-20,',
    'Tom Simon,,',
  ];
  await importLines(context, lines);
  const membersBefore = await readMembers(context);
  context.platform.clock.setNow('2027-03-11T10:00');

  expect(await importLines(context, lines)).toMatchObject({ addedCount: 0, knownCount: 3 });
  expect(await readMembers(context)).toEqual(membersBefore);
});

describe('a known member', () => {
  const HEADER = 'Name,Licence,Phone,Category,Groups,Mother phone';
  const FULL_ROW = 'Léa Roux,48,0639980009,U12,Lundi,0639980001';
  const FULL_MEMBER = {
    lastName: 'Roux',
    phone: '0639980009',
    category: 'U12',
    groups: ['Lundi'],
    emergencyContacts: [{ phone: '0639980001' }],
  };

  async function importInTurn(...rows) {
    const context = await createTestContext();
    for (const row of rows) await importLines(context, [HEADER, row]);
    return context;
  }

  test('has its empty fields filled', async () => {
    expect(await readMembers(await importInTurn('Léa Roux,48', FULL_ROW))).toMatchObject([
      FULL_MEMBER,
    ]);
  });

  test('is found by a filled phone number', async () => {
    const context = await importInTurn('Léa Roux,48', FULL_ROW);

    expect(await listLastNames(context, { query: '0639980009' })).toEqual(['Roux']);
  });

  test('has nothing overwritten', async () => {
    const context = await importInTurn(FULL_ROW, 'Léa ROUX,48,0639980008,U14,Mardi,0639980002');

    expect(await readMembers(context)).toMatchObject([FULL_MEMBER]);
    expect(await listLabelNames(context, 'group')).toEqual(['Lundi']);
  });
});

test('collects the contacts of a member who has one row per parent', async () => {
  const context = await createTestContext();

  await importLines(context, [
    'Name,Licence,Parent,Phone',
    'Léa Roux,48,Anne,0639980001',
    'Léa Roux,48,Paul,0639980002',
  ]);

  expect(await readMembers(context)).toMatchObject([
    { emergencyContacts: [{ name: 'Anne' }, { name: 'Paul' }] },
  ]);
});

test.each([
  [false, []],
  [true, ['Roux']],
])(
  'with shouldRestore %s, an archived match leaves the class as %j',
  async (shouldRestore, expectedNames) => {
    const { context, slotId } = await createClassFixture({ names: ['Inès Aubert'] });
    await importLines(context, ['Name,Archived', 'Léa Roux,yes']);

    await importLines(context, ['Name', 'Léa Roux'], { shouldRestore, slotId });

    expect(await listLastNames(context, { slotId })).toEqual(['Aubert', ...expectedNames]);
    expect(await readMembers(context)).toHaveLength(2);
  },
);

test('at the free limit, imports the first valid new rows and reports the rest', async () => {
  const context = await createFreeContext({ memberCount: 8 });

  const result = await importLines(context, [
    'First,Last',
    'Pupil,N01',
    'Tom,',
    'Léa,Roux',
    'Lina,Simon',
    'Émile,Vidal',
  ]);

  expect(result).toMatchObject({ addedCount: 2, knownCount: 1, skippedRows: [{ line: 6 }] });
  expect((await listLastNames(context)).slice(8)).toEqual(['Roux', 'Simon']);
});

test('enrols new and known members', async () => {
  const { context, slotId } = await createClassFixture({ names: ['Inès Aubert'] });
  await importLines(context, ['Name', 'Léa Roux']);

  await importLines(context, ['Name', 'Inès Aubert', 'Léa Roux', 'Tom Simon'], { slotId });

  expect(await listLastNames(context, { slotId })).toEqual(['Aubert', 'Roux', 'Simon']);
});

test('writes nothing over capacity until that is confirmed', async () => {
  const { context, slotId } = await createClassFixture({ activity: { capacity: 3 } });
  const lines = ['Name', 'Léa Roux'];

  await expect(importLines(context, lines, { slotId })).rejects.toMatchObject({
    code: OVER_CAPACITY_ERROR,
  });

  expect(
    await importLines(context, lines, { slotId, isOverCapacityConfirmed: true }),
  ).toMatchObject({ addedCount: 1 });
});

test('writes nothing when its last insert fails', async () => {
  const context = await createTestContext();
  failStatements(context.platform, /INSERT INTO "emergencyContacts"/);

  await expect(
    importLines(context, ['Name,Category,Parent phone', 'Léa Roux,U12,0639980001']),
  ).rejects.toThrow('disk is full');

  expect(await readMembers(context)).toEqual([]);
  expect(await listLabelNames(context, 'category')).toEqual([]);
});

test('uses one commit and no statement per row', async () => {
  const context = await createTestContext();
  const statements = recordStatements(context.platform);

  await importLines(context, ['Name', ...generateNames(90)]);

  expect(countCommits(statements)).toBe(1);
  expect(statements.length).toBeLessThan(20);
});

describe('a list longer than one chunk', () => {
  const lines = ['firstName,lastName', ...generateNames(600).map((name) => name.replace(' ', ','))];

  test('is imported whole', async () => {
    const context = await createTestContext();

    await importLines(context, lines);

    expect(await readMembers(context)).toHaveLength(600);
  });

  test('reports progress after reading the register, planning and each chunk', async () => {
    const onProgress = jest.fn();

    await importLines(await createTestContext(), lines, { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([0.1, 0.25, 0.875, 1]);
  });

  test('adds nobody when onProgress cancels after the first chunk', async () => {
    const context = await createTestContext();
    function onProgress(fraction) {
      if (fraction > 0.5) throw new Error('cancelled');
    }

    await expect(importLines(context, lines, { onProgress })).rejects.toThrow('cancelled');
    expect(await readMembers(context)).toEqual([]);
  });
});
