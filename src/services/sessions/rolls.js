import * as z from 'zod';
import { ATTENDANCE_STATUSES } from '../../config/attendance';
import {
  clearSessionMarks,
  deleteAttendance,
  deleteEnrolledUnmarkedAttendance,
  insertUnmarkedAttendance,
  upsertAttendance,
} from '../../db/attendance';
import { selectRoster } from '../../db/rosters';
import { updateSession } from '../../db/sessions';
import { AppError } from '../../utils/AppError';
import { getTimestamp, getToday } from '../clock';
import { createOptionalTextSchema, idSchema } from '../schemas/fields';
import { readSession, writeToSession } from './sessions';

export const REASON_MAX_LENGTH = 200;

const marksSchema = z.array(
  z.object({
    memberId: idSchema,
    status: z.enum(ATTENDANCE_STATUSES),
    reason: createOptionalTextSchema(REASON_MAX_LENGTH),
  }),
);

function writeToRoll(context, sessionKey, task) {
  return writeToSession(context, sessionKey, (transaction, session) => {
    if (session.status === 'cancelled') {
      throw new AppError('roll.errors.sessionCancelled', `session ${sessionKey} is cancelled`);
    }
    return task(transaction, session);
  });
}

function toRecords(context, session, marks) {
  const markedAt = getTimestamp(context);
  return marks.map((mark) => ({ sessionId: session.id, ...mark, markedAt }));
}

/** Returns `{ session, members }`, the members being the roster in name order. */
export function getRoll({ database }, { sessionKey }) {
  return database.read(async (reader) => {
    const session = await readSession(reader, sessionKey);
    return { session, members: await selectRoster(reader, session) };
  });
}

/** Stores `marks`, a list of `{ memberId, status, reason }`, in one commit. */
export function saveMarks(context, { sessionKey, marks }) {
  return writeToRoll(context, sessionKey, async (transaction, session) => {
    await upsertAttendance(transaction, toRecords(context, session, marksSchema.parse(marks)));
    if (session.status !== 'done' && marks.some((mark) => mark.status === 'unmarked')) {
      await deleteEnrolledUnmarkedAttendance(transaction, session);
    }
  });
}

/**
 * Fixes the roster, stores the exemption presets and sets the session to done, in one commit.
 * Members of `absentMemberIds` who are still unmarked become absent, unjustified.
 */
export function finishRoll(context, { sessionKey, absentMemberIds = [] }) {
  function getFinalStatus({ id, presetStatus }) {
    const isAbsent = presetStatus === 'unmarked' && absentMemberIds.includes(id);
    return isAbsent ? 'absent_unjustified' : presetStatus;
  }

  return writeToRoll(context, sessionKey, async (transaction, session) => {
    if (session.status !== 'done' && session.date > getToday(context)) {
      throw new AppError('roll.errors.futureSession', `date ${session.date} is after today`);
    }
    const marks = (await selectRoster(transaction, session))
      .filter((member) => member.status === 'unmarked')
      .map((member) => ({ memberId: member.id, status: getFinalStatus(member), reason: null }));
    await upsertAttendance(transaction, toRecords(context, session, marks));
    const finishedAt = session.finishedAt ?? getTimestamp(context);
    await updateSession(transaction, session.id, { status: 'done', finishedAt });
  });
}

/** Clears every mark and returns the session to not taken. Added members and the note stay. */
export function resetRoll(context, { sessionKey }) {
  return writeToRoll(context, sessionKey, async (transaction, session) => {
    await clearSessionMarks(transaction, {
      sessionId: session.id,
      markedAt: getTimestamp(context),
    });
    await deleteEnrolledUnmarkedAttendance(transaction, session);
    await updateSession(transaction, session.id, { status: 'scheduled', finishedAt: null });
  });
}

/** Puts members on this one session without enrolling them. */
export function addMembersToRoll(context, { sessionKey, memberIds }) {
  const markedAt = getTimestamp(context);
  return writeToRoll(context, sessionKey, (transaction, session) =>
    insertUnmarkedAttendance(transaction, { sessionId: session.id, memberIds, markedAt }),
  );
}

/** Takes an added member off this session, with their mark. */
export function removeMemberFromRoll(context, { sessionKey, memberId }) {
  return writeToRoll(context, sessionKey, (transaction, session) =>
    deleteAttendance(transaction, { sessionId: session.id, memberIds: [memberId] }),
  );
}
