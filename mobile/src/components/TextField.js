import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { useStyles, useTheme } from '../theme/ThemeProvider.js';
import { TEXT_VARIANTS } from '../theme/typography.js';
import { AppText } from './AppText.js';
import { useAnnouncement } from './useAnnouncement.js';

/** A labelled TextInput with its `error` message below. `ref` and all other props go to the TextInput. */
export function TextField({ label, isLabelHidden, icon: Icon, error, trailing, onBlur, ...inputProps }) {
  const { colors, scheme } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="subheading">{label}</AppText>}
      <View style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}>
        {Icon && (
          <View>
            <Icon size={20} color={isLabelHidden ? colors.textSecondary : colors.accent} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
          placeholderTextColor={colors.textSecondary}
          // Android paints this color behind the selected text as it is, so it must be translucent there.
          selectionColor={Platform.OS === 'android' ? colors.glow : colors.accent}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          style={styles.input}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <AppText variant="caption" color="negative" role="alert">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors, radii, typography }) => ({
  field: { gap: 8 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentSurface}` },
  invalidBox: { borderColor: colors.negative },
  // The box draws the focus indicator in place of the input's outline. iOS misplaces text that has a lineHeight.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    padding: 0,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
