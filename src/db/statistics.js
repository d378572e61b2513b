import { ATTENDANCE_STATUSES } from '../config/attendance';
import { buildStatusCountColumns } from './conditions';
import { buildCountedRecords } from './countedRecords';

const STATUS_COUNTS = buildStatusCountColumns('attendance.status');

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

function buildSelection(idSql, columns) {
  const details = columns.map((column) => `${COLUMN_SQL[column]} AS "${column}"`);
  return [idSql, ...details, ...ATTENDANCE_STATUSES].join(', ');
}

function pickValues(row, keys) {
  const values = {};
  for (const key of keys) values[key] = row[key];
  return values;
}

function nestCounts(row, columns) {
  return {
    id: row.id,
    countsByStatus: pickValues(row, ATTENDANCE_STATUSES),
    ...pickValues(row, columns),
  };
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
export async function selectMemberCounts(database, scope, columns) {
  const records = buildCountedRecords(scope, { isGroupedByMember: true });
  const rows = await database.all(
    `SELECT ${buildSelection('members.id', columns)}
     FROM (SELECT memberId, ${STATUS_COUNTS} ${records.sql} GROUP BY memberId) AS records
     CROSS JOIN members ON members.id = records.memberId
     ORDER BY sortName, members.id`,
    records.parameters,
  );
  return rows.map((row) => nestCounts(row, columns));
}

/** Selects `id`, `countsByStatus` and `columns` of each session with a record, in time order. */
export async function selectSessionCounts(database, scope, columns) {
  const records = buildCountedRecords(scope);
  // Every index of sessions ends in date and id, so this grouping sorts no records.
  const rows = await database.all(
    `SELECT ${buildSelection('records.id', columns)}
     FROM (
       SELECT sessions.*, ${STATUS_COUNTS} ${records.sql} GROUP BY sessions.date, sessions.id
     ) AS records
     ORDER BY records.date, records.startTime, records.id`,
    records.parameters,
  );
  return rows.map((row) => nestCounts(row, columns));
}

/** Selects the values of `columns`, as one array per record, in time order and then name order. */
export async function selectRecordValues(database, scope, columns) {
  const records = buildCountedRecords(scope);
  // One JSON value crosses the driver faster than one object per record.
  const { valuesJson } = await database.get(
    `SELECT json_group_array(
       json_array(${columns.map((column) => COLUMN_SQL[column]).join(', ')})
       ORDER BY records.date, records.startTime, records.id, sortName, members.id
     ) AS valuesJson
     FROM (
       SELECT sessions.*, memberId, attendance.status AS attendanceStatus, reason ${records.sql}
     ) AS records
     CROSS JOIN members ON members.id = records.memberId`,
    records.parameters,
  );
  return JSON.parse(valuesJson);
}

/** Returns the date before which there is no stored or generated session, or null. */
export async function selectFirstSessionDate(database) {
  const { firstDate } = await database.get(
    `SELECT min(date) AS firstDate
     FROM (SELECT min(date) AS date FROM sessions UNION ALL SELECT min(fromDate) FROM slots)`,
  );
  return firstDate;
}
