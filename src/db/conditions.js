import { ATTENDANCE_STATUSES } from '../config/attendance';
import { JSON_LIST } from './rows';

// SQL fragments for rules that several repositories apply. Parameters are SQL expressions, each
// used once, so `?` binds one value.

/** The `rowId` of each member in a bound JSON array of ids, as a list for `IN`. */
export const MEMBER_ROW_IDS = `(SELECT rowId FROM members WHERE id IN ${JSON_LIST})`;

/** The groups of the enclosing query's `members` row. */
export const FROM_GROUPS_OF_MEMBER =
  'FROM memberGroups JOIN groups ON groups.id = groupId WHERE memberId = members.id';

export const SESSION_HAS_MARK = `EXISTS (
  SELECT 1 FROM attendance WHERE sessionRowId = sessions.rowId AND attendance.status <> 'unmarked'
)`;

/** The `rowId` of the row of `table`, members or sessions, by which attendance refers to it. */
export function buildRowIdLookup(table, idSql) {
  return `(SELECT rowId FROM ${table} WHERE id = ${idSql})`;
}

/** True when the `enrolments` row covers the date. */
export function buildEnrolledCondition(dateSql) {
  return `${dateSql} BETWEEN enrolments.enrolledAt AND coalesce(enrolments.endedAt, '9999-12-31')`;
}

/** True when the `enrolments` row is open, or ends on or after the date. */
export function buildNotEndedCondition(dateSql) {
  return `(endedAt IS NULL OR endedAt >= ${dateSql})`;
}

/** True when the `exemptions` row covers the date. */
export function buildExemptCondition(dateSql) {
  return `${dateSql} BETWEEN exemptions.startDate AND exemptions.endDate`;
}

/** True when the member is not archived. */
export function buildActiveMemberCondition(memberIdSql) {
  return `${memberIdSql} NOT IN (SELECT id FROM members WHERE archived = 1)`;
}

/** One aggregate column per attendance status, named after it: a `countsByStatus` row. */
export function buildStatusCountColumns(statusSql) {
  return ATTENDANCE_STATUSES.map(
    (status) => `count(*) FILTER (WHERE ${statusSql} = '${status}') AS ${status}`,
  ).join(', ');
}
