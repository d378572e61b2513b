import { SELECTABLE_COLOURS } from '../../config/colours';
import { selectActivities, selectActivity } from '../../db/activities';
import { countMembersByActivity, selectEnrolledMemberIds } from '../../db/enrolments';
import { updateRow } from '../../db/rows';
import { AppError } from '../../utils/AppError';
import { groupBy } from '../../utils/collections';
import { compareNames } from '../../utils/text';
import { readClasses } from './classes';
import { getToday } from '../clock';
import { activityChangeSchema } from '../schemas/classes';

/** An activity's members are those of its running slots, or of all its slots once all have ended. */
function listMemberSlotIds(slots) {
  const runningSlots = slots.filter((slot) => !slot.isEnded);
  return (runningSlots.length > 0 ? runningSlots : slots).map((slot) => slot.id);
}

function compareActivities(first, second) {
  return first.isEnded - second.isEnded || compareNames(first.name, second.name);
}

/** Lists the activities by name, ended ones last, each with its `slots` and its `memberCount`. */
export function listActivities(context) {
  return context.database.read(async (reader) => {
    const classes = await readClasses(context, reader);
    const slotsByActivityId = groupBy(classes, (slot) => slot.activityId);
    const memberCounts = await countMembersByActivity(reader, {
      slotIds: [...slotsByActivityId.values()].flatMap(listMemberSlotIds),
      date: getToday(context),
    });
    const activities = (await selectActivities(reader)).map((activity) => {
      const slots = slotsByActivityId.get(activity.id) ?? [];
      const isEnded = slots.length > 0 && slots.every((slot) => slot.isEnded);
      return { ...activity, slots, isEnded, memberCount: memberCounts.get(activity.id) ?? 0 };
    });
    return activities.sort(compareActivities);
  });
}

/** Returns the activity with its `slots`. */
export async function readActivity(context, executor, activityId) {
  const activity = await selectActivity(executor, activityId);
  if (!activity) {
    throw new AppError('classes.errors.activityNotFound', `no activity has the id ${activityId}`);
  }
  return { ...activity, slots: await readClasses(context, executor, { activityId }) };
}

export function getActivity(context, { activityId }) {
  return context.database.read((reader) => readActivity(context, reader, activityId));
}

export async function readActivityMemberIds(context, executor, { activityId, date }) {
  const { slots } = await readActivity(context, executor, activityId);
  return selectEnrolledMemberIds(executor, { slotIds: listMemberSlotIds(slots), date });
}

/** Lists the ids of the members of the activity `activityId` on `date`. */
export function listActivityMemberIds(context, input) {
  return context.database.read((reader) => readActivityMemberIds(context, reader, input));
}

/** Returns the first of the colours that the fewest activities use. */
export async function getLeastUsedColour({ database }) {
  const activitiesByColour = groupBy(await selectActivities(database), ({ colour }) => colour);
  const useCounts = SELECTABLE_COLOURS.map((colour) => activitiesByColour.get(colour)?.length ?? 0);
  return SELECTABLE_COLOURS[useCounts.indexOf(Math.min(...useCounts))];
}

export function updateActivity(context, { activityId, ...input }) {
  return context.database.transaction(async (transaction) => {
    const { activity } = activityChangeSchema.parse(input);
    await readActivity(context, transaction, activityId);
    await updateRow(transaction, 'activities', activityId, activity);
  });
}
