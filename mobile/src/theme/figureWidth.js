import { TEXT_VARIANTS } from './typography.js';

const CHARACTER_WIDTH_EM = 0.6;

/** Returns the approximate width of the longest of `texts`, formatted numbers, so a layout can be chosen in one pass. */
export function estimateFigureWidth(texts, variant, fontScale) {
  const { fontSize, maxScale } = TEXT_VARIANTS[variant];
  const characterCount = Math.max(...texts.map((text) => text.length));
  return characterCount * CHARACTER_WIDTH_EM * fontSize * Math.min(fontScale, maxScale);
}
