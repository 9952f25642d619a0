import { formatDate, isOutsideCurrentYear } from '@daymark/common/dateFormats';
import { describeChange, formatMetricChange, isRoundedToZero } from '@daymark/common/numberFormats';
import { translate } from './index.js';

export const describeDataEnd = (dataEndDate) =>
  translate('figures.dataThrough', {
    date: formatDate(dataEndDate, { style: 'weekday', hasYear: isOutsideCurrentYear(dataEndDate) }),
  });

/** Returns what a screen reader says for a figure: "West, $78.2K, +5%". */
export const describeFigure = (label, valueText, comparison) =>
  [label, valueText, describeChange(comparison)?.text].filter(Boolean).join(', ');

/** Returns `{ text, direction }` for a change of `amount` in `metric`. `direction` is `flat` if `text` rounds to 0. */
export function describeAmount(metric, amount, currency) {
  const text = formatMetricChange(metric, amount, { currency });
  if (isRoundedToZero(text)) return { text, direction: 'flat' };
  return { text, direction: amount > 0 ? 'up' : 'down' };
}
