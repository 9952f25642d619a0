import { describeChange, formatMetric } from '@daymark/common/numberFormats';
import { translate } from '../../../i18n/index.js';

/** Returns "$21.0K to $39.9K". Values that abbreviate to the same text are written in full. */
export function formatMove(metric, { priorValue, value }, currency) {
  const formatPair = (style) => [priorValue, value].map((figure) => formatMetric(metric, figure, { currency, style }));
  const shortTexts = formatPair('short');
  const [prior, current] = shortTexts[0] === shortTexts[1] ? formatPair('full') : shortTexts;
  return translate(prior === current ? 'drivers.row.noMove' : 'drivers.row.move', { prior, current });
}

const appendChange = (move, change) =>
  change && change.direction !== 'flat' ? translate('drivers.row.moveWithChange', { move, change: change.text }) : move;

/** Returns "$21.0K to $39.9K (+90%)". */
export const formatMoveWithChange = (metric, comparison, currency) =>
  appendChange(formatMove(metric, comparison, currency), describeChange(comparison));

export const joinSentences = (...sentences) => sentences.filter(Boolean).join(' ');
