import { keepPreviousData } from '@tanstack/react-query';
import { getAbsenceStreak, listAbsenceStreaks } from '../services/statistics/absenceStreaks';
import { getRegisterGrid } from '../services/statistics/registerGrid';
import {
  getAttendanceBreakdown,
  getAttendanceReport,
  getMemberAttendanceCounts,
  hasAttendance,
  listUncountedSessions,
} from '../services/statistics/statistics';
import { useServiceQuery } from './services';

const KEEP_PREVIOUS = { placeholderData: keepPreviousData };

export function useMemberAttendanceCounts(memberId) {
  return useServiceQuery('memberAttendanceCounts', getMemberAttendanceCounts, { memberId });
}

export function useAbsenceStreak({ memberId, beforeDate }) {
  return useServiceQuery('absenceStreak', getAbsenceStreak, { memberId, beforeDate });
}

export function useHasAttendance() {
  return useServiceQuery('hasAttendance', hasAttendance);
}

export function useAttendanceReport(scope) {
  return useServiceQuery('attendanceReport', getAttendanceReport, scope, KEEP_PREVIOUS);
}

export function useAttendanceBreakdown(scope) {
  return useServiceQuery('attendanceBreakdown', getAttendanceBreakdown, scope, KEEP_PREVIOUS);
}

export function useAbsenceStreaks(scope) {
  return useServiceQuery('absenceStreaks', listAbsenceStreaks, scope, KEEP_PREVIOUS);
}

export function useUncountedSessions(scope) {
  return useServiceQuery('uncountedSessions', listUncountedSessions, scope, KEEP_PREVIOUS);
}

export function useRegisterGrid(scope) {
  return useServiceQuery('registerGrid', getRegisterGrid, scope);
}
