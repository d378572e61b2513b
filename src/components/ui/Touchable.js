import { Pressable, StyleSheet } from 'react-native';
import { useExclusiveAction } from '../../hooks/exclusiveAction';
import { HEIGHTS } from '../../theme/metrics';

/**
 * The base of every control: a role, a 44-point target and a pressed state. While the promise of an
 * async `onPress` is pending, further presses are ignored. `label` defaults to the text inside.
 */
export function Touchable({ label, role = 'button', onPress, isDisabled, style, ...props }) {
  const [handlePress] = useExclusiveAction(() => onPress());
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: HEIGHTS.touchTarget, minHeight: HEIGHTS.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
