import { formatName } from '../segmentNames.js';
import {
  capitalizeText,
  createFormatters,
  formatChangeSize,
  getDirectionWords,
  isRoundedToZero,
  METRIC_NAMES,
} from '../wording.js';
import { createFact, PRIORITIES } from './createFact.js';
import { isLargeChange } from './kpiFacts.js';

// A term at least this many times the size of the other is the main one.
const MAIN_TERM_RATIO = 2;

/** `terms` are two `{ factor, phrase, effect }` whose effects add up to the change of `metric`. */
function describeSplit(metric, terms, currency) {
  const { formatAmount } = createFormatters(metric, currency);
  const [major, minor] = terms.toSorted((first, second) => Math.abs(second.effect) - Math.abs(first.effect));
  const [majorText, minorText] = [formatAmount(major.effect), formatAmount(minor.effect)];
  const { verb, effectVerb } = getDirectionWords(major.effect);
  const move = `${capitalizeText(METRIC_NAMES[metric])} ${verb}`;
  if (isRoundedToZero(majorText)) return null;
  if (isRoundedToZero(minorText)) return { text: `${move} entirely because of ${major.phrase}.` };

  const isSameDirection = major.effect * minor.effect > 0;
  if (isSameDirection && Math.abs(major.effect) >= MAIN_TERM_RATIO * Math.abs(minor.effect)) {
    return {
      text: `${move} mainly because of ${major.phrase}, rather than ${minor.phrase.replace(/(?<=larger |smaller )orders$/, 'ones')}.`,
    };
  }
  const majorClause = `${capitalizeText(major.phrase)} ${effectVerb} ${METRIC_NAMES[metric]} by ${majorText}`;
  const minorClause = `${minor.phrase} ${minor.effect > 0 ? 'added' : 'took away'}`;
  return isSameDirection
    ? { text: `${majorClause}, and ${minorClause} another ${minorText}.`, implications: [move, 'because'] }
    : { text: `${majorClause}, while ${minorClause} ${minorText}.`, implications: [move, 'because', 'partly offset'] };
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
  if (!context.salesSplit || importance === 'low') return null;
  const { orderCountEffect, orderSizeEffect } = context.salesSplit;
  const hasRisen = (metric) => kpis[metric].value > kpis[metric].priorValue;
  const terms = [
    { factor: 'orders', phrase: hasRisen('orders') ? 'more orders' : 'fewer orders', effect: orderCountEffect },
    { factor: 'aov', phrase: hasRisen('aov') ? 'larger orders' : 'smaller orders', effect: orderSizeEffect },
  ];
  const priority = primaryMetric === 'marginPct' || context.outlier ? PRIORITIES.low : PRIORITIES.high;
  return buildSplitFact(analysis, { metric: 'sales', terms, currency, priority });
}

/** Returns the fact that says whether margin moved through the sales mix or through the segments' own margins. */
export function buildMarginSplitFact(analysis, currency) {
  const { kpis, context, primaryMetric, importance } = analysis;
  if (!context.marginSplit || importance === 'low') return null;
  const { dimension, mixEffect, rateEffect } = context.marginSplit;
  const mixName = `${formatName(dimension).replace(/\p{Lu}(?=\p{Ll})/gu, (letter) => letter.toLowerCase())} mix`;
  const terms = [
    { factor: 'mix', phrase: `a shift in the ${mixName}`, effect: mixEffect },
    { factor: 'rate', phrase: `${rateEffect > 0 ? 'higher' : 'lower'} margins within segments`, effect: rateEffect },
  ];
  const priority =
    primaryMetric === 'marginPct' || isLargeChange(kpis.marginPct.deltaPct) ? PRIORITIES.high : PRIORITIES.low;
  return buildSplitFact(analysis, { metric: 'marginPct', terms, currency, priority, mixName });
}
