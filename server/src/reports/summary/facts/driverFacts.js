import { capitalizeText } from '@daymark/common/letterCase';
import { formatSharePct, isRoundedToZero } from '@daymark/common/numberFormats';
import { listSegmentNames } from '../segmentNames.js';
import { createFormatters, getDirectionWords, METRIC_NAMES } from '../wording.js';
import { createFact, writeTextVariants } from './createFact.js';
import { listDegreeWords } from './kpiFacts.js';

/** Returns the texts that relate the move of `row` to the whole change, where a share of it is meaningful. */
function describeAdditiveMove({ row, rank, label, explanation: { shareBasis, changeAmount }, hasTrend, currency }) {
  const { metric, contributionAmount, contributionPct, priorValue, currentValue } = row;
  const { formatPair, formatAmount } = createFormatters(metric, currency);
  const { verb, gerund, noun } = getDirectionWords(contributionAmount);
  const [amountText, shareText] = [formatAmount(contributionAmount), formatSharePct(contributionPct)];
  const range = `from ${formatPair(priorValue, currentValue).join(' to ')}`;
  const move = `${METRIC_NAMES[metric]} in ${label} ${verb} ${range}`;

  if (hasTrend && contributionAmount * changeAmount < 0) return { text: `Against the trend, ${move}.` };
  if (!hasTrend || shareBasis === 'movement' || isRoundedToZero(shareText)) return { text: `${capitalizeText(move)}.` };
  const share = contributionPct < 100 || shareText === '100%' ? `${shareText} of the` : 'more than the whole';
  if (rank === 0 || priorValue === 0 || currentValue === 0) {
    return writeTextVariants(
      metric,
      (inMetric) => `${label} accounted for ${share} ${noun}${inMetric}, ${gerund} ${range}.`,
    );
  }
  const amount =
    metric === 'sales' ? `${amountText} in sales` : `${amountText} ${amountText === '1' ? 'order' : 'orders'}`;
  return { text: `${label} ${contributionAmount > 0 ? 'added' : 'lost'} ${amount}, or ${share} ${noun}.` };
}

function describeAdditiveDriver(driver) {
  const { row, rank, label, explanation, currency } = driver;
  const { verb, noun, effectVerb } = getDirectionWords(row.contributionAmount);
  const amountText = createFormatters(row.metric, currency).formatAmount(row.contributionAmount);
  const sharePct = explanation.shareBasis === 'change' ? row.contributionPct : 0;
  const implications = [
    `The ${label} segment ${verb} ${amountText}.`,
    `${label} ${effectVerb} ${METRIC_NAMES[row.metric]} by ${amountText}.`,
    'as',
    ...(sharePct > 0 ? ['because'] : []),
    ...(sharePct > 50 ? [`${label} drove the ${noun}, mostly.`] : []),
    ...(sharePct > 0 && rank > 0 ? ['another'] : []),
    ...listDegreeWords(row.deltaPct),
  ];
  return { ...describeAdditiveMove(driver), implications };
}

/** Returns the clause that says whether the segment's own ratio or its weight moved, or '' when neither visibly did. */
function describeRatioCause({ metric, ratioSplit, priorValue, currentValue }, currency) {
  const { formatValue } = createFormatters(metric, currency);
  const { rateEffect, mixEffect, weightPct, priorWeightPct } = ratioSplit;
  const describeMove = (subject, prior, current, formatFigure, suffix = '') =>
    formatFigure(prior) === formatFigure(current)
      ? ''
      : `, as its ${subject} ${getDirectionWords(current - prior).verb} from ${formatFigure(prior)} to ${formatFigure(current)}${suffix}`;

  if (priorValue !== null && currentValue !== null && Math.abs(rateEffect) >= Math.abs(mixEffect)) {
    return describeMove(`own ${METRIC_NAMES[metric]}`, priorValue, currentValue, formatValue);
  }
  const [weightName, ratioName] = metric === 'aov' ? ['orders', 'an average order value'] : ['sales', 'a margin'];
  const ratio = currentValue ?? priorValue;
  const suffix = ratio === null ? '' : ` at ${ratioName} of ${formatValue(ratio)}`;
  return describeMove(`share of ${weightName}`, priorWeightPct, weightPct, formatSharePct, suffix);
}

function describeRatioDriver({ row, label, currency }) {
  const amountText = createFormatters(row.metric, currency).formatAmount(row.contributionAmount);
  const size = isRoundedToZero(amountText) ? 'slightly' : `by ${amountText}`;
  const { effectVerb } = getDirectionWords(row.contributionAmount);
  return {
    text: `${label} ${effectVerb} overall ${METRIC_NAMES[row.metric]} ${size}${describeRatioCause(row, currency)}.`,
    implications: ['because', 'segment'],
  };
}

/** Returns the fact for `row`, which has index `rank` by size among `rows`, the drivers of `explanation`. */
export function buildDriverFact({ rows, row, rank, explanation, hasTrend, currency, priority }) {
  const { metric } = row;
  const names = listSegmentNames(row.segment);
  // "Vodka outside Polk", not "Vodka outside Vodka, Polk".
  const omitSharedValues = (segment) =>
    Object.fromEntries(Object.entries(segment).filter(([dimension, value]) => row.segment[dimension] !== value));
  const excludedNames = rows
    .slice(0, rows.indexOf(row))
    .filter(({ value }) => row.excludedValues.includes(value))
    .map(({ segment }) => listSegmentNames(omitSharedValues(segment)).join(', '));
  const label = names.join(', ') + (excludedNames.length > 0 ? ` outside ${excludedNames.join(' and ')}` : '');
  const description = row.ratioSplit
    ? describeRatioDriver({ row, label, currency })
    : describeAdditiveDriver({ row, rank, label, explanation, hasTrend, currency });
  const getFactId = (index) => `${metric}-driver-${index + 1}`;
  // A smaller driver alone would read as the main one.
  const dependencyIds = [rank === 0 ? metric : getFactId(rank - 1)];
  return createFact({ id: getFactId(rank), metric, priority, names, excludedNames, dependencyIds, ...description });
}
