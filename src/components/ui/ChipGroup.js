import { StyleSheet, View } from 'react-native';

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
