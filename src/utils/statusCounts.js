import { ATTENDANCE_STATUSES } from '../config/attendance';

/** Adds up the `countsByStatus` of `items`. A group's rate comes from this, never from rates. */
export function sumStatusCounts(items) {
  return Object.fromEntries(
    ATTENDANCE_STATUSES.map((status) => [
      status,
      items.reduce((sum, item) => sum + item.countsByStatus[status], 0),
    ]),
  );
}

/** Counts the records that have one of `statuses`, by default all of them. */
export function countRecords(countsByStatus, statuses = ATTENDANCE_STATUSES) {
  return statuses.reduce((sum, status) => sum + (countsByStatus[status] ?? 0), 0);
}
