import { defineSessionRead, queryForSession } from './sessionScope.js';

// The grant of scenario $3 to the session's user, in workspace $2 unless that is null.
const REQUESTED_GRANT_SQL = `
  SELECT grants.*
  FROM memberships JOIN scenario_grants grants USING (workspace_id, user_id)
  WHERE user_id = active_sessions.user_id AND scenario_id = $3 AND coalesce(workspace_id = $2, true)
  LIMIT 1`;

const SCENARIO_JOINS_SQL = `
  JOIN scenarios ON (scenarios.workspace_id, scenarios.id) = (grants.workspace_id, grants.scenario_id)
  JOIN scenario_groups groups ON (groups.workspace_id, groups.id) = (scenarios.workspace_id, scenarios.group_id)
  LEFT JOIN favorites ON (favorites.workspace_id, favorites.user_id, favorites.scenario_id)
    = (grants.workspace_id, grants.user_id, grants.scenario_id)`;

// The JSON members of a scenario except `widgets`, as arguments of concat().
const SCENARIO_MEMBERS_SQL = `
  '"id":"', scenarios.id, '","name":', to_json(scenarios.name),
  ',"group":{"id":"', groups.id, '","name":', to_json(groups.name), ',"sortOrder":', groups.sort_order,
  '},"isFavorite":', (favorites.user_id IS NOT NULL)::text,
  ',"updatedAt":"', to_char(scenarios.updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), '"'`;

const readScenarioList = defineSessionRead({
  name: 'readScenarioList',
  parameterTypes: ['uuid', 'uuid'],
  text: `
    SELECT (
      SELECT string_agg(
        concat('{', ${SCENARIO_MEMBERS_SQL}, ',"widgets":', scenarios.widgets, '}'),
        ',' ORDER BY groups.sort_order, scenarios.sort_order
      )
      FROM scenario_grants grants ${SCENARIO_JOINS_SQL}
      WHERE (grants.workspace_id, grants.user_id) = (memberships.workspace_id, memberships.user_id)
    ) AS items
    FROM active_sessions
    LEFT JOIN memberships ON memberships.workspace_id = $2 AND memberships.user_id = active_sessions.user_id
    WHERE active_sessions.id = $1`,
});

/** Returns the JSON text of the scenarios granted to the session's user in `workspaceId`. */
export async function listGrantedScenarios(pool, { sessionId, workspaceId }) {
  const { items } = await readScenarioList(pool, [sessionId, workspaceId]);
  return `[${items ?? ''}]`;
}

const readScenario = defineSessionRead({
  name: 'readScenario',
  parameterTypes: ['uuid', 'uuid', 'uuid', 'text'],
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
      FROM (${REQUESTED_GRANT_SQL}) grants ${SCENARIO_JOINS_SQL}
      LIMIT 1
    ) scenario ON true
    WHERE active_sessions.id = $1`,
});

/**
 * Returns `{ membersJson, rangeJson }` for a granted scenario: its JSON members without braces, and its period's range.
 * `membersJson` is null without a grant, and `rangeJson` is null when the workspace has no data.
 */
export function findGrantedScenario(pool, { sessionId, workspaceId, scenarioId, period }) {
  return readScenario(pool, [sessionId, workspaceId, scenarioId, period]);
}

/** Creates or deletes a favorite of the session's user. Returns false when the scenario is not granted. */
export async function updateFavorite(database, { sessionId, workspaceId, scenarioId, isFavorite }) {
  const [{ isGranted }] = await queryForSession(database, {
    name: 'updateFavorite',
    // The row lock makes a concurrent revocation wait, so the insert cannot violate its foreign key.
    text: `
      WITH granted AS (
        SELECT scenario_grant.*
        FROM active_sessions, LATERAL (${REQUESTED_GRANT_SQL} FOR KEY SHARE OF grants) scenario_grant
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
