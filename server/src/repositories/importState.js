/**
 * Locks the workspace until the end of the transaction, so that its imports run in turn, and returns its current
 * settings, or undefined if it was deleted.
 */
export async function lockWorkspaceForImport(client, workspaceId) {
  const { rows } = await client.query(
    `SELECT id, currency, time_zone AS "timeZone", data_start_date AS "dataStartDate", data_end_date AS "dataEndDate"
     FROM workspaces WHERE id = $1 FOR NO KEY UPDATE`,
    [workspaceId],
  );
  return rows[0];
}

export async function selectStoredDimensions(database, workspaceId) {
  const { rows } = await database.query(
    `SELECT id, name, is_active AS "isActive", (
       SELECT coalesce(json_agg(json_build_object('id', id, 'matchKey', match_key)), '[]')
       FROM dimension_values WHERE workspace_id = $1 AND dimension_id = dimensions.id
     ) AS "storedValues"
     FROM dimensions WHERE workspace_id = $1 ORDER BY id`,
    [workspaceId],
  );
  return rows;
}

/** Returns the totals of each loaded date with the fingerprints of its imports, in ascending order. */
export async function selectStoredDays(database, workspaceId) {
  const { rows } = await database.query(
    `SELECT date, sales, cost, orders, is_partial AS "isPartial", (
       SELECT coalesce(json_agg(json_build_object(
         'rowHash', row_hash::text, 'salesHash', sales_hash::text, 'mappingKey', mapping_key)), '[]')
       FROM import_fingerprints WHERE workspace_id = $1 AND date = kpi_points.date
     ) AS fingerprints
     FROM kpi_points WHERE workspace_id = $1 ORDER BY date`,
    [workspaceId],
  );
  return rows;
}

/** Inserts the dimension, if it is new, and its `newValues`. */
export async function saveDimension(database, { workspaceId, id, name, newValues }) {
  await database.query(
    `WITH dimension AS (
       INSERT INTO dimensions (workspace_id, id, name, is_active) VALUES ($1, $2, $3, false) ON CONFLICT DO NOTHING
     )
     INSERT INTO dimension_values (workspace_id, id, dimension_id, match_key, label)
     SELECT $1, id, $2, "matchKey", label FROM json_to_recordset($4) AS new_values (id integer, "matchKey" text, label text)`,
    [workspaceId, id, name, JSON.stringify(newValues)],
  );
}

export async function setActiveDimensions(database, { workspaceId, dimensionIds }) {
  await database.query('UPDATE dimensions SET is_active = id = ANY($2) WHERE workspace_id = $1', [
    workspaceId,
    dimensionIds,
  ]);
}

export async function saveDataRange(database, { workspaceId, dataStartDate, dataEndDate, partialDates }) {
  await database.query(
    `WITH points AS (
       UPDATE kpi_points SET is_partial = NOT is_partial WHERE workspace_id = $1 AND is_partial <> (date = ANY($4))
     )
     UPDATE workspaces SET data_start_date = $2, data_end_date = $3 WHERE id = $1`,
    [workspaceId, dataStartDate, dataEndDate, partialDates],
  );
}
