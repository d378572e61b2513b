import { selectFilterOptions } from '../../db/filterOptions';
import {
  selectFirstSessionDate,
  selectHasCountedRecord,
  selectMemberCounts,
  selectSessionCounts,
  selectStatusCounts,
} from '../../db/statistics';
import { groupBy } from '../../utils/collections';
import { toTimeString } from '../../utils/dates';
import { sumStatusCounts } from '../../utils/statusCounts';
import { buildTrend } from './attendanceTrend';
import { getToday } from '../clock';
import { listUnfinishedSessions } from '../sessions/timetable';

// A `scope` is `{ startDate, endDate, activityId, slotId, memberId, categoryId, groupId }`. A null
// or missing key selects all.

export function hasAttendance({ database }) {
  return selectHasCountedRecord(database);
}

/** Returns a member's `countsByStatus` over every finished roll. */
export function getMemberAttendanceCounts({ database }, { memberId }) {
  return selectStatusCounts(database, { memberIds: [memberId] });
}

/** Returns the `members` of `scope` in name order, each with its `countsByStatus`. */
export async function getAttendanceReport({ database }, scope) {
  const members = await selectMemberCounts(database, scope, ['firstName', 'lastName', 'photoPath']);
  return { members };
}

// An activity's one-off sessions have no slot, so together they form one entry.
function groupSessionsByClass(sessions, options) {
  const sessionsById = groupBy(sessions, (session) => session.slotId ?? session.activityId);
  return [...options.slotId, ...options.activityId]
    .filter(({ id }) => sessionsById.has(id))
    .map((option) => {
      const classSessions = sessionsById.get(option.id);
      return {
        ...option,
        slotId: classSessions[0].slotId,
        rollCount: classSessions.length,
        countsByStatus: sumStatusCounts(classSessions),
      };
    });
}

/** Returns the `rollCount` and `countsByStatus` of `scope`, its `trend` over time and its `classes`. */
export function getAttendanceBreakdown({ database }, scope) {
  return database.read(async (reader) => {
    const sessions = await selectSessionCounts(reader, scope, ['slotId', 'activityId', 'date']);
    return {
      rollCount: sessions.length,
      countsByStatus: sumStatusCounts(sessions),
      trend: buildTrend(sessions),
      classes: groupSessionsByClass(sessions, await selectFilterOptions(reader)),
    };
  });
}

export function listFilterOptions({ database }, { memberIds }) {
  return database.read((reader) => selectFilterOptions(reader, memberIds));
}

/** Narrows the dates of `scope` to those from the first session to today. It may become empty. */
export async function getElapsedRange(context, { startDate, endDate }) {
  const today = getToday(context);
  const firstDate = (await selectFirstSessionDate(context.database)) ?? today;
  return {
    startDate: startDate && startDate > firstDate ? startDate : firstDate,
    endDate: endDate && endDate < today ? endDate : today,
  };
}

/** Lists the ended sessions of the period, activity and class whose roll is not finished. */
export async function listUncountedSessions(context, scope) {
  const today = getToday(context);
  const currentTime = toTimeString(context.platform.clock.getNow());
  const range = await getElapsedRange(context, scope);
  const sessions = await listUnfinishedSessions(context, { ...range, slotId: scope.slotId });
  return sessions
    .filter((session) => !scope.activityId || session.activityId === scope.activityId)
    .filter((session) => session.date < today || session.endTime <= currentTime)
    .reverse();
}
