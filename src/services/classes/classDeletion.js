import {
  closeScopeSessions,
  countScopeRolls,
  deleteActivityRow,
  deleteScopeSessions,
  deleteScopeSlots,
} from '../../db/classDeletion';
import { getTimestamp, getToday } from '../clock';

// A `scope` is `{ slotId }` for one class, or `{ activityId }` for an activity with all its classes
// and one-off sessions.

/** Returns `{ rollCount, unfinishedCount }` for the confirmation that precedes deleteClasses. */
export function countRolls(context, { scope }) {
  return countScopeRolls(context.database, scope, getToday(context));
}

/**
 * Deletes the class or the activity of `scope`. Its rolls are kept unless `shouldDeleteRolls`; the
 * unfinished ones are cancelled, so that no session is left waiting to be taken.
 */
export function deleteClasses(context, { scope, shouldDeleteRolls = false }) {
  const deletedAt = getTimestamp(context);
  return context.database.transaction(async (transaction) => {
    if (shouldDeleteRolls) await deleteScopeSessions(transaction, scope);
    else await closeScopeSessions(transaction, scope, getToday(context));
    await deleteScopeSlots(transaction, scope, deletedAt);
    if (scope.activityId) await deleteActivityRow(transaction, scope.activityId, deletedAt);
  });
}
