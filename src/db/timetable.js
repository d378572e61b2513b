import { groupBy } from '../utils/collections';
import { countDaysBetween, getWeekday } from '../utils/dates';
import { insertRows, JSON_LIST, updateRow } from './rows';

/** Returns `slots`, each with its `earlierSchedules` in date order. */
export async function addEarlierSchedules(database, slots) {
  const schedules = await database.all(
    `SELECT * FROM earlierSchedules WHERE slotId IN ${JSON_LIST} ORDER BY slotId, endDate`,
    [JSON.stringify(slots.map((slot) => slot.id))],
  );
  const schedulesBySlotId = groupBy(schedules, (schedule) => schedule.slotId);
  return slots.map((slot) => ({ ...slot, earlierSchedules: schedulesBySlotId.get(slot.id) ?? [] }));
}

/**
 * Selects the undeleted slots that run during the range, or only `slotId`, each with its activity
 * and its `earlierSchedules`. A range shorter than a week skips the slots of other weekdays.
 */
export async function selectTimetableSlots(database, { startDate, endDate, slotId }) {
  const lastDayOffset = countDaysBetween(startDate, endDate);
  const parameters = [endDate, startDate, getWeekday(startDate), lastDayOffset, startDate];
  const slots = await database.all(
    `SELECT slots.*, activities.name AS activityName, activities.colour
     FROM slots JOIN activities ON activities.id = slots.activityId
     WHERE slots.deletedAt IS NULL AND activities.deletedAt IS NULL
       AND fromDate <= ? AND (toDate IS NULL OR toDate >= ?)
       AND (
         (weekday - ? + 7) % 7 <= ?
         OR slots.id IN (SELECT slotId FROM earlierSchedules WHERE endDate >= ?)
       ) ${slotId ? 'AND slots.id = ?' : ''}`,
    slotId ? [...parameters, slotId] : parameters,
  );
  return addEarlierSchedules(database, slots);
}

/** Replaces the slot's latest `schedule` and all of its `earlierSchedules`. */
export async function replaceSchedules(database, slotId, { schedule, earlierSchedules }) {
  await updateRow(database, 'slots', slotId, schedule);
  await database.run('DELETE FROM earlierSchedules WHERE slotId = ?', [slotId]);
  await insertRows(
    database,
    'earlierSchedules',
    earlierSchedules.map((earlierSchedule) => ({ ...earlierSchedule, slotId })),
  );
}
