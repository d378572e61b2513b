import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '../../hooks/theme';
import { useTransitionStyle } from '../../hooks/transition';
import { STATUS_APPEARANCE } from '../../theme/statusAppearance';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function StatusButton({ status, size, label, onPress }) {
  const { colours, accents } = useTheme();
  const transition = useTransitionStyle('backgroundColor');
  const { accent, icon } = STATUS_APPEARANCE[status];
  const isMarked = status !== 'unmarked';
  const appearance = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    borderWidth: isMarked ? 0 : 1,
    borderColor: colours.placeholder,
    backgroundColor: isMarked ? accents[accent].fill : colours.surface,
  };
  return (
    <Touchable label={label} onPress={onPress} style={styles.centred}>
      <Animated.View style={[styles.centred, styles.square, appearance, transition]}>
        <Icon name={icon} size={size / 2} colour={isMarked ? 'onFill' : 'placeholder'} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  square: { borderStyle: 'dashed' },
});
