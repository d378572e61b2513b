import { useState } from 'react';
import { useMembers } from './members';

export const NO_PICKER_FILTERS = { query: '', categoryId: null, groupId: null, slotId: null };

/**
 * Holds a member picker's filters and its selection, which never includes `lockedIds`. A member
 * created while the picker is open joins the selection and `createdIds`, and clears the filters.
 */
export function useMemberSelection({ lockedIds, initialIds = [] }) {
  const { data: members } = useMembers(NO_PICKER_FILTERS);
  const [pickedIds, setPickedIds] = useState(initialIds);
  const [createdIds, setCreatedIds] = useState([]);
  const [filters, setFilters] = useState(NO_PICKER_FILTERS);
  const [knownMembers, setKnownMembers] = useState(members);

  if (members !== knownMembers) {
    setKnownMembers(members);
    if (knownMembers) {
      const knownIds = new Set(knownMembers.map((member) => member.id));
      const newIds = members.map((member) => member.id).filter((id) => !knownIds.has(id));
      setPickedIds([...pickedIds, ...newIds]);
      setCreatedIds([...createdIds, ...newIds]);
      if (newIds.length > 0) setFilters(NO_PICKER_FILTERS);
    }
  }

  const lockedIdSet = new Set(lockedIds);
  const selectedIdSet = new Set(pickedIds.filter((id) => !lockedIdSet.has(id)));
  return {
    filters,
    setFilters,
    createdIds,
    selectedIds: [...selectedIdSet],
    isLocked: (memberId) => lockedIdSet.has(memberId),
    isSelected: (memberId) => selectedIdSet.has(memberId),
    selectMembers: (memberIds) => setPickedIds((ids) => [...ids, ...memberIds]),
    deselectMembers(memberIds) {
      const removedIds = new Set(memberIds);
      setPickedIds((ids) => ids.filter((id) => !removedIds.has(id)));
    },
  };
}
