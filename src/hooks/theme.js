import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '../theme/metrics';
import { DARK_THEME, LIGHT_THEME } from '../theme/themes';

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Resolves a colour token, or an accent's name to that accent's foreground. */
export function useColour(name) {
  const { colours, accents } = useTheme();
  return colours[name] ?? accents[name].foreground;
}

/** Returns a hook that gives the style sheet `buildStyles(theme)` for the current theme. */
export function createStyleHook(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    // Large text leaves as little room as a small phone does.
    isNarrow: width / fontScale < BREAKPOINTS.narrowWidth,
    hasRail: width >= BREAKPOINTS.railWidth,
    isSplit: width >= BREAKPOINTS.splitWidth,
    isCompact: height < BREAKPOINTS.compactHeight,
  };
}
