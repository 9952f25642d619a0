import { formatDate, isOutsideCurrentYear } from '@daymark/common/dateFormats';
import { compareMetric, isNewValue } from '@daymark/common/metrics';
import { foldText } from '../../i18n/searchText.js';

// A table row is `{ key, label, value, priorValue, deltaPct }`; a row of a series also has `date`.
export const NEWEST_FIRST = { column: 'label', isDescending: true };
export const LARGEST_FIRST = { column: 'value', isDescending: true };

const DAYS_PER_WEEK = 7;

const SORT_KEY_GETTERS = {
  // Padding makes "Store 9" sort before "Store 10".
  label: (row) => row.date ?? foldText(row.label).replace(/\d+/g, (digits) => digits.padStart(20, '0')),
  value: (row) => row.value,
  change: (row) => (isNewValue(row) ? row.value * Infinity : row.deltaPct),
};

/** Returns `rows` ordered by `column`. Rows without a value in it come last in both directions. */
export function sortRows(rows, { column, isDescending }) {
  function compareKeys(left, right) {
    if (left === right) return 0;
    if (left === null || right === null) return left === null ? 1 : -1;
    return left < right === isDescending ? 1 : -1;
  }
  return rows
    .map((row) => ({ row, sortKey: SORT_KEY_GETTERS[column](row) }))
    .sort((left, right) => compareKeys(left.sortKey, right.sortKey))
    .map(({ row }) => row);
}

// The formula of `sales` is the identity, so it compares two finished values of any metric.
const compareValues = (value, priorValue) =>
  value === null || priorValue === null
    ? { value, priorValue, deltaPct: null }
    : compareMetric('sales', { sales: value }, { sales: priorValue });

/**
 * Returns a row per point of `series`. A month is compared with the same month a year earlier, and a day with the same
 * weekday about one period earlier, so that a Monday is never measured against a closed Saturday.
 */
export function buildSeriesRows({ series, priorSeries }, { period, granularity }) {
  const isMonthly = granularity === 'month';
  const lag = isMonthly ? priorSeries.length : priorSeries.length - (priorSeries.length % DAYS_PER_WEEK);
  const earlierPoints = [...priorSeries.slice(-lag), ...series];
  const hasYear = (date) => isMonthly || (period === '12m' && isOutsideCurrentYear(date));
  return series.map(({ date, value }, index) => ({
    key: date,
    date,
    label: formatDate(date, { style: isMonthly ? 'month' : 'weekday', hasYear: hasYear(date) }),
    ...compareValues(value, earlierPoints[index].value),
  }));
}
