import { Text as NativeText } from 'react-native';
import { useColour } from '../../hooks/theme';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../theme/typography';
import { useMaxFontScale } from './LimitedFontScale';

/** `colour` is a colour token or an accent's name; `weight` is regular, semibold or bold. */
export function Text({ variant = 'body', colour = 'text', weight, align, style, ...props }) {
  const textStyle = [
    TEXT_VARIANTS[variant],
    { color: useColour(colour), textAlign: align },
    weight && { fontFamily: FONT_FAMILIES[weight] },
    style,
  ];
  return <NativeText style={textStyle} maxFontSizeMultiplier={useMaxFontScale()} {...props} />;
}
