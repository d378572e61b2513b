import { SESSION_HAS_MARK } from './conditions';

// A `scope` is `{ slotId }` for one class, or `{ activityId }` for all of an activity's classes and
// one-off sessions.

// A roll is a finished session, or one that has a mark or a note and is not after the bound date.
const IS_ROLL = `
  (finishedAt IS NOT NULL OR (date <= ? AND (note IS NOT NULL OR ${SESSION_HAS_MARK})))`;

function buildScopeConditions({ slotId, activityId }) {
  return slotId
    ? { sessionCondition: 'slotId = ?', slotCondition: 'id = ?', id: slotId }
    : { sessionCondition: 'activityId = ?', slotCondition: 'activityId = ?', id: activityId };
}

/** Returns `{ rollCount, unfinishedCount }`; the first includes the second. */
export function countScopeRolls(database, scope, today) {
  const { sessionCondition, id } = buildScopeConditions(scope);
  return database.get(
    `SELECT count(*) AS rollCount, count(*) FILTER (WHERE status = 'scheduled') AS unfinishedCount
     FROM sessions WHERE ${sessionCondition} AND ${IS_ROLL}`,
    [id, today],
  );
}

export function deleteScopeSessions(database, scope) {
  const { sessionCondition, id } = buildScopeConditions(scope);
  return database.run(`DELETE FROM sessions WHERE ${sessionCondition}`, [id]);
}

/** Deletes the sessions that are not rolls and cancels the unfinished rolls, keeping their marks. */
export async function closeScopeSessions(database, scope, today) {
  const { sessionCondition, id } = buildScopeConditions(scope);
  await database.run(`DELETE FROM sessions WHERE ${sessionCondition} AND NOT ${IS_ROLL}`, [
    id,
    today,
  ]);
  await database.run(
    `UPDATE sessions SET status = 'cancelled' WHERE ${sessionCondition} AND status = 'scheduled'`,
    [id],
  );
}

/** Deletes the slots and their enrolments. A slot that a session refers to is soft-deleted. */
export async function deleteScopeSlots(database, scope, deletedAt) {
  const { slotCondition, id } = buildScopeConditions(scope);
  await database.run(
    `DELETE FROM enrolments WHERE slotId IN (SELECT id FROM slots WHERE ${slotCondition})`,
    [id],
  );
  await database.run(
    `DELETE FROM slots
     WHERE ${slotCondition} AND NOT EXISTS (SELECT 1 FROM sessions WHERE slotId = slots.id)`,
    [id],
  );
  await database.run(
    `UPDATE slots SET deletedAt = ? WHERE ${slotCondition} AND deletedAt IS NULL`,
    [deletedAt, id],
  );
}

/** Deletes the activity, or soft-deletes it when a session refers to it. */
export async function deleteActivityRow(database, activityId, deletedAt) {
  await database.run(
    `DELETE FROM activities
     WHERE id = ? AND NOT EXISTS (SELECT 1 FROM sessions WHERE activityId = activities.id)`,
    [activityId],
  );
  await database.run('UPDATE activities SET deletedAt = ? WHERE id = ?', [deletedAt, activityId]);
}
