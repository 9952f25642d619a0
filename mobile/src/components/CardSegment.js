import { View } from 'react-native';
import { useStyles } from '../theme/ThemeProvider.js';
import { Divider } from './Divider.js';

/** One row of a virtualized list. Consecutive segments, from `isFirst` to `isLast`, look like one Card. */
export function CardSegment({ isFirst = false, isLast = false, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  segment: {
    paddingHorizontal: 16,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { paddingTop: 2, borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
