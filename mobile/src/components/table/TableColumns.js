import { View } from 'react-native';
import { useStyles } from '../../theme/ThemeProvider.js';

/** The three columns of a table's header and rows. When space runs out, `value` and `change` wrap together. */
export function TableColumns({ label, value, change, style, ...viewProps }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.row, style]} {...viewProps}>
      <View style={styles.label}>{label}</View>
      <View style={styles.figures}>
        {value}
        <View style={styles.change}>{change}</View>
      </View>
    </View>
  );
}

const createStyles = ({ fontScale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center', columnGap: 6 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 84 * fontScale },
  figures: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginLeft: 'auto',
  },
  change: { minWidth: 36 + 56 * fontScale, paddingLeft: 5, alignItems: 'flex-end' },
});
