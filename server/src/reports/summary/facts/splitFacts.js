import { capitalizeText } from '@daymark/common/letterCase';
import { isRoundedToZero } from '@daymark/common/numberFormats';
import { isSteady } from '../../analysis/comparisons.js';
import { formatDimensionName } from '../segmentNames.js';
import { createFormatters, formatChangeSize, getDirectionWords, METRIC_NAMES } from '../wording.js';
import { hasMovedWithTradingDays } from './calendarFacts.js';
import { createFact, PRIORITIES, writeTextVariants } from './createFact.js';

// A term at least this many times the size of the other is the main one.
const MAIN_TERM_RATIO = 2;

/** `terms` are two `{ factor, phrase, shortPhrase, effect }` whose effects add up to the change of `metric`. */
function describeSplit(metric, terms, currency) {
  const { formatAmount } = createFormatters(metric, currency);
  const [major, minor] = terms.toSorted((first, second) => Math.abs(second.effect) - Math.abs(first.effect));
  const [majorText, minorText] = [formatAmount(major.effect), formatAmount(minor.effect)];
  const { verb, noun, effectVerb } = getDirectionWords(major.effect);
  const move = `${capitalizeText(METRIC_NAMES[metric])} ${verb}`;
  if (isRoundedToZero(majorText)) return null;
  const describeSource = (source) => ({
    ...writeTextVariants(metric, (inMetric) => `The ${noun}${inMetric} came ${source}.`),
    implications: ['because'],
  });
  if (isRoundedToZero(minorText)) return describeSource(`entirely from ${major.phrase}`);

  const isSameDirection = major.effect * minor.effect > 0;
  if (isSameDirection && Math.abs(major.effect) >= MAIN_TERM_RATIO * Math.abs(minor.effect)) {
    return describeSource(`mainly from ${major.phrase}, rather than ${minor.shortPhrase ?? minor.phrase}`);
  }
  const majorClause = `${capitalizeText(major.phrase)} ${effectVerb} ${METRIC_NAMES[metric]} by ${majorText}`;
  const minorClause = `${minor.phrase} ${minor.effect > 0 ? 'added' : 'took away'}`;
  return isSameDirection
    ? { text: `${majorClause}, and ${minorClause} another ${minorText}.`, implications: [move, 'because'] }
    : {
        text: `${majorClause}, while ${minorClause} ${minorText}.`,
        implications: [move, 'because', `partly offset by ${minor.phrase}`],
      };
}

function buildSplitFact({ kpis }, { metric, terms, currency, ...fields }) {
  const description = formatChangeSize(metric, kpis[metric]) && describeSplit(metric, terms, currency);
  if (!description) return null;
  const factors = terms.map(({ factor }) => factor);
  return createFact({ id: `${metric}-split`, metric, factors, dependencyIds: [metric], ...description, ...fields });
}

/** Returns the fact that says whether sales moved through the number of orders or their size. */
export function buildSalesSplitFact(analysis, currency) {
  const { kpis, context, primaryMetric, importance } = analysis;
  // Beside an outlier or a missing trading day, the split would read as a second cause of the same change.
  if (!context.salesSplit || importance === 'low' || context.outlier || hasMovedWithTradingDays(analysis)) return null;
  // Where refunds cancel or exceed sales, the average order is not a size: "larger orders" would mean smaller refunds.
  if (kpis.aov.value <= 0 || kpis.aov.priorValue <= 0) return null;
  const { orderCountEffect, orderSizeEffect } = context.salesSplit;
  const hasRisen = (metric) => kpis[metric].value > kpis[metric].priorValue;
  const [countWord, sizeWord] = [hasRisen('orders') ? 'more' : 'fewer', hasRisen('aov') ? 'larger' : 'smaller'];
  const terms = [
    { factor: 'orders', phrase: `${countWord} orders`, shortPhrase: `${countWord} of them`, effect: orderCountEffect },
    { factor: 'aov', phrase: `${sizeWord} orders`, shortPhrase: `${sizeWord} ones`, effect: orderSizeEffect },
  ];
  const priority = primaryMetric === 'marginPct' ? PRIORITIES.low : PRIORITIES.medium;
  return buildSplitFact(analysis, { metric: 'sales', terms, currency, priority });
}

/** Returns the fact that says whether margin moved through the sales mix or through the segments' own margins. */
export function buildMarginSplitFact(analysis, currency) {
  const { kpis, context, drivers, primaryMetric } = analysis;
  if (!context.marginSplit || isSteady(kpis.marginPct) || context.outlier) return null;
  const { dimension, mixEffect, rateEffect } = context.marginSplit;
  const mixName = `${formatDimensionName(dimension)} mix`;
  const terms = [
    { factor: 'mix', phrase: `a shift in the ${mixName}`, effect: mixEffect },
    { factor: 'rate', phrase: `${rateEffect > 0 ? 'higher' : 'thinner'} margins within segments`, effect: rateEffect },
  ];
  // A driver's fact already says that its own margin moved.
  const isRepetition =
    Math.abs(rateEffect) > Math.abs(mixEffect) &&
    drivers.some((row) => row.metric === 'marginPct' && row.kind === 'driver');
  const basePriority = primaryMetric === 'marginPct' ? PRIORITIES.essential : PRIORITIES.medium;
  const priority = isRepetition ? PRIORITIES.low : basePriority;
  return buildSplitFact(analysis, { metric: 'marginPct', terms, currency, priority, mixName });
}
