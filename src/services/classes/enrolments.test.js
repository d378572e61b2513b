import { TODAY } from '../../../tests/support/testPlatform';
import { seedClass, seedFinishedRoll, seedMembers } from '../../../tests/support/testRegister';
import {
  createSeasonFixture,
  LAST_WEEK,
  NEXT_WEEK,
  readFirstNames,
  SEASON_START,
} from '../../../tests/support/timetable';
import { selectEnrolments } from '../../db/enrolments';
import { updateRow } from '../../db/rows';
import { getClass } from './classes';
import { changeEnrolmentStart, moveMember, withdrawMember } from './enrolmentChanges';
import { enrolMembers, OVER_CAPACITY_ERROR } from './enrolments';
import { finishRoll } from '../sessions/rolls';

/** Inès is enrolled since SEASON_START; Zoé is not enrolled. */
async function createFixture(options) {
  const fixture = await createSeasonFixture({ names: ['Inès Aubert'], ...options });
  const { context, slotId, memberIds } = fixture;
  const [zoeId] = await seedMembers(context, ['Zoé Perrin']);
  return {
    ...fixture,
    inesId: memberIds[0],
    zoeId,
    enrolMember: (memberId, input) =>
      enrolMembers(context, { slotIds: [slotId], memberIds: [memberId], ...input }),
    withdrawFrom: (effectiveDate, memberId) =>
      withdrawMember(context, { slotId, memberId, effectiveDate }),
    async readPeriods(memberId) {
      const enrolments = await selectEnrolments(context.database, { slotId, memberId });
      return enrolments.map(({ enrolledAt, endedAt }) => [enrolledAt, endedAt]);
    },
  };
}

describe('joining', () => {
  test('starts on the start date of a class that has no finished roll', async () => {
    const { zoeId, enrolMember, readPeriods } = await createFixture();

    await enrolMember(zoeId);

    expect(await readPeriods(zoeId)).toEqual([[SEASON_START, null]]);
  });

  test('starts today once the class has a finished roll', async () => {
    const { context, getKey, zoeId, enrolMember, readPeriods } = await createFixture();
    await finishRoll(context, { sessionKey: getKey(SEASON_START) });

    await enrolMember(zoeId);

    expect(await readPeriods(zoeId)).toEqual([[TODAY, null]]);
  });

  test('records no absence for a session before the enrolment', async () => {
    const { context, getKey, inesId, zoeId, enrolMember } = await createFixture();
    await enrolMember(zoeId, { enrolledAt: TODAY });

    await finishRoll(context, { sessionKey: getKey(LAST_WEEK), absentMemberIds: [inesId, zoeId] });

    expect(await readFirstNames(context, getKey(LAST_WEEK))).toEqual(['Inès']);
  });

  test('leaves an open enrolment as it is', async () => {
    const { zoeId, enrolMember, readPeriods } = await createFixture();
    await enrolMember(zoeId, { enrolledAt: TODAY });

    await enrolMember(zoeId, { enrolledAt: LAST_WEEK });

    expect(await readPeriods(zoeId)).toEqual([[TODAY, null]]);
  });

  test('rejects a date that does not exist', async () => {
    const { zoeId, enrolMember } = await createFixture();

    await expect(enrolMember(zoeId, { enrolledAt: '2027-02-30' })).rejects.toThrow(
      'common.validation.date',
    );
  });

  test('moves the joining date', async () => {
    const { context, slotId, inesId, readPeriods } = await createFixture();

    await changeEnrolmentStart(context, { slotId, memberId: inesId, effectiveDate: LAST_WEEK });

    expect(await readPeriods(inesId)).toEqual([[LAST_WEEK, null]]);
  });

  test('rejects a joining date within an earlier enrolment', async () => {
    const { context, slotId, inesId, enrolMember, withdrawFrom } = await createFixture();
    await withdrawFrom(LAST_WEEK, inesId);
    await enrolMember(inesId, { enrolledAt: TODAY });

    await expect(
      changeEnrolmentStart(context, { slotId, memberId: inesId, effectiveDate: '2027-03-02' }),
    ).rejects.toMatchObject({ code: 'classes.errors.overlapsEnrolment' });
  });

  test('rejects a joining date after the last day', async () => {
    const { context, slotId, inesId, withdrawFrom } = await createFixture();
    await withdrawFrom(NEXT_WEEK, inesId);

    await expect(
      changeEnrolmentStart(context, { slotId, memberId: inesId, effectiveDate: NEXT_WEEK }),
    ).rejects.toMatchObject({ code: 'classes.errors.joinsAfterLeaving' });
  });
});

describe('leaving', () => {
  test('keeps a withdrawn member on past rolls, finished or not, and off later ones', async () => {
    const { context, getKey, inesId, withdrawFrom } = await createFixture();
    await seedFinishedRoll(context, getKey(SEASON_START), { [inesId]: 'present' });

    await withdrawFrom(TODAY, inesId);

    expect(await readFirstNames(context, getKey(SEASON_START))).toEqual(['Inès']);
    expect(await readFirstNames(context, getKey(LAST_WEEK))).toEqual(['Inès']);
    expect(await readFirstNames(context, getKey(TODAY))).toEqual([]);
  });

  test('deletes an enrolment that had not started', async () => {
    const { zoeId, enrolMember, withdrawFrom, readPeriods } = await createFixture();
    await enrolMember(zoeId, { enrolledAt: TODAY });

    await withdrawFrom(TODAY, zoeId);

    expect(await readPeriods(zoeId)).toEqual([]);
  });

  test('stores a return as a new enrolment', async () => {
    const { inesId, enrolMember, withdrawFrom, readPeriods } = await createFixture();
    await withdrawFrom(LAST_WEEK, inesId);

    await enrolMember(inesId, { enrolledAt: TODAY });

    expect(await readPeriods(inesId)).toEqual([
      [SEASON_START, '2027-03-02'],
      [TODAY, null],
    ]);
  });

  test('merges a return that overlaps the earlier enrolment', async () => {
    const { inesId, enrolMember, withdrawFrom, readPeriods } = await createFixture();
    await withdrawFrom(NEXT_WEEK, inesId);

    await enrolMember(inesId, { enrolledAt: TODAY });

    expect(await readPeriods(inesId)).toEqual([[SEASON_START, null]]);
  });
});

describe('moving', () => {
  test('changes class from the effective date', async () => {
    const { context, slotId, inesId, readPeriods } = await createFixture();
    const target = await seedClass(context, { names: [] });

    await moveMember(context, {
      slotId,
      memberId: inesId,
      targetSlotId: target.slotId,
      effectiveDate: TODAY,
    });

    expect(await readPeriods(inesId)).toEqual([[SEASON_START, '2027-03-09']]);
    expect(await readFirstNames(context, target.sessionKey)).toEqual(['Inès']);
  });

  test('leaves the member in their class when the other is full', async () => {
    const { context, slotId, inesId, readPeriods } = await createFixture();
    const target = await seedClass(context, { names: ['Tom Roux'], activity: { capacity: 1 } });
    const input = { slotId, memberId: inesId, targetSlotId: target.slotId, effectiveDate: TODAY };

    await expect(moveMember(context, input)).rejects.toMatchObject({ code: OVER_CAPACITY_ERROR });
    expect(await readPeriods(inesId)).toEqual([[SEASON_START, null]]);
  });
});

describe('capacity', () => {
  const createFullClass = () => createFixture({ activity: { capacity: 1 } });

  test('enrols nobody beyond it without confirmation', async () => {
    const { zoeId, enrolMember, readPeriods } = await createFullClass();

    await expect(enrolMember(zoeId)).rejects.toMatchObject({
      params: { slots: [{ enrolledCount: 2, capacity: 1 }] },
    });
    expect(await readPeriods(zoeId)).toEqual([]);
  });

  test('is exceeded after confirmation', async () => {
    const { context, slotId, zoeId, enrolMember } = await createFullClass();

    await enrolMember(zoeId, { isOverCapacityConfirmed: true });

    expect((await getClass(context, { slotId })).enrolledCount).toBe(2);
  });

  test('counts an enrolment that starts later', async () => {
    const { inesId, zoeId, enrolMember, withdrawFrom } = await createFullClass();
    await withdrawFrom(LAST_WEEK, inesId);
    await enrolMember(zoeId, { enrolledAt: NEXT_WEEK });

    await expect(enrolMember(inesId, { enrolledAt: TODAY })).rejects.toMatchObject({
      code: OVER_CAPACITY_ERROR,
    });
  });

  test('does not count an enrolment that ends before the new one starts', async () => {
    const { context, slotId, inesId, zoeId, enrolMember, withdrawFrom } = await createFullClass();
    await withdrawFrom(NEXT_WEEK, inesId);

    await enrolMember(zoeId, { enrolledAt: NEXT_WEEK });

    expect((await getClass(context, { slotId })).enrolledCount).toBe(1);
  });

  test('ignores archived members', async () => {
    const { context, slotId, inesId, zoeId, enrolMember } = await createFullClass();
    await updateRow(context.database, 'members', inesId, { archived: true });

    await enrolMember(zoeId);

    expect((await getClass(context, { slotId })).enrolledCount).toBe(1);
  });
});
