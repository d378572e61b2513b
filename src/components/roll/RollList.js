import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLayout } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { hasClass } from '../../services/sessions/sessions';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { formatFullName, normalizeSearchText, splitSearchTerms } from '../../utils/text';
import { Button } from '../ui/Button';
import { EmptyState, NoMatchState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { VirtualList } from '../ui/RowList';
import { SearchField } from '../ui/SearchField';
import { RollItem } from './RollItem';
import { SessionNote } from './SessionNote';

const MIN_SEARCHABLE_MEMBER_COUNT = 16;
const MIN_TILE_WIDTH = 176;
const MIN_ROW_WIDTH = 280;
const ITEM_MARGIN = 4;

const NOTICE_BY_MODE = {
  future: { icon: 'time', accent: 'amber' },
  readOnly: { icon: 'checkmark-circle', accent: 'green' },
  correcting: { icon: 'create', accent: 'blue' },
  cancelled: { icon: 'close-circle', accent: 'slate' },
};

function filterMembers(members, query) {
  const terms = splitSearchTerms(query);
  return members.filter((member) =>
    terms.every((term) => normalizeSearchText(formatFullName(member)).includes(term)),
  );
}

/** A tablet gets a grid of tiles, a phone in landscape two columns of rows, and others one. */
function useRollLayout() {
  const { hasRail, isCompact } = useLayout();
  const { width, fontScale } = useWindowDimensions();
  const [listWidth, setListWidth] = useState(0);
  const isGrid = hasRail && !isCompact;
  const tileColumnCount = Math.max(2, Math.floor(listWidth / (MIN_TILE_WIDTH * fontScale)));
  const rowColumnCount = isCompact && width >= 2 * MIN_ROW_WIDTH * fontScale ? 2 : 1;
  return {
    isGrid,
    columnCount: isGrid ? tileColumnCount : rowColumnCount,
    onLayout: (event) => setListWidth(event.nativeEvent.layout.width),
  };
}

function EmptyRoster({ session, isEditable }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="people"
      accent="blue"
      title={t('roll.empty.title')}
      message={t('roll.empty.message')}
    >
      {isEditable && hasClass(session) && (
        <Button
          label={t('classes.enrol.title')}
          onPress={() => router.navigate(`/classes/${session.slotId}/enrol`)}
        />
      )}
    </EmptyState>
  );
}

export function RollList({
  roll: { session, members },
  mode,
  isEditable,
  onToggleMember,
  onOpenMember,
}) {
  const { t } = useTranslation();
  const { isGrid, columnCount, onLayout } = useRollLayout();
  const [query, setQuery] = useState('');
  const isSearchable = members.length >= MIN_SEARCHABLE_MEMBER_COUNT || query !== '';
  const notice = NOTICE_BY_MODE[mode];

  const header = (notice || isSearchable) && (
    <View style={styles.block}>
      {notice && <Notice {...notice} message={t(`roll.notices.${mode}`)} />}
      {isSearchable && <SearchField label={t('roll.search')} value={query} onChange={setQuery} />}
    </View>
  );
  const footer = (
    <View style={styles.block}>
      {isEditable && (
        <Button
          variant="link"
          icon="person-add-outline"
          label={t('roll.add.title')}
          onPress={() => router.navigate(`/roll/${session.key}/add`)}
        />
      )}
      <SessionNote session={session} isEditable={isEditable} />
    </View>
  );

  return (
    <View style={styles.list} onLayout={onLayout}>
      <VirtualList
        data={filterMembers(members, query)}
        numColumns={columnCount}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header || null}
        ListFooterComponent={footer}
        ListEmptyComponent={
          <View style={styles.block}>
            {query ? (
              <NoMatchState onClear={() => setQuery('')} />
            ) : (
              <EmptyRoster session={session} isEditable={isEditable} />
            )}
          </View>
        }
        renderItem={({ item }) => (
          <View style={styles.item}>
            <RollItem
              sessionKey={session.key}
              member={item}
              isTile={isGrid}
              isEditable={isEditable}
              onToggle={onToggleMember}
              onOpen={onOpenMember}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { padding: SCREEN_MARGIN - ITEM_MARGIN },
  item: { flexGrow: 1, padding: ITEM_MARGIN },
  block: { gap: 8, padding: ITEM_MARGIN, paddingBottom: 8 },
});
