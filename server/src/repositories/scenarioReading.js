import { queryForSession } from './sessionScope.js';

// The grants of the session's user. Each query below limits them further by workspace or scenario.
const GRANTS_SQL = `
  memberships
  JOIN scenario_grants grants ON (grants.workspace_id, grants.user_id) = (memberships.workspace_id, memberships.user_id)
    AND memberships.user_id = active_sessions.user_id`;

const GRANTED_SCENARIOS_SQL = `${GRANTS_SQL}
  JOIN scenarios ON (scenarios.workspace_id, scenarios.id) = (grants.workspace_id, grants.scenario_id)
  JOIN scenario_groups groups ON (groups.workspace_id, groups.id) = (scenarios.workspace_id, scenarios.group_id)
  LEFT JOIN favorites ON (favorites.workspace_id, favorites.user_id, favorites.scenario_id)
    = (grants.workspace_id, grants.user_id, grants.scenario_id)`;

// Scenario $3, in workspace $2 unless that is null.
const SCENARIO_CONDITION_SQL = `grants.scenario_id = $3 AND coalesce(grants.workspace_id = $2, true)`;

// The JSON members of a scenario except `widgets`, as arguments of concat().
const SCENARIO_MEMBERS_SQL = `
  '"id":"', scenarios.id, '","name":', to_json(scenarios.name),
  ',"group":{"id":"', groups.id, '","name":', to_json(groups.name), ',"sortOrder":', groups.sort_order,
  '},"isFavorite":', (favorites.user_id IS NOT NULL)::text,
  ',"updatedAt":"', to_char(scenarios.updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), '"'`;

/** Returns the JSON text of the scenarios granted to the session's user in `workspaceId`. */
export async function listGrantedScenarios(database, { sessionId, workspaceId }) {
  const [{ items }] = await queryForSession(database, {
    name: 'listGrantedScenarios',
    text: `
      SELECT (
        SELECT string_agg(
          concat('{', ${SCENARIO_MEMBERS_SQL}, ',"widgets":', scenarios.widgets, '}'),
          ',' ORDER BY groups.sort_order, scenarios.sort_order
        )
        FROM ${GRANTED_SCENARIOS_SQL}
        WHERE memberships.workspace_id = $2
      ) AS items
      FROM active_sessions
      WHERE active_sessions.id = $1`,
    values: [sessionId, workspaceId],
  });
  return `[${items ?? ''}]`;
}

/**
 * Returns `{ membersJson, rangeJson }` for a granted scenario: its JSON members without braces, and its period's range.
 * `membersJson` is null without a grant, and `rangeJson` is null when the workspace has no data.
 */
export async function findGrantedScenario(database, { sessionId, workspaceId, scenarioId, period }) {
  const [row] = await queryForSession(database, {
    name: 'findGrantedScenario',
    text: `
      SELECT scenario.*
      FROM active_sessions
      LEFT JOIN LATERAL (
        SELECT
          concat(${SCENARIO_MEMBERS_SQL}, ',"widgets":[', array_to_string(ARRAY(
            SELECT coalesce(
              (SELECT widget_json FROM widget_rollups
               WHERE workspace_id = scenarios.workspace_id AND period = $4 AND widget = element.widget),
              (element.widget || '{"data": null}')::text
            )
            FROM jsonb_array_elements(scenarios.widgets) WITH ORDINALITY element (widget, position)
            ORDER BY element.position
          ), ','), ']') AS "membersJson",
          (SELECT range_json FROM period_rollups WHERE workspace_id = scenarios.workspace_id AND period = $4) AS "rangeJson"
        FROM ${GRANTED_SCENARIOS_SQL}
        WHERE ${SCENARIO_CONDITION_SQL}
        LIMIT 1
      ) scenario ON true
      WHERE active_sessions.id = $1`,
    values: [sessionId, workspaceId, scenarioId, period],
  });
  return row;
}

/** Creates or deletes a favorite of the session's user. Returns false when the scenario is not granted. */
export async function updateFavorite(database, { sessionId, workspaceId, scenarioId, isFavorite }) {
  const [{ isGranted }] = await queryForSession(database, {
    name: 'updateFavorite',
    // The row lock makes a concurrent revocation wait, so the insert cannot violate its foreign key.
    text: `
      WITH granted AS (
        SELECT scenario_grant.*
        FROM active_sessions, LATERAL (
          SELECT grants.* FROM ${GRANTS_SQL} WHERE ${SCENARIO_CONDITION_SQL} FOR KEY SHARE OF grants
        ) scenario_grant
        WHERE active_sessions.id = $1
      ), inserted AS (
        INSERT INTO favorites (workspace_id, user_id, scenario_id)
        SELECT workspace_id, user_id, scenario_id FROM granted WHERE $4
        ON CONFLICT DO NOTHING
      ), deleted AS (
        DELETE FROM favorites
        WHERE NOT $4 AND (workspace_id, user_id, scenario_id) IN (SELECT workspace_id, user_id, scenario_id FROM granted)
      )
      SELECT EXISTS (SELECT FROM granted) AS "isGranted" FROM active_sessions WHERE id = $1`,
    values: [sessionId, workspaceId, scenarioId, isFavorite],
  });
  return isGranted;
}
