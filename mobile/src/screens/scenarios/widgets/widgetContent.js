import { getGranularity } from '@daymark/common/granularity';
import { toInlineName } from '@daymark/common/letterCase';
import { isRatioMetric } from '@daymark/common/metrics';
import { formatMetric } from '@daymark/common/numberFormats';
import { buildSeriesRows } from '../../../components/table/tableRows.js';
import { translate } from '../../../i18n/index.js';

export const formatCount = (count) => formatMetric('orders', count, { style: 'full' });

/** Returns what a widget's rows are: its dimension, or else the day or month. */
export const getRowsTitle = ({ dimension }, period) =>
  dimension ?? translate(`figures.table.${getGranularity(period)}`);

export function getWidgetTitle(widget, period) {
  const trendKey = widget.dimension ? 'trendByDimension' : 'trend';
  return translate(`scenarios.widget.titles.${widget.type === 'line' ? trendKey : 'byDimension'}`, {
    metric: translate(`metrics.name.${widget.metric}`),
    dimension: toInlineName(getRowsTitle(widget, period)),
  });
}

/** Returns a table row per dimension value of `widget`, or per date if it has no dimension. */
export function buildWidgetRows({ dimension, data }, period) {
  if (!dimension) return buildSeriesRows(data, { period, granularity: getGranularity(period) });
  return data.rows.map((row) => ({
    ...row,
    key: `${row.kind}:${row.label}`,
    label: row.kind === 'value' ? row.label : translate(`scenarios.widget.kinds.${row.kind}`),
  }));
}

export function buildTotalRow({ metric, dimension, data }) {
  const label = translate(isRatioMetric(metric) ? 'figures.table.overall' : 'figures.table.total');
  return { ...(dimension ? data.total : data), label };
}

/** Returns the texts that say what the rows of `widget` are compared with, or why they do not add up. */
export function listWidgetNotes({ type, metric, dimension, data }, period) {
  if (!dimension) {
    const isDailyTable = type === 'table' && getGranularity(period) === 'day';
    return isDailyTable ? [translate(`figures.table.dailyComparison.${period}`)] : [];
  }
  const { rows, total, omittedCount, hasSharedOrders, isDimensionPartial } = data;
  const ranking = translate(`metrics.inSentence.${metric === 'orders' ? 'orders' : 'sales'}`);
  const notes = [];
  const addNote = (key, values) => notes.push(translate(`scenarios.widget.${key}`, values));
  if (rows.some((row) => row.kind === 'other')) {
    addNote('other', { ranking, count: formatCount(omittedCount) });
  } else if (omittedCount > 0) {
    addNote('omitted', { ranking, shownCount: rows.length, count: formatCount(rows.length + omittedCount) });
  }
  if (hasSharedOrders) {
    addNote(`sharedOrders.${metric}`, { dimension: toInlineName(dimension), total: formatCount(total.value) });
  }
  if (isDimensionPartial) addNote('partial', { dimension });
  return notes;
}
