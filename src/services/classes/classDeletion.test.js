import { TODAY } from '../../../tests/support/testPlatform';
import {
  readStatuses,
  seedClass,
  seedFinishedRoll,
  seedMarks,
} from '../../../tests/support/testRegister';
import { createSeasonFixture, LAST_WEEK, MARCH, NEXT_WEEK } from '../../../tests/support/timetable';
import { listActivities } from './activities';
import { countRolls, deleteClasses } from './classDeletion';
import { createOneOffSession } from '../sessions/oneOffSessions';
import { resetRoll } from '../sessions/rolls';
import { listSessions, listUnfinishedSessions } from '../sessions/timetable';

/** Last week is finished, today is in progress, and next week has an announced absence. */
async function createFixture() {
  const fixture = await createSeasonFixture({ names: ['Inès Aubert'] });
  const {
    context,
    getKey,
    memberIds: [memberId],
  } = fixture;
  await seedFinishedRoll(context, getKey(LAST_WEEK), { [memberId]: 'present' });
  await seedMarks(context, getKey(TODAY), { [memberId]: 'late' });
  await seedMarks(context, getKey(NEXT_WEEK), { [memberId]: 'absent_justified' });
  return fixture;
}

describe.each(['slotId', 'activityId'])('deleting by %s', (idName) => {
  async function createScopedFixture() {
    const fixture = await createFixture();
    return { ...fixture, scope: { [idName]: fixture[idName] } };
  }

  test('counts the finished and the started rolls', async () => {
    const { context, scope } = await createScopedFixture();

    expect(await countRolls(context, { scope })).toEqual({ rollCount: 2, unfinishedCount: 1 });
  });

  test('keeps the rolls under the activity’s name, the unfinished one as cancelled', async () => {
    const { context, scope } = await createScopedFixture();

    await deleteClasses(context, { scope });

    expect(await listSessions(context, MARCH)).toMatchObject([
      { activityName: 'Judo U12', date: LAST_WEEK, status: 'done' },
      { activityName: 'Judo U12', date: TODAY, status: 'cancelled' },
    ]);
  });

  test('keeps the marks of an unfinished roll', async () => {
    const { context, scope, sessionKey } = await createScopedFixture();

    await deleteClasses(context, { scope });

    expect(await readStatuses(context, sessionKey)).toEqual(['late']);
  });

  test('deletes a stored session that has no mark and no note', async () => {
    const { context, scope, sessionKey } = await createScopedFixture();
    await resetRoll(context, { sessionKey });

    await deleteClasses(context, { scope });

    expect(await listSessions(context, MARCH)).toMatchObject([{ date: LAST_WEEK }]);
  });

  test('deletes the rolls and their records when asked', async () => {
    const { context, scope } = await createScopedFixture();

    await deleteClasses(context, { scope, shouldDeleteRolls: true });

    expect(await listSessions(context, MARCH)).toEqual([]);
    expect(await context.database.all('SELECT * FROM attendance')).toEqual([]);
  });

  test('leaves other classes alone', async () => {
    const { context, scope } = await createScopedFixture();
    const other = await seedClass(context, { names: ['Tom Roux', 'Zoé Simon'] });
    await seedMarks(context, other.sessionKey, { [other.memberIds[0]]: 'present' });

    await deleteClasses(context, { scope, shouldDeleteRolls: true });

    expect(await readStatuses(context, other.sessionKey)).toEqual(['present', 'unmarked']);
  });
});

test('keeps the activity of a deleted slot', async () => {
  const { context, slotId } = await createFixture();

  await deleteClasses(context, { scope: { slotId } });

  expect(await listActivities(context)).toMatchObject([{ name: 'Judo U12', slots: [] }]);
});

test('no longer lists a deleted activity whose rolls are kept', async () => {
  const { context, activityId } = await createFixture();

  await deleteClasses(context, { scope: { activityId } });

  expect(await listActivities(context)).toEqual([]);
});

test('leaves no one-off session of a deleted activity to take', async () => {
  const { context, activityId } = await createFixture();
  await createOneOffSession(context, {
    activityId,
    date: TODAY,
    startTime: '10:00',
    endTime: '12:00',
  });

  await deleteClasses(context, { scope: { activityId } });

  expect(await listUnfinishedSessions(context, MARCH)).toEqual([]);
});
