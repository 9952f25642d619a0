const USER_COLUMNS = 'id, email, display_name AS "displayName", is_disabled AS "isDisabled"';

/** Returns the new user, or undefined if `email` is taken. */
export async function insertUser(database, { email, displayName, passwordHash }) {
  const { rows } = await database.query(
    `INSERT INTO users (email, display_name, password_hash) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO NOTHING
     RETURNING ${USER_COLUMNS}`,
    [email, displayName, passwordHash],
  );
  return rows[0];
}

export async function findUser(database, email) {
  const { rows } = await database.query(`SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [email]);
  return rows[0];
}

/** Returns `{ userId, passwordHash, isKnownDevice }`, or undefined if no enabled user has `email`. */
export async function findCredentials(database, { email, deviceHash }) {
  const { rows } = await database.query(
    `SELECT id AS "userId", password_hash AS "passwordHash",
       EXISTS (SELECT FROM known_devices WHERE user_id = users.id AND device_hash = $2) AS "isKnownDevice"
     FROM users
     WHERE email = $1 AND NOT is_disabled`,
    [email, deviceHash],
  );
  return rows[0];
}

export async function selectUsers(database) {
  const { rows } = await database.query(
    `SELECT ${USER_COLUMNS},
       ARRAY(
         SELECT name FROM memberships JOIN workspaces ON workspaces.id = workspace_id
         WHERE user_id = users.id
         ORDER BY lower(name)
       ) AS "workspaceNames"
     FROM users
     ORDER BY email`,
  );
  return rows;
}

export async function updatePasswordHash(database, { userId, passwordHash }) {
  await database.query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
}

/** Returns the updated user. */
export async function updateDisabledFlag(database, { userId, isDisabled }) {
  const { rows } = await database.query(`UPDATE users SET is_disabled = $2 WHERE id = $1 RETURNING ${USER_COLUMNS}`, [
    userId,
    isDisabled,
  ]);
  return rows[0];
}

export async function deleteUserRow(database, userId) {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}
