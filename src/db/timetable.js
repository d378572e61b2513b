import { groupBy } from '../utils/collections';

/**
 * Selects the undeleted slots that run during the range, or only `slotId`, each with its activity
 * and its `earlierSchedules` in date order.
 */
export async function selectTimetableSlots(database, { startDate, endDate, slotId }) {
  const slotParameters = slotId ? [slotId] : [];
  const slots = await database.all(
    `SELECT slots.*, activities.name AS activityName, activities.colour
     FROM slots JOIN activities ON activities.id = slots.activityId
     WHERE slots.deletedAt IS NULL AND activities.deletedAt IS NULL
       AND fromDate <= ? AND (toDate IS NULL OR toDate >= ?) ${slotId ? 'AND slots.id = ?' : ''}`,
    [endDate, startDate, ...slotParameters],
  );
  const schedules = await database.all(
    `SELECT * FROM earlierSchedules ${slotId ? 'WHERE slotId = ?' : ''} ORDER BY slotId, endDate`,
    slotParameters,
  );
  const schedulesBySlotId = groupBy(schedules, (schedule) => schedule.slotId);
  return slots.map((slot) => ({ ...slot, earlierSchedules: schedulesBySlotId.get(slot.id) ?? [] }));
}

export function selectHolidaysInRange(database, { startDate, endDate }) {
  return database.all(
    'SELECT * FROM holidays WHERE startDate <= ? AND endDate >= ? ORDER BY startDate',
    [endDate, startDate],
  );
}
