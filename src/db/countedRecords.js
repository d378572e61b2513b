import { countDaysBetween } from '../utils/dates';
import { buildRowIdLookup, MEMBER_ROW_IDS } from './conditions';

// A `scope` selects attendance records. Its keys are those of the two tables below; a null or
// missing key selects all.

const SESSION_CONDITIONS = {
  startDate: 'sessions.date >= ?',
  endDate: 'sessions.date <= ?',
  activityId: 'sessions.activityId = ?',
  slotId: 'sessions.slotId = ?',
};

const MEMBER_CONDITIONS = {
  memberId: `memberRowId = ${buildRowIdLookup('members', '?')}`,
  memberIds: `memberRowId IN ${MEMBER_ROW_IDS}`,
  // The unary plus stops SQLite from seeking every listed member in every session.
  categoryId: '+memberRowId IN (SELECT rowId FROM members WHERE categoryId = ?)',
  groupId: `+memberRowId IN (
    SELECT members.rowId FROM memberGroups JOIN members ON members.id = memberId WHERE groupId = ?
  )`,
};

const LONG_PERIOD_DAYS = 183;

const buildSessionList = (conditionSql) => `(SELECT rowId FROM sessions WHERE ${conditionSql})`;

function buildCondition(baseSql, conditions, scope) {
  const keys = Object.keys(conditions).filter((key) => scope[key]);
  return {
    sql: [baseSql, ...keys.map((key) => conditions[key])].join(' AND '),
    parameters: keys.map((key) =>
      Array.isArray(scope[key]) ? JSON.stringify(scope[key]) : scope[key],
    ),
  };
}

/** Returns `{ sql, parameters }` for the condition that `scope` puts on a `memberRowId` column. */
export function buildMemberCondition(scope) {
  return buildCondition('true', MEMBER_CONDITIONS, scope);
}

/** `buildSql(sessionSql)` returns FROM and WHERE clauses, to which the member condition is added. */
function buildClauses(scope, buildSql) {
  const session = buildCondition(`sessions.status = 'done'`, SESSION_CONDITIONS, scope);
  const member = buildMemberCondition(scope);
  return {
    sql: `${buildSql(session.sql)} AND ${member.sql}`,
    parameters: [...session.parameters, ...member.parameters],
  };
}

/** Returns whether `scope` names its members, whose records are then read through their index. */
function isMemberScope(scope) {
  return Boolean(scope.memberId || scope.memberIds);
}

function isLongPeriod({ startDate, endDate }) {
  return !startDate || !endDate || countDaysBetween(startDate, endDate) > LONG_PERIOD_DAYS;
}

/** Returns whether `scope` covers every class over a long period. */
export function isWideScope(scope) {
  return !scope.activityId && !scope.slotId && isLongPeriod(scope);
}

/**
 * Returns `{ sql, parameters }` for the FROM and WHERE clauses of the records that count in
 * `scope`: those of finished, uncancelled sessions.
 */
export function buildCountedRecords(scope) {
  // CROSS JOIN fixes the join order.
  const tables = isMemberScope(scope)
    ? 'attendance CROSS JOIN sessions'
    : 'sessions CROSS JOIN attendance';
  return buildClauses(
    scope,
    (sessionSql) => `FROM ${tables} ON sessionRowId = sessions.rowId WHERE ${sessionSql}`,
  );
}

/**
 * Like buildCountedRecords, for a query that groups by session and reads no column of `sessions`.
 * The records are read in their stored order, so grouping them needs no sort.
 */
export function buildCountedRecordsBySession(scope) {
  if (isMemberScope(scope)) return buildCountedRecords(scope);
  return buildClauses(
    scope,
    (sessionSql) => `FROM attendance WHERE sessionRowId IN ${buildSessionList(sessionSql)}`,
  );
}

/**
 * Like buildCountedRecords, for a query that groups by member and reads no column of `sessions`.
 * Over a long period, reading whole histories from the index by member is faster than sorting.
 */
export function buildCountedRecordsByMember(scope) {
  const records = buildCountedRecordsBySession(scope);
  if (isMemberScope(scope) || !isLongPeriod(scope)) return records;
  if (isWideScope(scope)) {
    return buildClauses(
      scope,
      (sessionSql) =>
        `FROM attendance WHERE sessionRowId NOT IN ${buildSessionList(`NOT (${sessionSql})`)}`,
    );
  }
  const { sql, parameters } = buildClauses(
    scope,
    (sessionSql) => `FROM attendance WHERE +sessionRowId IN ${buildSessionList(sessionSql)}`,
  );
  return {
    sql: `${sql} AND memberRowId IN (SELECT DISTINCT memberRowId ${records.sql})`,
    parameters: [...parameters, ...records.parameters],
  };
}
