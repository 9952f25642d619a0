import { METRICS } from '@daymark/common/metrics';
import { formatMetric } from '@daymark/common/numberFormats';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { TrendChart } from '../../../components/charts/TrendChart.js';
import { KpiTile } from '../../../components/KpiTile.js';
import { useKpiGridLayout } from '../../../components/useKpiGridLayout.js';
import { translate } from '../../../i18n/index.js';
import { formatMoveWithAmount } from '../texts/moveTexts.js';

/** The four KPI tiles, and the daily chart of the selected one. */
export function KpiExplorer({ kpis, primaryMetric, currency }) {
  const [chosenMetric, setChosenMetric] = useState(null);
  const valueTexts = METRICS.map((metric) => formatMetric(metric, kpis[metric].value, { currency }));
  const { gridProps, cellStyle, isNarrow } = useKpiGridLayout(valueTexts);
  const selectedMetric = chosenMetric ?? primaryMetric;
  const kpi = kpis[selectedMetric];
  const title = translate('reports.chartTitle', { metric: translate(`metrics.name.${selectedMetric}`) });
  return (
    <>
      <View role="radiogroup" aria-label={translate('reports.chartMetric')} {...gridProps}>
        {METRICS.map((metric, index) => (
          <View key={metric} style={cellStyle}>
            <KpiTile
              role="radio"
              aria-checked={metric === selectedMetric}
              variant={metric === selectedMetric ? 'highlighted' : 'default'}
              metric={metric}
              kpi={kpis[metric]}
              valueText={valueTexts[index]}
              isNarrow={isNarrow}
              onPress={() => setChosenMetric(metric)}
            />
          </View>
        ))}
      </View>
      <Card title={title} subtitle={formatMoveWithAmount(selectedMetric, kpi, currency)}>
        <TrendChart
          label={title}
          metric={selectedMetric}
          currency={currency}
          series={kpi.series}
          priorSeries={kpi.priorSeries}
        />
      </Card>
    </>
  );
}
