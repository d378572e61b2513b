import { buildEnrolledCondition } from './conditions';
import { insertRows, JSON_LIST } from './rows';

/** Returns a Map from session id to its records, each `{ memberId, status, reason, markedAt }`. */
export async function selectRecordsBySession(database, sessionIds) {
  const rows = await database.all(
    `SELECT sessionId, json_group_array(json_array(memberId, status, reason, markedAt)) AS json
     FROM attendance WHERE sessionId IN ${JSON_LIST} GROUP BY sessionId`,
    [JSON.stringify(sessionIds)],
  );
  const toRecord = ([memberId, status, reason, markedAt]) => ({
    memberId,
    status,
    reason,
    markedAt,
  });
  return new Map(rows.map(({ sessionId, json }) => [sessionId, JSON.parse(json).map(toRecord)]));
}

/** Inserts `records`, replacing the mark of members who already have one in that session. */
export function upsertAttendance(database, records) {
  return insertRows(
    database,
    'attendance',
    records,
    `ON CONFLICT DO UPDATE
     SET status = excluded.status, reason = excluded.reason, markedAt = excluded.markedAt`,
  );
}

/** Puts members on a session as unmarked records. Existing records stay as they are. */
export function insertUnmarkedAttendance(database, { sessionId, memberIds, markedAt }) {
  return insertRows(
    database,
    'attendance',
    memberIds.map((memberId) => ({ sessionId, memberId, status: 'unmarked', markedAt })),
    'ON CONFLICT DO NOTHING',
  );
}

export function deleteAttendance(database, { sessionId, memberIds }) {
  return database.run(`DELETE FROM attendance WHERE sessionId = ? AND memberId IN ${JSON_LIST}`, [
    sessionId,
    JSON.stringify(memberIds),
  ]);
}

export function clearSessionMarks(database, { sessionId, markedAt }) {
  return database.run(
    `UPDATE attendance SET status = 'unmarked', reason = NULL, markedAt = ? WHERE sessionId = ?`,
    [markedAt, sessionId],
  );
}

/** Deletes the unmarked records of enrolled members, so that the roster follows their enrolment. */
export function deleteEnrolledUnmarkedAttendance(database, session) {
  return database.run(
    `DELETE FROM attendance
     WHERE sessionId = ? AND status = 'unmarked' AND memberId IN (
       SELECT memberId FROM enrolments WHERE slotId = ? AND ${buildEnrolledCondition('?')}
     )`,
    [session.id, session.slotId, session.date],
  );
}
