import { Text as NativeText, StyleSheet } from 'react-native';
import { useTextColourStyle } from '../../hooks/theme';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../theme/typography';
import { useMaxFontScale } from './LimitedFontScale';

/** `colour` is a colour token or an accent's name; `weight` is regular, semibold or bold. */
export function Text({ variant = 'body', colour = 'text', weight, align, style, ...props }) {
  const colourStyle = useTextColourStyle(colour);
  const maxFontScale = useMaxFontScale();
  return (
    <NativeText
      style={[styles[variant], colourStyle, styles[weight], styles[align], style]}
      maxFontSizeMultiplier={maxFontScale}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  regular: { fontFamily: FONT_FAMILIES.regular },
  semibold: { fontFamily: FONT_FAMILIES.semibold },
  bold: { fontFamily: FONT_FAMILIES.bold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
