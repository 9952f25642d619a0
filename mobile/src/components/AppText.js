import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../theme/ThemeProvider.js';
import { TEXT_VARIANTS } from '../theme/typography.js';

const SECONDARY_VARIANTS = ['subtitle', 'caption', 'footnote', 'overline', 'axis'];

/** `variant` is a key of TEXT_VARIANTS and `color` a palette token. `isNumeric` selects tabular figures. */
export function AppText({ variant = 'body', color, isNumeric = false, headingLevel, style, ...textProps }) {
  const { colors, typography } = useTheme();
  const colorToken = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary');
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[styles.text, typography[variant], { color: colors[colorToken] }, isNumeric && styles.numeric, style]}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Lets a browser break a long word in a flex row, as Yoga does.
  text: { minWidth: 0 },
  numeric: { fontVariant: ['tabular-nums'] },
});
