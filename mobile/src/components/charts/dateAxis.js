import { getWeekday } from '@daymark/common/calendar';
import { formatDate } from '@daymark/common/dateFormats';
import { translate } from '../../i18n/index.js';

const WEEK_LENGTH = 7;

/** Returns `[{ index, text, align }]`: every weekday of a week, every second month, or the first, middle and last day. */
export function getDateLabels(dates, granularity) {
  const lastIndex = dates.length - 1;
  if (granularity === 'month') {
    return dates
      .map((date, index) => ({ index, text: formatDate(date, { style: 'month' }), align: 'center' }))
      .filter(({ index }) => (lastIndex - index) % 2 === 0);
  }
  if (dates.length === WEEK_LENGTH) {
    return dates.map((date, index) => ({
      index,
      text: translate(`charts.weekdays.${getWeekday(date)}`),
      align: 'center',
    }));
  }
  const getLabel = (index, align) => ({ index, text: formatDate(dates[index]), align });
  if (lastIndex === 0) return [getLabel(0, 'center')];
  const middleLabels = lastIndex > 1 ? [getLabel(Math.floor(lastIndex / 2), 'center')] : [];
  return [getLabel(0, 'left'), ...middleLabels, getLabel(lastIndex, 'right')];
}
