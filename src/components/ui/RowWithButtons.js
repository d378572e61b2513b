import { StyleSheet, View } from 'react-native';

/** Puts `buttons` beside a pressable row, since a control cannot be nested in another. */
export function RowWithButtons({ buttons, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.row}>{children}</View>
      <View style={styles.buttons}>{buttons}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  buttons: { flexDirection: 'row', gap: 6, paddingRight: 14, paddingVertical: 10 },
});
