/**
 * Marks an empty database as seeded and stores `anchorDate`. Returns the stored anchor date, or null when the database
 * has users or workspaces that the seed did not create.
 */
export async function claimDatabase(pool, anchorDate) {
  const { rows } = await pool.query(
    `SELECT to_regclass('dev_seed') IS NOT NULL AS "isSeeded",
       NOT EXISTS (SELECT FROM users) AND NOT EXISTS (SELECT FROM workspaces) AS "isEmpty"`,
  );
  if (!rows[0].isSeeded && !rows[0].isEmpty) return null;
  await pool.query('CREATE TABLE IF NOT EXISTS dev_seed (anchor_date date NOT NULL)');
  await pool.query('INSERT INTO dev_seed SELECT $1 WHERE NOT EXISTS (SELECT FROM dev_seed)', [anchorDate]);
  return (await pool.query('SELECT anchor_date FROM dev_seed')).rows[0].anchor_date;
}
