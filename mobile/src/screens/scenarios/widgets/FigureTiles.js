import { formatMetric } from '@daymark/common/numberFormats';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { DeltaBadge } from '../../../components/DeltaBadge.js';
import { describeFigure } from '../../../i18n/figureTexts.js';
import { useStyles } from '../../../theme/ThemeProvider.js';
import { TotalRow } from './TotalRow.js';
import { buildWidgetRows } from './widgetContent.js';

/** A `kpi` widget with a dimension: a tile per value, and the total. */
export function FigureTiles({ widget, period, currency }) {
  const styles = useStyles(createStyles);
  function renderTile(row) {
    const valueText = formatMetric(widget.metric, row.value, { currency });
    return (
      <View
        key={row.key}
        accessible
        role="group"
        aria-label={describeFigure(row.label, valueText, row)}
        style={styles.tile}
      >
        <AppText variant="caption" style={styles.label}>
          {row.label}
        </AppText>
        <AppText variant="heading" isNumeric>
          {valueText}
        </AppText>
        <DeltaBadge comparison={row} style={styles.badge} />
      </View>
    );
  }
  return (
    <View style={styles.body}>
      <View style={styles.tiles}>{buildWidgetRows(widget, period).map(renderTile)}</View>
      <TotalRow widget={widget} currency={currency} />
    </View>
  );
}

const createStyles = ({ colors, radii, fontScale }) => ({
  body: { gap: 2, marginBottom: -12 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: 112 * fontScale,
    gap: 2,
    padding: 12,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  label: { flexGrow: 1 },
  badge: { alignSelf: 'flex-start', marginTop: 4 },
});
