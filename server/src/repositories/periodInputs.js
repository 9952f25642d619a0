// Dimension value ids are not negative, so this id cannot collide with one.
const UNRECORDED_VALUE_ID = -1;

// The daily rows of dimension $2 from $3 through $4, and a row per date for what was imported without the dimension.
// An order can have several values, so the orders that a date has with the dimension come from its combinations.
const SEGMENT_POINTS_SQL = `
  SELECT date, value_id, sales, cost, orders
  FROM dimension_points
  WHERE workspace_id = $1 AND dimension_id = $2 AND date BETWEEN $3 AND $4
  UNION ALL
  SELECT total.date, ${UNRECORDED_VALUE_ID}, total.sales - coalesce(recorded.sales, 0),
    total.cost - coalesce(recorded.cost, 0),
    total.orders - CASE WHEN recorded.sales IS NULL THEN 0 ELSE (
      SELECT round(sum(points.orders))::integer
      FROM combination_points points
      JOIN combinations ON (combinations.workspace_id, combinations.id) = ($1, points.combination_id)
      JOIN dimension_values ON dimension_values.workspace_id = $1 AND dimension_values.id = ANY (combinations.value_ids)
      WHERE points.workspace_id = $1 AND points.date = total.date AND dimension_values.dimension_id = $2
    ) END
  FROM kpi_points total
  CROSS JOIN LATERAL (
    SELECT sum(sales) AS sales, sum(cost) AS cost
    FROM dimension_points
    WHERE workspace_id = $1 AND dimension_id = $2 AND date = total.date
  ) recorded
  WHERE total.workspace_id = $1 AND total.date BETWEEN $3 AND $4 AND $2 <> ALL (total.dimension_ids)`;

/** Locks the workspace against concurrent imports and scenario changes. Returns `{ dataStartDate, dataEndDate }`. */
export async function lockDataRange(client, { workspaceId }) {
  const { rows } = await client.query(
    `SELECT data_start_date AS "dataStartDate", data_end_date AS "dataEndDate"
     FROM workspaces WHERE id = $1 FOR NO KEY UPDATE`,
    [workspaceId],
  );
  return rows[0];
}

/** Returns the daily totals from `startDate` through `endDate`, each with the dimensions that it was loaded with. */
export async function listKpiPoints(database, { workspaceId, startDate, endDate }) {
  const { rows } = await database.query(
    `SELECT date, sales, cost, orders, dimension_ids AS "dimensionIds"
     FROM kpi_points WHERE workspace_id = $1 AND date BETWEEN $2 AND $3 ORDER BY date`,
    [workspaceId, startDate, endDate],
  );
  return rows;
}

export async function listDimensions(database, { workspaceId }) {
  const { rows } = await database.query(
    'SELECT id, name, is_active AS "isActive" FROM dimensions WHERE workspace_id = $1 ORDER BY id',
    [workspaceId],
  );
  return rows;
}

/** Returns the current and prior totals of each value of a dimension that has rows in either period of `range`. */
export async function listSegments(database, { workspaceId, dimensionId, range }) {
  const sumColumn = (column, operator) => `coalesce(sum(${column}) FILTER (WHERE date ${operator} $5), 0)`;
  const { rows } = await database.query(
    `SELECT sums.*, (SELECT label FROM dimension_values WHERE workspace_id = $1 AND id = sums.value_id)
     FROM (
       SELECT value_id, bool_or(date >= $5) AS has_current_rows,
         ${sumColumn('sales', '>=')} AS sales, ${sumColumn('sales', '<')} AS prior_sales,
         ${sumColumn('cost', '>=')} AS cost, ${sumColumn('cost', '<')} AS prior_cost,
         ${sumColumn('orders', '>=')} AS orders, ${sumColumn('orders', '<')} AS prior_orders
       FROM (${SEGMENT_POINTS_SQL}) points
       GROUP BY value_id
     ) sums
     ORDER BY label`,
    [workspaceId, dimensionId, range.priorStart, range.periodEnd, range.periodStart],
  );
  return rows.map((row) => ({
    valueId: row.value_id,
    kind: row.value_id === UNRECORDED_VALUE_ID ? 'unrecorded' : 'value',
    label: row.label ?? '(not recorded)',
    hasCurrentRows: row.has_current_rows,
    totals: { sales: row.sales, cost: row.cost, orders: Number(row.orders) },
    priorTotals: { sales: row.prior_sales, cost: row.prior_cost, orders: Number(row.prior_orders) },
  }));
}

/** Returns the daily totals of `valueIds`, as given by `listSegments`, in the current period of `range`. */
export async function listSegmentPoints(database, { workspaceId, dimensionId, range, valueIds }) {
  const { rows } = await database.query(
    `SELECT date, value_id AS "valueId", sales, cost, orders
     FROM (${SEGMENT_POINTS_SQL}) points
     WHERE value_id = ANY ($5)`,
    [workspaceId, dimensionId, range.periodStart, range.periodEnd, valueIds],
  );
  return rows;
}
