import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

const MAX_FONT_SCALE = 1.4;
const MaxFontScaleContext = createContext(undefined);

/** Wraps what does not scroll: its text grows less, which leaves room for the content. */
export function LimitedFontScale({ children }) {
  return <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** Returns the `maxFontSizeMultiplier` inside a LimitedFontScale, and undefined elsewhere. */
export function useMaxFontScale() {
  return useContext(MaxFontScaleContext);
}

/** Returns the factor by which text grows at the caller's position in the tree. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, useMaxFontScale() ?? Infinity);
}
