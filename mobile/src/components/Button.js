import { ActivityIndicator } from 'react-native';
import { useStyles, useTheme } from '../theme/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

const VARIANT_COLORS = {
  primary: { labelColor: 'onAccentFill', iconColor: 'onAccentFill' },
  secondary: { labelColor: 'textPrimary', iconColor: 'accent' },
  danger: { labelColor: 'negative', iconColor: 'negative' },
  text: { labelColor: 'accent', iconColor: 'accent' },
};

export function Button({ label, icon: Icon, variant = 'primary', isLoading = false, disabled, style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { labelColor, iconColor } = VARIANT_COLORS[variant];
  const hasSurface = variant !== 'text';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, hasSurface && styles.surface, variant === 'primary' && styles.primary, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[iconColor]} />}
      {!isLoading && Icon && <Icon size={20} color={colors[iconColor]} />}
      <AppText variant={hasSurface ? 'button' : 'subheading'} color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors, radii }) => ({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
  surface: {
    minHeight: 56,
    paddingHorizontal: 24,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  primary: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
    boxShadow: `0 6px 18px ${colors.glow}`,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
