import { insertRows, updateRow } from './rows';

const SELECT_SESSIONS = `
  SELECT sessions.*, activities.name AS activityName, activities.colour,
    CASE
      WHEN sessions.status <> 'scheduled' THEN sessions.status
      WHEN EXISTS (
        SELECT 1 FROM attendance WHERE sessionId = sessions.id AND attendance.status <> 'unmarked'
      ) THEN 'inProgress'
      ELSE 'notTaken'
    END AS rollStatus
  FROM sessions JOIN activities ON activities.id = sessions.activityId`;

/** Selects the stored sessions of the range, or only those of `slotId`. */
export function selectSessions(database, { startDate, endDate, slotId }) {
  return database.all(
    `${SELECT_SESSIONS} WHERE date BETWEEN ? AND ? ${slotId ? 'AND slotId = ?' : ''}`,
    slotId ? [startDate, endDate, slotId] : [startDate, endDate],
  );
}

/** Selects a stored session by `id`, or by `slotId` and `date`. */
export function selectSession(database, { id, slotId, date }) {
  return id
    ? database.get(`${SELECT_SESSIONS} WHERE sessions.id = ?`, [id])
    : database.get(`${SELECT_SESSIONS} WHERE slotId = ? AND date = ?`, [slotId, date]);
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
