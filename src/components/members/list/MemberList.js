import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useMemberQuota } from '../../../hooks/members';
import { useTranslation } from '../../../hooks/translation';
import { MemberQuotaCard } from '../../subscription/MemberQuotaCard';
import { Button } from '../../ui/Button';
import { EmptyState, NoMatchState } from '../../ui/EmptyState';
import { RowList } from '../../ui/RowList';
import { Text } from '../../ui/Text';

function NoMembersState({ onShowArchived }) {
  const { t } = useTranslation();
  const hasArchivedMembers = useMemberQuota().data?.memberCount > 0;
  return (
    <EmptyState
      icon="people"
      accent="blue"
      title={t(hasArchivedMembers ? 'members.empty.allArchived' : 'members.empty.title')}
      message={t('members.empty.message')}
    >
      <Button
        icon="add"
        label={t('members.empty.action')}
        onPress={() => router.navigate('/members/new')}
      />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('members.menu.import')}
        onPress={() => router.navigate('/import')}
      />
      {hasArchivedMembers && (
        <Button variant="link" label={t('members.empty.showArchived')} onPress={onShowArchived} />
      )}
    </EmptyState>
  );
}

/** `activeFilters` is null when nothing filters the list. */
export function MemberList({ members, activeFilters, renderRow, onClearFilters, onShowArchived }) {
  const { t } = useTranslation();
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [activeFilters]);

  const header = activeFilters && members.length > 0 && (
    <Text
      variant="caption"
      weight="semibold"
      colour="secondary"
      aria-live="polite"
      style={styles.resultCount}
    >
      {t('members.resultCount', { count: members.length })}
    </Text>
  );
  const emptyState = activeFilters ? (
    <NoMatchState onClear={onClearFilters} />
  ) : (
    <NoMembersState onShowArchived={onShowArchived} />
  );

  return (
    <RowList
      ref={listRef}
      items={members}
      renderRow={renderRow}
      ListHeaderComponent={header || null}
      ListEmptyComponent={emptyState}
      ListFooterComponent={members.length > 0 ? <MemberQuotaCard /> : null}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  resultCount: { marginBottom: 8 },
  footer: { paddingTop: 12 },
});
