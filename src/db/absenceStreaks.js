import { ABSENT_STATUSES, ATTENDED_STATUSES } from '../config/attendance';
import { buildCountedRecords, isWideScope } from './countedRecords';
import { JSON_LIST } from './rows';

function buildStatusCondition(statuses) {
  return `attendance.status IN (${statuses.map((status) => `'${status}'`).join(', ')})`;
}

const IS_ABSENT = buildStatusCondition(ABSENT_STATUSES);
const IS_ATTENDED = buildStatusCondition(ATTENDED_STATUSES);
const STARTS_AT = 'sessions.date || sessions.startTime';
const LAST_ATTENDED_AT = `coalesce(max(${STARTS_AT}) FILTER (WHERE ${IS_ATTENDED}), '')`;

/**
 * Selects `{ memberId, absenceCount, firstDate, lastDate }` for the absences in `scope` that follow
 * each member's last attendance, if there are `minAbsenceCount` or more. Exempt and unmarked records
 * neither extend nor end a streak.
 */
export function selectAbsenceStreaks(database, scope, minAbsenceCount) {
  const { sql, parameters } = buildCountedRecords(scope);
  return database.all(
    `WITH absences AS MATERIALIZED (
       SELECT memberRowId, date, ${STARTS_AT} AS absentAt ${sql} AND ${IS_ABSENT}
     ),
     lastAttendances AS MATERIALIZED (
       SELECT memberRowId, ${LAST_ATTENDED_AT} AS attendedAt ${sql} AND +memberRowId IN (
         SELECT memberRowId FROM absences GROUP BY memberRowId HAVING count(*) >= ?
       )
       GROUP BY memberRowId
     )
     SELECT (SELECT id FROM members WHERE rowId = memberRowId) AS memberId,
       count(*) AS absenceCount, min(date) AS firstDate, max(date) AS lastDate
     FROM absences JOIN lastAttendances USING (memberRowId)
     WHERE absentAt > attendedAt GROUP BY memberRowId HAVING absenceCount >= ?`,
    [...parameters, ...parameters, minAbsenceCount, minAbsenceCount],
  );
}

/** Selects the date of the last session that has a record in `scope`, or null. */
export async function selectLastCountedDate(database, scope) {
  const { sql, parameters } = buildCountedRecords(scope);
  const session = await database.get(`SELECT date ${sql} ORDER BY date DESC LIMIT 1`, parameters);
  return session?.date ?? null;
}

/**
 * Selects the ids of the unarchived members who never attended in `recentScope`. Those who were
 * never absent in `scope` are left out, unless `scope` is too wide for that to save time.
 */
export async function selectNonAttendingMemberIds(database, { scope, recentScope }) {
  const recentRecords = buildCountedRecords(recentScope);
  const records = isWideScope(scope) ? null : buildCountedRecords(scope);
  const members = await database.all(
    `SELECT id FROM members
     WHERE rowId NOT IN (SELECT memberRowId ${recentRecords.sql} AND ${IS_ATTENDED})
       AND archived = 0
       ${records ? `AND +rowId IN (SELECT memberRowId ${records.sql} AND ${IS_ABSENT})` : ''}`,
    [...recentRecords.parameters, ...(records?.parameters ?? [])],
  );
  return members.map((member) => member.id);
}

/** Selects the unarchived members among `memberIds`, in name order. */
export function selectActiveMembers(database, memberIds) {
  return database.all(
    `SELECT id, firstName, lastName, photoPath FROM members
     WHERE archived = 0 AND id IN ${JSON_LIST} ORDER BY sortName, id`,
    [JSON.stringify(memberIds)],
  );
}
