import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import { translate } from '../../i18n/index.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { AppText } from '../AppText.js';
import { Touchable } from '../Touchable.js';
import { TableColumns } from './TableColumns.js';

function SortButton({ column, title, sort, onSortChange }) {
  const { colors } = useTheme();
  const isActive = sort.column === column;
  const isFigure = column !== 'label';
  const [Icon, direction] = sort.isDescending ? [ChevronDown, 'descending'] : [ChevronUp, 'ascending'];
  return (
    <Touchable
      aria-label={translate(`figures.table.${isActive ? direction : 'sortBy'}`, { column: title })}
      style={[styles.button, isFigure ? styles.figureButton : styles.labelButton]}
      onPress={() => onSortChange({ column, isDescending: isActive ? !sort.isDescending : isFigure })}
    >
      <AppText variant="overline" color={isActive ? 'accent' : 'textSecondary'} style={styles.title}>
        {title}
      </AppText>
      {isActive && <Icon size={14} strokeWidth={2.5} color={colors.accent} />}
    </Touchable>
  );
}

/** The column titles, each a button that sorts by its column. `sort` is `{ column, isDescending }`. */
export function TableHeader({ labelTitle, layout: { metric, hasChanges, arrangement }, ...sortProps }) {
  const label = <SortButton column="label" title={labelTitle} {...sortProps} />;
  const value = <SortButton column="value" title={translate(`metrics.shortName.${metric}`)} {...sortProps} />;
  const change = hasChanges && <SortButton column="change" title={translate('figures.table.change')} {...sortProps} />;
  if (arrangement === 'threeColumns') {
    return <TableColumns arrangement={arrangement} label={label} value={value} change={change} />;
  }
  return (
    <View style={styles.buttonRow}>
      {label}
      {value}
      {change}
    </View>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 10 },
  button: { alignItems: 'center', gap: 2, maxWidth: '100%' },
  labelButton: { flexDirection: 'row', flexGrow: 1 },
  figureButton: { flexDirection: 'row-reverse' },
  title: { flexShrink: 1 },
});
