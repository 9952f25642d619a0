import { getPeriodRange } from '@daymark/common/periods';
import { sumBy } from '../core/statistics.js';
import { getHistoryStart } from '../reports/analysis/historyRange.js';
import { listKpiPoints } from './periodInputs.js';

// A dimension with thousands of values gives nearly one combination per order line. Batches bound the memory.
const COMBINATION_BATCH_SIZE = 20_000;

async function selectFirstDate(database, workspaceId) {
  const { rows } = await database.query('SELECT data_start_date FROM workspaces WHERE id = $1', [workspaceId]);
  return rows[0]?.data_start_date ?? null;
}

/** Returns `[{ id, name, valueIds, labels }]`, where the last two are parallel arrays. */
async function selectDimensions(database, workspaceId) {
  const { rows } = await database.query(
    `SELECT d.id, d.name, json_agg(v.id) AS "valueIds", json_agg(v.label) AS labels
     FROM dimensions d JOIN dimension_values v ON v.workspace_id = d.workspace_id AND v.dimension_id = d.id
     WHERE d.workspace_id = $1 GROUP BY d.id, d.name ORDER BY d.id`,
    [workspaceId],
  );
  return rows;
}

// One row per date with JSON arrays is several times faster to transfer and parse than one row per combination.
async function selectCombinationDays(database, { workspaceId, dates }) {
  const { rows } = await database.query(
    `SELECT d.date, p.*
     FROM unnest($2::date[]) AS d (date), LATERAL (
       SELECT json_agg(combination_id) AS "combinationIds", json_agg(sales) AS sales, json_agg(cost) AS cost,
         json_agg(orders) AS orders
       FROM combination_points WHERE workspace_id = $1 AND date = d.date HAVING count(*) > 0
     ) p`,
    [workspaceId, dates],
  );
  return rows;
}

/** Returns the `ids` of the combinations in `combinationDays` in ascending order, and each one's index by id. */
function indexCombinations(combinationDays) {
  const findMaxId = (maxId, { combinationIds }) => combinationIds.reduce((max, id) => Math.max(max, id), maxId);
  const indexesById = new Int32Array(combinationDays.reduce(findMaxId, 0) + 1);
  for (const { combinationIds } of combinationDays) {
    for (const id of combinationIds) indexesById[id] = 1;
  }
  const ids = [];
  for (let id = 0; id < indexesById.length; id++) {
    if (indexesById[id] === 1) indexesById[id] = ids.push(id) - 1;
  }
  return { ids, indexesById };
}

/** Returns `[{ name, labels, valueIndexes }]`: the labels that the combinations `ids` have, and each one's label. */
async function selectDimensionColumns(database, { workspaceId, dimensions, ids }) {
  const columns = dimensions.map(({ name }) => ({ name, labels: [], valueIndexes: new Int32Array(ids.length) }));
  const valuesById = new Map(
    dimensions.flatMap(({ valueIds, labels }, position) =>
      valueIds.map((id, index) => [id, { column: columns[position], label: labels[index], labelIndex: -1 }]),
    ),
  );
  for (let start = 0; start < ids.length; start += COMBINATION_BATCH_SIZE) {
    const batchIds = ids.slice(start, start + COMBINATION_BATCH_SIZE);
    // Without the range condition, the planner scans the whole table for each batch.
    const { rows } = await database.query(
      `SELECT json_agg(value_ids ORDER BY id) AS "valueIdLists"
       FROM combinations WHERE workspace_id = $1 AND id = ANY ($2::integer[]) AND id BETWEEN $3 AND $4`,
      [workspaceId, `{${batchIds}}`, batchIds[0], batchIds.at(-1)],
    );
    rows[0].valueIdLists.forEach((valueIds, offset) => {
      for (const valueId of valueIds) {
        const value = valuesById.get(valueId);
        if (!value) continue;
        if (value.labelIndex === -1) value.labelIndex = value.column.labels.push(value.label) - 1;
        value.column.valueIndexes[start + offset] = value.labelIndex;
      }
    });
  }
  return columns;
}

async function selectExtremeOrders(database, { workspaceId, startDate, endDate }) {
  const { rows } = await database.query(
    `SELECT date, sales, cost, (
       SELECT coalesce(json_object_agg(d.name, v.label ORDER BY d.id), '{}')
       FROM dimension_values v JOIN dimensions d ON d.workspace_id = v.workspace_id AND d.id = v.dimension_id
       WHERE v.workspace_id = $1 AND v.id = ANY (o.value_ids)
     ) AS segment
     FROM extreme_orders o WHERE workspace_id = $1 AND date BETWEEN $2 AND $3 ORDER BY date, kind`,
    [workspaceId, startDate, endDate],
  );
  return rows;
}

// An order counts once for each value that it has a line with, so only shared orders make a dimension exceed the total.
async function selectHasSharedOrders(database, { workspaceId, dimensions, points }) {
  const { rowCount } = await database.query(
    `SELECT FROM dimension_points WHERE workspace_id = $1 AND dimension_id = ANY ($2) AND date = ANY ($3)
     GROUP BY dimension_id HAVING sum(orders) > $4`,
    [
      workspaceId,
      dimensions.map(({ id }) => id),
      points.map(({ date }) => date),
      sumBy(points, ({ orders }) => orders),
    ],
  );
  return rowCount > 0;
}

/**
 * Returns the input of `analyzeReport`. It has the dimensions that every date of both periods was loaded with, and
 * segment rows for the dates that have all of those. `database` must be a client in a REPEATABLE READ transaction
 * if an import can run concurrently.
 */
export async function loadReportInput(database, { workspaceId, period, periodEnd }) {
  const { priorStart } = getPeriodRange(period, periodEnd);
  const startDate = getHistoryStart(period, periodEnd);
  const points = await listKpiPoints(database, { workspaceId, startDate, endDate: periodEnd });
  const comparedPoints = points.filter(({ date }) => date >= priorStart);
  const dimensions = (await selectDimensions(database, workspaceId)).filter(({ id }) =>
    comparedPoints.every(({ dimensionIds }) => dimensionIds.includes(id)),
  );
  const dates = points
    .filter(({ dimensionIds }) => dimensions.length > 0 && dimensions.every(({ id }) => dimensionIds.includes(id)))
    .map(({ date }) => date);
  const combinationDays = await selectCombinationDays(database, { workspaceId, dates });
  const { ids, indexesById } = indexCombinations(combinationDays);
  return {
    period,
    periodEnd,
    firstDate: await selectFirstDate(database, workspaceId),
    points: points.map(({ dimensionIds, ...point }) => point),
    dimensions: await selectDimensionColumns(database, { workspaceId, dimensions, ids }),
    segmentDays: combinationDays.map(({ combinationIds, ...day }) => ({
      ...day,
      combinationIndexes: combinationIds.map((id) => indexesById[id]),
    })),
    extremeOrders: await selectExtremeOrders(database, { workspaceId, startDate: priorStart, endDate: periodEnd }),
    hasSharedOrders: await selectHasSharedOrders(database, { workspaceId, dimensions, points: comparedPoints }),
  };
}
