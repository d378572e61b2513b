import {
  buildActiveMemberCondition,
  buildEnrolledCondition,
  buildNotEndedCondition,
} from './conditions';
import { insertRows, JSON_LIST } from './rows';

const ENDS_ON_OR_AFTER = buildNotEndedCondition('?');

/**
 * Enrols `memberIds` in the slot from `enrolledAt` on, and returns how many rows it opened. A member
 * with an open enrolment is skipped; closed enrolments that overlap the new one are merged into it.
 */
export async function openEnrolments(database, { slotId, memberIds, enrolledAt }) {
  const enrolments = await database.all(
    `SELECT value AS memberId, min(?, coalesce(min(enrolledAt), ?)) AS enrolledAt
     FROM json_each(?)
       LEFT JOIN enrolments ON slotId = ? AND memberId = value AND ${ENDS_ON_OR_AFTER}
     GROUP BY value HAVING count(endedAt) = count(slotId)`,
    [enrolledAt, enrolledAt, JSON.stringify(memberIds), slotId, enrolledAt],
  );
  await database.run(
    `DELETE FROM enrolments WHERE slotId = ? AND memberId IN ${JSON_LIST} AND endedAt >= ?`,
    [slotId, JSON.stringify(enrolments.map((enrolment) => enrolment.memberId)), enrolledAt],
  );
  await insertRows(
    database,
    'enrolments',
    enrolments.map((enrolment) => ({ slotId, ...enrolment })),
  );
  return enrolments.length;
}

/** Removes every date after `endedAt` from the member's enrolments in the slot. */
export async function closeEnrolments(database, { slotId, memberId, endedAt }) {
  await database.run(
    'DELETE FROM enrolments WHERE slotId = ? AND memberId = ? AND enrolledAt > ?',
    [slotId, memberId, endedAt],
  );
  await database.run(
    `UPDATE enrolments SET endedAt = ? WHERE slotId = ? AND memberId = ? AND ${ENDS_ON_OR_AFTER}`,
    [endedAt, slotId, memberId, endedAt],
  );
}

export function updateEnrolmentStart(database, { slotId, memberId, enrolledAt }, newEnrolledAt) {
  return database.run(
    'UPDATE enrolments SET enrolledAt = ? WHERE slotId = ? AND memberId = ? AND enrolledAt = ?',
    [newEnrolledAt, slotId, memberId, enrolledAt],
  );
}

/** Moves the slot's enrolments that start on `enrolledAt` back to `newEnrolledAt`, except a rejoiner's. */
export function backdateEnrolments(database, { slotId, enrolledAt }, newEnrolledAt) {
  return database.run(
    `UPDATE enrolments SET enrolledAt = ?
     WHERE slotId = ? AND enrolledAt = ?
       AND memberId NOT IN (SELECT memberId FROM enrolments WHERE slotId = ? AND enrolledAt < ?)`,
    [newEnrolledAt, slotId, enrolledAt, slotId, enrolledAt],
  );
}

/** Selects one member's enrolments in one slot, in date order. */
export function selectEnrolments(database, { slotId, memberId }) {
  return database.all(
    'SELECT * FROM enrolments WHERE slotId = ? AND memberId = ? ORDER BY enrolledAt',
    [slotId, memberId],
  );
}

/** Selects, per slot and in name order, the unarchived members enrolled on or after `date`. */
export function selectClassMembers(database, { slotIds, date }) {
  return database.all(
    `SELECT slotId, members.id, firstName, lastName, photoPath, min(enrolledAt) AS enrolledAt,
       iif(count(endedAt) = count(*), max(endedAt), NULL) AS endedAt
     FROM enrolments CROSS JOIN members ON members.id = enrolments.memberId
     WHERE slotId IN ${JSON_LIST} AND ${ENDS_ON_OR_AFTER} AND archived = 0
     GROUP BY slotId, memberId ORDER BY sortName, members.id`,
    [JSON.stringify(slotIds), date],
  );
}

/** Counts the distinct members that selectClassMembers returns, as a Map by activity id. */
export async function countMembersByActivity(database, { slotIds, date }) {
  const rows = await database.all(
    `SELECT activityId, count(DISTINCT memberId) AS memberCount
     FROM slots CROSS JOIN enrolments ON enrolments.slotId = slots.id
     WHERE slots.id IN ${JSON_LIST} AND ${ENDS_ON_OR_AFTER}
       AND ${buildActiveMemberCondition('memberId')}
     GROUP BY activityId`,
    [JSON.stringify(slotIds), date],
  );
  return new Map(rows.map((row) => [row.activityId, row.memberCount]));
}

/** Selects the unarchived members of `slotIds` on `date`, or on a slot's start date if later. */
export async function selectEnrolledMemberIds(database, { slotIds, date }) {
  const rows = await database.all(
    `SELECT DISTINCT memberId FROM slots CROSS JOIN enrolments ON enrolments.slotId = slots.id
     WHERE slots.id IN ${JSON_LIST} AND ${buildEnrolledCondition('max(?, slots.fromDate)')}
       AND ${buildActiveMemberCondition('memberId')}`,
    [JSON.stringify(slotIds), date],
  );
  return rows.map((row) => row.memberId);
}
