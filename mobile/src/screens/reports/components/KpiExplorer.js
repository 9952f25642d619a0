import { METRICS } from '@daymark/common/metrics';
import { formatMetric } from '@daymark/common/numberFormats';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { TrendChart } from '../../../components/charts/TrendChart.js';
import { DeltaBadge } from '../../../components/DeltaBadge.js';
import { translate } from '../../../i18n/index.js';
import { useStyles } from '../../../theme/ThemeProvider.js';
import { describeAmount, formatMove } from '../texts/figureTexts.js';

function KpiTile({ metric, kpi, currency, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      variant={isSelected ? 'highlighted' : 'default'}
      style={styles.tile}
      onPress={onPress}
    >
      <View style={styles.tileHeader}>
        <AppText variant="caption" color={isSelected ? 'accent' : 'textSecondary'}>
          {translate(`metrics.shortName.${metric}`)}
        </AppText>
        <DeltaBadge comparison={kpi} />
      </View>
      <AppText variant="figure" isNumeric>
        {formatMetric(metric, kpi.value, { currency })}
      </AppText>
    </Card>
  );
}

function formatTotalMove(metric, kpi, currency) {
  if (kpi.value === null || kpi.priorValue === null) return null;
  const move = formatMove(metric, kpi, currency);
  const { text, direction } = describeAmount(metric, kpi.value - kpi.priorValue, currency);
  return direction === 'flat' ? move : translate('drivers.row.moveWithChange', { move, change: text });
}

/** The four KPI tiles, and the daily chart of the selected one. */
export function KpiExplorer({ kpis, primaryMetric, currency }) {
  const styles = useStyles(createStyles);
  const [chosenMetric, setChosenMetric] = useState(null);
  const selectedMetric = chosenMetric ?? primaryMetric;
  const kpi = kpis[selectedMetric];
  const title = translate('reports.chartTitle', { metric: translate(`metrics.name.${selectedMetric}`) });
  return (
    <>
      <View role="radiogroup" aria-label={translate('reports.chartMetric')} style={styles.tiles}>
        {METRICS.map((metric) => (
          <KpiTile
            key={metric}
            metric={metric}
            kpi={kpis[metric]}
            currency={currency}
            isSelected={metric === selectedMetric}
            onPress={() => setChosenMetric(metric)}
          />
        ))}
      </View>
      <Card title={title} subtitle={formatTotalMove(selectedMetric, kpi, currency)}>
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

const createStyles = ({ radii }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    gap: 2,
    padding: 12,
    paddingBottom: 10,
    borderRadius: radii.control,
  },
  tileHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    minHeight: 22,
  },
});
