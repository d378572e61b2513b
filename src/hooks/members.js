import { keepPreviousData } from '@tanstack/react-query';
import { exportMemberData } from '../services/memberDataExport';
import { getMemberQuota } from '../services/memberLimit';
import { getMemberProfile, listMemberHistory } from '../services/memberProfile';
import { listMembers } from '../services/members';
import { saveMarks } from '../services/rolls';
import { useToday } from './clock';
import { usePrintMutation } from './printing';
import { useServiceMutation, useServiceQuery } from './services';

export function useMembers(filters) {
  // `today` is in the query key so that exemptions are read again after midnight.
  const input = { ...filters, today: useToday() };
  return useServiceQuery('members', listMembers, input, { placeholderData: keepPreviousData });
}

export function useMemberQuota() {
  return useServiceQuery('memberQuota', getMemberQuota);
}

export function useMemberProfile(memberId) {
  return useServiceQuery('memberProfile', getMemberProfile, { memberId });
}

export function useMemberHistory({ memberId, limit }) {
  return useServiceQuery('memberHistory', listMemberHistory, { memberId, limit });
}

export function useExportMemberData() {
  return usePrintMutation(exportMemberData);
}

/** Returns a function that changes one record of a member's history. */
export function useCorrectMark() {
  const runSaveMarks = useServiceMutation(saveMarks);
  return ({ sessionKey, ...mark }) => runSaveMarks({ sessionKey, marks: [mark] });
}
