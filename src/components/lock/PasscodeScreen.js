import { useEffect } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/announcement';
import { useHardwareBack } from '../../hooks/navigation';
import { createStyleHook, useLayout } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { IconSquare } from '../ui/IconSquare';
import { Text } from '../ui/Text';
import { Keypad } from './Keypad';

const TALL_WINDOW_HEIGHT = 720;

function PasscodeDots({ digitCount, dotCount }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('lock.keypad.digitCount', { count: digitCount })}
      style={styles.dots}
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
      ))}
    </View>
  );
}

/** Keeps the keyboard closed, also when a covered screen focuses a field. */
function useDismissedKeyboard() {
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);
}

/** A title, one dot for each digit of `value` and a keypad. `children` are the screen's actions. */
export function PasscodeScreen({
  title,
  hint,
  errorMessage,
  value,
  minLength,
  onCancel,
  children,
  ...keypadProps
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  useHardwareBack(onCancel, Boolean(onCancel));
  useDismissedKeyboard();
  useAnnouncement(title);
  useAnnouncement(errorMessage);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={[styles.panes, isCompact && styles.sideBySide]}>
          <View style={styles.pane}>
            <View style={styles.heading}>
              <IconSquare icon="checkmark-done" size={isTall ? 64 : 44} />
              <Text variant="title" role="heading" align="center">
                {title}
              </Text>
              <PasscodeDots
                digitCount={value.length}
                dotCount={Math.max(minLength, value.length)}
              />
              <Text
                variant="caption"
                colour={errorMessage ? 'red' : 'secondary'}
                align="center"
                style={styles.message}
              >
                {errorMessage ?? hint}
              </Text>
            </View>
            {isCompact && children}
          </View>
          <View style={[styles.pane, isTall && styles.tallPane]}>
            <Keypad value={value} isLarge={isTall} {...keypadProps} />
            {!isCompact && children}
          </View>
        </View>
        {onCancel && (
          <View style={styles.closeButton}>
            <IconButton icon="close" label={t('common.actions.cancel')} onPress={onCancel} />
          </View>
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(({ colours }) => ({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
  panes: { alignItems: 'center', justifyContent: 'center', rowGap: 8, columnGap: 32 },
  sideBySide: { flexDirection: 'row' },
  pane: { flexShrink: 1, width: 280, gap: 12 },
  tallPane: { gap: 28 },
  heading: { alignItems: 'center', gap: 12 },
  // Two lines are reserved, so that a message does not move the keys.
  message: { minHeight: 36 },
  dots: { flexDirection: 'row', gap: 12 },
  dot: {
    width: 14,
    height: 14,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colours.placeholder,
  },
  filledDot: { borderColor: colours.link, backgroundColor: colours.link },
  closeButton: { position: 'absolute', top: 12, left: SCREEN_MARGIN },
}));
