import { getRoll } from '../../src/services/sessions/rolls';
import { changeSchedule } from '../../src/services/classes/slots';
import { listSessions } from '../../src/services/sessions/timetable';
import { getSessionKey } from '../../src/utils/sessionKey';
import { createClassFixture } from './testRegister';

// Wednesdays around TODAY, 10 March 2027.
export const SEASON_START = '2027-02-17';
export const LAST_WEEK = '2027-03-03';
export const NEXT_WEEK = '2027-03-17';

export const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

/** Like createClassFixture, for a class that started on SEASON_START. */
export async function createSeasonFixture({ slot, ...options } = {}) {
  const fixture = await createClassFixture({
    ...options,
    slot: { fromDate: SEASON_START, ...slot },
  });
  return { ...fixture, getKey: (date) => getSessionKey({ slotId: fixture.slotId, date }) };
}

/** Applies `changes` to the fixture's default schedule from `effectiveDate`. */
export function rescheduleClass({ context, slotId }, effectiveDate, changes) {
  const slot = { weekday: 3, startTime: '17:00', endTime: '18:15', location: 'Dojo', ...changes };
  return changeSchedule(context, { slotId, slot, effectiveDate });
}

export async function listSessionDates(context, range = MARCH) {
  return (await listSessions(context, range)).map((session) => session.date);
}

export async function readFirstNames(context, sessionKey) {
  return (await getRoll(context, { sessionKey })).members.map((member) => member.firstName);
}

export async function readRollSession(context, sessionKey) {
  return (await getRoll(context, { sessionKey })).session;
}
