import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/theme';
import { Columns } from './Columns';

const GAP = 8;

/** Buttons one under the other, or side by side on a phone in landscape. */
export function ButtonStack({ style, children }) {
  const { isCompact } = useLayout();
  return (
    <View style={[styles.stack, style]}>
      {isCompact ? <Columns gap={GAP}>{children}</Columns> : children}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: GAP } });
