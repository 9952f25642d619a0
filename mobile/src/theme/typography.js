export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

// `maxScale` limits the user's text size setting. As in the platforms' own type scales, large styles grow the least.
export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.extrabold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8, maxScale: 1.25 },
  title: { fontFamily: FONTS.extrabold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5, maxScale: 1.35 },
  figure: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5, maxScale: 1.4 },
  heading: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1, maxScale: 1.8 },
  subheading: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20, maxScale: 2 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22, maxScale: 2 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22, maxScale: 2 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 18, maxScale: 2 },
  compactLabel: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 18, maxScale: 1.15 },
  subtitle: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18, maxScale: 1.35 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18, maxScale: 2 },
  footnote: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16, maxScale: 2 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, maxScale: 2 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
    maxScale: 2,
  },
  axis: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14, maxScale: 1.25 },
};
