import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, useLayout } from '../../hooks/theme';
import { MAX_WIDTHS, SCREEN_MARGIN } from '../../theme/metrics';
import { LimitedFontScale } from './LimitedFontScale';
import { ScrollBody } from './ScrollBody';

/**
 * Owns the safe area, the keyboard and scrolling. `header` and `footer` stay fixed, the footer above
 * the keyboard. Turn `isScrollable` off when the content is a virtualised list.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  maxWidth = MAX_WIDTHS.content,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const column = [styles.column, { maxWidth }];
  const barContent = [column, styles.barContent, isCompact && styles.compactBarContent];
  const bodyInsets = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: footer ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise be a gap above it.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {header && (
        <View style={[styles.header, sideInsets, { paddingTop: insets.top }]}>
          <View style={barContent}>
            <LimitedFontScale>{header}</LimitedFontScale>
          </View>
        </View>
      )}
      <View style={[styles.body, sideInsets, bodyInsets]}>
        {isScrollable ? (
          <ScrollBody contentStyle={[column, styles.scrollContent]}>{children}</ScrollBody>
        ) : (
          <View style={[column, styles.body]}>{children}</View>
        )}
      </View>
      {footer && (
        <View style={[styles.footer, sideInsets, { paddingBottom: insets.bottom }]}>
          <View style={barContent}>
            <LimitedFontScale>{footer}</LimitedFontScale>
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  header: { backgroundColor: colours.surface, borderBottomWidth: 1, borderColor: colours.border },
  footer: { backgroundColor: colours.surface, borderTopWidth: 1, borderColor: colours.border },
  column: { width: '100%', alignSelf: 'center' },
  barContent: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12, gap: 10 },
  compactBarContent: { paddingVertical: 4, gap: 4 },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, padding: SCREEN_MARGIN, gap: 16 },
}));
