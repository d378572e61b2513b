import { useState } from 'react';
import { useMembers } from './members';

export const NO_PICKER_FILTERS = { query: '', categoryId: null, groupId: null, slotId: null };

/**
 * Holds a member picker's selection, which never includes `lockedIds`. A member created while the
 * picker is open joins the selection, since that is why the leader created them.
 */
export function useMemberSelection({ lockedIds, initialIds = [] }) {
  const { data: members } = useMembers(NO_PICKER_FILTERS);
  const [pickedIds, setPickedIds] = useState(initialIds);
  const [knownMembers, setKnownMembers] = useState(members);

  if (members !== knownMembers) {
    setKnownMembers(members);
    if (knownMembers) {
      const knownIds = new Set(knownMembers.map((member) => member.id));
      const createdIds = members.map((member) => member.id).filter((id) => !knownIds.has(id));
      setPickedIds([...pickedIds, ...createdIds]);
    }
  }

  const lockedIdSet = new Set(lockedIds);
  const selectedIdSet = new Set(pickedIds.filter((id) => !lockedIdSet.has(id)));
  return {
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
