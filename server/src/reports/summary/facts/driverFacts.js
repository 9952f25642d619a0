import { formatSharePct } from '@daymark/common/numberFormats';
import { listSegmentNames } from '../segmentNames.js';
import { capitalizeText, createFormatters, getDirectionWords, isRoundedToZero, METRIC_NAMES } from '../wording.js';
import { createFact } from './createFact.js';
import { listDegreeWords } from './kpiFacts.js';

/** Returns the predicate that relates `row` to the whole change, or null when a share would be meaningless. */
function describeShare(row, { shareBasis, changeAmount }) {
  const shareText = formatSharePct(row.contributionPct);
  if (shareBasis === 'movement' || isRoundedToZero(shareText)) return null;
  if (row.contributionAmount * changeAmount < 0) return 'went against the trend';
  const { noun } = getDirectionWords(changeAmount);
  if (shareText === '100%') return `accounted for the whole ${noun}`;
  return row.contributionPct > 100
    ? `more than accounted for the ${noun}`
    : `accounted for ${shareText} of the ${noun}`;
}

function describeAdditiveDriver({ row, rank, label, share, currency }) {
  const { formatValue, formatAmount } = createFormatters(row.metric, currency);
  const { verb, adverb, effectVerb } = getDirectionWords(row.contributionAmount);
  const metricName = METRIC_NAMES[row.metric];
  const amountText = formatAmount(row.contributionAmount);
  const hasZeroValue = row.priorValue === 0 || row.currentValue === 0;
  const figures = `${hasZeroValue ? `from ${formatValue(row.priorValue)}` : `by ${amountText}`} to ${formatValue(row.currentValue)}`;
  const move = `${capitalizeText(metricName)} in ${label} ${verb} ${figures}`;
  const implications = [`${label} ${effectVerb} ${metricName} by ${amountText}.`, ...listDegreeWords(row.deltaPct)];
  if (share === null) return { text: `${move}.`, implications };
  if (rank > 0) return { text: `${move}, which ${share}.`, implications };
  return { text: `${label} ${share}, with its ${metricName} ${adverb} ${figures.replace(/^by /, '')}.`, implications };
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
    implications: ['because'],
  };
}

/** Returns the fact for `row`, which has index `rank` by size among `rows`, the drivers of `explanation`. */
export function buildDriverFact({ rows, row, rank, explanation, currency, ...fields }) {
  const names = listSegmentNames(row.segment);
  const excludedNames = rows
    .slice(0, rows.indexOf(row))
    .filter(({ value }) => row.excludedValues.includes(value))
    .map(({ segment }) => listSegmentNames(segment).join(', '));
  const label = names.join(', ') + (excludedNames.length > 0 ? ` outside ${excludedNames.join(' and ')}` : '');
  const description = row.ratioSplit
    ? describeRatioDriver({ row, label, currency })
    : describeAdditiveDriver({ row, rank, label, share: describeShare(row, explanation), currency });
  const id = `${row.metric}-driver-${rank + 1}`;
  return createFact({ id, metric: row.metric, names, excludedNames, ...description, ...fields });
}
