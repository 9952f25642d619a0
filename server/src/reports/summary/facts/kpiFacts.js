import { capitalizeText } from '@daymark/common/letterCase';
import { HIGH_IMPORTANCE_PCT } from '@daymark/common/importance';
import { isNewValue, METRICS } from '@daymark/common/metrics';
import { isSteady } from '../../analysis/comparisons.js';
import {
  createFormatters,
  formatChangeSize,
  getDirectionWords,
  getLinkingVerb,
  METRIC_NAMES,
  PERIOD_WORDS,
} from '../wording.js';
import { createFact, PRIORITIES } from './createFact.js';

const MAX_SLIGHT_CHANGE_PCT = 5;

export const hasPriorData = ({ isPriorPartial, kpis }) =>
  !isPriorPartial || kpis.sales.priorSeries.some(({ value }) => value !== null);

export const hasNoActivity = ({ kpis }) =>
  [kpis.sales, kpis.orders].every(({ value, priorValue }) => value === 0 && priorValue === 0);

const isLargeChange = (deltaPct) => Math.abs(deltaPct) >= HIGH_IMPORTANCE_PCT;

/** Returns the adverbs of degree that are true of `deltaPct`. */
export function listDegreeWords(deltaPct) {
  if (deltaPct === null) return [];
  if (isLargeChange(deltaPct)) return ['sharply'];
  return Math.abs(deltaPct) < MAX_SLIGHT_CHANGE_PCT ? ['slightly'] : [];
}

function describeKpi(analysis, metric, currency) {
  const kpi = analysis.kpis[metric];
  const periodWords = PERIOD_WORDS[analysis.period];
  const { formatValue, formatPair } = createFormatters(metric, currency);
  const subject = capitalizeText(METRIC_NAMES[metric]);
  const isPrimary = metric === analysis.primaryMetric;

  if (kpi.priorValue === null || !hasPriorData(analysis)) {
    return {
      text: `${subject} ${metric === 'orders' ? 'came to' : getLinkingVerb(metric)} ${formatValue(kpi.value)}.`,
    };
  }
  if (hasNoActivity(analysis)) return { text: 'No sales were recorded in either period.' };
  const size = formatChangeSize(metric, kpi);
  if (size === null && !isNewValue(kpi)) {
    return {
      text: `${subject} held at ${formatValue(kpi.value)}${isPrimary ? `, level with ${periodWords.prior}` : ''}.`,
    };
  }
  const [valueText, priorText] = formatPair(kpi.value, kpi.priorValue);
  const { verb, slightVerb, adverb } = getDirectionWords(kpi.value - kpi.priorValue);
  const implications = listDegreeWords(kpi.deltaPct);
  if (isPrimary || size === null) {
    const move = [subject, verb, size].filter(Boolean).join(' ');
    return { text: `${move} to ${valueText}, from ${priorText} ${periodWords.inPrior}.`, implications };
  }
  const shortValueText = formatValue(kpi.value);
  const texts = {
    sales: `Sales came to ${valueText}, ${adverb} ${size} from ${priorText}.`,
    marginPct: `Margin ${implications.includes('slightly') ? slightVerb : verb} ${size} to ${shortValueText}.`,
    orders: `The number of orders was ${adverb} ${size}, at ${shortValueText}.`,
    aov: `The average order was worth ${shortValueText}, ${adverb} ${size}.`,
  };
  return { text: texts[metric], implications };
}

function getKpiPriority({ primaryMetric, kpis }, metric) {
  if (metric === primaryMetric) return PRIORITIES.required;
  if (metric === 'sales') return PRIORITIES.essential;
  if (metric !== 'marginPct' || isSteady(kpis.marginPct)) return PRIORITIES.low;
  return isLargeChange(kpis.marginPct.deltaPct) ? PRIORITIES.essential : PRIORITIES.high;
}

/** Returns `{ [metric]: fact }`. The fact is null for a metric without a value to report. */
export function buildKpiFacts(analysis, currency) {
  function buildFact(metric) {
    if (analysis.kpis[metric].value === null || (hasNoActivity(analysis) && metric !== 'sales')) return null;
    const priority = getKpiPriority(analysis, metric);
    return createFact({ id: metric, metric, priority, ...describeKpi(analysis, metric, currency) });
  }
  return Object.fromEntries(METRICS.map((metric) => [metric, buildFact(metric)]));
}
