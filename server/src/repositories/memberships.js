/** Returns the resulting role. Without `role`, a new member is a viewer and an existing member is unchanged. */
export async function upsertMembership(database, { workspaceId, userId, role }) {
  const { rows } = await database.query(
    `INSERT INTO memberships (workspace_id, user_id, role) VALUES ($1, $2, coalesce($3, 'viewer'))
     ON CONFLICT (workspace_id, user_id) DO UPDATE SET role = coalesce($3, memberships.role)
     RETURNING role`,
    [workspaceId, userId, role],
  );
  return rows[0].role;
}

/** Returns whether the membership existed. */
export async function deleteMembership(database, { workspaceId, userId }) {
  const { rowCount } = await database.query('DELETE FROM memberships WHERE workspace_id = $1 AND user_id = $2', [
    workspaceId,
    userId,
  ]);
  return rowCount > 0;
}

export async function selectMembers(database, workspaceId) {
  const { rows } = await database.query(
    `SELECT workspace_id AS "workspaceId", user_id AS "userId", email, display_name AS "displayName", role,
       is_disabled AS "isDisabled"
     FROM memberships
     JOIN users ON users.id = user_id
     WHERE workspace_id = $1
     ORDER BY email`,
    [workspaceId],
  );
  return rows;
}
