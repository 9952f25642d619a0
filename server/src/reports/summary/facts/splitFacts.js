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

// A term at least this many times the size of the other is the main one.
const MAIN_TERM_RATIO = 2;

/** `terms` are two `{ factor, phrase, effect }` whose effects add up to the change of `metric`. */
function describeSplit(metric, terms, currency) {
  const { formatAmount } = createFormatters(metric, currency);
  const metricName = METRIC_NAMES[metric];
  const [major, minor] = terms.toSorted((first, second) => Math.abs(second.effect) - Math.abs(first.effect));
  const [majorText, minorText] = [formatAmount(major.effect), formatAmount(minor.effect)];
  const { noun, effectVerb } = getDirectionWords(major.effect);
  const describeOrigin = (degree) => `The ${noun} in ${metricName} came ${degree}from ${major.phrase}`;
  if (isRoundedToZero(majorText)) return null;
  if (isRoundedToZero(minorText))
    return { text: `${describeOrigin('')}.`, implications: [describeOrigin('entirely ')] };

  const isSameDirection = major.effect * minor.effect > 0;
  const getVerb = ({ effect }) => (effect > 0 ? 'added' : 'took away');
  if (isSameDirection && Math.abs(major.effect) >= MAIN_TERM_RATIO * Math.abs(minor.effect)) {
    return { text: `${describeOrigin('mainly ')}, which ${getVerb(major)} ${majorText}.` };
  }
  const minorClause = `${isSameDirection ? 'and' : 'while'} ${minor.phrase} ${getVerb(minor)} ${isSameDirection ? 'another ' : ''}${minorText}`;
  return {
    text: `${capitalizeText(major.phrase)} ${effectVerb} ${metricName} by ${majorText}, ${minorClause}.`,
    implications: isSameDirection ? [`The ${noun} in ${metricName}`, 'because'] : ['because', 'partly offset'],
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
  if (!context.salesSplit || importance === 'low') return null;
  const hasRisen = (metric) => kpis[metric].value > kpis[metric].priorValue;
  const terms = [
    {
      factor: 'orders',
      phrase: hasRisen('orders') ? 'more orders' : 'fewer orders',
      effect: context.salesSplit.orderCountEffect,
    },
    {
      factor: 'aov',
      phrase: hasRisen('aov') ? 'larger orders' : 'smaller orders',
      effect: context.salesSplit.orderSizeEffect,
    },
  ];
  const priority = primaryMetric === 'marginPct' ? PRIORITIES.low : PRIORITIES.high;
  return buildSplitFact(analysis, { metric: 'sales', terms, currency, priority });
}

/** Returns the fact that says whether margin moved through the sales mix or through the segments' own margins. */
export function buildMarginSplitFact(analysis, currency) {
  const { context, primaryMetric, importance } = analysis;
  if (!context.marginSplit || importance === 'low') return null;
  const dimensionName = formatName(context.marginSplit.dimension);
  const terms = [
    { factor: 'mix', phrase: `a shift in the ${dimensionName} mix`, effect: context.marginSplit.mixEffect },
    { factor: 'rate', phrase: `margin changes within each ${dimensionName}`, effect: context.marginSplit.rateEffect },
  ];
  const priority = primaryMetric === 'marginPct' ? PRIORITIES.high : PRIORITIES.low;
  return buildSplitFact(analysis, { metric: 'marginPct', terms, currency, priority, dimensionNames: [dimensionName] });
}
