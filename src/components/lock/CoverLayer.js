import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../hooks/theme';

/** Draws `cover`, if any, over `children`, which stay mounted but cannot be seen, read or pressed. */
export function CoverLayer({ cover, children }) {
  const styles = useStyles();
  const isCovered = Boolean(cover);
  return (
    <View style={styles.layer}>
      <View
        style={[styles.layer, isCovered && styles.covered]}
        aria-hidden={isCovered}
        collapsable={false}
      >
        {children}
      </View>
      {isCovered && <View style={[StyleSheet.absoluteFill, styles.cover]}>{cover}</View>}
    </View>
  );
}

const useStyles = createStyleHook(({ colours }) => ({
  layer: { flex: 1 },
  covered: { pointerEvents: 'none' },
  cover: { backgroundColor: colours.surface },
}));
