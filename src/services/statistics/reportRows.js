import { ATTENDANCE_STATUSES } from '../../config/attendance';
import { REPORT_MEMBER_COLUMNS, REPORT_SESSION_COLUMNS } from '../../config/reports';
import { selectMemberCounts, selectScopeMembers, selectSessionCounts } from '../../db/statistics';
import { calculateAttendanceRate } from '../../utils/attendanceRate';
import { countRecords, sumStatusCounts } from '../../utils/statusCounts';
import { readRecordRowBatches } from '../export/recordRows';

// The columns that derive from a row's `countsByStatus`. SQL supplies the others.
const COUNT_GETTERS = {
  ...Object.fromEntries(ATTENDANCE_STATUSES.map((status) => [status, (counts) => counts[status]])),
  sessionCount: countRecords,
  memberCount: countRecords,
  rate: (counts) => calculateAttendanceRate(counts).percentage,
};

async function readSummaryRows(reader, { rowType, scope, columns }) {
  const selectCounts = rowType === 'member' ? selectMemberCounts : selectSessionCounts;
  const storedColumns = columns.filter((column) => !COUNT_GETTERS[column]);
  const rows = (await selectCounts(reader, scope, storedColumns)).map((item) =>
    columns.map((column) =>
      COUNT_GETTERS[column] ? COUNT_GETTERS[column](item.countsByStatus) : item[column],
    ),
  );
  return { rowCount: rows.length, rowBatches: [rows] };
}

/** Returns the function from `(session, member, record)` to the value of `column`. */
function createValueGetter(column, statusLabels) {
  if (REPORT_SESSION_COLUMNS.includes(column)) return (session) => session[column];
  if (REPORT_MEMBER_COLUMNS.includes(column)) return (_session, member) => member[column];
  if (column === 'status') return (_session, _member, record) => statusLabels[record.status];
  return (_session, _member, record) => record[column];
}

async function readRecordRows(reader, { scope, columns, onProgress }, { t }) {
  const pickColumns = (names) => columns.filter((column) => names.includes(column));
  const sessions = await selectSessionCounts(reader, scope, pickColumns(REPORT_SESSION_COLUMNS));
  const members = await selectScopeMembers(reader, scope, pickColumns(REPORT_MEMBER_COLUMNS));
  const getters = columns.map((column) => createValueGetter(column, t('common.status')));
  const buildRow = (session, member, record) =>
    getters.map((getValue) => getValue(session, member, record));
  return {
    rowCount: countRecords(sumStatusCounts(sessions)),
    rowBatches: readRecordRowBatches(reader, { sessions, members, buildRow, onProgress }),
  };
}

/**
 * Returns the `rowCount` of `query`, which is `{ rowType, columns, scope, onProgress }`, and its
 * `rowBatches` for a `for await` loop. Records are read one batch at a time, through `reader`.
 */
export function readReportRows(reader, query, translator) {
  return query.rowType === 'record'
    ? readRecordRows(reader, query, translator)
    : readSummaryRows(reader, query);
}
