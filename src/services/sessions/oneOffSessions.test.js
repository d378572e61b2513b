import { TODAY } from '../../../tests/support/testPlatform';
import { seedMarks } from '../../../tests/support/testRegister';
import {
  createSeasonFixture,
  LAST_WEEK,
  listSessionDates,
  NEXT_WEEK,
  readFirstNames,
  readRollSession,
} from '../../../tests/support/timetable';
import { withdrawMember } from '../classes/enrolmentChanges';
import { createHoliday } from './holidays';
import { createOneOffSession, updateOneOffSession } from './oneOffSessions';
import { finishRoll } from './rolls';
import { deleteSession } from './sessions';

const SUNDAY = '2027-03-07';

async function createFixture(options) {
  const fixture = await createSeasonFixture(options);
  const { context, activityId } = fixture;
  const fields = { activityId, date: SUNDAY, startTime: '10:00', endTime: '12:00' };
  return {
    ...fixture,
    createSession: async (input) =>
      (await createOneOffSession(context, { ...fields, ...input })).key,
    updateSession: (input) => updateOneOffSession(context, { ...fields, ...input }),
  };
}

test('defaults the roster to the activity’s members on that date', async () => {
  const { context, slotId, memberIds, createSession } = await createFixture();
  await withdrawMember(context, { slotId, memberId: memberIds[1], effectiveDate: LAST_WEEK });

  expect(await readFirstNames(context, await createSession())).toEqual(['Inès', 'Jade']);
});

test.each([
  ['before the season starts', { fromDate: NEXT_WEEK }],
  ['after the season ends', { toDate: LAST_WEEK }],
])('defaults the roster to the activity’s members %s', async (_name, slot) => {
  const { context, createSession } = await createFixture({ slot });

  expect(await readFirstNames(context, await createSession())).toHaveLength(3);
});

test('uses the chosen roster', async () => {
  const { context, memberIds, createSession } = await createFixture();

  const sessionKey = await createSession({ memberIds: [memberIds[1]] });

  expect(await readFirstNames(context, sessionKey)).toEqual(['Malo']);
});

test('is listed during a holiday', async () => {
  const { context, createSession } = await createFixture();
  await createSession();

  await createHoliday(context, { name: 'Camp', startDate: SUNDAY, endDate: SUNDAY });

  expect(await listSessionDates(context)).toContain(SUNDAY);
});

test('changes the date, time and location', async () => {
  const { context, createSession, updateSession } = await createFixture();
  const sessionKey = await createSession();
  const changes = { date: TODAY, endTime: '11:00', location: 'Park' };

  await updateSession({ sessionKey, ...changes });

  expect(await readRollSession(context, sessionKey)).toMatchObject(changes);
});

test('removes only unmarked members from the roster', async () => {
  const { context, memberIds, createSession, updateSession } = await createFixture();
  const sessionKey = await createSession();
  await seedMarks(context, sessionKey, { [memberIds[0]]: 'present' });

  await updateSession({ sessionKey, memberIds: [memberIds[2]] });

  expect(await readFirstNames(context, sessionKey)).toEqual(['Inès', 'Jade']);
});

test('does not move a finished roll to the future', async () => {
  const { context, createSession, updateSession } = await createFixture();
  const sessionKey = await createSession();
  await finishRoll(context, { sessionKey });

  await expect(updateSession({ sessionKey, date: NEXT_WEEK })).rejects.toMatchObject({
    code: 'calendar.errors.finishedInFuture',
  });
});

test('deletes a one-off session', async () => {
  const { context, createSession } = await createFixture();

  await deleteSession(context, { sessionKey: await createSession() });

  expect(await listSessionDates(context)).not.toContain(SUNDAY);
});

test('refuses to delete the session of a class', async () => {
  const { context, sessionKey } = await createFixture();

  await expect(deleteSession(context, { sessionKey })).rejects.toMatchObject({
    code: 'calendar.errors.notOneOff',
  });
});
