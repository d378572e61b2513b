import { buildEnrolledCondition, buildRowIdLookup, MEMBER_ROW_IDS } from './conditions';
import { JSON_LIST, WITH_JSON_ROWS } from './rows';

const IS_IN_SESSION = `sessionRowId = ${buildRowIdLookup('sessions', '?')}`;

async function insertAttendance(database, records, conflictAction) {
  if (records.length === 0) return;
  const rows = records.map((record) => [
    record.sessionId,
    record.memberId,
    record.status,
    record.reason,
    record.markedAt,
  ]);
  await database.run(
    `INSERT INTO "attendance" (sessionRowId, memberRowId, status, reason, markedAt)
     ${WITH_JSON_ROWS}
     SELECT ${buildRowIdLookup('sessions', 'value ->> 0')},
       ${buildRowIdLookup('members', 'value ->> 1')}, value ->> 2, value ->> 3, value ->> 4
     FROM jsonRows WHERE true ON CONFLICT DO ${conflictAction}`,
    [JSON.stringify(rows)],
  );
}

/**
 * Inserts `records`, each `{ sessionId, memberId, status, reason, markedAt }`, replacing the mark of
 * members who already have one in that session.
 */
export function upsertAttendance(database, records) {
  return insertAttendance(
    database,
    records,
    'UPDATE SET status = excluded.status, reason = excluded.reason, markedAt = excluded.markedAt',
  );
}

/** Puts members on a session as unmarked records. Existing records stay as they are. */
export function insertUnmarkedAttendance(database, { sessionId, memberIds, markedAt }) {
  return insertAttendance(
    database,
    memberIds.map((memberId) => ({ sessionId, memberId, status: 'unmarked', markedAt })),
    'NOTHING',
  );
}

export function deleteAttendance(database, { sessionId, memberIds }) {
  return database.run(
    `DELETE FROM attendance WHERE ${IS_IN_SESSION} AND memberRowId IN ${MEMBER_ROW_IDS}`,
    [sessionId, JSON.stringify(memberIds)],
  );
}

export function clearSessionMarks(database, { sessionId, markedAt }) {
  return database.run(
    `UPDATE attendance SET status = 'unmarked', reason = NULL, markedAt = ? WHERE ${IS_IN_SESSION}`,
    [markedAt, sessionId],
  );
}

/** Deletes the unmarked records of enrolled members, so that the roster follows their enrolment. */
export function deleteEnrolledUnmarkedAttendance(database, session) {
  return database.run(
    `DELETE FROM attendance
     WHERE ${IS_IN_SESSION} AND status = 'unmarked' AND memberRowId IN (
       SELECT members.rowId FROM enrolments JOIN members ON members.id = memberId
       WHERE slotId = ? AND ${buildEnrolledCondition('?')}
     )`,
    [session.id, session.slotId, session.date],
  );
}

/**
 * Returns `selectRecords(sessionIds)`, which resolves to a Map from session id to the records of
 * `memberIds`, in the order of that list. A record is `{ memberIndex, status, reason, markedAt }`.
 */
export async function createRecordSelector(database, memberIds) {
  const members = await database.all(
    'SELECT members.rowId, key FROM json_each(?) CROSS JOIN members ON members.id = value',
    [JSON.stringify(memberIds)],
  );
  const indexByRowId = new Map(members.map(({ rowId, key }) => [rowId, key]));

  function parseRecords(json) {
    return JSON.parse(json)
      .map((values) => ({
        memberIndex: indexByRowId.get(values[0]),
        status: values[1],
        reason: values[2],
        markedAt: values[3],
      }))
      .filter((record) => record.memberIndex !== undefined)
      .sort((first, second) => first.memberIndex - second.memberIndex);
  }

  return async function selectRecords(sessionIds) {
    const sessions = await database.all(
      `SELECT id, (
         SELECT json_group_array(json_array(memberRowId, status, reason, markedAt))
         FROM attendance WHERE sessionRowId = sessions.rowId
       ) AS recordsJson
       FROM sessions WHERE id IN ${JSON_LIST}`,
      [JSON.stringify(sessionIds)],
    );
    return new Map(sessions.map(({ id, recordsJson }) => [id, parseRecords(recordsJson)]));
  };
}
