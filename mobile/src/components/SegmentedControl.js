import { View } from 'react-native';
import { useStyles } from '../theme/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/** `options` is `[{ value, label }]`. `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="compactLabel"
                color={isSelected ? 'onAccentFill' : 'textSecondary'}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  segment: { flex: 1, padding: 3 },
  pill: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.card },
  selectedPill: { backgroundColor: colors.accentFill },
  label: { textAlign: 'center' },
});
