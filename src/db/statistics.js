import { ATTENDANCE_STATUSES } from '../config/attendance';
import { buildStatusCountColumns } from './conditions';
import { buildCountedRecords, buildCountedRecordsByMember } from './countedRecords';
import { buildJsonObject, selectJsonItems } from './jsonItems';

const STATUS_COUNTS = buildStatusCountColumns('attendance.status');
const STATUS_SUMS = ATTENDANCE_STATUSES.map(
  (status) => `sum(iif(status = '${status}', recordCount, 0)) AS ${status}`,
).join(', ');
const JOIN_MEMBERS = 'CROSS JOIN members ON members.id = records.memberId';
const NAME_ORDER = 'sortName, members.id';
const TIME_ORDER = 'records.date, records.startTime, records.id';

// The SQL of each column that a caller can ask for.
const COLUMN_SQL = {
  lastName: 'members.lastName',
  firstName: 'members.firstName',
  birthDate: 'members.birthDate',
  licenceNo: 'members.licenceNo',
  photoPath: 'members.photoPath',
  category: '(SELECT name FROM categories WHERE id = members.categoryId)',
  groups: `(
    SELECT group_concat(name, '|' ORDER BY normalizedName)
    FROM memberGroups JOIN groups ON groups.id = groupId WHERE memberId = members.id
  )`,
  slotId: 'records.slotId',
  activityId: 'records.activityId',
  date: 'records.date',
  startTime: 'records.startTime',
  endTime: 'records.endTime',
  location: 'records.location',
  note: 'records.note',
  activity: '(SELECT name FROM activities WHERE id = records.activityId)',
  memberId: 'records.memberId',
  status: 'records.attendanceStatus',
  reason: 'records.reason',
};

/** The JSON object `{ id, countsByStatus, ...columns }` of a row with a column per status. */
function buildCountsItem(idSql, columns) {
  const counts = Object.fromEntries(ATTENDANCE_STATUSES.map((status) => [status, status]));
  const details = Object.fromEntries(columns.map((column) => [column, COLUMN_SQL[column]]));
  return buildJsonObject({ id: idSql, countsByStatus: buildJsonObject(counts), ...details });
}

export async function selectHasCountedRecord(database) {
  return (await database.get(`SELECT 1 ${buildCountedRecords({}).sql} LIMIT 1`)) !== null;
}

/** Returns the `countsByStatus` of `scope`. */
export function selectStatusCounts(database, scope) {
  const records = buildCountedRecords(scope);
  return database.get(`SELECT ${STATUS_COUNTS} ${records.sql}`, records.parameters);
}

/** Selects `id`, `countsByStatus` and `columns` of each member with a record, in name order. */
export function selectMemberCounts(database, scope, columns) {
  const { sql, parameters } = buildCountedRecordsByMember(scope);
  return selectJsonItems(database, {
    itemSql: buildCountsItem('members.id', columns),
    orderSql: NAME_ORDER,
    // Grouping by status first spares each record the six comparisons of STATUS_COUNTS.
    fromSql: `(
      SELECT memberId, ${STATUS_SUMS} FROM (
        SELECT memberId, attendance.status, count(*) AS recordCount ${sql}
        GROUP BY memberId, attendance.status
      ) GROUP BY memberId
    ) AS records ${JOIN_MEMBERS}`,
    parameters,
  });
}

/** Selects `id`, `countsByStatus` and `columns` of each session with a record, in time order. */
export function selectSessionCounts(database, scope, columns) {
  const { sql, parameters } = buildCountedRecords(scope);
  return selectJsonItems(database, {
    itemSql: buildCountsItem('records.id', columns),
    orderSql: TIME_ORDER,
    // Every index of sessions ends in date and id, so this grouping sorts no records.
    fromSql: `(
      SELECT sessions.*, ${STATUS_COUNTS} ${sql} GROUP BY sessions.date, sessions.id
    ) AS records`,
    parameters,
  });
}

/** Selects the values of `columns`, as one array per record, in time order and then name order. */
export function selectRecordValues(database, scope, columns) {
  const { sql, parameters } = buildCountedRecords(scope);
  return selectJsonItems(database, {
    itemSql: `json_array(${columns.map((column) => COLUMN_SQL[column]).join(', ')})`,
    orderSql: `${TIME_ORDER}, ${NAME_ORDER}`,
    fromSql: `(
      SELECT sessions.*, memberId, attendance.status AS attendanceStatus, reason ${sql}
    ) AS records ${JOIN_MEMBERS}`,
    parameters,
  });
}

/** Returns the date before which there is no stored or generated session, or null. */
export async function selectFirstSessionDate(database) {
  const { firstDate } = await database.get(
    `SELECT min(date) AS firstDate
     FROM (SELECT min(date) AS date FROM sessions UNION ALL SELECT min(fromDate) FROM slots)`,
  );
  return firstDate;
}
