import { getGranularity } from '@daymark/common/granularity';
import { useMemo } from 'react';
import { TrendChart } from '../../../components/charts/TrendChart.js';
import { buildWidgetRows } from './widgetContent.js';

function getChartData(widget, period) {
  if (!widget.dimension) return { series: widget.data.series, priorSeries: widget.data.priorSeries };
  const rows = buildWidgetRows(widget, period);
  return { lines: rows.map(({ label, series, kind }) => ({ name: label, series, isMuted: kind === 'other' })) };
}

/** A widget over time: the total as a line or as columns, or a line per dimension value. */
export function SeriesChart({ widget, period, currency, title }) {
  const chartData = useMemo(() => getChartData(widget, period), [widget, period]);
  return (
    <TrendChart
      {...chartData}
      metric={widget.metric}
      currency={currency}
      variant={widget.type === 'bar' ? 'bars' : 'line'}
      granularity={getGranularity(period)}
      height={170}
      label={title}
    />
  );
}
