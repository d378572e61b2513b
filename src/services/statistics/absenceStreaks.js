import { MIN_ABSENCE_STREAK } from '../../config/reports';
import {
  selectAbsenceStreaks,
  selectActiveMembers,
  selectLastCountedDate,
  selectNonAttendingMemberIds,
} from '../../db/absenceStreaks';
import { addDays } from '../../utils/dates';

const RECENT_DAY_COUNT = 21;

/** Counts a member's consecutive absences, in any class, up to the day before `beforeDate`. */
export async function getAbsenceStreak({ database }, { memberId, beforeDate }) {
  const scope = { memberIds: [memberId], endDate: beforeDate && addDays(beforeDate, -1) };
  const [streak] = await selectAbsenceStreaks(database, scope, 1);
  return streak?.absenceCount ?? 0;
}

/**
 * Returns a Map from member id to streak. The last RECENT_DAY_COUNT days hold the whole streak of
 * anyone who attended during them, so older records are read only for the few who did not.
 */
async function readStreaks(reader, scope) {
  const lastDate = await selectLastCountedDate(reader, scope);
  if (lastDate === null) return new Map();
  const recentScope = { ...scope, startDate: addDays(lastDate, 1 - RECENT_DAY_COUNT) };
  const memberIds = await selectNonAttendingMemberIds(reader, { scope, recentScope });
  const historyScope = { ...scope, startDate: null, memberIds };
  const recentStreaks = await selectAbsenceStreaks(reader, recentScope, MIN_ABSENCE_STREAK);
  const longStreaks = await selectAbsenceStreaks(reader, historyScope, MIN_ABSENCE_STREAK);
  return new Map(
    [...recentStreaks, ...longStreaks]
      .filter((streak) => !scope.startDate || streak.lastDate >= scope.startDate)
      .map(({ memberId, absenceCount, firstDate }) => [memberId, { absenceCount, firstDate }]),
  );
}

/**
 * Lists the unarchived members whose last sessions in `scope` were MIN_ABSENCE_STREAK absences or
 * more, longest streak first. A streak may have begun before `scope.startDate`.
 */
export function listAbsenceStreaks({ database }, scope) {
  return database.read(async (reader) => {
    const streaksByMemberId = await readStreaks(reader, scope);
    const members = await selectActiveMembers(reader, [...streaksByMemberId.keys()]);
    return members
      .map((member) => ({ ...member, ...streaksByMemberId.get(member.id) }))
      .sort((first, second) => second.absenceCount - first.absenceCount);
  });
}
