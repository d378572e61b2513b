import {
  createMemberFixture,
  readHistoryStatuses,
  readProfile,
} from '../../../tests/support/members';
import { failStatements } from '../../../tests/support/statements';
import { TODAY } from '../../../tests/support/testPlatform';
import { addDays } from '../../utils/dates';
import { countConvertibleAbsences, deleteExemption, saveExemption } from './exemptions';

const ABSENT = 'absent_unjustified';

/** A full exemption from `weekCount` weeks ago to TODAY that converts absences. */
function buildExemption({ memberId }, weekCount, overrides) {
  return {
    memberId,
    scope: 'full',
    startDate: addDays(TODAY, -7 * weekCount),
    endDate: TODAY,
    shouldConvertAbsences: true,
    ...overrides,
  };
}

async function addExemption(fixture, weekCount, overrides) {
  await saveExemption(fixture.context, buildExemption(fixture, weekCount, overrides));
  return (await readProfile(fixture)).exemptions[0].id;
}

test('rejects an endDate before the startDate', async () => {
  await expect(addExemption(await createMemberFixture(), -1)).rejects.toMatchObject({
    issues: [{ path: ['endDate'] }],
  });
});

test('converts both kinds of absence within the range, startDate included', async () => {
  const fixture = await createMemberFixture({ statuses: [ABSENT, ABSENT, 'absent_justified'] });

  await addExemption(fixture, 2);

  expect(await readHistoryStatuses(fixture)).toEqual([ABSENT, 'exempt', 'exempt']);
});

test('never changes a present or late mark', async () => {
  const fixture = await createMemberFixture({ statuses: ['present', 'late'] });

  await addExemption(fixture, 2);

  expect(await readHistoryStatuses(fixture)).toEqual(['present', 'late']);
});

test.each([
  ['without shouldConvertAbsences', { shouldConvertAbsences: false }],
  ['under a partial exemption', { scope: 'partial' }],
])('keeps an absence %s', async (_condition, overrides) => {
  const fixture = await createMemberFixture({ statuses: [ABSENT] });

  await addExemption(fixture, 1, overrides);

  expect(await readHistoryStatuses(fixture)).toEqual([ABSENT]);
});

test('keeps the absences of other members', async () => {
  const fixture = await createMemberFixture({ statuses: [ABSENT] });

  await addExemption({ ...fixture, memberId: fixture.otherMemberId }, 1);

  expect(await readHistoryStatuses(fixture)).toEqual([ABSENT]);
});

test('counts only the absences that an extension newly covers', async () => {
  const fixture = await createMemberFixture({ statuses: [ABSENT, ABSENT, ABSENT] });
  const id = await addExemption(fixture, 1, { shouldConvertAbsences: false });

  const extension = buildExemption(fixture, 3, { id });

  expect(await countConvertibleAbsences(fixture.context, extension)).toBe(2);
});

test('counts the absences of a partial exemption that becomes full', async () => {
  const fixture = await createMemberFixture({ statuses: [ABSENT] });
  const id = await addExemption(fixture, 1, { scope: 'partial' });

  const fullExemption = buildExemption(fixture, 1, { id });

  expect(await countConvertibleAbsences(fixture.context, fullExemption)).toBe(1);
});

test('leaves finished rolls unchanged when an exemption is shortened', async () => {
  const fixture = await createMemberFixture({ statuses: [ABSENT] });
  const id = await addExemption(fixture, 1);

  await saveExemption(fixture.context, buildExemption(fixture, 0, { id }));

  expect(await readHistoryStatuses(fixture)).toEqual(['exempt']);
});

test('leaves finished rolls unchanged when an exemption is deleted', async () => {
  const fixture = await createMemberFixture({ statuses: [ABSENT] });
  const id = await addExemption(fixture, 1);

  await deleteExemption(fixture.context, { id });

  expect(await readHistoryStatuses(fixture)).toEqual(['exempt']);
});

test('converts nothing when the exemption cannot be stored', async () => {
  const fixture = await createMemberFixture({ statuses: [ABSENT] });
  failStatements(fixture.context.platform, /INSERT INTO "exemptions"/);

  await expect(addExemption(fixture, 1)).rejects.toThrow('disk is full');

  expect(await readHistoryStatuses(fixture)).toEqual([ABSENT]);
});
