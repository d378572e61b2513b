import { backdateEnrolments } from '../../db/enrolments';
import { insertRows, updateRow } from '../../db/rows';
import { rescheduleUnfinishedSessions } from '../../db/sessions';
import { replaceSchedules } from '../../db/timetable';
import { AppError } from '../../utils/AppError';
import { readActivity } from './activities';
import { readClass, readSlot } from './classes';
import { getToday } from '../clock';
import { applyScheduleChange } from './schedules';
import {
  newSlotSchema,
  scheduleChangeSchema,
  slotDatesSchema,
  slotEndSchema,
} from '../schemas/classes';
import { isSwappingAlternateWeeks } from '../sessions/sessionGeneration';
import { writeToTimetable } from '../sessions/timetableChanges';

/** Returns the slot with its latest schedule and its `earlierSchedules`. */
export function getSlot(context, { slotId }) {
  return context.database.read((reader) => readSlot(reader, { slotId, date: getToday(context) }));
}

/** Adds `slot` to the activity `activityId`, and returns `{ slotId }`. */
export function createSlot(context, { activityId, ...input }) {
  return context.database.transaction(async (transaction) => {
    const { slot } = newSlotSchema.parse(input);
    const slotId = context.platform.crypto.createId();
    await readActivity(context, transaction, activityId);
    await insertRows(transaction, 'slots', [{ ...slot, id: slotId, activityId }]);
    return { slotId };
  });
}

/** Gives the slot a new schedule from `effectiveDate` on, replacing any change planned after it. */
export function changeSchedule(context, { slotId, ...input }) {
  return writeToTimetable(context, async (transaction) => {
    const { slot: schedule, effectiveDate } = scheduleChangeSchema.parse(input);
    const slot = await readSlot(transaction, { slotId, date: effectiveDate });
    const { earlierSchedules } = applyScheduleChange(slot, schedule, effectiveDate);
    await replaceSchedules(transaction, slotId, { schedule, earlierSchedules });
    await rescheduleUnfinishedSessions(transaction, { slotId, startDate: effectiveDate, schedule });
  });
}

/** Sets the slot's `fromDate` and `toDate`. Members enrolled from the start follow an earlier start. */
export function changeSlotDates(context, { slotId, ...input }) {
  return writeToTimetable(context, async (transaction) => {
    const { slot: dates } = slotDatesSchema.parse(input);
    const slot = await readSlot(transaction, { slotId, date: dates.fromDate });
    if (slot.hasFinishedRoll && isSwappingAlternateWeeks(slot, dates.fromDate)) {
      throw new AppError(
        'classes.errors.swapsWeeks',
        `fromDate ${dates.fromDate} inverts the week parity of slot ${slotId}`,
      );
    }
    await updateRow(transaction, 'slots', slotId, dates);
    if (dates.fromDate < slot.fromDate) {
      await backdateEnrolments(transaction, { slotId, enrolledAt: slot.fromDate }, dates.fromDate);
    }
  });
}

/** Makes `toDate` the last day of each of `slotIds` that does not already end before it. */
export function endSlots(context, { slotIds, ...input }) {
  return writeToTimetable(context, async (transaction) => {
    const { toDate } = slotEndSchema.parse(input);
    for (const slotId of slotIds) {
      const slot = await readClass(context, transaction, slotId);
      if (toDate < slot.fromDate) {
        throw new AppError(
          'classes.errors.endsBeforeStart',
          `toDate must be on or after ${slot.fromDate}, received ${toDate}`,
        );
      }
      if (slot.toDate === null || toDate < slot.toDate) {
        await updateRow(transaction, 'slots', slotId, { toDate });
      }
    }
  });
}
