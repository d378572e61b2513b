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

const CONDITIONS = { ...SESSION_CONDITIONS, ...MEMBER_CONDITIONS };

// The index by member finds a few members' records, and groups the whole history without a sort.
function shouldReadByMember(scope, isGroupedByMember) {
  const hasEverySession = Object.keys(SESSION_CONDITIONS).every((key) => !scope[key]);
  return Boolean(scope.memberId || scope.memberIds) || (isGroupedByMember && hasEverySession);
}

/**
 * Returns `{ sql, parameters }` for the FROM and WHERE clauses of the records that count in
 * `scope`: those of finished, uncancelled sessions. `isGroupedByMember` affects only speed.
 */
export function buildCountedRecords(scope, { isGroupedByMember = false } = {}) {
  const keys = Object.keys(CONDITIONS).filter((key) => scope[key]);
  // CROSS JOIN fixes the join order.
  const tables = shouldReadByMember(scope, isGroupedByMember)
    ? 'attendance CROSS JOIN sessions'
    : 'sessions CROSS JOIN attendance';
  return {
    sql: `FROM ${tables} ON attendance.sessionId = sessions.id
      WHERE ${[`sessions.status = 'done'`, ...keys.map((key) => CONDITIONS[key])].join(' AND ')}`,
    parameters: keys.map((key) =>
      Array.isArray(scope[key]) ? JSON.stringify(scope[key]) : scope[key],
    ),
  };
}
