import { deleteRow } from '../../db/rows';
import {
  cancelScheduledSessions,
  insertSession,
  selectSession,
  updateSession,
} from '../../db/sessions';
import { AppError } from '../../utils/AppError';
import { parseSessionKey } from '../../utils/sessionKey';
import { dateSchema, noteSchema } from '../schemas/fields';
import { readGeneratedSessions } from './timetable';

async function findGeneratedSession(executor, { slotId, date }) {
  if (!dateSchema.safeParse(date).success) return undefined;
  const range = { slotId, startDate: date, endDate: date };
  return (await readGeneratedSessions(executor, range))[0];
}

/** Returns the stored or generated session of `sessionKey`. */
export async function readSession(executor, sessionKey) {
  const identity = parseSessionKey(sessionKey);
  const session =
    (await selectSession(executor, identity)) ?? (await findGeneratedSession(executor, identity));
  if (!session) {
    throw new AppError('roll.errors.sessionNotFound', `no session has the key ${sessionKey}`);
  }
  return { ...session, key: sessionKey };
}

/** Runs `task(transaction, session)` in one transaction, storing the session first if need be. */
export function writeToSession({ database, platform }, sessionKey, task) {
  return database.transaction(async (transaction) => {
    const session = await readSession(transaction, sessionKey);
    if (session.id === null) {
      session.id = platform.crypto.createId();
      await insertSession(transaction, session);
    }
    await task(transaction, session);
  });
}

export function saveSessionNote(context, { sessionKey, note }) {
  return writeToSession(context, sessionKey, (transaction, session) =>
    updateSession(transaction, session.id, { note: noteSchema.parse(note) }),
  );
}

/** Cancels a session. Its marks are kept. */
export function cancelSession(context, { sessionKey }) {
  return writeToSession(context, sessionKey, (transaction, session) =>
    updateSession(transaction, session.id, { status: 'cancelled' }),
  );
}

/** Cancels the stored, unfinished sessions `sessionIds` in one commit. Their marks are kept. */
export async function cancelStoredSessions({ database }, { sessionIds }) {
  await cancelScheduledSessions(database, sessionIds);
}

/** Returns a cancelled session to the status it had before. */
export function reinstateSession(context, { sessionKey }) {
  return writeToSession(context, sessionKey, (transaction, session) =>
    updateSession(transaction, session.id, { status: session.finishedAt ? 'done' : 'scheduled' }),
  );
}

/** Returns false for a one-off session and for a roll kept from a deleted class. */
export function hasClass(session) {
  return session.slotId !== null && session.slotDeletedAt === null;
}

export function createNotOneOffError(sessionKey) {
  return new AppError('calendar.errors.notOneOff', `session ${sessionKey} belongs to a slot`);
}

/** Deletes a session with its marks. One that has a class is refused: it would be generated again. */
export function deleteSession({ database }, { sessionKey }) {
  return database.transaction(async (transaction) => {
    const session = await readSession(transaction, sessionKey);
    if (hasClass(session)) {
      throw createNotOneOffError(sessionKey);
    }
    await deleteRow(transaction, 'sessions', session.id);
  });
}
