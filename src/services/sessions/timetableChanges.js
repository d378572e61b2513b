import { selectHolidaysInRange } from '../../db/holidays';
import { selectScheduledSlotSessions } from '../../db/sessions';
import { selectTimetableSlots } from '../../db/timetable';
import { generateSessions } from './sessionGeneration';

/** Returns the stored, unfinished sessions that their slot does not generate. */
async function readOffTimetableSessions(executor) {
  const sessions = await selectScheduledSlotSessions(executor);
  if (sessions.length === 0) return [];
  const range = { startDate: sessions[0].date, endDate: sessions.at(-1).date };
  const slots = await selectTimetableSlots(executor, range);
  const holidays = await selectHolidaysInRange(executor, range);
  return sessions.filter(({ slotId, date }) =>
    generateSessions({ slots, holidays, startDate: date, endDate: date }).every(
      (generatedSession) => generatedSession.slotId !== slotId,
    ),
  );
}

/**
 * Runs `task(transaction)`, which changes slots or holidays, and returns `{ offTimetableSessions }`:
 * the stored, unfinished sessions that this change took off the timetable. They stay scheduled.
 */
export function writeToTimetable({ database }, task) {
  return database.transaction(async (transaction) => {
    const previousIds = new Set((await readOffTimetableSessions(transaction)).map(({ id }) => id));
    await task(transaction);
    const sessions = await readOffTimetableSessions(transaction);
    return { offTimetableSessions: sessions.filter(({ id }) => !previousIds.has(id)) };
  });
}
