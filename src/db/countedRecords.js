import { countDaysBetween } from '../utils/dates';
import { JSON_LIST } from './rows';

// A `scope` selects attendance records. Its keys are those of the two tables below; a null or
// missing key selects all.

const SESSION_CONDITIONS = {
  startDate: 'sessions.date >= ?',
  endDate: 'sessions.date <= ?',
  activityId: 'sessions.activityId = ?',
  slotId: 'sessions.slotId = ?',
  sessionIds: `sessions.id IN ${JSON_LIST}`,
};

const MEMBER_CONDITIONS = {
  memberId: 'attendance.memberId = ?',
  memberIds: `attendance.memberId IN ${JSON_LIST}`,
  // The unary plus stops SQLite from seeking every listed member in every session.
  categoryId: '+attendance.memberId IN (SELECT id FROM members WHERE categoryId = ?)',
  groupId: '+attendance.memberId IN (SELECT memberId FROM memberGroups WHERE groupId = ?)',
};

const LONG_PERIOD_DAYS = 183;

function buildCondition(baseSql, conditions, scope) {
  const keys = Object.keys(conditions).filter((key) => scope[key]);
  return {
    sql: [baseSql, ...keys.map((key) => conditions[key])].join(' AND '),
    parameters: keys.map((key) =>
      Array.isArray(scope[key]) ? JSON.stringify(scope[key]) : scope[key],
    ),
  };
}

/** `buildSql(sessionSql, memberSql)` must use its two conditions in that order. */
function buildClauses(scope, buildSql) {
  const session = buildCondition(`sessions.status = 'done'`, SESSION_CONDITIONS, scope);
  const member = buildCondition('true', MEMBER_CONDITIONS, scope);
  return {
    sql: buildSql(session.sql, member.sql),
    parameters: [...session.parameters, ...member.parameters],
  };
}

/**
 * Returns `{ sql, parameters }` for the FROM and WHERE clauses of the records that count in
 * `scope`: those of finished, uncancelled sessions.
 */
export function buildCountedRecords(scope) {
  // CROSS JOIN fixes the join order: a few members are read by their index, the rest by session.
  const tables =
    scope.memberId || scope.memberIds
      ? 'attendance CROSS JOIN sessions'
      : 'sessions CROSS JOIN attendance';
  return buildClauses(
    scope,
    (sessionSql, memberSql) =>
      `FROM ${tables} ON sessionId = sessions.id WHERE ${sessionSql} AND ${memberSql}`,
  );
}

/** Returns whether `scope` covers every class over a long period. */
export function isWideScope({ activityId, slotId, startDate, endDate }) {
  if (activityId || slotId) return false;
  return !startDate || !endDate || countDaysBetween(startDate, endDate) > LONG_PERIOD_DAYS;
}

/**
 * Like buildCountedRecords, for a query that groups by member and reads no column of `sessions`.
 * For a wide scope, scanning the index by member takes half the time of sorting the records.
 */
export function buildCountedRecordsByMember(scope) {
  if (!isWideScope(scope)) return buildCountedRecords(scope);
  return buildClauses(
    scope,
    (sessionSql, memberSql) =>
      `FROM attendance
       WHERE +sessionId IN (SELECT id FROM sessions WHERE ${sessionSql}) AND ${memberSql}`,
  );
}
