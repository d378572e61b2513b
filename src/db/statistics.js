import { buildStatusCountColumns } from './conditions';
import { buildCountedRecords } from './countedRecords';

const STATUS_COUNTS = buildStatusCountColumns('attendance.status');

/** Returns the `countsByStatus` of `scope`. */
export function selectStatusCounts(database, scope) {
  const records = buildCountedRecords(scope);
  return database.get(`SELECT ${STATUS_COUNTS} ${records.sql}`, records.parameters);
}
