import { getAbsenceStreak } from '../services/absenceStreaks';
import { getMemberAttendanceCounts } from '../services/statistics';
import { useServiceQuery } from './services';

export function useMemberAttendanceCounts(memberId) {
  return useServiceQuery('memberAttendanceCounts', getMemberAttendanceCounts, { memberId });
}

export function useAbsenceStreak({ memberId, beforeDate }) {
  return useServiceQuery('absenceStreak', getAbsenceStreak, { memberId, beforeDate });
}
