import { router } from 'expo-router';
import { useState } from 'react';
import { useMembers } from '../../hooks/members';
import { useTranslation } from '../../hooks/translation';
import { MAX_WIDTHS } from '../../theme/metrics';
import { toggleItem } from '../../utils/collections';
import { formatFullName } from '../../utils/text';
import { MemberName } from '../members/MemberName';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { EmptyState, NoMatchState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { QueryState } from '../ui/QueryState';
import { RowList } from '../ui/RowList';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';

const openMemberForm = () => router.navigate('/members/new');

/** Picks members. Those of `lockedIds` are already in, and show `lockedLabel`. */
export function MemberPickerScreen({
  title,
  subtitle,
  footer,
  selectedIds,
  onSelectionChange,
  lockedIds,
  lockedLabel,
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const membersQuery = useMembers({ query });

  function renderMember(member) {
    const isLocked = lockedIds.includes(member.id);
    return (
      <ChoiceRow
        label={formatFullName(member)}
        leading={<Avatar member={member} />}
        title={<MemberName member={member} />}
        subtitle={isLocked && lockedLabel}
        isDisabled={isLocked}
        isChecked={isLocked || selectedIds.includes(member.id)}
        onPress={() => onSelectionChange(toggleItem(selectedIds, member.id))}
      />
    );
  }

  const newMemberButton = (
    <IconButton icon="person-add-outline" label={t('members.new')} onPress={openMemberForm} />
  );
  const header = (
    <Header isModal title={title} subtitle={subtitle} actions={newMemberButton}>
      <SearchField label={t('members.search')} value={query} onChange={setQuery} />
    </Header>
  );
  const emptyState = query ? (
    <NoMatchState onClear={() => setQuery('')} />
  ) : (
    <EmptyState
      icon="people"
      accent="blue"
      title={t('members.empty.title')}
      message={t('members.empty.message')}
    >
      <Button icon="add" label={t('members.empty.action')} onPress={openMemberForm} />
    </EmptyState>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false} maxWidth={MAX_WIDTHS.form}>
      <QueryState query={membersQuery} hasMargin>
        {(members) => (
          <RowList items={members} renderRow={renderMember} ListEmptyComponent={emptyState} />
        )}
      </QueryState>
    </Screen>
  );
}
