import DataLoader from 'dataloader';
import { createUnauthorizedError } from '../core/errors.js';

// Larger batches save little more, and smaller ones keep several backends busy while Node sends replies.
const MAX_BATCH_SIZE = 8;

/**
 * Runs `query`, which selects FROM active_sessions and reaches its data through outer joins or subqueries that join
 * memberships. One round trip thus distinguishes a revoked session (no row: throws 401) from missing access (nulls).
 */
export async function queryForSession(database, query) {
  const { rows } = await database.query(query);
  if (rows.length === 0) throw createUnauthorizedError();
  return rows;
}

// The subqueries hide the arrays' lengths from the planner, which would otherwise plan each execution anew. OFFSET 0
// makes it plan `text` for a single request.
function buildBatchText(text, parameterTypes) {
  const arrays = parameterTypes.map((type, index) => `(SELECT $${index + 1}::${type}[])`);
  const columns = parameterTypes.map((_, index) => `parameter_${index + 1}`);
  return `
    SELECT batch.position::integer AS "batchPosition", result.*
    FROM unnest(${arrays}) WITH ORDINALITY AS batch (${columns}, position),
      LATERAL (${text.replace(/\$(\d+)/g, 'batch.parameter_$1')} OFFSET 0) AS result`;
}

/**
 * Returns `read(pool, values)`, which works like `queryForSession` for a SELECT of one row and resolves to that row.
 * Calls in the same turn of the event loop share a round trip. Nothing is cached and each call's access checks run
 * after it was made. A value that is invalid for its type fails its whole batch, so callers validate `values`.
 */
export function defineSessionRead({ name, parameterTypes, text }) {
  const batchText = buildBatchText(text, parameterTypes);
  const loadersByPool = new WeakMap();

  async function readBatch(pool, valueLists) {
    const values = parameterTypes.map((_, index) => valueLists.map((valueList) => valueList[index]));
    const { rows } = await pool.query({ name, text: batchText, values });
    return valueLists.map(
      (_, index) => rows.find((row) => row.batchPosition === index + 1) ?? createUnauthorizedError(),
    );
  }

  return (pool, values) => {
    if (!loadersByPool.has(pool)) {
      const options = { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate };
      loadersByPool.set(pool, new DataLoader((valueLists) => readBatch(pool, valueLists), options));
    }
    return loadersByPool.get(pool).load(values);
  };
}
