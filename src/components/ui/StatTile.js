import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/theme';
import { RADII } from '../../theme/metrics';
import { Text } from './Text';

/** A tinted figure over its label. Several go in Columns. */
export function StatTile({ value, label, accent }) {
  const { background, border } = useTheme().accents[accent];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      style={[styles.tile, { backgroundColor: background, borderColor: border }]}
    >
      <Text variant="heading" colour={accent}>
        {value}
      </Text>
      <Text variant="label" colour={accent} align="center" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: 48,
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  label: { fontSize: 11 },
});
