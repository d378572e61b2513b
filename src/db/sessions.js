import { SESSION_HAS_MARK } from './conditions';
import { insertRows, JSON_LIST, updateRow } from './rows';

const SELECT_SESSIONS = `
  SELECT sessions.*, activities.name AS activityName, activities.colour,
    slots.deletedAt AS slotDeletedAt,
    CASE
      WHEN sessions.status <> 'scheduled' THEN sessions.status
      WHEN ${SESSION_HAS_MARK} THEN 'inProgress'
      ELSE 'notTaken'
    END AS rollStatus
  FROM sessions JOIN activities ON activities.id = sessions.activityId
    LEFT JOIN slots ON slots.id = sessions.slotId`;

/** Returns `{ sql, parameters }` for the sessions of the range, or only those of `slotId`. */
function buildRangeCondition({ startDate, endDate, slotId }) {
  return slotId
    ? { sql: 'date BETWEEN ? AND ? AND slotId = ?', parameters: [startDate, endDate, slotId] }
    : { sql: 'date BETWEEN ? AND ?', parameters: [startDate, endDate] };
}

export function selectSessions(database, range) {
  const { sql, parameters } = buildRangeCondition(range);
  return database.all(`${SELECT_SESSIONS} WHERE ${sql}`, parameters);
}

/** Selects the stored sessions of `range` that are neither done nor cancelled. */
export function selectScheduledSessions(database, range) {
  const { sql, parameters } = buildRangeCondition(range);
  return database.all(`${SELECT_SESSIONS} WHERE status = 'scheduled' AND ${sql}`, parameters);
}

/** Returns a Map from slot id to the Set of dates of its stored sessions in `range`. */
export async function selectStoredDatesBySlot(database, range) {
  const { sql, parameters } = buildRangeCondition(range);
  const rows = await database.all(
    `SELECT slotId, group_concat(date) AS dates FROM sessions WHERE ${sql} GROUP BY slotId`,
    parameters,
  );
  return new Map(rows.map(({ slotId, dates }) => [slotId, new Set(dates.split(','))]));
}

/** Selects a stored session by `id`, or by `slotId` and `date`. */
export function selectSession(database, { id, slotId, date }) {
  return id
    ? database.get(`${SELECT_SESSIONS} WHERE sessions.id = ?`, [id])
    : database.get(`${SELECT_SESSIONS} WHERE slotId = ? AND date = ?`, [slotId, date]);
}

/** Selects, in time order, the stored sessions of slots that are neither done nor cancelled. */
export function selectScheduledSlotSessions(database) {
  // The unary plus makes SQLite sort the few matches, not visit every session in date order.
  return database.all(
    `${SELECT_SESSIONS} WHERE status = 'scheduled' AND slotId IS NOT NULL
     ORDER BY +date, sessions.startTime`,
  );
}

export function insertSession(database, session) {
  const { id, slotId, activityId, date, startTime, endTime, location } = session;
  return insertRows(database, 'sessions', [
    { id, slotId, activityId, date, startTime, endTime, location, status: 'scheduled' },
  ]);
}

export function updateSession(database, sessionId, changes) {
  return updateRow(database, 'sessions', sessionId, changes);
}

/** Gives the times and location of `schedule` to the slot's unfinished sessions from `startDate`. */
export function rescheduleUnfinishedSessions(database, { slotId, startDate, schedule }) {
  return database.run(
    `UPDATE sessions SET startTime = ?, endTime = ?, location = ?
     WHERE slotId = ? AND date >= ? AND finishedAt IS NULL`,
    [schedule.startTime, schedule.endTime, schedule.location, slotId, startDate],
  );
}

export function cancelScheduledSessions(database, sessionIds) {
  return database.run(
    `UPDATE sessions SET status = 'cancelled' WHERE id IN ${JSON_LIST} AND status = 'scheduled'`,
    [JSON.stringify(sessionIds)],
  );
}
