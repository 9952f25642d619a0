import { METRICS } from '@daymark/common/metrics';
import { formatMetric } from '@daymark/common/numberFormats';
import { PERIOD_WORDS } from '../wording.js';
import { buildPartialPriorFact, buildTradingDayFacts } from './calendarFacts.js';
import { buildExplanationFacts } from './explanationFacts.js';
import { buildHistoryFact } from './historyFact.js';
import { buildKpiFacts } from './kpiFacts.js';
import { buildOutlierFact } from './outlierFact.js';
import { buildMarginSplitFact, buildSalesSplitFact } from './splitFacts.js';

/** Returns the facts that say why metrics moved. A partial or empty period is itself the reason, so it has none. */
function buildCauseFacts(analysis, currency) {
  const { sales, orders } = analysis.kpis;
  const hasEmptyPeriod = ['value', 'priorValue'].some((field) => sales[field] === 0 && orders[field] === 0);
  if (analysis.isPriorPartial || hasEmptyPeriod) return [];
  return [
    buildOutlierFact(analysis, currency),
    ...analysis.explanations.flatMap((explanation) => buildExplanationFacts(analysis, explanation, currency)),
    buildSalesSplitFact(analysis, currency),
    buildMarginSplitFact(analysis, currency),
  ].filter(Boolean);
}

/**
 * Returns the facts of `analysis` in reading order, each with its `paragraphIndex`: first the primary metric and its
 * causes, then whether its move is unusual, and the other metrics.
 */
export function buildFacts(analysis, currency) {
  const { primaryMetric } = analysis;
  const kpiFacts = buildKpiFacts(analysis, currency);
  const causeFacts = buildCauseFacts(analysis, currency);
  const listCauses = (metric) => causeFacts.filter((fact) => fact.metric === metric);
  const otherMetrics = METRICS.filter((metric) => metric !== primaryMetric);
  // Trading days explain a total but not a ratio, so they follow sales unless orders is the primary metric.
  const tradingDayMetric = primaryMetric === 'orders' ? 'orders' : 'sales';
  const listMetricFacts = (metric) => [
    kpiFacts[metric],
    metric === primaryMetric && buildPartialPriorFact(analysis),
    ...(metric === tradingDayMetric ? buildTradingDayFacts(analysis, currency) : []),
    ...listCauses(metric),
  ];
  const paragraphs = [
    listMetricFacts(primaryMetric),
    [buildHistoryFact(analysis, currency), ...otherMetrics.flatMap(listMetricFacts)],
  ];
  const currencySymbol = formatMetric('sales', 0, { currency }).slice(0, -1);
  const completeFact = (fact, paragraphIndex) => {
    const implications = [...fact.implications, PERIOD_WORDS[analysis.period].noun];
    return { ...fact, paragraphIndex, currencySymbol, implications };
  };
  return paragraphs.flatMap((facts, index) => facts.filter(Boolean).map((fact) => completeFact(fact, index)));
}
