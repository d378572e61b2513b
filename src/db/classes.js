import { buildActiveMemberCondition, buildEnrolledCondition } from './conditions';
import { addEarlierSchedules } from './timetable';

// A headcount only rises on a date when an enrolment starts, so its maximum is on one of those.
const MAX_HEADCOUNT = `
  SELECT coalesce(max((
    SELECT count(*) FROM enrolments
    WHERE slotId = slots.id AND ${buildEnrolledCondition('startDates.date')}
      AND ${buildActiveMemberCondition('memberId')}
  )), 0)
  FROM (SELECT DISTINCT max(?, enrolledAt) AS date FROM enrolments WHERE slotId = slots.id) AS startDates`;

/**
 * Selects the undeleted slots, or only those that match `slotId` or `activityId`, each with its
 * activity and its `earlierSchedules`. `enrolledCount` is the highest headcount on or after `date`,
 * so it includes future enrolments.
 */
export async function selectClasses(database, { date, slotId, activityId }) {
  const slots = await database.all(
    `SELECT slots.*, activities.name AS activityName, colour, capacity, notes,
       (${MAX_HEADCOUNT}) AS enrolledCount,
       EXISTS (
         SELECT 1 FROM sessions WHERE slotId = slots.id AND finishedAt IS NOT NULL
       ) AS hasFinishedRoll
     FROM slots JOIN activities ON activities.id = slots.activityId
     WHERE slots.deletedAt IS NULL
       ${slotId ? 'AND slots.id = ?' : ''} ${activityId ? 'AND activityId = ?' : ''}`,
    [date, slotId, activityId].filter(Boolean),
  );
  return addEarlierSchedules(database, slots);
}
