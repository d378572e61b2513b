import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/announcement';
import { useHardwareBack } from '../../hooks/navigation';
import { createStyleHook, useLayout } from '../../hooks/theme';
import { BACKDROP_OPACITY, MAX_WIDTHS, SCREEN_MARGIN } from '../../theme/metrics';
import { Button } from './Button';
import { ButtonStack } from './ButtonStack';
import { IconSquare } from './IconSquare';
import { LimitedFontScale } from './LimitedFontScale';
import { Text } from './Text';

/** Drawn by OverlayHost. Screens open one with useDialog or useConfirmation. */
export function Dialog({ title, message, icon, accent, actions, onAnswer }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const dismissDialog = () => onAnswer(null);
  useHardwareBack(dismissDialog);
  useAnnouncement(title);

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[StyleSheet.absoluteFill, styles.backdrop]} />
      <SafeAreaView style={styles.container}>
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={dismissDialog}
          style={[styles.dialog, isCompact && styles.wideDialog]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {icon && <IconSquare icon={icon} accent={accent} size={44} />}
            <Text variant="title" role="heading" numberOfLines={5}>
              {title}
            </Text>
            {message ? <Text colour="secondary">{message}</Text> : null}
          </ScrollView>
          <LimitedFontScale>
            <ButtonStack style={styles.actions}>
              {actions.map(({ label, value, variant = 'secondary' }) => (
                <Button
                  key={label}
                  label={label}
                  variant={variant}
                  onPress={() => onAnswer(value)}
                />
              ))}
            </ButtonStack>
          </LimitedFontScale>
        </View>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createStyleHook(({ colours }) => ({
  backdrop: { backgroundColor: colours.backdrop, opacity: BACKDROP_OPACITY },
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SCREEN_MARGIN },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTHS.dialog,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  wideDialog: { maxWidth: MAX_WIDTHS.form },
  content: { padding: 20, paddingBottom: 6, gap: 10 },
  actions: { padding: 20, paddingTop: 12 },
}));
