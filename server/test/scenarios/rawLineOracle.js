import assert from 'node:assert/strict';
import { METRICS } from '@daymark/common/metrics';
import { WIDGET_TYPES } from '../../src/scenarios/definition.js';

const ORDERS_SQL = `count(DISTINCT (line->>'date', line->>'orderId'))`;
const SALES_SQL = `coalesce(sum((line->>'sales')::numeric), 0)`;
const METRIC_SQL = {
  sales: SALES_SQL,
  marginPct: `100 * (${SALES_SQL} - sum((line->>'cost')::numeric)) / nullif(${SALES_SQL}, 0)`,
  orders: ORDERS_SQL,
  aov: `${SALES_SQL} / nullif(${ORDERS_SQL}, 0)`,
};

/** Returns every combination of type, metric and one of `dimensions` or none. */
export const listAllWidgets = (dimensions) =>
  [undefined, ...dimensions].flatMap((dimension) =>
    WIDGET_TYPES.flatMap((type) => METRICS.map((metric) => ({ type, metric, dimension }))),
  );

function assertClose(actual, expected, description) {
  const isEqual = actual === null || expected === null ? actual === expected : Math.abs(actual - expected) < 1e-6;
  assert.ok(isEqual, `${description}: expected ${expected}, got ${actual}`);
}

/**
 * Stores raw `lines` of `{ date, orderId, sales, cost, ...dimensions }`. Returns `assertWidget(widget, range)`, which
 * compares every figure of a widget with plain SQL over them.
 */
export async function createOracle(pool, lines) {
  await pool.query('DROP TABLE IF EXISTS raw_lines; CREATE TABLE raw_lines (date text, line jsonb)');
  await pool.query(`INSERT INTO raw_lines SELECT line->>'date', line FROM jsonb_array_elements($1) line`, [
    JSON.stringify(lines),
  ]);
  await pool.query('CREATE INDEX ON raw_lines (date)');
  const firstDate = lines.map(({ date }) => date).sort()[0];

  return async function assertWidget({ type, metric, dimension, data }, range) {
    const description = `${range.period} ${type} ${metric} by ${dimension}`;

    /** Returns the metric over the lines whose label is in `labels`, or, with `isExcluded`, is not. */
    async function queryMetric(startDate, endDate, { labels, isExcluded }) {
      const { rows } = await pool.query(
        `SELECT (${METRIC_SQL[metric]})::float8 AS value FROM raw_lines
         WHERE date BETWEEN $1 AND $2 AND (coalesce(line->>$3, '(not recorded)') = ANY ($4)) <> $5`,
        [startDate, endDate, dimension ?? '', labels, isExcluded],
      );
      return rows[0].value;
    }

    async function assertFigures({ value, priorValue, series = [], priorSeries = [] }, filter, isPriorOptional) {
      assertClose(value, await queryMetric(range.periodStart, range.periodEnd, filter), description);
      if (priorValue !== null || !isPriorOptional) {
        assertClose(priorValue, await queryMetric(range.priorStart, range.priorEnd, filter), `${description}, prior`);
      }
      for (const point of [...series, ...priorSeries]) {
        const endDate = range.period === '12m' ? `${point.date.slice(0, 8)}31` : point.date;
        const expected = endDate < firstDate ? null : await queryMetric(point.date, endDate, filter);
        assertClose(point.value, expected, `${description}, ${point.date}`);
      }
    }

    await assertFigures(dimension ? data.total : data, { labels: [], isExcluded: true }, false);
    if (!dimension) return;
    const shownLabels = data.rows.filter(({ kind }) => kind !== 'other').map(({ label }) => label);
    for (const row of data.rows) {
      const isOther = row.kind === 'other';
      const isPriorOptional = data.isDimensionPartial || (isOther && ['orders', 'aov'].includes(metric));
      await assertFigures(row, { labels: isOther ? shownLabels : [row.label], isExcluded: isOther }, isPriorOptional);
    }
    const rowSum = data.rows.reduce((sum, row) => sum + row.value, 0);
    if (metric === 'sales' || (metric === 'orders' && !data.hasSharedOrders)) {
      assertClose(rowSum, data.total.value, `${description}, sum of rows`);
    }
  };
}
