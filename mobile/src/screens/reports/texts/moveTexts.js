import { describeChange, formatMetricPair } from '@daymark/common/numberFormats';
import { translate } from '../../../i18n/index.js';

/** Returns "$21.0K to $39.9K". Values that abbreviate to the same text are written in full. */
export function formatMove(metric, { priorValue, value }, currency) {
  const [prior, current] = formatMetricPair(metric, [priorValue, value], { currency });
  return translate(prior === current ? 'drivers.row.noMove' : 'drivers.row.move', { prior, current });
}

const appendChange = (move, change) =>
  change && change.direction !== 'flat' ? translate('drivers.row.moveWithChange', { move, change: change.text }) : move;

/** Returns "$21.0K to $39.9K (+90%)". */
export const formatMoveWithChange = (metric, comparison, currency) =>
  appendChange(formatMove(metric, comparison, currency), describeChange(comparison));

export const joinSentences = (...sentences) => sentences.filter(Boolean).join(' ');
