import { ABSENT_STATUSES } from '../config/attendance';
import { buildExemptCondition } from './conditions';
import { JSON_LIST } from './rows';

export function selectExemptions(database, memberId) {
  return database.all(
    'SELECT * FROM exemptions WHERE memberId = ? ORDER BY startDate DESC, endDate DESC',
    [memberId],
  );
}

/**
 * Selects the absences of `memberId` in the date range, less those that the stored exemption `id`
 * already covers in full.
 */
export function selectNewlyCoveredAbsences(database, { id = null, memberId, startDate, endDate }) {
  return database.all(
    `SELECT sessions.id AS sessionId, members.id AS memberId, reason
     FROM members CROSS JOIN attendance ON memberRowId = members.rowId
       CROSS JOIN sessions ON sessions.rowId = sessionRowId
     WHERE members.id = ? AND date BETWEEN ? AND ? AND attendance.status IN ${JSON_LIST}
       AND NOT EXISTS (
         SELECT 1 FROM exemptions
         WHERE exemptions.id = ? AND scope = 'full' AND ${buildExemptCondition('sessions.date')}
       )`,
    [memberId, startDate, endDate, JSON.stringify(ABSENT_STATUSES), id],
  );
}
