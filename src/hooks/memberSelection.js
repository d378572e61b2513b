import { useState } from 'react';
import { useMembers } from './members';

/**
 * Returns `[selectedIds, setSelectedIds]` for a member picker. A member created while the picker is
 * open joins the selection, since that is why the leader created them.
 */
export function useMemberSelection(initialIds = []) {
  const { data: members } = useMembers({ query: '' });
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const [knownMembers, setKnownMembers] = useState(members);

  if (members !== knownMembers) {
    setKnownMembers(members);
    if (knownMembers) {
      const knownIds = new Set(knownMembers.map((member) => member.id));
      const createdIds = members.map((member) => member.id).filter((id) => !knownIds.has(id));
      setSelectedIds([...selectedIds, ...createdIds]);
    }
  }
  return [selectedIds, setSelectedIds];
}
