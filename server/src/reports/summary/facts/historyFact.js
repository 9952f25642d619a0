import { formatDeltaPct, isRoundedToZero } from '@daymark/common/numberFormats';
import { createFormatters, getDirectionWords, getLinkingVerb, METRIC_NAMES, PERIOD_WORDS } from '../wording.js';
import { hasMovedWithTradingDays } from './calendarFacts.js';
import { createFact, PRIORITIES } from './createFact.js';

function describeUnusualPrior({ metric, priorValue, typicalValue }, period, currency) {
  const [priorText, typicalText] = createFormatters(metric, currency).formatPair(priorValue, typicalValue);
  const subject = `${METRIC_NAMES[metric]} ${PERIOD_WORDS[period].inPrior} ${getLinkingVerb(metric)}`;
  const level = priorValue > typicalValue ? 'high' : 'low';
  return {
    text: `This is a return to normal: ${subject} unusually ${level} at ${priorText}, against a typical ${typicalText}.`,
  };
}

/** Returns whether normal variation is the whole explanation of the primary metric's change. */
export const isOrdinaryChange = (analysis) =>
  analysis.explanations[0]?.verdict === 'normalVariation' &&
  (analysis.importance === 'low' || (!analysis.context.outlier && !hasMovedWithTradingDays(analysis)));

function describeVariation(analysis) {
  const { metric, isUnusual, earlierChangeCount, largerChangeCount, largestEarlierChange } = analysis.context.variation;
  const earlierPeriods = `the previous ${earlierChangeCount} ${PERIOD_WORDS[analysis.period].noun}s`;
  if (isUnusual) {
    const largestText =
      metric === 'marginPct'
        ? createFormatters(metric).formatAmount(largestEarlierChange)
        : formatDeltaPct(largestEarlierChange, { isSigned: false });
    const evidence = isRoundedToZero(largestText) ? 'did not move' : `never moved more than ${largestText}`;
    return {
      text: `A change of this size is unusual: in ${earlierPeriods}, ${METRIC_NAMES[metric]} ${evidence}.`,
      implications: [`The largest was only ${largestText}.`],
    };
  }
  const assessment = isOrdinaryChange(analysis)
    ? 'The change is within normal variation'
    : 'A change of this size is not unusual';
  const countText = largerChangeCount === earlierChangeCount ? 'all' : largerChangeCount;
  return {
    text: `${assessment}: ${METRIC_NAMES[metric]} moved at least as much in ${countText} of ${earlierPeriods}.`,
  };
}

export const hasVariationFact = ({ importance, context: { unusualPrior, variation } }) =>
  !unusualPrior && variation !== null && importance !== 'low';

/** Returns the fact that says whether the move is unusual. A return to normal takes precedence over its size. */
export function buildHistoryFact(analysis, currency) {
  const { period, kpis } = analysis;
  const { unusualPrior, variation } = analysis.context;
  function buildFact(id, { metric }, { text, implications = [] }) {
    const { noun } = getDirectionWords(kpis[metric].value - kpis[metric].priorValue);
    return createFact({
      id,
      metric,
      priority: PRIORITIES.essential,
      dependencyIds: [metric],
      text,
      implications: [...implications, `The ${noun}`, 'range', 'because', 'history'],
    });
  }
  if (unusualPrior)
    return buildFact('unusual-prior', unusualPrior, describeUnusualPrior(unusualPrior, period, currency));
  return hasVariationFact(analysis) ? buildFact('variation', variation, describeVariation(analysis)) : null;
}
