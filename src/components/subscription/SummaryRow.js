import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';

/** A title over a subtitle, with `children` beside them, or under them when they do not fit. */
export function SummaryRow({ title, subtitle, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <Text weight="semibold">{title}</Text>
        {subtitle ? (
          <Text variant="caption" colour="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: 4 },
  titles: { flexGrow: 1, flexBasis: '50%' },
});
