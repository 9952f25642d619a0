import { queryForSession } from './sessionScope.js';

const WORKSPACE_COLUMNS = `
  id, name, company_name AS "companyName", currency, time_zone AS "timeZone", platform_url AS "platformUrl",
  data_start_date AS "dataStartDate", data_end_date AS "dataEndDate"`;

export async function insertWorkspace(database, { name, companyName, currency, timeZone, platformUrl }) {
  const { rows } = await database.query(
    `INSERT INTO workspaces (name, company_name, currency, time_zone, platform_url) VALUES ($1, $2, $3, $4, $5)
     RETURNING ${WORKSPACE_COLUMNS}`,
    [name, companyName, currency, timeZone, platformUrl],
  );
  return rows[0];
}

/** Sets the fields that are not undefined. A null `platformUrl` removes it. */
export async function updateWorkspaceRow(database, { id, name, companyName, currency, timeZone, platformUrl }) {
  const { rows } = await database.query(
    `UPDATE workspaces
     SET name = coalesce($2, name), company_name = coalesce($3, company_name), currency = coalesce($4, currency),
       time_zone = coalesce($5, time_zone), platform_url = CASE WHEN $6 THEN $7 ELSE platform_url END
     WHERE id = $1
     RETURNING ${WORKSPACE_COLUMNS}`,
    [id, name, companyName, currency, timeZone, platformUrl !== undefined, platformUrl],
  );
  return rows[0];
}

export async function deleteWorkspaceRow(database, workspaceId) {
  await database.query('DELETE FROM workspaces WHERE id = $1', [workspaceId]);
}

export async function findWorkspace(database, nameOrId) {
  const { rows } = await database.query(
    `SELECT ${WORKSPACE_COLUMNS} FROM workspaces WHERE lower($1) IN (id::text, lower(name))`,
    [nameOrId],
  );
  return rows[0];
}

export async function selectWorkspaces(database) {
  const { rows } = await database.query(`SELECT ${WORKSPACE_COLUMNS} FROM workspaces ORDER BY lower(name)`);
  return rows;
}

export async function selectSessionWorkspaces(database, sessionId) {
  const rows = await queryForSession(database, {
    name: 'select-session-workspaces',
    text: `
      SELECT workspaces.id, name, company_name AS "companyName", currency, time_zone AS "timeZone",
        platform_url AS "platformUrl"
      FROM active_sessions
      LEFT JOIN memberships USING (user_id)
      LEFT JOIN workspaces ON workspaces.id = memberships.workspace_id
      WHERE active_sessions.id = $1
      ORDER BY lower(name)`,
    values: [sessionId],
  });
  return rows.filter((row) => row.id);
}
