export async function listScenarioGroups(database, { workspaceId }) {
  const { rows } = await database.query(
    'SELECT match_key AS "matchKey", sort_order AS "sortOrder" FROM scenario_groups WHERE workspace_id = $1',
    [workspaceId],
  );
  return rows;
}

/** Returns every scenario of the workspace in display order, with the addresses that it is granted to. */
export async function listWorkspaceScenarios(database, { workspaceId }) {
  const { rows } = await database.query(
    `SELECT scenarios.id, scenarios.name, groups.name AS group, scenarios.widgets, scenarios.updated_at AS "updatedAt",
       scenarios.match_key AS "matchKey", scenarios.sort_order AS "sortOrder",
       ARRAY(
         SELECT email FROM scenario_grants JOIN users ON users.id = user_id
         WHERE workspace_id = $1 AND scenario_id = scenarios.id
         ORDER BY email
       ) AS "grantedTo"
     FROM scenarios
     JOIN scenario_groups groups ON (groups.workspace_id, groups.id) = ($1, scenarios.group_id)
     WHERE scenarios.workspace_id = $1
     ORDER BY groups.sort_order, scenarios.sort_order`,
    [workspaceId],
  );
  return rows;
}

/** Creates or updates `groups`, each `{ name, matchKey, sortOrder }`. */
export async function upsertScenarioGroups(client, { workspaceId, groups }) {
  await client.query(
    `INSERT INTO scenario_groups (workspace_id, name, match_key, sort_order)
     SELECT $1, input.* FROM json_to_recordset($2) input (name text, "matchKey" text, "sortOrder" integer)
     ON CONFLICT (workspace_id, match_key) DO UPDATE SET name = excluded.name, sort_order = excluded.sort_order`,
    [workspaceId, JSON.stringify(groups)],
  );
}

/** Creates or updates `scenarios`, each `{ name, matchKey, sortOrder, groupKey, widgets }`. Returns `[{ id, name }]`. */
export async function upsertScenarios(client, { workspaceId, scenarios, updatedAt }) {
  const { rows } = await client.query(
    `WITH upserted AS (
       INSERT INTO scenarios (workspace_id, group_id, name, match_key, sort_order, widgets, updated_at)
       SELECT $1, groups.id, input.name, input."matchKey", input."sortOrder", input.widgets, $3
       FROM json_to_recordset($2) input (name text, "matchKey" text, "sortOrder" integer, "groupKey" text, widgets jsonb)
       JOIN scenario_groups groups ON groups.workspace_id = $1 AND groups.match_key = input."groupKey"
       ON CONFLICT (workspace_id, match_key) DO UPDATE SET
         (group_id, name, sort_order, widgets) = (excluded.group_id, excluded.name, excluded.sort_order, excluded.widgets),
         updated_at = CASE
           WHEN (scenarios.group_id, scenarios.name, scenarios.widgets)
             = (excluded.group_id, excluded.name, excluded.widgets) THEN scenarios.updated_at
           ELSE excluded.updated_at
         END
       RETURNING id, name, sort_order
     )
     SELECT id, name FROM upserted ORDER BY sort_order`,
    [workspaceId, JSON.stringify(scenarios), updatedAt],
  );
  return rows;
}

export async function deleteScenarioRows(client, { workspaceId, scenarioIds }) {
  await client.query('DELETE FROM scenarios WHERE workspace_id = $1 AND id = ANY ($2)', [workspaceId, scenarioIds]);
}

export async function deleteEmptyGroups(client, { workspaceId }) {
  await client.query(
    `DELETE FROM scenario_groups
     WHERE workspace_id = $1 AND id NOT IN (SELECT group_id FROM scenarios WHERE workspace_id = $1)`,
    [workspaceId],
  );
}

export async function insertGrants(database, { workspaceId, userId, scenarioIds }) {
  await database.query(
    `INSERT INTO scenario_grants (workspace_id, user_id, scenario_id)
     SELECT $1, $2, unnest($3::uuid[])
     ON CONFLICT DO NOTHING`,
    [workspaceId, userId, scenarioIds],
  );
}

export async function deleteGrants(database, { workspaceId, userId, scenarioIds }) {
  await database.query(
    'DELETE FROM scenario_grants WHERE workspace_id = $1 AND user_id = $2 AND scenario_id = ANY ($3)',
    [workspaceId, userId, scenarioIds],
  );
}
