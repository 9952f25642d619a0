import { computeMetric, isNewValue } from '@daymark/common/metrics';
import { listSegmentNames } from '../segmentNames.js';
import {
  createFormatters,
  formatChangeSize,
  formatWeekdayDate,
  getDirectionWords,
  getLinkingVerb,
  METRIC_NAMES,
  PERIOD_WORDS,
} from '../wording.js';
import { createFact, PRIORITIES } from './createFact.js';

function describeOrder({ metric, date, sales, profit }, { names, time, currency }) {
  const { formatAmount } = createFormatters('sales', currency);
  const result = metric === 'marginPct' ? ` at a ${profit < 0 ? 'loss' : 'profit'} of ${formatAmount(profit)}` : '';
  const order = `A single ${sales < 0 ? 'refund' : 'order'} of ${formatAmount(sales)}${result}`;
  const [dateText, label] = [formatWeekdayDate(date), names.join(', ')];
  if (time) return `${order}${time} (${dateText}${label && `, in ${label}`})`;
  return `${order} on ${dateText}${label && ` (${label})`}`;
}

function describeDay({ metric, date, sales, profit, orders }, { time, currency }) {
  const value = computeMetric(metric, { sales, cost: sales - profit, orders });
  const valueText = createFormatters(metric, currency).formatValue(value);
  return `A single day${time} (${formatWeekdayDate(date)}, with ${METRIC_NAMES[metric]} at ${valueText})`;
}

function describeRemainingChange({ kind, metric, comparisonWithout }) {
  const size = formatChangeSize(metric, comparisonWithout);
  const { verb, participle } =
    size === null && !isNewValue(comparisonWithout)
      ? { verb: `${getLinkingVerb(metric)} flat`, participle: 'been flat' }
      : getDirectionWords(comparisonWithout.value - comparisonWithout.priorValue);
  const move =
    kind === 'order'
      ? `without it, ${METRIC_NAMES[metric]} would have ${participle}`
      : `on the other days, ${METRIC_NAMES[metric]} ${verb}`;
  return size === null ? move : `${move} ${size}`;
}

/** Returns the fact about the one order or day that explains a change. */
export function buildOutlierFact({ period, kpis, context: { outlier } }, currency) {
  if (!outlier) return null;
  const { metric, comparisonWithout } = outlier;
  const change = kpis[metric].value - kpis[metric].priorValue;
  const isWholeChange = (comparisonWithout.value - comparisonWithout.priorValue) * change <= 0;
  const names = listSegmentNames(outlier.segment);
  const time = outlier.isInPriorPeriod ? ` ${PERIOD_WORDS[period].inPrior}` : '';
  const subject = (outlier.kind === 'order' ? describeOrder : describeDay)(outlier, { names, time, currency });
  const object = `${isWholeChange ? 'the' : 'most of the'} ${getDirectionWords(change).noun}`;
  const text = `${subject} explains ${object}: ${describeRemainingChange(outlier)}.`;
  const implications = [
    'single',
    ...(isWholeChange ? ['entirely', `${names.join(', ')} explains ${object}.`] : []),
    ...(outlier.isInPriorPeriod ? [] : ['this period']),
  ];
  return createFact({
    id: 'outlier',
    metric,
    priority: PRIORITIES.essential,
    names,
    dependencyIds: [metric],
    text,
    implications,
  });
}
