import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { createStyleHook } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { hideToast, selectToast } from '../../store/toastSlice';
import { MAX_WIDTHS, RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 7000;
const FOOTER_CLEARANCE = 92;

/** Drawn by OverlayHost. An error shows at the top, where an open keyboard cannot hide it. */
export function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const toast = useSelector(selectToast);
  const message = toast && t(toast.key, toast.params);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(message);
    const durationMs = toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
    const timeoutId = setTimeout(() => dispatch(hideToast()), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, message, dispatch]);

  if (!toast) return null;
  const position = toast.isError
    ? { top: insets.top + 8 }
    : { bottom: insets.bottom + FOOTER_CLEARANCE };
  const colour = toast.isError ? 'onFill' : 'surface';
  return (
    <View style={[styles.container, position]}>
      <View
        role={toast.isError ? 'alert' : 'status'}
        style={[styles.toast, toast.isError && styles.error]}
      >
        <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} colour={colour} />
        <Text variant="link" colour={colour} style={styles.message}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colours, accents }) => ({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: MAX_WIDTHS.dialog,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.control,
    backgroundColor: colours.text,
    boxShadow: `0 4px 16px ${colours.backdrop}40`,
  },
  error: { backgroundColor: accents.red.fill },
  message: { flexShrink: 1 },
}));
