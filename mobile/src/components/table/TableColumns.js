import { View } from 'react-native';
import { useStyles } from '../../theme/ThemeProvider.js';

export const getChangeColumnWidth = (fontScale) => 36 + 56 * fontScale;

/**
 * The cells of a table's header or of a row. The `arrangement` `twoColumns` puts `change` below `value`, and
 * `oneColumn` puts both below `label`.
 */
export function TableColumns({ arrangement, label, value, change, style, ...viewProps }) {
  const styles = useStyles(createStyles);
  const hasOneColumn = arrangement === 'oneColumn';
  return (
    <View style={[hasOneColumn ? styles.column : styles.row, style]} {...viewProps}>
      <View style={!hasOneColumn && styles.label}>{label}</View>
      <View style={styles[arrangement]}>
        {value}
        {change && <View style={arrangement === 'threeColumns' && styles.change}>{change}</View>}
      </View>
    </View>
  );
}

const createStyles = ({ fontScale }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  column: { gap: 2 },
  label: { flex: 1 },
  threeColumns: { flexDirection: 'row', alignItems: 'center' },
  twoColumns: { alignItems: 'flex-end', gap: 3 },
  oneColumn: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 3 },
  change: { minWidth: getChangeColumnWidth(fontScale), paddingLeft: 5, alignItems: 'flex-end' },
});
