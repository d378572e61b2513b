import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';
import { useTextColourStyle } from '../../hooks/theme';

/**
 * A decorative Ionicon. The control around it carries the label. It draws the glyph itself, since the
 * library's component checks at each mount for the font, which is loaded at launch.
 */
export function Icon({ name, size = 20, colour = 'text' }) {
  const colourStyle = useTextColourStyle(colour);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, colourStyle, { fontSize: size }]}
    >
      {String.fromCodePoint(Ionicons.glyphMap[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
