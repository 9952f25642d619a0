import { getWeekday } from '@daymark/common/calendar';
import { formatDate } from '@daymark/common/dateFormats';
import { translate } from '../../i18n/index.js';
import { estimateFigureWidth } from '../../theme/figureWidth.js';

const WEEK_LENGTH = 7;
const LABEL_GAP = 8;

/**
 * Returns `[{ index, text, align }]`: the weekdays of a week, every second month, or the first, middle and last day.
 * Labels are left out where points `spacing` pixels apart leave no room for them.
 */
export function getDateLabels(dates, { granularity, spacing, fontScale }) {
  const lastIndex = dates.length - 1;
  const getIndexSpan = (texts) => (estimateFigureWidth(texts, 'axis', fontScale) + LABEL_GAP) / spacing;
  if (granularity === 'month' || dates.length === WEEK_LENGTH) {
    const isMonthly = granularity === 'month';
    const texts = dates.map((date) =>
      isMonthly ? formatDate(date, { style: 'month' }) : translate(`charts.weekdays.${getWeekday(date)}`),
    );
    const step = Math.max(isMonthly ? 2 : 1, Math.ceil(getIndexSpan(texts)));
    return texts
      .map((text, index) => ({ index, text, align: 'center' }))
      .filter(({ index }) => (lastIndex - index) % step === 0);
  }
  const getLabel = (index, align) => ({ index, text: formatDate(dates[index]), align });
  if (lastIndex === 0) return [getLabel(0, 'center')];
  const [first, middle, last] = [
    getLabel(0, 'left'),
    getLabel(Math.floor(lastIndex / 2), 'center'),
    getLabel(lastIndex, 'right'),
  ];
  return middle.index >= 1.5 * getIndexSpan([first.text, middle.text]) ? [first, middle, last] : [first, last];
}
