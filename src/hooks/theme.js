import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '../theme/metrics';
import { LIGHT_THEME } from '../theme/themes';
import { memoizeByKey } from '../utils/collections';

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet `buildStyles(theme)` for the current theme. */
export function createStyleHook(buildStyles) {
  const getStyles = memoizeByKey((theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}

const useTextColourStyles = createStyleHook(({ colours, accents }) => {
  const foregrounds = Object.entries(accents).map(([name, accent]) => [name, accent.foreground]);
  return Object.fromEntries(
    [...foregrounds, ...Object.entries(colours)].map(([name, color]) => [name, { color }]),
  );
});

/** Returns the style `{ color }` for a colour token, or for the foreground of an accent's name. */
export function useTextColourStyle(name) {
  return useTextColourStyles()[name];
}

/** Like useTextColourStyle, for a prop that takes the colour itself. */
export function useColour(name) {
  return useTextColourStyle(name).color;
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
