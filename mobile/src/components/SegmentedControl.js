import { View } from 'react-native';
import { useStyles } from '../theme/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/**
 * `options` is `[{ value, label }]`. `label` names the group for screen readers. The segments are equally wide, unless
 * `isProportional` gives a longer label more width.
 */
export function SegmentedControl({ label, options, value, onChange, isProportional = false, style }) {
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
            style={[styles.segment, isProportional && styles.proportionalSegment]}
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
  segment: { flexGrow: 1, flexShrink: 1, flexBasis: 0, padding: 3 },
  proportionalSegment: { flexBasis: 'auto' },
  pill: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.card },
  selectedPill: { backgroundColor: colors.accentFill },
  label: { textAlign: 'center' },
});
