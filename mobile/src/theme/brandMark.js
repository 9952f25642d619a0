import { PALETTES } from './palettes.js';

/** The three-bar mark as rounded rectangles in a square of `BRAND_MARK_SIZE`. The app and its icons are drawn from it. */
export const BRAND_MARK_SIZE = 48;
export const BRAND_MARK_SHAPES = [
  { x: 2, y: 30, width: 11, height: 18, rx: 4, opacity: 0.45 },
  { x: 18.5, y: 23, width: 11, height: 25, rx: 4, opacity: 0.72 },
  { x: 35, y: 16, width: 11, height: 32, rx: 4, opacity: 1 },
  { x: 34.5, y: 0, width: 12, height: 12, rx: 6, opacity: 1 },
];

/** The colors of the app icon and the splash screen. They are the same in both themes. */
export const BRAND_COLORS = { mark: PALETTES.dark.accent, background: PALETTES.dark.accentSurface };
