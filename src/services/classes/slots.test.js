import { TODAY } from '../../../tests/support/testPlatform';
import { seedMarks, seedMembers } from '../../../tests/support/testRegister';
import {
  createSeasonFixture,
  LAST_WEEK,
  listSessionDates,
  NEXT_WEEK,
  readFirstNames,
  readRollSession,
  rescheduleClass,
  SEASON_START,
} from '../../../tests/support/timetable';
import { getClass } from './classes';
import { enrolMembers } from './enrolments';
import { finishRoll } from '../sessions/rolls';
import { saveSessionNote } from '../sessions/sessions';
import { changeSlotDates, endSlots } from './slots';
import { listSessions } from '../sessions/timetable';

const EVENING = { startTime: '19:00', endTime: '20:00', location: 'Hall B' };

describe('changeSchedule', () => {
  test('neither hides old rolls nor invents missing ones', async () => {
    const fixture = await createSeasonFixture();
    const pastRange = { startDate: '2027-01-01', endDate: '2027-03-09' };
    await finishRoll(fixture.context, { sessionKey: fixture.getKey(SEASON_START) });
    const pastSessions = await listSessions(fixture.context, pastRange);

    await rescheduleClass(fixture, TODAY, { weekday: 5, ...EVENING });

    expect(pastSessions).toHaveLength(3);
    expect(await listSessions(fixture.context, pastRange)).toEqual(pastSessions);
  });

  test('still opens an untaken roll on the earlier weekday', async () => {
    const fixture = await createSeasonFixture();

    await rescheduleClass(fixture, TODAY, { weekday: 5, ...EVENING });

    expect(await readRollSession(fixture.context, fixture.getKey(LAST_WEEK))).toMatchObject({
      startTime: '17:00',
    });
  });

  test('uses the new weekday from the effective date', async () => {
    const fixture = await createSeasonFixture();

    await rescheduleClass(fixture, NEXT_WEEK, { weekday: 5 });

    expect(await listSessionDates(fixture.context)).toEqual([
      LAST_WEEK,
      TODAY,
      '2027-03-19',
      '2027-03-26',
    ]);
  });

  test('does not move a finished session after the effective date', async () => {
    const fixture = await createSeasonFixture();
    const { context, sessionKey } = fixture;
    await finishRoll(context, { sessionKey });

    await rescheduleClass(fixture, LAST_WEEK, EVENING);

    expect(await readRollSession(context, sessionKey)).toMatchObject({
      startTime: '17:00',
      location: 'Dojo',
    });
  });

  test('gives the new time and location to a later unfinished session', async () => {
    const fixture = await createSeasonFixture();
    const { context, sessionKey } = fixture;
    await saveSessionNote(context, { sessionKey, note: 'Grading' });

    await rescheduleClass(fixture, TODAY, EVENING);

    expect(await readRollSession(context, sessionKey)).toMatchObject(EVENING);
  });

  test('replaces a change planned for a later date', async () => {
    const fixture = await createSeasonFixture();
    await rescheduleClass(fixture, '2027-03-22', { weekday: 1 });

    await rescheduleClass(fixture, NEXT_WEEK, { weekday: 5 });

    expect(await getClass(fixture.context, fixture)).toMatchObject({
      weekday: 3,
      plannedChanges: [{ effectiveDate: NEXT_WEEK, weekday: 5 }],
    });
  });

  test('drops a planned change when the current schedule is saved again', async () => {
    const fixture = await createSeasonFixture();
    await rescheduleClass(fixture, NEXT_WEEK, { weekday: 5 });

    await rescheduleClass(fixture, TODAY, {});

    expect((await getClass(fixture.context, fixture)).plannedChanges).toEqual([]);
  });

  test('reports a stored session that a new weekday leaves off the timetable, once', async () => {
    const fixture = await createSeasonFixture();
    const { context, getKey, memberIds } = fixture;
    await seedMarks(context, getKey(NEXT_WEEK), { [memberIds[0]]: 'absent_justified' });

    const firstResult = await rescheduleClass(fixture, TODAY, { weekday: 5 });
    const secondResult = await rescheduleClass(fixture, TODAY, { weekday: 6 });

    expect(firstResult.offTimetableSessions).toMatchObject([{ date: NEXT_WEEK }]);
    expect(secondResult.offTimetableSessions).toEqual([]);
  });

  test('rejects an end time that is not after the start time', async () => {
    const fixture = await createSeasonFixture();

    await expect(rescheduleClass(fixture, TODAY, { endTime: '17:00' })).rejects.toThrow(
      'common.validation.endTime',
    );
  });
});

describe('changeSlotDates', () => {
  async function createAlternateWeekFixture() {
    const fixture = await createSeasonFixture({ slot: { intervalWeeks: 2 } });
    await finishRoll(fixture.context, { sessionKey: fixture.getKey(LAST_WEEK) });
    return fixture;
  }

  test('resumes an ended class', async () => {
    const { context, slotId } = await createSeasonFixture({ slot: { toDate: LAST_WEEK } });

    await changeSlotDates(context, { slotId, slot: { fromDate: SEASON_START, toDate: TODAY } });

    expect(await listSessionDates(context)).toEqual([LAST_WEEK, TODAY]);
  });

  test('backdates only the initial enrolments to an earlier start date', async () => {
    const { context, slotId, getKey } = await createSeasonFixture({ names: ['Inès Aubert'] });
    const memberIds = await seedMembers(context, ['Zoé Perrin']);
    await enrolMembers(context, { slotIds: [slotId], memberIds, enrolledAt: TODAY });

    await changeSlotDates(context, { slotId, slot: { fromDate: '2027-02-10' } });

    expect(await readFirstNames(context, getKey('2027-02-10'))).toEqual(['Inès']);
  });

  test('rejects a start date that would swap the alternate weeks of finished rolls', async () => {
    const { context, slotId } = await createAlternateWeekFixture();

    await expect(
      changeSlotDates(context, { slotId, slot: { fromDate: '2027-02-10' } }),
    ).rejects.toMatchObject({ code: 'classes.errors.swapsWeeks' });
  });

  test('accepts a start date that keeps the alternate weeks', async () => {
    const { context, slotId } = await createAlternateWeekFixture();

    await changeSlotDates(context, { slotId, slot: { fromDate: '2027-02-01' } });

    expect(await listSessionDates(context)).toEqual([LAST_WEEK, NEXT_WEEK, '2027-03-31']);
  });

  test('rejects a mistyped year', async () => {
    const { context, slotId } = await createSeasonFixture();

    await expect(
      changeSlotDates(context, { slotId, slot: { fromDate: '0027-02-01' } }),
    ).rejects.toThrow('classes.validation.year');
  });
});

describe('endSlots', () => {
  test('generates nothing after the last day', async () => {
    const { context, slotId } = await createSeasonFixture();

    await endSlots(context, { slotIds: [slotId], toDate: TODAY });

    expect(await listSessionDates(context)).toEqual([LAST_WEEK, TODAY]);
  });

  test('does not extend a slot that ended earlier', async () => {
    const { context, slotId } = await createSeasonFixture({ slot: { toDate: LAST_WEEK } });

    await endSlots(context, { slotIds: [slotId], toDate: NEXT_WEEK });

    expect(await listSessionDates(context)).toEqual([LAST_WEEK]);
  });

  test('reports a stored session after the last day', async () => {
    const { context, slotId, getKey } = await createSeasonFixture();
    await saveSessionNote(context, { sessionKey: getKey(NEXT_WEEK), note: 'Grading' });

    const result = await endSlots(context, { slotIds: [slotId], toDate: TODAY });

    expect(result.offTimetableSessions).toMatchObject([{ date: NEXT_WEEK }]);
  });

  test('rejects a last day before the start date', async () => {
    const { context, slotId } = await createSeasonFixture();

    await expect(
      endSlots(context, { slotIds: [slotId], toDate: '2027-01-01' }),
    ).rejects.toMatchObject({
      code: 'classes.errors.endsBeforeStart',
    });
  });
});
