import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStyleHook, useTheme } from '../../hooks/theme';
import { useTransitionStyle } from '../../hooks/transition';
import { RADII } from '../../theme/metrics';

function Segment({ accent, percentage, isAnimated }) {
  const transition = useTransitionStyle('width');
  const style = { width: `${percentage}%`, backgroundColor: useTheme().accents[accent].edge };
  return isAnimated ? <Animated.View style={[transition, style]} /> : <View style={style} />;
}

/**
 * `segments` are `{ accent, value }`, drawn in order as shares of `total`. Turn `isAnimated` off in
 * a list, since an animated view is slow to mount.
 */
export function ProgressBar({ label, segments, total, isAnimated = true }) {
  const styles = useStyles();
  const sum = segments.reduce((subtotal, segment) => subtotal + segment.value, 0);
  const scale = Math.max(total, sum) || 1;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((100 * sum) / scale)}
      style={styles.track}
    >
      {segments.map(({ accent, value }) => (
        <Segment
          key={accent}
          accent={accent}
          percentage={(100 * value) / scale}
          isAnimated={isAnimated}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colours }) => ({
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: colours.border,
  },
}));
