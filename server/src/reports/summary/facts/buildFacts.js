import { METRICS } from '@daymark/common/metrics';
import { formatMetric } from '@daymark/common/numberFormats';
import { PERIOD_WORDS } from '../wording.js';
import { buildPartialPriorFact, buildTradingDayFacts } from './calendarFacts.js';
import { buildExplanationFacts } from './explanationFacts.js';
import { buildHistoryFact, isOrdinaryChange } from './historyFact.js';
import { buildKpiFacts } from './kpiFacts.js';
import { buildOutlierFact } from './outlierFact.js';
import { buildMarginSplitFact, buildSalesSplitFact } from './splitFacts.js';

/** Returns the facts that say why metrics moved. A partial or empty period is itself the reason, so it has none. */
function buildCauseFacts(analysis, currency) {
  const { sales, orders } = analysis.kpis;
  const hasEmptyPeriod = ['value', 'priorValue'].some((field) => sales[field] === 0 && orders[field] === 0);
  // A prior period that lacks only closed weekdays is partial too, but its change can be explained.
  const lacksPriorSales =
    analysis.isPriorPartial && analysis.explanations.every(({ verdict }) => verdict === 'insufficientData');
  if (lacksPriorSales || hasEmptyPeriod) return [];
  return [
    buildOutlierFact(analysis, currency),
    ...analysis.explanations.flatMap((explanation) => buildExplanationFacts(analysis, explanation, currency)),
    buildSalesSplitFact(analysis, currency),
    buildMarginSplitFact(analysis, currency),
  ].filter(Boolean);
}

/**
 * Returns the facts of `analysis` in reading order, each with its `paragraphIndex`: first the primary metric and what
 * explains its change, then the context and the other metrics.
 */
export function buildFacts(analysis, currency) {
  const { primaryMetric } = analysis;
  const kpiFacts = buildKpiFacts(analysis, currency);
  const causeFacts = buildCauseFacts(analysis, currency);
  const historyFact = buildHistoryFact(analysis, currency);
  const tradingDayFacts = buildTradingDayFacts(analysis, currency);
  const listCauses = (metric) => causeFacts.filter((fact) => fact.metric === metric);

  const leadingFacts = [
    kpiFacts[primaryMetric],
    buildPartialPriorFact(analysis),
    isOrdinaryChange(analysis) && historyFact,
    ...tradingDayFacts.filter(({ isCause }) => isCause),
    ...listCauses(primaryMetric),
  ];
  const metricFacts = METRICS.flatMap((metric) => [
    kpiFacts[metric],
    ...listCauses(metric),
    ...(metric === 'sales' ? tradingDayFacts : []),
  ]);
  const currencySymbol = formatMetric('sales', 0, { currency }).slice(0, -1);
  return [...new Set([...leadingFacts, historyFact, ...metricFacts])].filter(Boolean).map((fact) => ({
    ...fact,
    paragraphIndex: leadingFacts.includes(fact) ? 0 : 1,
    currencySymbol,
    implications: [...fact.implications, PERIOD_WORDS[analysis.period].noun],
  }));
}
