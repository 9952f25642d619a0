import { RADII } from './layout.js';
import { PALETTES } from './palettes.js';
import { FONTS, TEXT_VARIANTS } from './typography.js';

const LARGE_TEXT_SCALE = 1.25;

function scaleTextVariant({ maxScale, ...textStyle }, textScale) {
  const scale = Math.min(textScale, maxScale);
  return { ...textStyle, fontSize: textStyle.fontSize * scale, lineHeight: textStyle.lineHeight * scale };
}

/** `textScale` is applied to the text styles here; the platform applies `systemFontScale` when it draws them. */
export function createTheme({ scheme, textScale, systemFontScale, isMotionReduced }) {
  const colors = PALETTES[scheme];
  const fontScale = Math.min(textScale * systemFontScale, TEXT_VARIANTS.body.maxScale);
  return {
    scheme,
    colors,
    tones: {
      accent: { foreground: colors.accent, background: colors.accentSurface },
      positive: { foreground: colors.positive, background: colors.positiveSurface },
      negative: { foreground: colors.negative, background: colors.negativeSurface },
      warning: { foreground: colors.warning, background: colors.warningSurface },
      neutral: { foreground: colors.textSecondary, background: colors.neutralSurface },
      ai: { foreground: colors.ai, background: colors.aiSurface },
    },
    fonts: FONTS,
    typography: Object.fromEntries(
      Object.entries(TEXT_VARIANTS).map(([name, variant]) => [name, scaleTextVariant(variant, textScale)]),
    ),
    radii: RADII,
    fontScale,
    isLargeText: fontScale >= LARGE_TEXT_SCALE,
    isMotionReduced,
  };
}
