import { selectStatusCounts } from '../db/statistics';

/** Returns a member's `countsByStatus` over every finished roll. */
export function getMemberAttendanceCounts({ database }, { memberId }) {
  return selectStatusCounts(database, { memberIds: [memberId] });
}
