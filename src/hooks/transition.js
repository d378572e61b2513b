import { useReducedMotion } from 'react-native-reanimated';
import { TRANSITION_MS } from '../theme/metrics';

/** Returns the style that animates `transitionProperty` on an Animated.View, unless motion is reduced. */
export function useTransitionStyle(transitionProperty) {
  return useReducedMotion() ? null : { transitionProperty, transitionDuration: TRANSITION_MS };
}
