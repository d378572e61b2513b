import { buildActiveMemberCondition, buildEnrolledCondition } from './conditions';
import { JSON_LIST } from './rows';

/** Selects `memberIds` and the unarchived members enrolled in the class on `date`, in name order. */
export function selectRegisterMembers(database, { slotId, date, memberIds }) {
  return database.all(
    `SELECT id, firstName, lastName FROM members
     WHERE id IN ${JSON_LIST} OR id IN (
       SELECT memberId FROM enrolments
       WHERE slotId = ? AND ${buildEnrolledCondition('?')}
         AND ${buildActiveMemberCondition('memberId')}
     )
     ORDER BY sortName, id`,
    [JSON.stringify(memberIds), slotId, date],
  );
}
