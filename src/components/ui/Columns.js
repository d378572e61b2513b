import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from './LimitedFontScale';

/**
 * Shares a row between its children, and wraps when they do not fit. With `minWidth`, which grows
 * with the text size, columns are equal; without it each starts from its content's width.
 */
export function Columns({ minWidth, gap = 12, children }) {
  const fontScale = useFontScale();
  const flexBasis = minWidth ? minWidth * fontScale : 'auto';
  return (
    <View style={[styles.row, { gap }]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.column, { flexBasis }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, maxWidth: '100%' },
});
