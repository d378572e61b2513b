import { TODAY } from '../../../tests/support/testPlatform';
import { seedClass, seedMarks } from '../../../tests/support/testRegister';
import {
  createSeasonFixture,
  LAST_WEEK,
  NEXT_WEEK,
  SEASON_START,
} from '../../../tests/support/timetable';
import { getLeastUsedColour, listActivities, updateActivity } from './activities';
import { getClass, getClassSessions } from './classes';
import { enrolMembers } from './enrolments';
import { finishRoll } from '../sessions/rolls';
import { cancelSession } from '../sessions/sessions';
import { createSlot } from './slots';
import { listOverdueSessions, listSessions } from '../sessions/timetable';

const getDates = (sessions) => sessions.map((session) => session.date);

describe('activities', () => {
  test('are listed by name, ignoring case and accents, with the ended ones last', async () => {
    const { context } = await createSeasonFixture({
      activity: { name: 'Aikido' },
      slot: { toDate: LAST_WEEK },
    });
    for (const name of ['Futsal', 'éveil', 'Danse']) {
      await seedClass(context, { names: [], activity: { name } });
    }

    const activities = await listActivities(context);

    expect(activities.map(({ name }) => name)).toEqual(['Danse', 'éveil', 'Futsal', 'Aikido']);
  });

  test('count a member of two slots once', async () => {
    const { context, activityId, memberIds } = await createSeasonFixture();
    const slot = { weekday: 6, startTime: '10:00', endTime: '11:00', fromDate: TODAY };
    const { slotId } = await createSlot(context, { activityId, slot });

    await enrolMembers(context, { slotIds: [slotId], memberIds: [memberIds[0]] });

    expect(await listActivities(context)).toMatchObject([
      { memberCount: 3, slots: [{ enrolledCount: 3 }, { enrolledCount: 1 }] },
    ]);
  });

  test('default to a colour that no other uses', async () => {
    const { context } = await createSeasonFixture({ activity: { colour: 'violet' } });

    expect(await getLeastUsedColour(context)).toBe('teal');
  });

  test('become unlimited when the capacity is left blank', async () => {
    const { context, activityId, slotId } = await createSeasonFixture({
      activity: { capacity: 5 },
    });

    await updateActivity(context, {
      activityId,
      activity: { name: 'Judo', colour: 'sky', capacity: '' },
    });

    expect((await getClass(context, { slotId })).capacity).toBeNull();
  });

  test.each(['0', '2.5', 'ten', '10000'])('reject a capacity of %s', async (capacity) => {
    await expect(createSeasonFixture({ activity: { capacity } })).rejects.toThrow(
      'classes.validation.capacity',
    );
  });
});

describe('the sessions of a class', () => {
  test('count today’s as recent once it is finished', async () => {
    const { context, slotId, sessionKey } = await createSeasonFixture();
    await finishRoll(context, { sessionKey });

    const { nextSessions, recentSessions } = await getClassSessions(context, { slotId });

    expect(getDates(recentSessions)).toEqual([TODAY, LAST_WEEK, '2027-02-24', SEASON_START]);
    expect(getDates(nextSessions)).toEqual([NEXT_WEEK, '2027-03-24', '2027-03-31']);
  });

  test('include the last ones of a class that ended long ago', async () => {
    const slot = { fromDate: '2025-06-18', toDate: '2025-06-30' };
    const { context, slotId } = await createSeasonFixture({ slot });

    const { recentSessions } = await getClassSessions(context, { slotId });

    expect(getDates(recentSessions)).toEqual(['2025-06-25', '2025-06-18']);
  });
});

describe('overdue rolls', () => {
  test('are those not taken or not finished in the 14 days before today', async () => {
    const { context, getKey, memberIds } = await createSeasonFixture();
    await seedMarks(context, getKey(LAST_WEEK), { [memberIds[0]]: 'present' });

    expect(await listOverdueSessions(context, { today: TODAY })).toMatchObject([
      { date: LAST_WEEK, rollStatus: 'inProgress' },
      { date: '2027-02-24', rollStatus: 'notTaken' },
    ]);
  });

  test('exclude finished and cancelled sessions', async () => {
    const { context, getKey } = await createSeasonFixture();
    await finishRoll(context, { sessionKey: getKey('2027-02-24') });
    await cancelSession(context, { sessionKey: getKey(LAST_WEEK) });

    expect(await listOverdueSessions(context, { today: TODAY })).toEqual([]);
  });

  test('exclude sessions without members', async () => {
    const { context } = await createSeasonFixture({ names: [] });

    expect(await listOverdueSessions(context, { today: TODAY })).toEqual([]);
  });
});

test('orders simultaneous sessions as the class list orders their activities', async () => {
  const { context } = await createSeasonFixture({ activity: { name: 'Judo U12' } });
  for (const name of ['Judo U8', 'Éveil']) {
    await seedClass(context, { names: [], activity: { name } });
  }

  const sessions = await listSessions(context, { startDate: TODAY, endDate: TODAY });

  expect(sessions.map(({ activityName }) => activityName)).toEqual([
    'Éveil',
    'Judo U8',
    'Judo U12',
  ]);
});
