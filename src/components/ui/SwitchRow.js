import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStyleHook } from '../../hooks/theme';
import { useTransitionStyle } from '../../hooks/transition';
import { RADII } from '../../theme/metrics';
import { ListRow } from './ListRow';

/** A ListRow that is a switch. The whole row is the control, so the track is only drawn. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  const transition = useTransitionStyle('marginLeft');
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      control={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, transition, isOn && styles.activeThumb]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStyleHook(({ colours }) => ({
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colours.placeholder },
  activeTrack: { backgroundColor: colours.primary },
  thumb: {
    width: 24,
    height: 24,
    marginLeft: 0,
    borderRadius: RADII.pill,
    backgroundColor: colours.onFill,
  },
  activeThumb: { marginLeft: 20 },
}));
