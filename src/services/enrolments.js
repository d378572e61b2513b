import { insertEnrolments } from '../db/enrolments';
import { AppError } from '../utils/AppError';
import { readClass } from './classes';
import { getToday } from './clock';

export const OVER_CAPACITY_ERROR = 'classes.errors.overCapacity';

/**
 * Enrols `memberIds` in each of `slotIds` within `transaction`. `enrolledAt` defaults to the slot's
 * start date until it has a finished roll, then to today. Throws OVER_CAPACITY_ERROR unless
 * `isOverCapacityConfirmed`.
 */
export async function writeEnrolments(
  context,
  transaction,
  { slotIds, memberIds, enrolledAt, isOverCapacityConfirmed },
) {
  for (const slotId of slotIds) {
    const slot = await readClass(context, transaction, slotId);
    const date = enrolledAt ?? (slot.hasFinishedRoll ? getToday(context) : slot.fromDate);
    await insertEnrolments(
      transaction,
      memberIds.map((memberId) => ({ slotId, memberId, enrolledAt: date })),
    );

    const { activityName, enrolledCount, capacity } = await readClass(context, transaction, slotId);
    if (capacity !== null && enrolledCount > capacity && !isOverCapacityConfirmed) {
      throw new AppError(
        OVER_CAPACITY_ERROR,
        `enrolledCount ${enrolledCount} exceeds capacity ${capacity}`,
        {
          params: { activityName, enrolledCount, capacity },
        },
      );
    }
  }
}

export function enrolMembers(context, input) {
  return context.database.transaction((transaction) =>
    writeEnrolments(context, transaction, input),
  );
}
