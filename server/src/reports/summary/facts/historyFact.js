import { formatDeltaPct } from '@daymark/common/numberFormats';
import { createFormatters, getDirectionWords, getLinkingVerb, METRIC_NAMES, PERIOD_WORDS } from '../wording.js';
import { createFact, PRIORITIES } from './createFact.js';

function describeUnusualPrior({ metric, priorValue, typicalValue }, period, currency) {
  const [priorText, typicalText] = createFormatters(metric, currency).formatPair(priorValue, typicalValue);
  const subject = `${METRIC_NAMES[metric]} ${PERIOD_WORDS[period].inPrior} ${getLinkingVerb(metric)}`;
  const level = priorValue > typicalValue ? 'high' : 'low';
  return `This is a return to normal: ${subject} unusually ${level} at ${priorText}, against a typical ${typicalText}.`;
}

function describeEvidence({ metric, earlierChangeCount, largerChangeCount, largestEarlierChange }, period) {
  const earlierChanges = `the previous ${earlierChangeCount} ${PERIOD_WORDS[period].cadence} changes`;
  if (largerChangeCount > 0) {
    const countText = largerChangeCount === earlierChangeCount ? 'all' : largerChangeCount;
    return `${countText} of ${earlierChanges} ${largerChangeCount === 1 ? 'was' : 'were'} at least as large`;
  }
  const largestText =
    metric === 'marginPct'
      ? createFormatters(metric).formatAmount(largestEarlierChange)
      : formatDeltaPct(largestEarlierChange, { isSigned: false });
  return `the largest of ${earlierChanges} was ${largestText}`;
}

function describeVariation({ period, explanations, context: { variation } }) {
  const usualText = explanations[0]?.verdict === 'normalVariation' ? 'within normal variation' : 'not unusual';
  const assessment = `${variation.isUnusual ? 'unusual' : usualText} for ${METRIC_NAMES[variation.metric]}`;
  return `A move of this size is ${assessment}: ${describeEvidence(variation, period)}.`;
}

export const hasVariationFact = ({ importance, context: { unusualPrior, variation } }) =>
  !unusualPrior && variation !== null && importance !== 'low';

/** Returns the fact that says whether the move is unusual. A return to normal takes precedence over its size. */
export function buildHistoryFact(analysis, currency) {
  const { period, kpis } = analysis;
  const { unusualPrior, variation } = analysis.context;
  function buildFact(id, { metric }, text) {
    const implications = [
      `The ${getDirectionWords(kpis[metric].value - kpis[metric].priorValue).noun}`,
      'range',
      'because',
      'history',
    ];
    return createFact({ id, metric, priority: PRIORITIES.essential, dependencyIds: [metric], text, implications });
  }
  if (unusualPrior)
    return buildFact('unusual-prior', unusualPrior, describeUnusualPrior(unusualPrior, period, currency));
  return hasVariationFact(analysis) ? buildFact('variation', variation, describeVariation(analysis)) : null;
}
