import { formatMetric } from '@daymark/common/numberFormats';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { DeltaBadge } from '../../../components/DeltaBadge.js';
import { TableRow } from '../../../components/table/TableRow.js';
import { useTableLayout } from '../../../components/table/useTableLayout.js';
import { describeFigure } from '../../../i18n/figureTexts.js';
import { estimateFigureWidth } from '../../../theme/figureWidth.js';
import { useStyles, useTheme } from '../../../theme/ThemeProvider.js';
import { buildTotalRow, buildWidgetRows } from './widgetContent.js';

const TILE_INSETS = 26;
const MIN_VALUE_WIDTH = 88;

/** A `kpi` widget with a dimension: a tile per value, and the total. */
export function FigureTiles({ widget, period, currency }) {
  const { fontScale } = useTheme();
  const styles = useStyles(createStyles);
  const rows = buildWidgetRows(widget, period);
  const totalRow = buildTotalRow(widget);
  const totalLayout = useTableLayout([totalRow], widget.metric, currency);
  const valueTexts = rows.map(({ value }) => formatMetric(widget.metric, value, { currency }));
  // With one width for every value, the badges of equally wide tiles wrap alike.
  const valueWidth = Math.max(MIN_VALUE_WIDTH * fontScale, estimateFigureWidth(valueTexts, 'heading', fontScale));
  return (
    <View style={styles.body}>
      <View style={styles.tiles}>
        {rows.map((row, index) => (
          <View
            key={row.key}
            accessible
            role="group"
            aria-label={describeFigure(row.label, valueTexts[index], row)}
            style={[styles.tile, { minWidth: valueWidth + TILE_INSETS }]}
          >
            <AppText variant="caption" style={styles.label}>
              {row.label}
            </AppText>
            <View style={styles.figures}>
              <AppText variant="heading" isNumeric style={{ minWidth: valueWidth }}>
                {valueTexts[index]}
              </AppText>
              <DeltaBadge comparison={row} />
            </View>
          </View>
        ))}
      </View>
      <TableRow isTotal row={totalRow} layout={totalLayout} />
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  body: { gap: 2, marginBottom: -12 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    padding: 12,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  label: { flexGrow: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
});
