import { upsertAttendance } from '../../src/db/attendance';
import { selectRoster } from '../../src/db/rosters';
import { insertSession, updateSession } from '../../src/db/sessions';

const JUSTIFIED_REASONS = ['Sick', 'Family', 'School trip', 'Dentist'];

/** Draws `{ status, reason }` for a member who is absent with probability `absenceRate`. */
export function drawMark(random, absenceRate) {
  if (random.getFraction() >= absenceRate) {
    return random.getFraction() < 0.06
      ? { status: 'late', reason: random.pickItem(['School bus', null]) }
      : { status: 'present', reason: null };
  }
  return random.getFraction() < 0.6
    ? { status: 'absent_justified', reason: random.pickItem(JUSTIFIED_REASONS) }
    : { status: 'absent_unjustified', reason: null };
}

/** Stores a finished roll for each of `sessions`. `getAbsenceRate` takes a member id and a date. */
export async function seedFinishedRolls(
  { transaction, random, createId },
  sessions,
  getAbsenceRate,
) {
  for (const session of sessions) {
    const sessionId = createId();
    const markedAt = new Date(`${session.date}T${session.startTime}`).toISOString();
    const records = (await selectRoster(transaction, session)).map(({ id, presetStatus }) => ({
      sessionId,
      memberId: id,
      markedAt,
      ...(presetStatus === 'exempt'
        ? { status: 'exempt', reason: null }
        : drawMark(random, getAbsenceRate(id, session.date))),
    }));
    await insertSession(transaction, { ...session, id: sessionId });
    await updateSession(transaction, sessionId, { status: 'done', finishedAt: markedAt });
    await upsertAttendance(transaction, records);
  }
}
