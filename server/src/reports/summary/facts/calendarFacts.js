import { capitalizeText } from '@daymark/common/letterCase';
import { isNewValue, isRatioMetric } from '@daymark/common/metrics';
import { createFormatters, formatChangeSize, formatWeekdayDate, getDirectionWords, PERIOD_WORDS } from '../wording.js';
import { createFact, PRIORITIES } from './createFact.js';
import { hasPriorData, listDegreeWords } from './kpiFacts.js';

const MAX_LISTED_DATE_COUNT = 3;

/** Returns whether the day counts differ in the direction of the primary metric's change, which has no outlier. */
export function hasMovedWithTradingDays({ primaryMetric, kpis, context: { tradingDays, outlier } }) {
  if (!tradingDays || outlier || isRatioMetric(primaryMetric)) return false;
  const { value, priorValue } = kpis[primaryMetric];
  return (tradingDays.count - tradingDays.priorCount) * (value - priorValue) > 0;
}

export function buildPartialPriorFact(analysis) {
  if (!analysis.isPriorPartial) return null;
  const { prior } = PERIOD_WORDS[analysis.period];
  const text = hasPriorData(analysis)
    ? `The data covers only part of ${prior}, so the comparison is incomplete.`
    : `There is no data for ${prior}, so there is no comparison yet.`;
  return createFact({
    id: 'partial-prior',
    metric: analysis.primaryMetric,
    priority: PRIORITIES.required,
    text,
    implications: ['because', 'available'],
  });
}

function describeSalesPerDay(salesPerDay, currency) {
  if (salesPerDay.value === null || salesPerDay.priorValue === null || isNewValue(salesPerDay)) return '';
  const size = formatChangeSize('sales', salesPerDay);
  if (size === null) return ', and sales per trading day did not move';
  const valueText = createFormatters('sales', currency).formatValue(salesPerDay.value);
  return `, and sales per trading day ${getDirectionWords(salesPerDay.deltaPct).verb} ${size} to ${valueText}`;
}

function buildDayCountFact(analysis, currency) {
  const { count, priorCount, salesPerDay } = analysis.context.tradingDays;
  if (count === priorCount) return null;
  const { current, inPrior } = PERIOD_WORDS[analysis.period];
  const days = `${count} trading ${count === 1 ? 'day' : 'days'}`;
  const writeText = (comparison) =>
    `${capitalizeText(current)} had ${days}, ${comparison}${describeSalesPerDay(salesPerDay, currency)}.`;
  const { verb, adverb } = getDirectionWords(count - priorCount);
  const difference = `Trading days ${verb} by ${Math.abs(count - priorCount)}.`;
  return createFact({
    id: 'trading-days',
    metric: 'sales',
    priority: PRIORITIES.required,
    isCause: hasMovedWithTradingDays(analysis),
    text: writeText(`against ${priorCount} ${inPrior}`),
    shortText: writeText(`${adverb} from ${priorCount}`),
    implications: [
      difference,
      'despite',
      ...(count < priorCount ? [`Only ${days}.`] : []),
      ...listDegreeWords(salesPerDay.deltaPct),
    ],
  });
}

function buildMissingDateFact(analysis) {
  const { count, priorCount, missingDates, priorMissingDates } = analysis.context.tradingDays;
  const dates = [...priorMissingDates, ...missingDates].map(formatWeekdayDate);
  if (dates.length === 0) return null;
  const days =
    dates.length <= MAX_LISTED_DATE_COUNT
      ? dates.join(' or ')
      : `${dates.length} days between ${dates[0]} and ${dates.at(-1)}`;
  const time = missingDates.length === 0 ? `${PERIOD_WORDS[analysis.period].inPrior}, ` : '';
  const cause = `${dates.length === 1 ? 'a holiday' : 'holidays'} or missing data`;
  const isCause =
    hasMovedWithTradingDays(analysis) && (count < priorCount ? missingDates : priorMissingDates).length > 0;
  return createFact({
    id: 'missing-dates',
    metric: 'sales',
    isCause,
    priority: missingDates.length > 0 || isCause ? PRIORITIES.required : PRIORITIES.medium,
    text: capitalizeText(`${time}no sales were recorded on ${days}, which points to ${cause}.`),
    implications: ['because'],
  });
}

/** Returns the facts about dates without sales and unequal day counts. `isCause` marks those that explain the change. */
export const buildTradingDayFacts = (analysis, currency) =>
  analysis.context.tradingDays
    ? [buildMissingDateFact(analysis), buildDayCountFact(analysis, currency)].filter(Boolean)
    : [];
