import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A solid accent square that holds an `icon`, or else a `letter`. */
export function IconSquare({ icon, letter, accent = 'blue', size = 36 }) {
  const backgroundColor = useTheme().accents[accent].fill;
  const shape = { width: size, height: size, borderRadius: size * 0.28, backgroundColor };
  return (
    <View style={[styles.square, shape]} aria-hidden>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.54)} colour="onFill" />
      ) : (
        <Text weight="bold" colour="onFill" allowFontScaling={false}>
          {letter}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
