import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { exportMemberData } from '../services/export/memberDataExport';
import { getMemberQuota } from '../services/subscription/memberLimit';
import { getMemberProfile, listMemberHistory } from '../services/members/memberProfile';
import { listMemberIds, listMembers } from '../services/members/members';
import { saveMarks } from '../services/sessions/rolls';
import { useToday } from './clock';
import { usePrintMutation } from './printing';
import { useServiceMutation, useServiceQuery } from './services';

/** Returns a function from ids to `members`. It skips an id that `members` does not have yet. */
function createMemberLookup(members = []) {
  const membersById = new Map(members.map((member) => [member.id, member]));
  return (memberIds) => memberIds.map((id) => membersById.get(id)).filter(Boolean);
}

/** Reads every member's row once, then only the matching ids at each change of `filters`. */
export function useMembers(filters) {
  // `today` is in the query keys so that exemptions are read again after midnight.
  const today = useToday();
  const rowsQuery = useServiceQuery('members', listMembers, { isArchived: null, today });
  const options = {
    placeholderData: keepPreviousData,
    select: useMemo(() => createMemberLookup(rowsQuery.data), [rowsQuery.data]),
    // Structural sharing would copy each row whose index changed.
    structuralSharing: false,
  };
  const matchesQuery = useServiceQuery('memberIds', listMemberIds, { ...filters, today }, options);
  return rowsQuery.data ? matchesQuery : rowsQuery;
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
