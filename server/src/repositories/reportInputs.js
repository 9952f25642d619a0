import { getPeriodRange } from '@daymark/common/periods';
import { getHistoryStart } from '../reports/analysis/historyRange.js';

async function selectFirstDate(database, workspaceId) {
  const { rows } = await database.query('SELECT data_start_date FROM workspaces WHERE id = $1', [workspaceId]);
  return rows[0]?.data_start_date ?? null;
}

async function selectPoints(database, { workspaceId, startDate, endDate }) {
  const { rows } = await database.query(
    `SELECT date, sales, cost, orders, dimension_ids AS "dimensionIds"
     FROM kpi_points WHERE workspace_id = $1 AND date BETWEEN $2 AND $3 ORDER BY date`,
    [workspaceId, startDate, endDate],
  );
  return rows;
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

/** Returns `{ ids, valueIdLists }` as parallel arrays, for the combinations that occur in `combinationDays`. */
async function selectCombinations(database, { workspaceId, combinationDays }) {
  const ids = new Set();
  for (const day of combinationDays) day.combinationIds.forEach((id) => ids.add(id));
  const { rows } = await database.query(
    `SELECT coalesce(json_agg(id), '[]') AS ids, coalesce(json_agg(value_ids), '[]') AS "valueIdLists"
     FROM combinations WHERE workspace_id = $1 AND id = ANY ($2::integer[])`,
    [workspaceId, [...ids]],
  );
  return rows[0];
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

/** Returns the `labels` of `dimension` that occur in `valueIdLists`, and the index of each list's label. */
function encodeDimension(dimension, valueIdLists) {
  const labelsById = new Map(dimension.valueIds.map((id, index) => [id, dimension.labels[index]]));
  const indexesById = new Map();
  const valueIndexes = Int32Array.from(valueIdLists, (valueIds) => {
    const valueId = valueIds.find((id) => labelsById.has(id));
    if (!indexesById.has(valueId)) indexesById.set(valueId, indexesById.size);
    return indexesById.get(valueId);
  });
  return { name: dimension.name, labels: Array.from(indexesById.keys(), (id) => labelsById.get(id)), valueIndexes };
}

/**
 * Returns the input of `analyzeReport`. It has the dimensions that every date of both periods was loaded with, and
 * segment rows for the dates that have all of those. `database` must be a client in a REPEATABLE READ transaction
 * if an import can run concurrently.
 */
export async function loadReportInput(database, { workspaceId, period, periodEnd }) {
  const { priorStart } = getPeriodRange(period, periodEnd);
  const startDate = getHistoryStart(period, periodEnd);
  const points = await selectPoints(database, { workspaceId, startDate, endDate: periodEnd });
  const comparedPoints = points.filter(({ date }) => date >= priorStart);
  const dimensions = (await selectDimensions(database, workspaceId)).filter(({ id }) =>
    comparedPoints.every(({ dimensionIds }) => dimensionIds.includes(id)),
  );
  const dates = points
    .filter(({ dimensionIds }) => dimensions.length > 0 && dimensions.every(({ id }) => dimensionIds.includes(id)))
    .map(({ date }) => date);
  const combinationDays = await selectCombinationDays(database, { workspaceId, dates });
  const { ids, valueIdLists } = await selectCombinations(database, { workspaceId, combinationDays });
  const indexesById = new Map();
  ids.forEach((id, index) => indexesById.set(id, index));
  return {
    period,
    periodEnd,
    firstDate: await selectFirstDate(database, workspaceId),
    points: points.map(({ dimensionIds, ...point }) => point),
    dimensions: dimensions.map((dimension) => encodeDimension(dimension, valueIdLists)),
    segmentDays: combinationDays.map(({ combinationIds, ...day }) => ({
      ...day,
      combinationIndexes: combinationIds.map((id) => indexesById.get(id)),
    })),
    extremeOrders: await selectExtremeOrders(database, { workspaceId, startDate: priorStart, endDate: periodEnd }),
  };
}
