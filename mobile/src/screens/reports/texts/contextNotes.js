import { formatDate } from '@daymark/common/dateFormats';
import { describeChange, formatDeltaPct, formatMetric, formatMetricChange } from '@daymark/common/numberFormats';
import { describeAmount } from '../../../i18n/figureTexts.js';
import { translate } from '../../../i18n/index.js';
import { formatMoveWithChange, joinSentences } from './moveTexts.js';

// A note is `{ kind, title, message }`. Each function here returns null when its context fact does not apply.

const MAX_LISTED_DATE_COUNT = 3;

const translateNote = (key, values) => translate(`reportContext.${key}`, values);
const formatDay = (date) => formatDate(date, { style: 'weekday' });

/** Formats a change, which is in points for margin and in percent otherwise. */
const formatChange = (metric, change, options) =>
  metric === 'marginPct' ? formatMetricChange(metric, change, options) : formatDeltaPct(change, options);

const formatChangeSize = (metric, change) => formatChange(metric, Math.abs(change), { isSigned: false });

/** Returns the labels and the `bars` of the chart of `changes`. A bar's `size` is a fraction of the largest one. */
function describeChangeHistory({ metric, changes }) {
  const maxSize = Math.max(...changes.map(({ change }) => Math.abs(change))) || 1;
  const texts = changes.map(({ change }) => formatChange(metric, change));
  const earlierLabel = translateNote('variation.history', { date: formatDate(changes[0].periodEnd) });
  return {
    bars: changes.map(({ periodEnd, change }) => ({ periodEnd, size: Math.abs(change) / maxSize })),
    earlierLabel,
    currentLabel: texts.at(-1),
    chartLabel: `${earlierLabel}: ${texts.join(', ')}`,
  };
}

export function describeVariation({ period, explanations: [{ verdict }], context: { variation } }) {
  if (!variation) return null;
  const { metric, isUnusual, earlierChangeCount, largerChangeCount, largestEarlierChange } = variation;
  const values = { earlierCount: earlierChangeCount, periods: translateNote(`periodsNoun.${period}`) };
  const message =
    largerChangeCount > 0
      ? translateNote(largerChangeCount === earlierChangeCount ? 'variation.allLarger' : 'variation.larger', {
          ...values,
          metric: translate(`metrics.name.${metric}`),
          largerCount: largerChangeCount,
        })
      : translateNote('variation.largest', {
          ...values,
          metric: translate(`metrics.inSentence.${metric}`),
          largest: formatChangeSize(metric, largestEarlierChange),
        });
  const kind = isUnusual ? 'unusual' : 'usual';
  // A driver is an unusual move of its segment, even when the total stays in its usual range.
  const titleKey = !isUnusual && verdict === 'drivers' ? 'usualTotal' : kind;
  return { kind, title: translateNote(`variation.${titleKey}Title`), message, ...describeChangeHistory(variation) };
}

export function describeUnusualPrior({ period, context: { unusualPrior } }, currency) {
  if (!unusualPrior) return null;
  const { metric, priorValue, typicalValue } = unusualPrior;
  const message = translateNote(`unusualPrior.${priorValue > typicalValue ? 'high' : 'low'}`, {
    period: translateNote(`periodNoun.${period}`),
    metric: translate(`metrics.inSentence.${metric}`),
    prior: formatMetric(metric, priorValue, { currency }),
    typical: formatMetric(metric, typicalValue, { currency }),
  });
  return { kind: 'unusualPrior', title: translateNote('unusualPrior.title'), message };
}

function describeMissingDates(dates) {
  if (dates.length === 0) return null;
  const texts = dates.map(formatDay);
  const dateList =
    dates.length <= MAX_LISTED_DATE_COUNT
      ? texts.join(translateNote('tradingDays.dateSeparator'))
      : translateNote('tradingDays.dateSpan', { dateCount: dates.length, first: texts[0], last: texts.at(-1) });
  return translateNote('tradingDays.missing', { count: dates.length, dates: dateList });
}

function describeSalesPerDay(salesPerDay, currency) {
  const change = describeChange(salesPerDay);
  if (!change) return null;
  if (change.direction === 'flat') return translateNote('tradingDays.perDayFlat');
  return translateNote('tradingDays.perDay', { move: formatMoveWithChange('sales', salesPerDay, currency) });
}

export function describeTradingDays({ period, context: { tradingDays } }, currency) {
  if (!tradingDays) return null;
  const { count, priorCount, salesPerDay, missingDates, priorMissingDates } = tradingDays;
  const dates = [...priorMissingDates, ...missingDates];
  if (count === priorCount) {
    const title = translateNote('tradingDays.missingTitle', { count: dates.length });
    return { kind: 'tradingDays', title, message: describeMissingDates(dates) };
  }
  const counts = { current: count, prior: priorCount, period: translateNote(`periodNoun.${period}`) };
  return {
    kind: 'tradingDays',
    title: translateNote(`tradingDays.${count > priorCount ? 'more' : 'fewer'}`, {
      count: Math.abs(count - priorCount),
    }),
    message: joinSentences(
      translateNote('tradingDays.counts', counts),
      describeSalesPerDay(salesPerDay, currency),
      describeMissingDates(dates),
    ),
  };
}

function describeOutlierEvent({ kind, date, sales, orders, segment }, currency) {
  const values = {
    date: formatDay(date),
    segment: Object.values(segment).join(', '),
    amount: formatMetric('sales', sales, { currency, style: 'full' }),
  };
  if (kind === 'order') return translateNote(values.segment ? 'outlier.location' : 'outlier.date', values);
  return translateNote('outlier.day', { ...values, count: orders, orders: formatMetric('orders', orders) });
}

function describeChangeWithout({ kind, metric, comparisonWithout: comparison }) {
  if (comparison.deltaPct === null) return null;
  const isMargin = metric === 'marginPct';
  const size = isMargin ? comparison.value - comparison.priorValue : comparison.deltaPct;
  const { direction } = isMargin ? describeAmount(metric, size) : describeChange(comparison);
  const values = { metric: translate(`metrics.inSentence.${metric}`), change: formatChangeSize(metric, size) };
  return translateNote(`outlier.without.${kind}.${direction}`, values);
}

export function describeOutlier({ period, kpis, context: { outlier } }, currency) {
  if (!outlier) return null;
  const { kind, metric, isInPriorPeriod, sales, profit } = outlier;
  const hasRisen = kpis[metric].value > kpis[metric].priorValue;
  const dayKind = hasRisen === isInPriorPeriod ? 'weakDay' : 'strongDay';
  const title = translateNote(`outlier.title.${kind === 'order' ? kind : dayKind}`, {
    amount: formatMetric('sales', sales, { currency }),
  });
  const profitValues = { amount: formatMetric('sales', Math.abs(profit), { currency, style: 'full' }) };
  return {
    kind,
    title: isInPriorPeriod
      ? translateNote('outlier.priorTitle', { title, period: translateNote(`periodNoun.${period}`) })
      : title,
    message: joinSentences(
      describeOutlierEvent(outlier, currency),
      metric === 'marginPct' && translateNote(profit < 0 ? 'outlier.loss' : 'outlier.profit', profitValues),
      describeChangeWithout(outlier),
    ),
  };
}
