import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES } from './colors.js';

const ThemeContext = createContext(null);

export function ThemeProvider({ paletteName = 'member', children }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(
    () => ({ colors: PALETTES[paletteName][colorScheme], colorScheme }),
    [paletteName, colorScheme],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns `{ colors, colorScheme }`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Turns `(colors) => styles` into a hook that builds the style sheet once per palette. */
export function createThemedStyles(buildStyles) {
  const stylesByPalette = new Map();
  return function useStyles() {
    const { colors } = useTheme();
    if (!stylesByPalette.has(colors)) {
      stylesByPalette.set(colors, StyleSheet.create(buildStyles(colors)));
    }
    return stylesByPalette.get(colors);
  };
}
