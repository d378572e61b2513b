import { selectAbsenceStreaks } from '../db/absenceStreaks';
import { addDays } from '../utils/dates';

/** Counts a member's consecutive absences, in any class, up to the day before `beforeDate`. */
export async function getAbsenceStreak({ database }, { memberId, beforeDate }) {
  const scope = { memberIds: [memberId], endDate: beforeDate && addDays(beforeDate, -1) };
  const [streak] = await selectAbsenceStreaks(database, scope);
  return streak?.absenceCount ?? 0;
}
