import { ATTENDANCE_STATUSES } from '../config/attendance';

// SQL fragments for rules that several repositories apply. Parameters are SQL expressions, each
// used once, so `?` binds one value.

export const SESSION_HAS_MARK = `EXISTS (
  SELECT 1 FROM attendance WHERE sessionId = sessions.id AND attendance.status <> 'unmarked'
)`;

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
