import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/theme';
import { RADII } from '../../theme/metrics';
import { STATUS_APPEARANCE } from '../../theme/statusAppearance';
import { Icon } from '../ui/Icon';

const TINTED_STATUSES = ['present', 'unmarked'];

/** The icon of `status`. Exceptions are solid, so that they stand out in a full grid. */
export function StatusMark({ status, size = 32 }) {
  const { accent, icon } = STATUS_APPEARANCE[status];
  const { tint, fill } = useTheme().accents[accent];
  const isTinted = TINTED_STATUSES.includes(status);
  const backgroundColor = isTinted ? tint : fill;
  return (
    <View style={[styles.mark, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.56)} colour={isTinted ? accent : 'onFill'} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.badge },
});
