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
              <AppText variant="label" color={isSelected ? 'onAccentFill' : 'textSecondary'} style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii, isLargeText }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  // Large labels take the width that they need, and wrap to a second row as whole segments.
  segment: { flexGrow: 1, flexBasis: isLargeText ? 'auto' : 0, padding: 3 },
  pill: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 4, borderRadius: radii.card },
  selectedPill: { backgroundColor: colors.accentFill },
  label: { textAlign: 'center' },
});
