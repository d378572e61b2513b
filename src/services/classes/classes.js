import { selectClasses } from '../../db/classes';
import { selectClassMembers } from '../../db/enrolments';
import { insertRows } from '../../db/rows';
import { AppError } from '../../utils/AppError';
import { addDays } from '../../utils/dates';
import { compareNames, compareText } from '../../utils/text';
import { getToday } from '../clock';
import { getScheduleOnDate, listScheduleChanges, pickSchedule } from './schedules';
import { classSchema } from '../schemas/classes';
import { idSchema } from '../schemas/fields';
import { addRosterCounts, readSessions, SESSION_SEARCH_DAY_COUNT } from '../sessions/timetable';

// A class is one slot of an activity as it stands today, so a class's id is its slot's.

const NEXT_SESSION_COUNT = 3;
const RECENT_SESSION_COUNT = 8;

function clampToSlotDates({ fromDate, toDate }, date) {
  if (date < fromDate) return fromDate;
  return toDate !== null && date > toDate ? toDate : date;
}

function toClass(slot, today) {
  const { earlierSchedules, ...columns } = slot;
  const date = clampToSlotDates(slot, today);
  return {
    ...columns,
    ...pickSchedule(getScheduleOnDate(slot, date)),
    plannedChanges: listScheduleChanges(slot, date),
    isEnded: date < today,
    isUpcoming: date > today,
    defaultEnrolmentDate: slot.hasFinishedRoll ? today : slot.fromDate,
  };
}

function compareClasses(first, second) {
  return (
    first.isEnded - second.isEnded ||
    compareNames(first.activityName, second.activityName) ||
    first.weekday - second.weekday ||
    compareText(first.startTime, second.startTime)
  );
}

export async function readClasses(context, executor, { activityId } = {}) {
  const today = getToday(context);
  const slots = await selectClasses(executor, { date: today, activityId });
  return slots.map((slot) => toClass(slot, today)).sort(compareClasses);
}

/** Lists the classes by activity name, weekday and time, with the ended ones last. */
export function listClasses(context) {
  return context.database.read((reader) => readClasses(context, reader));
}

export function createClassNotFoundError(slotId) {
  return new AppError('classes.errors.notFound', `no slot has the id ${slotId}`);
}

/** Returns the slot as stored, with its `earlierSchedules` and its `enrolledCount` from `date`. */
export async function readSlot(executor, { slotId, date }) {
  const [slot] = await selectClasses(executor, { slotId: idSchema.parse(slotId), date });
  if (!slot) throw createClassNotFoundError(slotId);
  return slot;
}

export async function readClass(context, executor, slotId) {
  const today = getToday(context);
  return toClass(await readSlot(executor, { slotId, date: today }), today);
}

/** Returns the class with its current and future `members`. */
export function getClass(context, { slotId }) {
  return context.database.read(async (reader) => ({
    ...(await readClass(context, reader, slotId)),
    members: await selectClassMembers(reader, { slotIds: [slotId], date: getToday(context) }),
  }));
}

/** Returns the summaries of the class's `nextSessions` and, latest first, its `recentSessions`. */
export function getClassSessions(context, { slotId }) {
  const today = getToday(context);
  const isPast = (session) => session.date < today || session.status === 'done';

  return context.database.read(async (reader) => {
    const date = clampToSlotDates(await readClass(context, reader, slotId), today);
    const sessions = await readSessions(reader, {
      slotId,
      startDate: addDays(date, -SESSION_SEARCH_DAY_COUNT),
      endDate: addDays(date, SESSION_SEARCH_DAY_COUNT),
    });
    const nextSessions = sessions.filter((session) => !isPast(session));
    const recentSessions = sessions.filter(isPast).reverse();
    return {
      nextSessions: await addRosterCounts(reader, nextSessions.slice(0, NEXT_SESSION_COUNT)),
      recentSessions: await addRosterCounts(reader, recentSessions.slice(0, RECENT_SESSION_COUNT)),
    };
  });
}

/** Creates an activity with its first slot, and returns `{ activityId, slotId }`. */
export async function createClass({ database, platform }, input) {
  const { activity, slot } = classSchema.parse(input);
  const activityId = platform.crypto.createId();
  const slotId = platform.crypto.createId();
  await database.transaction(async (transaction) => {
    await insertRows(transaction, 'activities', [{ ...activity, id: activityId }]);
    await insertRows(transaction, 'slots', [{ ...slot, id: slotId, activityId }]);
  });
  return { activityId, slotId };
}
