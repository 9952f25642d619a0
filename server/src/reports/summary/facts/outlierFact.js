import { isNewValue } from '@daymark/common/metrics';
import { listSegmentNames } from '../segmentNames.js';
import {
  createFormatters,
  formatChangeSize,
  formatWeekdayDate,
  getDirectionWords,
  METRIC_NAMES,
  PERIOD_WORDS,
} from '../wording.js';
import { createFact, PRIORITIES } from './createFact.js';

function describeSubject({ kind, metric, date, sales, profit, orders, isInPriorPeriod }, { names, period, currency }) {
  const { formatValue } = createFormatters('sales', currency);
  const size =
    metric === 'orders' && kind === 'day'
      ? `${createFormatters(metric).formatValue(orders)} orders`
      : formatValue(sales);
  const result =
    metric === 'marginPct' ? ` at a ${profit < 0 ? 'loss' : 'profit'} of ${formatValue(Math.abs(profit))}` : '';
  const time = isInPriorPeriod ? ` ${PERIOD_WORDS[period].inPrior}` : '';
  const location = names.length > 0 ? `, in ${names.join(', ')}` : '';
  return `A single ${kind} of ${size}${result}${time} (${formatWeekdayDate(date)}${location})`;
}

function describeRemainingChange(metric, comparison) {
  const size = formatChangeSize(metric, comparison);
  if (size === null && !isNewValue(comparison)) return 'been flat';
  return [getDirectionWords(comparison.value - comparison.priorValue).participle, size].filter(Boolean).join(' ');
}

/** Returns the fact about the one order or day that explains a change. */
export function buildOutlierFact({ period, kpis, context: { outlier } }, currency) {
  if (!outlier) return null;
  const { metric, comparisonWithout } = outlier;
  if (comparisonWithout.value === null || comparisonWithout.priorValue === null) return null;
  const change = kpis[metric].value - kpis[metric].priorValue;
  const remainingShare = (comparisonWithout.value - comparisonWithout.priorValue) / change;
  const extent = remainingShare <= 0 ? '' : `${remainingShare < 0.5 ? 'most' : 'part'} of `;
  const names = listSegmentNames(outlier.segment);
  const claim = `${describeSubject(outlier, { names, period, currency })} explains ${extent}the ${getDirectionWords(change).noun}`;
  const text = `${claim}: without it, ${METRIC_NAMES[metric]} would have ${describeRemainingChange(metric, comparisonWithout)}.`;
  return createFact({ id: 'outlier', metric, priority: PRIORITIES.essential, names, dependencyIds: [metric], text });
}
