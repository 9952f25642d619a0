import { formatMetric } from '@daymark/common/numberFormats';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { useStyles, useTheme } from '../../../theme/ThemeProvider.js';
import { getBarExtents } from './barExtents.js';
import { buildWidgetRows } from './widgetContent.js';

// With a longer label, every label moves above its bar.
const MAX_INLINE_LABEL_LENGTH = 11;

function Bar({ row: { kind, value, startPct, widthPct, isTruncated }, height }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const valueColor = value < 0 ? colors.negative : colors.accentFill;
  return (
    <View
      style={{
        height,
        marginLeft: `${startPct}%`,
        width: `${widthPct}%`,
        minWidth: value ? 2 : 0,
        borderRadius: Math.min(6, height / 2),
        backgroundColor: kind === 'value' ? valueColor : colors.chartPrior,
      }}
    >
      {isTruncated && <View style={styles.breakMark} />}
    </View>
  );
}

const renderValue = (row) => (
  <AppText variant="label" isNumeric>
    {row.valueText}
  </AppText>
);

/** Three columns, so that labels and values take the width of their longest text and the bars share one scale. */
function InlineBars({ rows }) {
  const styles = useStyles(createStyles);
  const renderColumn = (style, renderCell) => (
    <View style={style}>
      {rows.map((row) => (
        <View key={row.key} style={styles.cell}>
          {renderCell(row)}
        </View>
      ))}
    </View>
  );
  return (
    <View style={styles.columns}>
      {renderColumn(styles.labelColumn, (row) => (
        <AppText numberOfLines={1}>{row.label}</AppText>
      ))}
      {renderColumn(styles.barColumn, (row) => (
        <Bar row={row} height={22} />
      ))}
      {renderColumn(styles.valueColumn, renderValue)}
    </View>
  );
}

function StackedBars({ rows }) {
  const styles = useStyles(createStyles);
  return rows.map((row) => (
    <View key={row.key}>
      <View style={styles.stackedTexts}>
        <AppText style={styles.stackedLabel}>{row.label}</AppText>
        {renderValue(row)}
      </View>
      <Bar row={row} height={10} />
    </View>
  ));
}

/** A `bar` widget with a dimension: a horizontal bar per value. */
export function BarList({ widget, period, currency, title }) {
  const { isLargeText } = useTheme();
  const styles = useStyles(createStyles);
  const extents = getBarExtents(widget.data.rows);
  const rows = buildWidgetRows(widget, period).map((row, index) => ({
    ...row,
    ...extents[index],
    valueText: formatMetric(widget.metric, row.value, { currency }),
  }));
  const isStacked = isLargeText || rows.some((row) => row.label.length > MAX_INLINE_LABEL_LENGTH);
  const summary = [title, ...rows.map((row) => `${row.label}: ${row.valueText}`)].join('. ');
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {isStacked ? <StackedBars rows={rows} /> : <InlineBars rows={rows} />}
    </View>
  );
}

const createStyles = ({ colors, fontScale, isLargeText }) => ({
  breakMark: {
    position: 'absolute',
    top: -1,
    bottom: -1,
    right: '11%',
    width: 8,
    borderLeftWidth: 3,
    borderRightWidth: 3,
    borderColor: colors.surface,
    transform: [{ rotate: '12deg' }],
  },
  chart: { gap: 12 },
  columns: { flexDirection: 'row', gap: 12, marginVertical: -4 },
  cell: { height: 32 * fontScale, justifyContent: 'center' },
  labelColumn: { maxWidth: '50%' },
  barColumn: { flex: 1 },
  valueColumn: { alignItems: 'flex-end' },
  stackedTexts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12, marginBottom: 4 },
  // With large text, a long label takes the whole width and its value moves below it.
  stackedLabel: isLargeText ? { flexGrow: 1, flexShrink: 1 } : { flex: 1 },
});
