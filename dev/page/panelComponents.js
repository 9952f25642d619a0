import { AppText } from '@daymark/mobile/src/components/AppText.js';
import { Touchable } from '@daymark/mobile/src/components/Touchable.js';
import { useStyles } from '@daymark/mobile/src/theme/ThemeProvider.js';
import { View } from 'react-native';

export function PanelSection({ title, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.section}>
      <AppText variant="overline" headingLevel={2}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function PanelButton({ label, description, isPrimary = false, ...touchableProps }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable style={[styles.button, isPrimary && styles.primaryButton]} {...touchableProps}>
      <AppText variant="label" color={isPrimary ? 'onAccentFill' : 'accent'}>
        {label}
      </AppText>
      {description ? (
        <AppText variant="footnote" color={isPrimary ? 'onAccentFill' : 'textSecondary'}>
          {description}
        </AppText>
      ) : null}
    </Touchable>
  );
}

export function PanelSwitch({ label, value, onValueChange }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable role="switch" aria-checked={value} style={styles.switchRow} onPress={() => onValueChange(!value)}>
      <AppText variant="label" color="textBody">
        {label}
      </AppText>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radii }) => ({
  section: {
    gap: 8,
    padding: 16,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: {
    justifyContent: 'center',
    gap: 2,
    minHeight: 38,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceInset,
  },
  primaryButton: { backgroundColor: colors.accentFill },
  switchRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12, minHeight: 28 },
  track: { width: 36, padding: 2, borderRadius: radii.pill, backgroundColor: colors.chartPrior },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  thumb: { width: 16, height: 16, borderRadius: radii.pill, backgroundColor: colors.switchThumb },
});
