import { useState } from 'react';
import { TextInput } from 'react-native';
import { createStyleHook, useTheme } from '../../hooks/theme';
import { HEIGHTS, RADII } from '../../theme/metrics';
import { TEXT_VARIANTS } from '../../theme/typography';
import { useMaxFontScale } from './LimitedFontScale';

/** A styled text input. Inside a Sheet, pass BottomSheetTextInput as `component`. */
export function Input({
  label,
  hasError,
  component: Component = TextInput,
  onBlur,
  style,
  ...props
}) {
  const styles = useInputStyles();
  const { colours } = useTheme();
  const maxFontScale = useMaxFontScale();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Component
      aria-label={label}
      aria-invalid={hasError}
      autoComplete="off"
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={colours.placeholder}
      // iOS leaves a multiline input under the keyboard unless it grows instead of scrolling.
      scrollEnabled={false}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.box,
        styles.text,
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

export const useInputStyles = createStyleHook(({ colours, accents }) => ({
  box: {
    minHeight: HEIGHTS.field,
    paddingHorizontal: 12,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  text: {
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colours.text,
  },
  multiline: { minHeight: 88, paddingVertical: 12, textAlignVertical: 'top' },
  focused: {
    borderColor: colours.link,
    outlineColor: colours.link,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: accents.red.edge, outlineColor: accents.red.edge },
}));
