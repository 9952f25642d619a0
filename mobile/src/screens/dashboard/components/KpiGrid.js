import { METRICS } from '@daymark/common/metrics';
import { describeChange, formatMetric } from '@daymark/common/numberFormats';
import { StyleSheet, View } from 'react-native';
import { Sparkline } from '../../../components/charts/Sparkline.js';
import { KpiTile } from '../../../components/KpiTile.js';
import { Shimmer } from '../../../components/Shimmer.js';
import { useKpiGridLayout } from '../../../components/useKpiGridLayout.js';
import { translate } from '../../../i18n/index.js';

const TILE_HEIGHT = 114;
const MISSING_KPI = { value: null, priorValue: null, deltaPct: null, series: [] };

/** The four KPI cards of the reply `data`, or their shimmers without it. */
export function KpiGrid({ data, currency, onSelect }) {
  const tiles = METRICS.map((metric) => {
    const kpi = data?.hasData ? data.kpis[metric] : MISSING_KPI;
    const valueText = formatMetric(metric, kpi.value, { currency });
    return { metric, valueText, change: describeChange(kpi), series: kpi.series };
  });
  const { gridProps, cellStyle, isNarrow } = useKpiGridLayout(tiles);
  return (
    <View {...gridProps}>
      {tiles.map(({ series, ...tile }) => (
        <View key={tile.metric} style={cellStyle}>
          {data ? (
            <KpiTile
              {...tile}
              isNarrow={isNarrow}
              accessibilityHint={translate('dashboard.cardHint')}
              onPress={() => onSelect(tile.metric)}
            >
              <Sparkline series={series} style={styles.sparkline} />
            </KpiTile>
          ) : (
            <Shimmer height={TILE_HEIGHT} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sparkline: { marginTop: 'auto' },
});
