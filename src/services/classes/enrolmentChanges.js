import { closeEnrolments, selectEnrolments, updateEnrolmentStart } from '../../db/enrolments';
import { AppError } from '../../utils/AppError';
import { addDays } from '../../utils/dates';
import { getClass, readClass } from './classes';
import { getToday } from '../clock';
import { assertWithinCapacity, writeEnrolments } from './enrolments';
import { enrolmentChangeSchema, enrolmentMoveSchema } from '../schemas/classes';

function createNotEnrolledError({ slotId, memberId }) {
  return new AppError('classes.errors.notEnrolled', `member ${memberId} is not in slot ${slotId}`);
}

/** Returns the member's current or next `enrolment` in the slot, and the `previousEnrolment`. */
async function readCurrentEnrolment(context, executor, { slotId, memberId }) {
  const today = getToday(context);
  const enrolments = await selectEnrolments(executor, { slotId, memberId });
  const index = enrolments.findIndex(({ endedAt }) => endedAt === null || endedAt >= today);
  if (index === -1) throw createNotEnrolledError({ slotId, memberId });
  return { enrolment: enrolments[index], previousEnrolment: enrolments[index - 1] };
}

/** Returns `{ slot, member }` for a current or future member of the class. */
export async function getClassMember(context, { slotId, memberId }) {
  const { members, ...slot } = await getClass(context, { slotId });
  const member = members.find(({ id }) => id === memberId);
  if (!member) throw createNotEnrolledError({ slotId, memberId });
  return { slot, member };
}

async function writeWithdrawal(context, transaction, { slotId, memberId, effectiveDate }) {
  await readCurrentEnrolment(context, transaction, { slotId, memberId });
  await closeEnrolments(transaction, { slotId, memberId, endedAt: addDays(effectiveDate, -1) });
}

/** Takes the member out of the class from `effectiveDate` on. Earlier rolls still list them. */
export function withdrawMember(context, { slotId, memberId, ...input }) {
  return context.database.transaction((transaction) => {
    const { effectiveDate } = enrolmentChangeSchema.parse(input);
    return writeWithdrawal(context, transaction, { slotId, memberId, effectiveDate });
  });
}

/** Moves the member to `targetSlotId` from `effectiveDate` on. Checks capacity as enrolMembers does. */
export function moveMember(context, { slotId, memberId, isOverCapacityConfirmed, ...input }) {
  return context.database.transaction(async (transaction) => {
    const { targetSlotId, effectiveDate } = enrolmentMoveSchema.parse(input);
    await writeWithdrawal(context, transaction, { slotId, memberId, effectiveDate });
    await writeEnrolments(context, transaction, {
      slotIds: [targetSlotId],
      memberIds: [memberId],
      enrolledAt: effectiveDate,
      isOverCapacityConfirmed,
    });
  });
}

/** Makes `effectiveDate` the first day of the member's current or next enrolment in the class. */
export function changeEnrolmentStart(context, { slotId, memberId, ...input }) {
  return context.database.transaction(async (transaction) => {
    const { effectiveDate } = enrolmentChangeSchema.parse(input);
    const { enrolment, previousEnrolment } = await readCurrentEnrolment(context, transaction, {
      slotId,
      memberId,
    });
    if (previousEnrolment && effectiveDate <= previousEnrolment.endedAt) {
      throw new AppError(
        'classes.errors.overlapsEnrolment',
        `effectiveDate must be after ${previousEnrolment.endedAt}, received ${effectiveDate}`,
      );
    }
    if (enrolment.endedAt !== null && effectiveDate > enrolment.endedAt) {
      throw new AppError(
        'classes.errors.joinsAfterLeaving',
        `effectiveDate must be on or before ${enrolment.endedAt}, received ${effectiveDate}`,
      );
    }

    const { enrolledCount: previousCount } = await readClass(context, transaction, slotId);
    await updateEnrolmentStart(transaction, enrolment, effectiveDate);
    const slot = await readClass(context, transaction, slotId);
    if (slot.enrolledCount > previousCount && !input.isOverCapacityConfirmed) {
      assertWithinCapacity([slot]);
    }
  });
}
