import { formatDate, formatDateRange, isOutsideCurrentYear } from '@daymark/common/dateFormats';
import { getDefinedPoints } from './series.js';

// The longest series whose dates are unambiguous without a year.
const MAX_YEARLESS_POINT_COUNT = 31;

const needsYear = (series) => series.length > MAX_YEARLESS_POINT_COUNT || isOutsideCurrentYear(series.at(-1).date);

function createDateFormats(series, granularity) {
  if (granularity === 'month') {
    const formatMonth = (date) => formatDate(date, { style: 'month', hasYear: true });
    return {
      formatPointDate: formatMonth,
      period: `${formatMonth(series[0].date)} – ${formatMonth(series.at(-1).date)}`,
    };
  }
  const hasYear = needsYear(series);
  return {
    formatPointDate: (date, style) => formatDate(date, { style, hasYear: series.length > MAX_YEARLESS_POINT_COUNT }),
    period: formatDateRange(series[0].date, series.at(-1).date, { hasYear }),
  };
}

/**
 * Normalizes TrendChart's props to `[{ kind, name, period, color, series, formatPointDate }]`, where `kind` is
 * `current`, `prior` or `named`. The first line defines the date axis. Returns [] when no line has a value.
 */
export function buildChartLines({ series, priorSeries = [], lines, granularity, colors }) {
  const candidates = lines?.map((line, index) => ({
    ...line,
    kind: 'named',
    color: line.isMuted ? colors.chartPrior : colors.chartSeries[index % colors.chartSeries.length],
  })) ?? [
    { kind: 'current', color: colors.accent, series },
    // After a leap year the prior period has one more day than the date axis.
    { kind: 'prior', color: colors.chartPrior, series: priorSeries.slice(0, series.length), fullSeries: priorSeries },
  ];
  const hasValues = (line) => getDefinedPoints(line.series).length > 0;
  if (!candidates.some(hasValues)) return [];
  return candidates
    .filter((line) => line.kind !== 'prior' || hasValues(line))
    .map(({ fullSeries, ...line }) => {
      const dateFormats = createDateFormats(fullSeries ?? line.series, granularity);
      return { name: dateFormats.period, ...line, ...dateFormats };
    });
}
