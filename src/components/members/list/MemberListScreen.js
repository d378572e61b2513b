import { useCallback, useMemo, useState } from 'react';
import { useMembers } from '../../../hooks/members';
import { useHardwareBack, useIsScreenFocused } from '../../../hooks/navigation';
import { useTranslation } from '../../../hooks/translation';
import { toggleItem } from '../../../utils/collections';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { MemberFilters } from './MemberFilters';
import { MemberList } from './MemberList';
import { MemberListHeader } from './MemberListHeader';
import { MemberRow } from './MemberRow';
import { SelectionHeader } from './SelectionHeader';
import { SelectionToolbar } from './SelectionToolbar';

const NO_CHIP_FILTERS = {
  categoryId: null,
  groupId: null,
  slotId: null,
  hasValidExemption: false,
  hasNoContact: false,
  isArchived: false,
};

/** Returns the filters that `membersQuery.data` matches, or null if there are none. */
function useAppliedFilters(filters, membersQuery) {
  const [appliedFilters, setAppliedFilters] = useState(filters);
  // The previous matches stay on screen until the new ones are read.
  if (filters !== appliedFilters && !membersQuery.isPlaceholderData) setAppliedFilters(filters);
  return Object.values(appliedFilters).some(Boolean) ? appliedFilters : null;
}

/** `openMemberId` is the member shown beside the list on a tablet. */
export function MemberListScreen({ openMemberId, onOpenMember, onCloseMember }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [chipFilters, setChipFilters] = useState(NO_CHIP_FILTERS);
  const filters = useMemo(() => ({ ...chipFilters, query }), [chipFilters, query]);
  // Null outside selection mode. A selection outlasts a search, so several searches can build it.
  const [selectedIds, setSelectedIds] = useState(null);
  const membersQuery = useMembers(filters);
  const members = membersQuery.data ?? [];
  const activeFilters = useAppliedFilters(filters, membersQuery);
  const isSelecting = selectedIds !== null;

  const startSelection = useCallback(
    (memberIds) => {
      onCloseMember();
      setSelectedIds(memberIds);
    },
    [onCloseMember],
  );
  const toggleMember = useCallback((id) => setSelectedIds((ids) => toggleItem(ids, id)), []);
  const endSelection = () => setSelectedIds(null);
  useHardwareBack(endSelection, useIsScreenFocused() && isSelecting);

  function changeChipFilters(changes) {
    const newFilters = { ...chipFilters, ...changes };
    // Archived and unarchived members take different actions, so one selection never holds both.
    if (isSelecting && newFilters.isArchived !== chipFilters.isArchived) setSelectedIds([]);
    setChipFilters(newFilters);
  }

  function clearFilters() {
    setQuery('');
    changeChipFilters(NO_CHIP_FILTERS);
  }

  const searchField = <SearchField label={t('members.search')} value={query} onChange={setQuery} />;
  const titleBar = isSelecting ? (
    <SelectionHeader
      members={members}
      selectedIds={selectedIds}
      onChange={setSelectedIds}
      onClose={endSelection}
    >
      {searchField}
    </SelectionHeader>
  ) : (
    <MemberListHeader
      activeFilters={activeFilters}
      resultCount={members.length}
      onSelect={() => startSelection([])}
    >
      {searchField}
    </MemberListHeader>
  );
  const header = (
    <>
      {titleBar}
      <MemberFilters
        filters={chipFilters}
        isListLoaded={!membersQuery.isPending}
        onChange={changeChipFilters}
      />
    </>
  );
  const footer = isSelecting && (
    <SelectionToolbar
      memberIds={selectedIds}
      isArchived={chipFilters.isArchived}
      onDone={endSelection}
    />
  );

  const renderRow = (member) => (
    <MemberRow
      member={member}
      isSelecting={isSelecting}
      isSelected={isSelecting ? selectedIds.includes(member.id) : member.id === openMemberId}
      onPress={isSelecting ? toggleMember : onOpenMember}
      onStartSelection={startSelection}
    />
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <QueryState query={membersQuery} hasMargin>
        {() => (
          <MemberList
            members={members}
            activeFilters={activeFilters}
            renderRow={renderRow}
            onClearFilters={clearFilters}
            onShowArchived={() => changeChipFilters({ isArchived: true })}
          />
        )}
      </QueryState>
    </Screen>
  );
}
