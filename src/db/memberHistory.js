import { buildRowIdLookup, MEMBER_ROW_IDS } from './conditions';

const NO_LIMIT = -1;

/** Selects a member's attendance records with their sessions, latest first. */
export function selectMemberHistory(database, { memberId, limit = NO_LIMIT }) {
  return database.all(
    `SELECT sessions.id, slotId, date, startTime, sessions.status AS sessionStatus,
       activities.name AS activityName, attendance.status, reason
     FROM attendance
     JOIN sessions ON sessions.rowId = sessionRowId
     JOIN activities ON activities.id = activityId
     WHERE memberRowId = ${buildRowIdLookup('members', '?')}
     ORDER BY date DESC, startTime DESC LIMIT ?`,
    [memberId, limit],
  );
}

/** Selects every enrolment of a member, ended ones and those of deleted classes included. */
export function selectMemberEnrolments(database, memberId) {
  return database.all(
    `SELECT slotId, enrolledAt, endedAt, weekday, startTime, endTime, location, intervalWeeks,
       toDate, slots.deletedAt, activities.name AS activityName, colour
     FROM enrolments
     JOIN slots ON slots.id = slotId
     JOIN activities ON activities.id = activityId
     WHERE memberId = ? ORDER BY weekday, startTime, enrolledAt`,
    [memberId],
  );
}

export async function countAttendanceRecords(database, memberIds) {
  const { recordCount } = await database.get(
    `SELECT count(*) AS recordCount FROM attendance WHERE memberRowId IN ${MEMBER_ROW_IDS}`,
    [JSON.stringify(memberIds)],
  );
  return recordCount;
}
