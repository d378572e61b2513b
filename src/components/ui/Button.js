import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useExclusiveAction } from '../../hooks/exclusiveAction';
import { createStyleHook, useColour } from '../../hooks/theme';
import { HEIGHTS, RADII } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLOURS = { primary: 'onFill', destructive: 'onFill', secondary: 'text', link: 'link' };

/** `variant` is primary, secondary, destructive or link. An async `onPress` shows a spinner. */
export function Button({ label, icon, variant = 'primary', onPress, style, ...props }) {
  const styles = useStyles();
  const [handlePress, isBusy] = useExclusiveAction(onPress);
  const colour = LABEL_COLOURS[variant];
  const spinnerColour = useColour(colour);
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={handlePress}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} colour={colour} />}
        <Text
          variant={variant === 'link' ? 'link' : 'body'}
          weight="semibold"
          colour={colour}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={spinnerColour} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colours, accents }) => ({
  button: {
    minHeight: HEIGHTS.button,
    borderRadius: RADII.control,
    paddingHorizontal: 12,
    paddingVertical: 4,
    justifyContent: 'center',
  },
  primary: { backgroundColor: colours.primary },
  destructive: { backgroundColor: accents.red.fill },
  secondary: { backgroundColor: colours.surface, borderWidth: 1, borderColor: colours.border },
  link: { minHeight: HEIGHTS.touchTarget, paddingHorizontal: 0 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
}));
