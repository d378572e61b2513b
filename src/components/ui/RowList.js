import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { RowGroupItem } from './RowGroup';

// Anchoring would scroll the first rows out of view when a search or a filter changes the items.
const NO_SCROLL_ANCHOR = { disabled: true };

// How many points of rows stay mounted beyond each edge of the list.
const DRAW_DISTANCE = 250;

// By default the first rows are mounted and measured two at a time.
const FIRST_BATCH = { initialDrawBatchSize: 12 };

const getItemId = (item) => item.id;

/** A FlashList with the screen margin, for a Screen whose `isScrollable` is off. */
export function VirtualList(props) {
  return (
    <FlashList
      keyExtractor={getItemId}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_BATCH}
      contentContainerStyle={props.data.length > 0 ? styles.content : styles.emptyContent}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      {...props}
    />
  );
}

/** A virtualised RowGroup. `renderRow(item)` returns one row. */
export function RowList({ items, renderRow, ...listProps }) {
  return (
    <VirtualList
      data={items}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </RowGroupItem>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN },
  // Centres the empty state, as on a screen that is not a list.
  emptyContent: { flexGrow: 1, padding: SCREEN_MARGIN },
});
