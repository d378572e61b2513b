import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useMembers } from '../../hooks/members';
import { NO_PICKER_FILTERS } from '../../hooks/memberSelection';
import { useTranslation } from '../../hooks/translation';
import { formatFullName, parseSearchedName } from '../../utils/text';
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
import { Section } from '../ui/Section';
import { PickerFilters } from './PickerFilters';

function pinMembers(members, pinnedIds) {
  const pinnedIdSet = new Set(pinnedIds);
  const isPinned = (member) => pinnedIdSet.has(member.id);
  return [...members.filter(isPinned), ...members.filter((member) => !isPinned(member))];
}

function ListHeading({ members, selection }) {
  const { t } = useTranslation();
  const memberIds = members.map((member) => member.id).filter((id) => !selection.isLocked(id));
  const action = memberIds.every(selection.isSelected)
    ? { label: t('classes.picker.selectNone'), onPress: () => selection.deselectMembers(memberIds) }
    : {
        label: t('members.selection.selectAll'),
        onPress: () => selection.selectMembers(memberIds),
      };
  return (
    <Section
      title={t('common.memberCount', { count: members.length })}
      action={memberIds.length > 0 && action}
    />
  );
}

function MemberChoice({ member, selection, lockedLabel }) {
  const isLocked = selection.isLocked(member.id);
  const isSelected = selection.isSelected(member.id);
  const changeSelection = isSelected ? selection.deselectMembers : selection.selectMembers;
  return (
    <ChoiceRow
      label={formatFullName(member)}
      leading={<Avatar member={member} />}
      title={<MemberName member={member} />}
      subtitle={isLocked ? lockedLabel : member.categoryName}
      isDisabled={isLocked}
      isChecked={isLocked || isSelected}
      isHighlighted={isSelected}
      onPress={() => changeSelection([member.id])}
    />
  );
}

function NoMembersState({ onCreate, onImport }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="people"
      accent="blue"
      title={t('classes.picker.empty.title')}
      message={t('classes.picker.empty.message')}
    >
      <Button icon="add" label={t('members.empty.action')} onPress={onCreate} />
      {onImport && (
        <Button variant="secondary" label={t('classes.picker.import')} onPress={onImport} />
      )}
    </EmptyState>
  );
}

/**
 * Edits `selection`, from useMemberSelection; its locked members show `lockedLabel`. `pinnedIds` are
 * listed first, `children` go above the list, and `onImport` adds a link to the import.
 */
export function MemberPickerScreen({
  selection,
  lockedLabel,
  pinnedIds = [],
  footer,
  onImport,
  children,
  ...headerProps
}) {
  const { t } = useTranslation();
  const { filters, setFilters, createdIds } = selection;
  const membersQuery = useMembers(filters);
  const isFiltered = Object.values(filters).some(Boolean);
  const openMemberForm = () =>
    router.navigate({ pathname: '/members/new', params: parseSearchedName(filters.query) });

  const actions = (
    <>
      {onImport && (
        <IconButton icon="download-outline" label={t('classes.picker.import')} onPress={onImport} />
      )}
      <IconButton icon="person-add-outline" label={t('members.new')} onPress={openMemberForm} />
    </>
  );
  const header = (
    <Header isModal actions={actions} {...headerProps}>
      <SearchField
        label={t('members.search')}
        value={filters.query}
        onChange={(query) => setFilters({ ...filters, query })}
      />
    </Header>
  );
  const emptyState = isFiltered ? (
    <NoMatchState onClear={() => setFilters(NO_PICKER_FILTERS)}>
      <Button icon="add" label={t('members.empty.action')} onPress={openMemberForm} />
    </NoMatchState>
  ) : (
    <NoMembersState onCreate={openMemberForm} onImport={onImport} />
  );

  // A search hides `children`, so that its results stay above the keyboard.
  const renderListHeader = (members) => (
    <View style={styles.listHeader}>
      {members.length > 0 && filters.query === '' && children}
      <PickerFilters filters={filters} onChange={setFilters} />
      {members.length > 0 && <ListHeading members={members} selection={selection} />}
    </View>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <QueryState query={membersQuery} hasMargin>
        {(members) => (
          <RowList
            items={pinMembers(pinMembers(members, pinnedIds), createdIds)}
            ListHeaderComponent={renderListHeader(members)}
            ListEmptyComponent={emptyState}
            renderRow={(member) => (
              <MemberChoice member={member} selection={selection} lockedLabel={lockedLabel} />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: 10, paddingBottom: 10 } });
