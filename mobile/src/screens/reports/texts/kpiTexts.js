import { describeChange, formatMetric, formatMetricChange } from '@daymark/common/numberFormats';
import { hasPriorData } from '../../../components/charts/series.js';
import { describeAmount } from '../../../i18n/figureTexts.js';
import { translate } from '../../../i18n/index.js';

/** Returns the `valueText` and `change` of a KPI's tile, and the `comparison` sentence above its chart. */
export function describeKpi({ period, kpis }, metric, currency) {
  const kpi = kpis[metric];
  const valueText = formatMetric(metric, kpi.value, { currency });
  if (kpi.value === null || kpi.priorValue === null) return { metric, valueText, change: null, comparison: null };
  const difference = kpi.value - kpi.priorValue;
  const amount = describeAmount(metric, difference, currency);
  const values = {
    amount: formatMetricChange(metric, Math.abs(difference), { currency, isSigned: false }),
    prior: formatMetric(metric, kpi.priorValue, { currency }),
    period: translate(`reportContext.periodNoun.${period}`),
  };
  return {
    metric,
    valueText,
    // The headline, the summary and the drivers all give margin in points.
    change: metric === 'marginPct' ? { ...amount, text: amount.text.replace('point', 'pt') } : describeChange(kpi),
    comparison: hasPriorData(kpi) ? translate(`reports.chartComparison.${amount.direction}`, values) : null,
  };
}
