import { insertActivity, insertSlot, selectClass, selectClasses } from '../db/classes';
import { selectEnrolledMemberIds } from '../db/enrolments';
import { AppError } from '../utils/AppError';
import { getToday } from './clock';
import { classSchema } from './schemas/classes';

// A class is one slot of an activity, so a class's id is its slot's.

export function listClasses(context) {
  return selectClasses(context.database, { today: getToday(context) });
}

export async function readClass(context, executor, slotId) {
  const slot = await selectClass(executor, { slotId, today: getToday(context) });
  if (!slot) throw new AppError('classes.errors.notFound', `no slot has the id ${slotId}`);
  return slot;
}

export function getClass(context, { slotId }) {
  return context.database.read(async (reader) => ({
    ...(await readClass(context, reader, slotId)),
    memberIds: await selectEnrolledMemberIds(reader, slotId),
  }));
}

/** Creates an activity with its first slot, and returns `{ activityId, slotId }`. */
export async function createClass({ database, platform }, input) {
  const { activity, slot } = classSchema.parse(input);
  const activityId = platform.crypto.createId();
  const slotId = platform.crypto.createId();
  await database.transaction(async (transaction) => {
    await insertActivity(transaction, { ...activity, id: activityId });
    await insertSlot(transaction, { ...slot, id: slotId, activityId });
  });
  return { activityId, slotId };
}
