import { formatDate } from '@daymark/common/dateFormats';
import {
  formatDeltaPct,
  formatMetric,
  formatMetricChange,
  formatMetricPair,
  isRoundedToZero,
} from '@daymark/common/numberFormats';

export const METRIC_NAMES = { sales: 'sales', marginPct: 'margin', orders: 'orders', aov: 'average order value' };

export const PERIOD_WORDS = {
  '7d': { noun: 'week', current: 'the week', prior: 'the week before', inPrior: 'the week before' },
  '30d': {
    noun: 'month',
    current: 'the period',
    prior: 'the previous 30 days',
    inPrior: 'in the previous 30 days',
  },
};

const UP_WORDS = {
  verb: 'rose',
  slightVerb: 'edged up',
  participle: 'risen',
  gerund: 'climbing',
  noun: 'rise',
  adverb: 'up',
  effectVerb: 'lifted',
};
const DOWN_WORDS = {
  verb: 'fell',
  slightVerb: 'slipped',
  participle: 'fallen',
  gerund: 'falling',
  noun: 'drop',
  adverb: 'down',
  effectVerb: 'lowered',
};

export const getDirectionWords = (amount) => (amount > 0 ? UP_WORDS : DOWN_WORDS);

export const getLinkingVerb = (metric) => (metric === 'sales' || metric === 'orders' ? 'were' : 'was');

export const formatWeekdayDate = (date) => formatDate(date, { style: 'weekday' });

/**
 * Returns the unsigned size of a change of `metric`: "14.2%" or "4.4 points". Returns null when the change is undefined
 * or rounds to 0. A margin near 0 can move by a large percentage and under 0.05 points; its size is then relative.
 */
export function formatChangeSize(metric, { value, priorValue, deltaPct }) {
  if (value === null || priorValue === null) return null;
  if (metric === 'marginPct') {
    const pointsText = formatMetricChange(metric, Math.abs(value - priorValue), { isSigned: false });
    if (!isRoundedToZero(pointsText)) return pointsText;
    if (Math.abs(deltaPct) < 1) return null;
  }
  const percentText = formatDeltaPct(deltaPct ?? 0).replace(/^\D/, '');
  if (isRoundedToZero(percentText)) return null;
  return metric === 'marginPct' ? `${percentText} in relative terms` : percentText;
}

/** Returns the figure formatters for `metric` in `currency`. */
export function createFormatters(metric, currency) {
  return {
    formatValue: (value) => formatMetric(metric, value, { currency }),
    formatAmount: (amount) => formatMetricChange(metric, Math.abs(amount), { currency, isSigned: false }),
    formatPair: (first, second) => formatMetricPair(metric, [first, second], { currency }),
  };
}
