import { buildActiveMemberCondition, buildEnrolledCondition } from './conditions';
import { insertRows } from './rows';

const SELECT_CLASSES = `
  SELECT slots.*, activities.name AS activityName, activities.colour, activities.capacity,
    (
      SELECT count(DISTINCT memberId) FROM enrolments
      WHERE slotId = slots.id AND ${buildEnrolledCondition('max(?, slots.fromDate)')}
        AND ${buildActiveMemberCondition('memberId')}
    ) AS enrolledCount,
    EXISTS (SELECT 1 FROM sessions WHERE slotId = slots.id AND finishedAt IS NOT NULL) AS hasFinishedRoll
  FROM slots JOIN activities ON activities.id = slots.activityId
  WHERE slots.deletedAt IS NULL`;

/** Selects every undeleted slot with its activity and its headcount on `today`. */
export function selectClasses(database, { today }) {
  return database.all(`${SELECT_CLASSES} ORDER BY activityName, weekday, startTime`, [today]);
}

export function selectClass(database, { slotId, today }) {
  return database.get(`${SELECT_CLASSES} AND slots.id = ?`, [today, slotId]);
}

export function insertActivity(database, activity) {
  return insertRows(database, 'activities', [activity]);
}

export function insertSlot(database, slot) {
  return insertRows(database, 'slots', [slot]);
}
