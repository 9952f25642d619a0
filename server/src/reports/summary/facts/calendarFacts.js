import { isNewValue } from '@daymark/common/metrics';
import {
  capitalizeText,
  createFormatters,
  formatChangeSize,
  formatWeekdayDate,
  getDirectionWords,
  PERIOD_WORDS,
} from '../wording.js';
import { createFact, PRIORITIES } from './createFact.js';
import { hasPriorData, listDegreeWords } from './kpiFacts.js';

const MAX_LISTED_DATE_COUNT = 3;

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
    implications: ['because'],
  });
}

function describeSalesPerDay(salesPerDay, currency) {
  if (salesPerDay.value === null || salesPerDay.priorValue === null || isNewValue(salesPerDay)) return '';
  const size = formatChangeSize('sales', salesPerDay);
  if (size === null) return ', and sales per trading day did not move';
  const valueText = createFormatters('sales', currency).formatValue(salesPerDay.value);
  return `, and sales per trading day ${getDirectionWords(salesPerDay.deltaPct).verb} ${size} to ${valueText}`;
}

function describeMissingDates(dates) {
  const dateTexts = dates.map(formatWeekdayDate);
  const days =
    dates.length <= MAX_LISTED_DATE_COUNT
      ? dateTexts.join(' or ')
      : `${dates.length} trading days between ${dateTexts[0]} and ${dateTexts.at(-1)}`;
  return `No sales were recorded on ${days}, which points to ${dates.length === 1 ? 'a holiday' : 'holidays'} or missing data.`;
}

/** Returns the facts about unequal trading day counts, and about dates without sales in either period. */
export function buildTradingDayFacts({ period, context: { tradingDays } }, currency) {
  if (!tradingDays) return [];
  const { count, priorCount, salesPerDay, missingDates, priorMissingDates } = tradingDays;
  const facts = [];
  if (count !== priorCount) {
    const { current, inPrior } = PERIOD_WORDS[period];
    const counts = `${count} trading ${count === 1 ? 'day' : 'days'}, against ${priorCount} ${inPrior}`;
    facts.push({
      id: 'trading-days',
      priority: PRIORITIES.required,
      text: `${capitalizeText(current)} had ${counts}${describeSalesPerDay(salesPerDay, currency)}.`,
      implications: [
        `Trading days ${getDirectionWords(count - priorCount).verb} by ${Math.abs(count - priorCount)}.`,
        'despite',
        ...listDegreeWords(salesPerDay.deltaPct),
      ],
    });
  }
  const dates = [...priorMissingDates, ...missingDates];
  if (dates.length > 0) {
    facts.push({
      id: 'missing-dates',
      priority: PRIORITIES.essential,
      text: describeMissingDates(dates),
      implications: ['because'],
    });
  }
  return facts.map((fields) => createFact({ metric: 'sales', ...fields }));
}
