import { METRICS } from '@daymark/common/metrics';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { TrendChart } from '../../../components/charts/TrendChart.js';
import { KpiTile } from '../../../components/KpiTile.js';
import { useKpiGridLayout } from '../../../components/useKpiGridLayout.js';
import { translate } from '../../../i18n/index.js';
import { describeKpi } from '../texts/kpiTexts.js';

/** The four KPI tiles, and the daily chart of the selected one. */
export function KpiExplorer({ report, currency }) {
  const [chosenMetric, setChosenMetric] = useState(null);
  const tiles = METRICS.map((metric) => describeKpi(report, metric, currency));
  const { gridProps, cellStyle, isNarrow } = useKpiGridLayout(tiles);
  const selectedMetric = chosenMetric ?? report.primaryMetric;
  const kpi = report.kpis[selectedMetric];
  const title = translate('reports.chartTitle', { metric: translate(`metrics.name.${selectedMetric}`) });
  return (
    <>
      <View role="radiogroup" aria-label={translate('reports.chartMetric')} {...gridProps}>
        {tiles.map(({ metric, valueText, change }) => (
          <View key={metric} style={cellStyle}>
            <KpiTile
              role="radio"
              aria-checked={metric === selectedMetric}
              variant={metric === selectedMetric ? 'highlighted' : 'default'}
              metric={metric}
              valueText={valueText}
              change={change}
              isNarrow={isNarrow}
              onPress={() => setChosenMetric(metric)}
            />
          </View>
        ))}
      </View>
      <Card title={title} subtitle={tiles[METRICS.indexOf(selectedMetric)].comparison}>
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
