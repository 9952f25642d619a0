import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { createTheme } from './createTheme.js';
import { useReducedMotion } from './useReducedMotion.js';

const ThemeContext = createContext(null);
// theme -> createStyles -> style sheet, so that all instances of a component share one style sheet.
const styleSheetCaches = new WeakMap();

/** `scheme` is `light` or `dark`. `textScale` multiplies the operating system's text size setting. */
export function ThemeProvider({ scheme, textScale = 1, children }) {
  const { fontScale: systemFontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => createTheme({ scheme, textScale, systemFontScale, isMotionReduced }),
    [scheme, textScale, systemFontScale, isMotionReduced],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);

function getStyleSheet(theme, createStyles) {
  if (!styleSheetCaches.has(theme)) styleSheetCaches.set(theme, new WeakMap());
  const cache = styleSheetCaches.get(theme);
  if (!cache.has(createStyles)) cache.set(createStyles, StyleSheet.create(createStyles(theme)));
  return cache.get(createStyles);
}

/** Returns the style sheet that the module-level function `createStyles(theme)` defines for the current theme. */
export const useStyles = (createStyles) => getStyleSheet(useTheme(), createStyles);
