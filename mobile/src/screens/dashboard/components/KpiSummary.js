import { getGranularity } from '@daymark/common/granularity';
import { describeChange, formatMetric } from '@daymark/common/numberFormats';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Badge } from '../../../components/Badge.js';
import { Card } from '../../../components/Card.js';
import { hasPriorData } from '../../../components/charts/series.js';
import { TrendChart } from '../../../components/charts/TrendChart.js';
import { useLayoutWidth } from '../../../components/charts/useLayoutWidth.js';
import { DeltaBadge } from '../../../components/DeltaBadge.js';
import { Note } from '../../../components/Note.js';
import { describeAmount } from '../../../i18n/figureTexts.js';
import { translate } from '../../../i18n/index.js';
import { estimateFigureWidth } from '../../../theme/figureWidth.js';
import { useTheme } from '../../../theme/ThemeProvider.js';

// The value gets the first of these text variants in which it fits on one line.
const VALUE_VARIANTS = ['display', 'title', 'figure', 'heading'];

// "0 points" would contradict the rise or fall in percent beside it.
function formatPointChange(kpi) {
  const { text, direction } = describeAmount('marginPct', kpi.value - kpi.priorValue);
  const isLostInRounding = direction === 'flat' && describeChange(kpi).direction !== 'flat';
  return isLostInRounding ? translate('dashboard.smallPointChange') : text;
}

/** The full value of `metric` in the reply `data`, with its prior value and chart. */
export function KpiSummary({ data, metric, currency, style }) {
  const { fontScale } = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  const kpi = (data.monthlyKpis ?? data.kpis)[metric];
  const formatValue = (value) => formatMetric(metric, value, { currency, style: 'full' });
  const valueText = formatValue(kpi.value);
  const fitsWidth = (variant) => estimateFigureWidth([valueText], variant, fontScale) <= (width || Infinity);
  const hasPointChange = metric === 'marginPct' && kpi.value !== null && kpi.priorValue !== null;
  return (
    <Card style={style}>
      <View style={styles.headline} onLayout={handleLayout}>
        <AppText variant={VALUE_VARIANTS.find(fitsWidth) ?? 'label'} isNumeric style={styles.value}>
          {valueText}
        </AppText>
        <DeltaBadge comparison={kpi} />
        {hasPointChange && <Badge label={formatPointChange(kpi)} />}
      </View>
      <AppText variant="caption">
        {translate(hasPriorData(kpi) ? 'dashboard.priorValue' : 'dashboard.noPriorValue', {
          value: formatValue(kpi.priorValue),
          period: translate(`periods.${data.period}`),
        })}
      </AppText>
      <TrendChart
        metric={metric}
        currency={currency}
        series={kpi.series}
        priorSeries={kpi.priorSeries}
        granularity={getGranularity(data.period)}
        height={180}
        style={styles.section}
      />
      {data.isPriorPartial && <Note text={translate('figures.priorPartial')} style={styles.section} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginBottom: 4 },
  value: { maxWidth: '100%', paddingRight: 4 },
  section: { marginTop: 12 },
});
