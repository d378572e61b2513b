import { ABSENT_STATUSES, ATTENDED_STATUSES } from '../config/attendance';
import { buildCountedRecords } from './countedRecords';

function buildStatusCondition(statuses) {
  return `attendance.status IN (${statuses.map((status) => `'${status}'`).join(', ')})`;
}

const IS_ABSENT = buildStatusCondition(ABSENT_STATUSES);
const IS_ATTENDED = buildStatusCondition(ATTENDED_STATUSES);
const STARTS_AT = 'sessions.date || sessions.startTime';
const LAST_ATTENDED_AT = `coalesce(max(${STARTS_AT}) FILTER (WHERE ${IS_ATTENDED}), '')`;

/**
 * Selects `{ memberId, absenceCount, firstDate }` for the absences in `scope` that follow each
 * member's last attendance. Exempt and unmarked records neither extend nor end a streak.
 */
export function selectAbsenceStreaks(database, scope) {
  const records = buildCountedRecords(scope);
  return database.all(
    `WITH lastAttendances AS MATERIALIZED (
       SELECT memberId, ${LAST_ATTENDED_AT} AS attendedAt ${records.sql} GROUP BY memberId
     ),
     absences AS MATERIALIZED (
       SELECT memberId, date, ${STARTS_AT} AS absentAt ${records.sql} AND ${IS_ABSENT}
     )
     SELECT memberId, count(*) AS absenceCount, min(date) AS firstDate
     FROM absences JOIN lastAttendances USING (memberId)
     WHERE absentAt > attendedAt GROUP BY memberId`,
    [...records.parameters, ...records.parameters],
  );
}

/** Selects the unarchived members with an absence after their last attendance in `scope`. */
export function selectLastAbsentMembers(database, scope) {
  const records = buildCountedRecords(scope);
  return database.all(
    `SELECT id, firstName, lastName, photoPath FROM members
     WHERE archived = 0 AND id IN (
       SELECT memberId ${records.sql} GROUP BY memberId
       HAVING max(${STARTS_AT}) FILTER (WHERE ${IS_ABSENT}) > ${LAST_ATTENDED_AT}
     )
     ORDER BY sortName, id`,
    records.parameters,
  );
}
