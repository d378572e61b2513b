import { deleteAttendance, insertUnmarkedAttendance } from '../../db/attendance';
import { selectRoster } from '../../db/rosters';
import { insertSession, updateSession } from '../../db/sessions';
import { AppError } from '../../utils/AppError';
import { readActivity, readActivityMemberIds } from '../classes/activities';
import { getTimestamp, getToday } from '../clock';
import { oneOffSessionSchema } from '../schemas/classes';
import { createNotOneOffError, readSession } from './sessions';

// A one-off session has an activity and no slot. Its roster is its attendance records.

async function readOneOffSession(executor, sessionKey) {
  const session = await readSession(executor, sessionKey);
  if (session.slotId !== null) {
    throw createNotOneOffError(sessionKey);
  }
  const members = await selectRoster(executor, session);
  const markedMembers = members.filter((member) => member.status !== 'unmarked');
  return {
    ...session,
    memberIds: members.map((member) => member.id),
    markedMemberIds: markedMembers.map((member) => member.id),
  };
}

/** Returns the session with its roster's `memberIds` and, among them, the `markedMemberIds`. */
export function getOneOffSession({ database }, { sessionKey }) {
  return database.read((reader) => readOneOffSession(reader, sessionKey));
}

/** Creates a session and returns `{ key, date }`. `memberIds` defaults to the activity's members. */
export function createOneOffSession(context, input) {
  return context.database.transaction(async (transaction) => {
    const { memberIds, ...session } = oneOffSessionSchema.parse(input);
    const activityMemberIds = await readActivityMemberIds(context, transaction, session);
    const sessionId = context.platform.crypto.createId();
    await insertSession(transaction, { ...session, id: sessionId, slotId: null });
    await insertUnmarkedAttendance(transaction, {
      sessionId,
      memberIds: memberIds ?? activityMemberIds,
      markedAt: getTimestamp(context),
    });
    return { key: sessionId, date: session.date };
  });
}

async function writeRoster(context, transaction, session, memberIds) {
  const keptIds = new Set([...memberIds, ...session.markedMemberIds]);
  await deleteAttendance(transaction, {
    sessionId: session.id,
    memberIds: session.memberIds.filter((memberId) => !keptIds.has(memberId)),
  });
  await insertUnmarkedAttendance(transaction, {
    sessionId: session.id,
    memberIds,
    markedAt: getTimestamp(context),
  });
}

/** Changes a session, and its roster if `memberIds` is given. Marked members are never removed. */
export function updateOneOffSession(context, { sessionKey, ...input }) {
  return context.database.transaction(async (transaction) => {
    const { memberIds, ...changes } = oneOffSessionSchema.parse(input);
    const session = await readOneOffSession(transaction, sessionKey);
    if (session.finishedAt !== null && changes.date > getToday(context)) {
      throw new AppError('calendar.errors.finishedInFuture', `date ${changes.date} is after today`);
    }
    // A kept roll may stay with its deleted activity, but cannot move to one.
    if (changes.activityId !== session.activityId) {
      await readActivity(context, transaction, changes.activityId);
    }
    await updateSession(transaction, session.id, changes);
    if (memberIds !== null) await writeRoster(context, transaction, session, memberIds);
  });
}
