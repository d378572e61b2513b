import { ATTENDANCE_STATUSES } from '../../config/attendance';
import { selectMemberCounts, selectRecordValues, selectSessionCounts } from '../../db/statistics';
import { calculateAttendanceRate } from '../../utils/attendanceRate';
import { splitIntoChunks } from '../../utils/collections';
import { countRecords, sumStatusCounts } from '../../utils/statusCounts';

const SESSIONS_PER_BATCH = 50;

// The columns that derive from a row's `countsByStatus`. SQL supplies the others.
const COUNT_GETTERS = {
  ...Object.fromEntries(ATTENDANCE_STATUSES.map((status) => [status, (counts) => counts[status]])),
  sessionCount: countRecords,
  memberCount: countRecords,
  rate: (counts) => calculateAttendanceRate(counts).percentage,
};

async function readSummaryRows(database, { rowType, scope, columns }) {
  const selectCounts = rowType === 'member' ? selectMemberCounts : selectSessionCounts;
  const storedColumns = columns.filter((column) => !COUNT_GETTERS[column]);
  const rows = (await selectCounts(database, scope, storedColumns)).map((item) =>
    columns.map((column) =>
      COUNT_GETTERS[column] ? COUNT_GETTERS[column](item.countsByStatus) : item[column],
    ),
  );
  return { rowCount: rows.length, rowBatches: [rows] };
}

async function readRecordRows(database, { scope, columns }, { t }) {
  const sessions = await selectSessionCounts(database, scope, []);
  const { memberId, categoryId, groupId } = scope;
  const statusIndex = columns.indexOf('status');
  const statusLabels = t('common.status');

  async function* generateBatches() {
    for (const batch of splitIntoChunks(sessions, SESSIONS_PER_BATCH)) {
      const sessionIds = batch.map(({ id }) => id);
      const batchScope = { sessionIds, memberId, categoryId, groupId };
      const rows = await selectRecordValues(database, batchScope, columns);
      if (statusIndex >= 0) {
        for (const row of rows) row[statusIndex] = statusLabels[row[statusIndex]];
      }
      yield rows;
    }
  }

  return { rowCount: countRecords(sumStatusCounts(sessions)), rowBatches: generateBatches() };
}

/**
 * Returns the `rowCount` of `query`, which is `{ rowType, columns, scope }`, and its `rowBatches`
 * for a `for await` loop. Records are read one batch at a time.
 */
export function readReportRows(database, query, translator) {
  return query.rowType === 'record'
    ? readRecordRows(database, query, translator)
    : readSummaryRows(database, query);
}
