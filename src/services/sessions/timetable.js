import { selectHolidaysInRange } from '../../db/holidays';
import { selectRosterCounts } from '../../db/rosters';
import { selectSessions } from '../../db/sessions';
import { selectTimetableSlots } from '../../db/timetable';
import { addDays } from '../../utils/dates';
import { getSessionKey } from '../../utils/sessionKey';
import { compareNames, compareText } from '../../utils/text';
import { generateSessions } from './sessionGeneration';

// A `range` is `{ startDate, endDate }`, with an optional `slotId` that narrows it to one class.

export const OVERDUE_DAY_COUNT = 14;

/** How far to look for a slot's next or previous sessions: longer than any summer holiday. */
export const SESSION_SEARCH_DAY_COUNT = 182;

function compareSessions(first, second) {
  return (
    compareText(first.date, second.date) ||
    compareText(first.startTime, second.startTime) ||
    compareNames(first.activityName, second.activityName) ||
    compareText(first.key, second.key)
  );
}

/** Returns the sessions that slots and holidays give for `range`, ignoring stored sessions. */
export async function readGeneratedSessions(executor, range) {
  const slots = await selectTimetableSlots(executor, range);
  const holidays = await selectHolidaysInRange(executor, range);
  return generateSessions({ slots, holidays, ...range });
}

export async function readSessions(executor, range) {
  const generatedSessions = await readGeneratedSessions(executor, range);
  const storedSessions = await selectSessions(executor, range);
  const sessionsByKey = new Map();
  for (const session of [...generatedSessions, ...storedSessions]) {
    const key = getSessionKey(session);
    sessionsByKey.set(key, { ...session, key });
  }
  return [...sessionsByKey.values()].sort(compareSessions);
}

export async function addRosterCounts(executor, sessions) {
  const counts = await selectRosterCounts(executor, sessions);
  return sessions.map((session, index) => ({ ...session, ...counts[index] }));
}

/**
 * Lists the sessions of `range` in time order; a stored session replaces its generated one. Each
 * has a `key` and a `rollStatus`: notTaken, inProgress, done or cancelled. Nothing is written.
 */
export function listSessions({ database }, range) {
  return database.read((reader) => readSessions(reader, range));
}

/** Like listSessions, with each session's `memberCount` and `countsByStatus`. */
export function listSessionSummaries({ database }, range) {
  return database.read(async (reader) =>
    addRosterCounts(reader, await readSessions(reader, range)),
  );
}

/** Lists the summaries of sessions that have members and are neither finished nor cancelled. */
export function listUnfinishedSessions({ database }, range) {
  return database.read(async (reader) => {
    const sessions = await readSessions(reader, range);
    const unfinishedSessions = sessions.filter((session) => session.status === 'scheduled');
    const summaries = await addRosterCounts(reader, unfinishedSessions);
    return summaries.filter((summary) => summary.memberCount > 0);
  });
}

/** Lists the unfinished sessions of the OVERDUE_DAY_COUNT days before `today`, latest first. */
export async function listOverdueSessions(context, { today }) {
  const range = { startDate: addDays(today, -OVERDUE_DAY_COUNT), endDate: addDays(today, -1) };
  return (await listUnfinishedSessions(context, range)).reverse();
}
