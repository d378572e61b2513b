import { ABSENT_STATUSES, ATTENDED_STATUSES } from '../config/attendance';
import { countRecords } from './statusCounts';

/**
 * Returns `attendedCount` (present and late), `expectedCount` (all records but exempt and unmarked
 * ones) and their ratio as a whole `percentage`, which is null when `expectedCount` is 0.
 */
export function calculateAttendanceRate(countsByStatus) {
  const attendedCount = countRecords(countsByStatus, ATTENDED_STATUSES);
  const expectedCount = attendedCount + countRecords(countsByStatus, ABSENT_STATUSES);
  const percentage = expectedCount === 0 ? null : Math.round((100 * attendedCount) / expectedCount);
  return { attendedCount, expectedCount, percentage };
}
