import { MIN_ABSENCE_STREAK } from '../config/reports';
import { selectAbsenceStreaks, selectLastAbsentMembers } from '../db/absenceStreaks';
import { addDays } from '../utils/dates';

/** Counts a member's consecutive absences, in any class, up to the day before `beforeDate`. */
export async function getAbsenceStreak({ database }, { memberId, beforeDate }) {
  const scope = { memberIds: [memberId], endDate: beforeDate && addDays(beforeDate, -1) };
  const [streak] = await selectAbsenceStreaks(database, scope);
  return streak?.absenceCount ?? 0;
}

/**
 * Lists the unarchived members whose last sessions in `scope` were MIN_ABSENCE_STREAK absences or
 * more, longest streak first. A streak may have begun before `scope.startDate`.
 */
export function listAbsenceStreaks({ database }, scope) {
  return database.read(async (reader) => {
    const members = await selectLastAbsentMembers(reader, scope);
    const memberIds = members.map((member) => member.id);
    const streaks = await selectAbsenceStreaks(reader, { ...scope, startDate: null, memberIds });
    const streaksByMemberId = new Map(streaks.map(({ memberId, ...streak }) => [memberId, streak]));
    return members
      .map((member) => ({ ...member, ...streaksByMemberId.get(member.id) }))
      .filter((member) => member.absenceCount >= MIN_ABSENCE_STREAK)
      .sort((first, second) => second.absenceCount - first.absenceCount);
  });
}
