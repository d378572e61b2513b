import { selectHolidaysInRange } from '../../db/holidays';
import { selectRosterCounts } from '../../db/rosters';
import {
  selectScheduledSessions,
  selectSessions,
  selectStoredDatesBySlot,
} from '../../db/sessions';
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

/** Returns `storedSessions` and the generated sessions for which `isStored` is false, in time order. */
async function addUnstoredSessions(executor, range, { storedSessions, isStored }) {
  const generatedSessions = await readGeneratedSessions(executor, range);
  return [...generatedSessions.filter((session) => !isStored(session)), ...storedSessions]
    .map((session) => ({ key: getSessionKey(session), ...session }))
    .sort(compareSessions);
}

export async function readSessions(executor, range) {
  const storedSessions = await selectSessions(executor, range);
  const storedKeys = new Set(storedSessions.map(getSessionKey));
  return addUnstoredSessions(executor, range, {
    storedSessions,
    isStored: (session) => storedKeys.has(getSessionKey(session)),
  });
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
    const storedDatesBySlot = await selectStoredDatesBySlot(reader, range);
    const sessions = await addUnstoredSessions(reader, range, {
      storedSessions: await selectScheduledSessions(reader, range),
      isStored: ({ slotId, date }) => storedDatesBySlot.get(slotId)?.has(date),
    });
    const summaries = await addRosterCounts(reader, sessions);
    return summaries.filter((summary) => summary.memberCount > 0);
  });
}

/** Lists the unfinished sessions of the OVERDUE_DAY_COUNT days before `today`, latest first. */
export async function listOverdueSessions(context, { today }) {
  const range = { startDate: addDays(today, -OVERDUE_DAY_COUNT), endDate: addDays(today, -1) };
  return (await listUnfinishedSessions(context, range)).reverse();
}
