import { openEnrolments, selectClassMembers } from '../../db/enrolments';
import { AppError } from '../../utils/AppError';
import { getLaterDate } from '../../utils/dates';
import { readActivity } from './activities';
import { readClass, readSlot } from './classes';
import { getToday } from '../clock';
import { enrolmentSchema } from '../schemas/classes';

export const OVER_CAPACITY_ERROR = 'classes.errors.overCapacity';

export function isOverCapacity({ enrolledCount, capacity }) {
  return capacity !== null && enrolledCount > capacity;
}

/** Throws OVER_CAPACITY_ERROR, whose `params.slots` are those of `slots` that are over capacity. */
export function assertWithinCapacity(slots) {
  const overCapacitySlots = slots.filter(isOverCapacity);
  if (overCapacitySlots.length === 0) return;
  const [{ enrolledCount, capacity }] = overCapacitySlots;
  const message = `enrolledCount ${enrolledCount} exceeds capacity ${capacity}`;
  throw new AppError(OVER_CAPACITY_ERROR, message, { params: { slots: overCapacitySlots } });
}

/** Lists the class `slotId`, then its activity's other running classes, each with its `memberIds`. */
export function listEnrolmentTargets(context, { slotId }) {
  return context.database.read(async (reader) => {
    const slot = await readClass(context, reader, slotId);
    const activity = await readActivity(context, reader, slot.activityId);
    const slots = [slot, ...activity.slots.filter(({ id, isEnded }) => id !== slotId && !isEnded)];
    const members = await selectClassMembers(reader, {
      slotIds: slots.map(({ id }) => id),
      date: getToday(context),
    });
    return slots.map((target) => ({
      ...target,
      memberIds: members.filter((member) => member.slotId === target.id).map(({ id }) => id),
    }));
  });
}

/**
 * Enrols `memberIds` in each of `slotIds` within `transaction`. `enrolledAt` defaults to the slot's
 * start date until it has a finished roll, then to today. Unless `isOverCapacityConfirmed`, throws
 * OVER_CAPACITY_ERROR if a new enrolment exceeds the capacity today or on any later date.
 */
export async function writeEnrolments(context, transaction, { isOverCapacityConfirmed, ...input }) {
  const { slotIds, memberIds, enrolledAt: chosenDate } = enrolmentSchema.parse(input);
  const today = getToday(context);
  const changedSlots = [];

  for (const slotId of slotIds) {
    const slot = await readClass(context, transaction, slotId);
    const enrolledAt = chosenDate ?? slot.defaultEnrolmentDate;
    const openedCount = await openEnrolments(transaction, { slotId, memberIds, enrolledAt });
    if (openedCount === 0) continue;
    const date = getLaterDate(enrolledAt, today);
    const { enrolledCount } = await readSlot(transaction, { slotId, date });
    changedSlots.push({ ...slot, enrolledCount });
  }
  if (!isOverCapacityConfirmed) assertWithinCapacity(changedSlots);
}

export function enrolMembers(context, input) {
  return context.database.transaction((transaction) =>
    writeEnrolments(context, transaction, input),
  );
}
