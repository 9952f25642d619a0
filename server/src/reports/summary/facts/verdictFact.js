import { getDirectionWords } from '../wording.js';
import { createFact, PRIORITIES, writeTextVariants } from './createFact.js';
import { hasVariationFact, isOrdinaryChange } from './historyFact.js';

/**
 * Returns the fact that says why no driver is named. Returns null when another fact is the explanation: the outlier, or
 * the split of a workspace without dimensions.
 */
export function buildVerdictFact(analysis, { metric, verdict, changeAmount }) {
  if (analysis.context.outlier || verdict === 'noDimensions') return null;
  const { noun } = getDirectionWords(changeAmount);
  const buildFact = (priority, writeText, implications = []) =>
    createFact({ id: `${metric}-verdict`, metric, priority, implications, ...writeTextVariants(metric, writeText) });

  if (verdict === 'broadBased') {
    const writeText = (inMetric) => `The ${noun}${inMetric} was broad-based, with no single segment standing out.`;
    return buildFact(PRIORITIES.essential, writeText, ['as']);
  }
  if (verdict === 'insufficientData') {
    const writeText = (inMetric) => `There is too little data per segment to name a driver of the change${inMetric}.`;
    return buildFact(PRIORITIES.essential, writeText, ['available']);
  }
  if (isOrdinaryChange(analysis) && !hasVariationFact(analysis)) {
    const writeText = (inMetric) => `No segment stood out, and the change${inMetric} is within normal variation.`;
    return buildFact(PRIORITIES.essential, writeText);
  }
  const implications = verdict === 'normalVariation' ? ['It is within normal variation.'] : [];
  const writeText = (inMetric) => `No segment was a clear driver${inMetric && ` of the ${noun}${inMetric}`}.`;
  return buildFact(PRIORITIES.medium, writeText, implications);
}
