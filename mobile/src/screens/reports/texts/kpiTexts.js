import { describeChange, formatMetric } from '@daymark/common/numberFormats';
import { translate } from '../../../i18n/index.js';
import { appendChange, describeAmount, formatValuePair } from './moveTexts.js';

/** Returns the `valueText` and `change` of a KPI's tile, and the `comparison` sentence above its chart. */
export function describeKpi({ period, kpis }, metric, currency) {
  const kpi = kpis[metric];
  const valueText = formatMetric(metric, kpi.value, { currency });
  if (kpi.value === null || kpi.priorValue === null) return { metric, valueText, change: null, comparison: null };
  const amount = describeAmount(metric, kpi.value - kpi.priorValue, currency);
  const values = { ...formatValuePair(metric, kpi, currency), period: translate(`reportContext.periodNoun.${period}`) };
  return {
    metric,
    valueText,
    // The headline, the summary and the drivers all give margin in points.
    change: metric === 'marginPct' ? { ...amount, text: amount.text.replace('point', 'pt') } : describeChange(kpi),
    comparison: appendChange(translate('reports.chartComparison', values), amount),
  };
}
