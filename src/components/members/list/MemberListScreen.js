import { useCallback, useState } from 'react';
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

const NO_FILTERS = {
  query: '',
  categoryId: null,
  groupId: null,
  slotId: null,
  hasValidExemption: false,
  hasNoContact: false,
  isArchived: false,
};

/** `openMemberId` is the member shown beside the list on a tablet. */
export function MemberListScreen({ openMemberId, onOpenMember, onCloseMember }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(NO_FILTERS);
  // Null outside selection mode. A selection outlasts a search, so several searches can build it.
  const [selectedIds, setSelectedIds] = useState(null);
  const membersQuery = useMembers(filters);
  const members = membersQuery.data ?? [];
  const isFiltered = Object.values(filters).some(Boolean);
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

  function changeFilters(changes) {
    const newFilters = { ...filters, ...changes };
    // Archived and unarchived members take different actions, so one selection never holds both.
    if (isSelecting && newFilters.isArchived !== filters.isArchived) setSelectedIds([]);
    setFilters(newFilters);
  }

  const searchField = (
    <SearchField
      label={t('members.search')}
      value={filters.query}
      onChange={(query) => changeFilters({ query })}
    />
  );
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
      activeFilters={isFiltered ? filters : null}
      resultCount={members.length}
      onSelect={() => startSelection([])}
    >
      {searchField}
    </MemberListHeader>
  );
  const header = (
    <>
      {titleBar}
      <MemberFilters filters={filters} onChange={changeFilters} />
    </>
  );
  const footer = isSelecting && (
    <SelectionToolbar
      memberIds={selectedIds}
      isArchived={filters.isArchived}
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
            activeFilters={isFiltered ? filters : null}

            renderRow={renderRow}
            onClearFilters={() => changeFilters(NO_FILTERS)}
            onShowArchived={() => changeFilters({ isArchived: true })}
          />
        )}
      </QueryState>
    </Screen>
  );
}
