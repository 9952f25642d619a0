import { translate } from '../../i18n/index.js';
import { getDefinedPoints } from './series.js';

function describeValues({ series, formatPointDate }, formatValue) {
  const points = getDefinedPoints(series);
  if (points.length === 0) return translate('charts.summary.noValues');
  const highest = points.reduce((best, point) => (point.value > best.value ? point : best));
  const lowest = points.reduce((best, point) => (point.value < best.value ? point : best));
  if (highest.value === lowest.value) {
    const values = { value: formatValue(highest.value), date: formatPointDate(highest.date) };
    return translate(points.length === 1 ? 'charts.summary.oneValue' : 'charts.summary.constant', values);
  }
  return translate('charts.summary.range', {
    first: formatValue(points[0].value),
    last: formatValue(points.at(-1).value),
    highest: formatValue(highest.value),
    highestDate: formatPointDate(highest.date),
    lowest: formatValue(lowest.value),
    lowestDate: formatPointDate(lowest.date),
  });
}

/** Returns what a screen reader says in place of the chart of `chartLines`. */
export function describeChart({ label, chartLines, formatValue }) {
  const lineDescriptions = chartLines.map((line) => {
    const description = describeValues(line, formatValue);
    if (line.kind === 'current') return description;
    const name = line.kind === 'prior' ? translate('charts.summary.priorName', { period: line.period }) : line.name;
    return translate('charts.summary.line', { name, description });
  });
  return [translate('charts.summary.title', { label, period: chartLines[0].period }), ...lineDescriptions].join(' ');
}
