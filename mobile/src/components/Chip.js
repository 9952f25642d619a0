import { useStyles } from '../theme/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/** One option of a filter. Its parent has the role `radiogroup`. */
export function Chip({ label, isSelected, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable role="radio" aria-checked={isSelected} style={[styles.chip, isSelected && styles.selected]} {...props}>
      <AppText variant="label" color={isSelected ? 'onAccentFill' : 'textSecondary'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors, radii }) => ({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 13,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
});
