import { formatDeltaPct } from '@daymark/common/numberFormats';
import { createFormatters, getDirectionWords, getLinkingVerb, METRIC_NAMES, PERIOD_WORDS } from '../wording.js';
import { createFact, PRIORITIES } from './createFact.js';

function describeUnusualPrior({ metric, priorValue, typicalValue }, period, currency) {
  const [priorText, typicalText] = createFormatters(metric, currency).formatPair(priorValue, typicalValue);
  const subject = `${METRIC_NAMES[metric]} ${PERIOD_WORDS[period].inPrior} ${getLinkingVerb(metric)}`;
  const level = priorValue > typicalValue ? 'high' : 'low';
  return `This is a return to normal: ${subject} unusually ${level} at ${priorText}, against a typical ${typicalText}.`;
}

function describeVariation({ metric, isUnusual, earlierChangeCount, largerChangeCount, largestEarlierChange }, period) {
  const earlierChanges = `the previous ${earlierChangeCount} ${PERIOD_WORDS[period].cadence} changes`;
  const largestText =
    metric === 'marginPct'
      ? createFormatters(metric).formatAmount(largestEarlierChange)
      : formatDeltaPct(largestEarlierChange, { isSigned: false });
  const evidence =
    largerChangeCount === 0
      ? `the largest of ${earlierChanges} was ${largestText}`
      : `${largerChangeCount} of ${earlierChanges} ${largerChangeCount === 1 ? 'was' : 'were'} at least as large`;
  return `A move of this size is ${isUnusual ? 'unusual' : 'not unusual'} for ${METRIC_NAMES[metric]}: ${evidence}.`;
}

/** Returns the fact that says whether the move is unusual. A return to normal takes precedence over its size. */
export function buildHistoryFact({ period, importance, kpis, context: { unusualPrior, variation } }, currency) {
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
  if (!variation || (importance === 'low' && !variation.isUnusual)) return null;
  return buildFact('variation', variation, describeVariation(variation, period));
}
