import { insertRows } from './rows';

/** Inserts `enrolments`, skipping members whose enrolment in that slot is still open. */
export function insertEnrolments(database, enrolments) {
  return insertRows(database, 'enrolments', enrolments, 'ON CONFLICT DO NOTHING');
}

export async function selectEnrolledMemberIds(database, slotId) {
  const rows = await database.all(
    'SELECT memberId FROM enrolments WHERE slotId = ? AND endedAt IS NULL',
    [slotId],
  );
  return rows.map((row) => row.memberId);
}
