import { ATTENDANCE_STATUSES } from '../config/attendance';
import { buildStatusCountColumns, FROM_GROUPS_OF_MEMBER } from './conditions';
import {
  buildCountedRecords,
  buildCountedRecordsByMember,
  buildCountedRecordsBySession,
  buildMemberCondition,
} from './countedRecords';
import { buildJsonObject, selectJsonItems } from './jsonItems';

const STATUS_COUNTS = buildStatusCountColumns('attendance.status');
const STATUS_SUMS = ATTENDANCE_STATUSES.map(
  (status) => `sum(iif(status = '${status}', recordCount, 0)) AS ${status}`,
).join(', ');
const JOIN_MEMBERS = 'CROSS JOIN members ON members.rowId = memberRowId';
const NAME_ORDER = 'sortName, members.id';

// The SQL of each column that a caller can ask for.
const MEMBER_COLUMN_SQL = {
  id: 'members.id',
  lastName: 'members.lastName',
  firstName: 'members.firstName',
  birthDate: 'members.birthDate',
  licenceNo: 'members.licenceNo',
  photoPath: 'members.photoPath',
  category: '(SELECT name FROM categories WHERE id = members.categoryId)',
  groups: `(SELECT group_concat(name, '|' ORDER BY normalizedName) ${FROM_GROUPS_OF_MEMBER})`,
};
const SESSION_COLUMN_SQL = {
  id: 'sessions.id',
  slotId: 'sessions.slotId',
  activityId: 'sessions.activityId',
  date: 'sessions.date',
  startTime: 'sessions.startTime',
  endTime: 'sessions.endTime',
  location: 'sessions.location',
  note: 'sessions.note',
  activity: '(SELECT name FROM activities WHERE id = sessions.activityId)',
};

/** Returns an object that maps `keys` to the `values` from `startIndex` on. */
function createObject(keys, values, startIndex = 0) {
  const object = {};
  keys.forEach((key, index) => {
    object[key] = values[startIndex + index];
  });
  return object;
}

/**
 * Selects `{ id, ...columns, countsByStatus }` from rows that have a column per status. They are read
 * as arrays, since the names of the statuses would be half of the JSON.
 */
async function selectCountItems(database, { columns, sqlByColumn, ...query }) {
  const keys = ['id', ...columns];
  const valuesSql = [...keys.map((key) => sqlByColumn[key]), ...ATTENDANCE_STATUSES].join(', ');
  const rows = await selectJsonItems(database, { ...query, itemSql: `json_array(${valuesSql})` });
  return rows.map((values) => {
    const item = createObject(keys, values);
    item.countsByStatus = createObject(ATTENDANCE_STATUSES, values, keys.length);
    return item;
  });
}

export async function selectHasCountedRecord(database) {
  return (await database.get(`SELECT 1 ${buildCountedRecords({}).sql} LIMIT 1`)) !== null;
}

/** Returns the `countsByStatus` of `scope`. */
export function selectStatusCounts(database, scope) {
  const { sql, parameters } = buildCountedRecords(scope);
  return database.get(`SELECT ${STATUS_COUNTS} ${sql}`, parameters);
}

/** Selects `id`, `countsByStatus` and `columns` of each member with a record, in name order. */
export function selectMemberCounts(database, scope, columns) {
  const { sql, parameters } = buildCountedRecordsByMember(scope);
  return selectCountItems(database, {
    columns,
    sqlByColumn: MEMBER_COLUMN_SQL,
    // Grouping by status first spares each record one comparison per status.
    fromSql: `(
      SELECT memberRowId, ${STATUS_SUMS} FROM (
        SELECT memberRowId, attendance.status, count(*) AS recordCount ${sql}
        GROUP BY memberRowId, attendance.status
      ) GROUP BY memberRowId
    ) ${JOIN_MEMBERS}`,
    orderSql: NAME_ORDER,
    parameters,
  });
}

/** Selects `id`, `countsByStatus` and `columns` of each session with a record, in time order. */
export function selectSessionCounts(database, scope, columns) {
  const { sql, parameters } = buildCountedRecordsBySession(scope);
  return selectCountItems(database, {
    columns,
    sqlByColumn: SESSION_COLUMN_SQL,
    fromSql: `(SELECT sessionRowId, ${STATUS_COUNTS} ${sql} GROUP BY sessionRowId)
      CROSS JOIN sessions ON sessions.rowId = sessionRowId`,
    orderSql: 'sessions.date, sessions.startTime, sessions.id',
    parameters,
  });
}

/** Selects `id` and `columns` of each member that the filters of `scope` keep, in name order. */
export function selectScopeMembers(database, scope, columns) {
  const { sql, parameters } = buildMemberCondition(scope);
  const entries = ['id', ...columns].map((column) => [column, MEMBER_COLUMN_SQL[column]]);
  return selectJsonItems(database, {
    itemSql: buildJsonObject(Object.fromEntries(entries)),
    fromSql: `(SELECT *, rowId AS memberRowId FROM members) AS members WHERE ${sql}`,
    orderSql: NAME_ORDER,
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
