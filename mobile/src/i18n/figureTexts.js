import { formatDate, isOutsideCurrentYear } from '@daymark/common/dateFormats';
import { describeChange } from '@daymark/common/numberFormats';
import { translate } from './index.js';

export const describeDataEnd = (dataEndDate) =>
  translate('figures.dataThrough', {
    date: formatDate(dataEndDate, { style: 'weekday', hasYear: isOutsideCurrentYear(dataEndDate) }),
  });

/** Returns what a screen reader says for a figure: "West, $78.2K, +5%". */
export const describeFigure = (label, valueText, comparison) =>
  [label, valueText, describeChange(comparison)?.text].filter(Boolean).join(', ');
