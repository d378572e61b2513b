import { StyleSheet, View } from 'react-native';
import { VirtualList } from './RowList';

/** A virtualised column of cards. `renderCard(item)` returns one card. */
export function CardList({ items, renderCard, ...listProps }) {
  return (
    <VirtualList
      data={items}
      renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: 10 } });
