import { createUnauthorizedError } from '../core/errors.js';

/**
 * Runs `query`, which selects FROM active_sessions and reaches its data through outer joins or subqueries that join
 * memberships. One round trip thus distinguishes a revoked session (no row: throws 401) from missing access (nulls).
 */
export async function queryForSession(database, query) {
  const { rows } = await database.query(query);
  if (rows.length === 0) throw createUnauthorizedError();
  return rows;
}
