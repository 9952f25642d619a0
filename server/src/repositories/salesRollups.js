import { buildValueArray, getValueColumn } from './importStaging.js';

const DATED_TABLES = ['kpi_points', 'import_fingerprints', 'dimension_points', 'combination_points', 'extreme_orders'];
const ADD_AMOUNTS = `
  sales = stored.sales + excluded.sales, cost = stored.cost + excluded.cost, orders = stored.orders + excluded.orders`;

export async function deleteRollupDates(client, { workspaceId, dates }) {
  for (const table of DATED_TABLES) {
    await client.query(`DELETE FROM ${table} WHERE workspace_id = $1 AND date = ANY($2)`, [workspaceId, dates]);
  }
}

async function addKpiPoints(client, { workspaceId, dimensions, days, mappingKey }) {
  await client.query(
    `WITH days AS (
       SELECT * FROM json_to_recordset($2) AS days (
         date date, sales numeric, cost numeric, orders integer,
         "rowHash" numeric, "salesHash" numeric, "sampleHash" bigint)
     ), fingerprints AS (
       INSERT INTO import_fingerprints (workspace_id, date, row_hash, sales_hash, sample_hash, mapping_key)
       SELECT $1, date, "rowHash", "salesHash", "sampleHash", $4 FROM days
     )
     INSERT INTO kpi_points AS stored (workspace_id, date, sales, cost, orders, dimension_ids)
     SELECT $1, date, sales, cost, orders, $3 FROM days
     ON CONFLICT (workspace_id, date) DO UPDATE SET ${ADD_AMOUNTS},
       dimension_ids = ARRAY(
         SELECT id FROM unnest(stored.dimension_ids) AS id WHERE id = ANY(excluded.dimension_ids) ORDER BY id)`,
    [workspaceId, JSON.stringify(days), dimensions.map(({ id }) => id), mappingKey],
  );
}

async function addDimensionPoints(client, { workspaceId, dimensions }) {
  for (const dimension of dimensions) {
    await client.query(
      `INSERT INTO dimension_points AS stored (workspace_id, dimension_id, date, value_id, sales, cost, orders)
       SELECT $1, $2, date, ${getValueColumn(dimension)}, sum(sales), sum(cost), count(DISTINCT order_id) + sum(orders)
       FROM import_lines
       GROUP BY date, ${getValueColumn(dimension)}
       ON CONFLICT (workspace_id, dimension_id, date, value_id) DO UPDATE SET ${ADD_AMOUNTS}`,
      [workspaceId, dimension.id],
    );
  }
}

async function addCombinationPoints(client, { workspaceId, dimensions }) {
  const groupColumns = ['date', ...dimensions.map(getValueColumn)].join(', ');
  await client.query(`
    CREATE TEMPORARY TABLE import_points ON COMMIT DROP AS
    SELECT date, ${buildValueArray(dimensions)} AS value_ids, sum(sales) AS sales, sum(cost) AS cost,
      sum(CASE WHEN order_id IS NULL THEN orders ELSE 1 / line_count::float8 END) AS orders
    FROM (SELECT *, count(*) OVER (PARTITION BY date, order_id) AS line_count FROM import_lines) AS lines
    GROUP BY ${groupColumns};
    ANALYZE import_points`);
  // The statistics of `combinations` may predate this workspace, and a join on them can take quadratic time. So the
  // new combinations come from EXCEPT, and their ids from an analyzed copy.
  await client.query(
    `INSERT INTO combinations (workspace_id, id, value_ids)
     SELECT $1, (SELECT coalesce(max(id), 0) FROM combinations WHERE workspace_id = $1)
       + row_number() OVER (ORDER BY value_ids), value_ids
     FROM (
       SELECT value_ids FROM import_points EXCEPT SELECT value_ids FROM combinations WHERE workspace_id = $1
     ) AS new_combinations`,
    [workspaceId],
  );
  await client.query(
    `CREATE TEMPORARY TABLE import_combinations ON COMMIT DROP AS
     SELECT id, value_ids FROM combinations WHERE workspace_id = $1`,
    [workspaceId],
  );
  await client.query('ANALYZE import_combinations');
  await client.query(
    `INSERT INTO combination_points AS stored (workspace_id, date, combination_id, sales, cost, orders)
     SELECT $1, date, id, sales, cost, orders
     FROM import_points JOIN import_combinations USING (value_ids)
     ORDER BY date, id
     ON CONFLICT (workspace_id, date, combination_id) DO UPDATE SET ${ADD_AMOUNTS}`,
    [workspaceId],
  );
}

async function addExtremeOrders(client, { workspaceId, dimensions }) {
  const sharedValues = dimensions
    .map(getValueColumn)
    .map((column) => `, CASE WHEN min(${column}) = max(${column}) THEN min(${column}) END AS ${column}`);
  await client.query(
    `WITH orders AS (
       SELECT date, sum(sales) AS sales, sum(sales) - sum(cost) AS profit ${sharedValues.join('')}
       FROM import_lines WHERE order_id IS NOT NULL GROUP BY date, order_id
     ), extremes AS (
       SELECT date, max(sales) AS max_sales, max(profit) AS max_profit, min(profit) AS min_profit
       FROM orders GROUP BY date
     ), candidates AS MATERIALIZED (
       SELECT * FROM orders JOIN extremes USING (date) WHERE sales = max_sales OR profit IN (max_profit, min_profit)
     )
     INSERT INTO extreme_orders AS stored (workspace_id, date, kind, sales, cost, value_ids)
     SELECT DISTINCT ON (date, kind) $1::uuid, date, kind, sales, sales - profit,
       array_remove(${buildValueArray(dimensions)}, NULL) AS value_ids
     FROM candidates, LATERAL (VALUES ('sale', sales), ('profit', profit), ('loss', -profit)) AS kinds (kind, amount)
     WHERE amount > 0
     ORDER BY date, kind, amount DESC, sales DESC, profit DESC, value_ids
     ON CONFLICT (workspace_id, date, kind) DO UPDATE
     SET sales = excluded.sales, cost = excluded.cost, value_ids = excluded.value_ids
     WHERE CASE stored.kind
       WHEN 'sale' THEN excluded.sales > stored.sales
       WHEN 'profit' THEN excluded.sales - excluded.cost > stored.sales - stored.cost
       ELSE excluded.sales - excluded.cost < stored.sales - stored.cost END`,
    [workspaceId],
  );
}

/**
 * Adds the staged lines to every rollup. `rollup` is `{ workspaceId, dimensions, days, mappingKey }`, with `dimensions`
 * in ascending order of id and `days` from summarizeStagedDays.
 */
export async function addStagedRollups(client, rollup) {
  await addKpiPoints(client, rollup);
  await addDimensionPoints(client, rollup);
  await addCombinationPoints(client, rollup);
  await addExtremeOrders(client, rollup);
}

/** Updates the planner's statistics, which include the rows of the current transaction. */
export async function analyzeRollups(client) {
  await client.query(`ANALYZE dimensions, dimension_values, combinations, ${DATED_TABLES.join(', ')}`);
}
