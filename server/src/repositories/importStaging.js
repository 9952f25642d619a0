import { pipeline } from 'node:stream/promises';
import { from as copyFrom } from 'pg-copy-streams';

// A file's lines exist only in the temporary table `import_lines`, which ends with the import's transaction. A line has
// either an `order_id` or its own count in `orders`. Dimension candidate n has its value ids in `value_n`.

export const getValueColumn = ({ candidateIndex }) => `value_${candidateIndex}`;

export const buildValueArray = (dimensions) => `ARRAY[${dimensions.map(getValueColumn).join(', ')}]::integer[]`;

// Rounding gives 1.5, 1.50 and a spreadsheet's 1.5000000000000002 the same hash.
const SALES_HASH = 'hashtextextended(round(sales, 6)::text, 0)';

const buildRowHash = (dimensions) =>
  `hashtextextended(concat_ws(' ', ${['round(sales, 6)', 'round(cost, 6)', 'orders', ...dimensions.map(getValueColumn), 'order_id'].join(', ')}), 0)`;

export async function createStagingTable(client, candidateCount) {
  const valueColumns = Array.from(
    { length: candidateCount },
    (_, candidateIndex) => `${getValueColumn({ candidateIndex })} integer, `,
  );
  // JIT compilation takes longer than the rollup statements of a usual file.
  await client.query(`
    SET LOCAL work_mem = '128MB';
    SET LOCAL jit = off;
    DROP TABLE IF EXISTS pg_temp.import_lines;
    CREATE TEMPORARY TABLE import_lines (
      orders bigint, date date, ${valueColumns.join('')} sales numeric, cost numeric, order_id text COLLATE "C"
    ) ON COMMIT DROP`);
}

const COPY_ESCAPES = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };

function formatCopyRow({ date, orders, valueIds, sales, cost, orderId }) {
  const orderField = orderId ? orderId.replace(/[\\\t\n\r]/g, (character) => COPY_ESCAPES[character]) : '\\N';
  let text = `${orders}\t${date}\t`;
  for (const valueId of valueIds) text += `${valueId}\t`;
  return `${text}${sales}\t${cost}\t${orderField}\n`;
}

/** Yields `lineBatches`, an async iterable of arrays of lines, in the text format of COPY. */
export async function* formatCopyRows(lineBatches) {
  for await (const lines of lineBatches) if (lines.length > 0) yield lines.map(formatCopyRow).join('');
}

/** Replaces the staged lines with those of `lineBatches`. */
export async function stageLines(client, { candidateCount, lineBatches }) {
  await createStagingTable(client, candidateCount);
  await pipeline(formatCopyRows(lineBatches), client.query(copyFrom('COPY import_lines FROM STDIN')));
}

/** Returns the totals and the fingerprint of each staged date, in ascending order. */
export async function summarizeStagedDays(client, dimensions) {
  // Autovacuum never analyzes a temporary table.
  await client.query('ANALYZE import_lines');
  // OFFSET 0 keeps the subquery from being inlined, which would compute each hash twice.
  const { rows } = await client.query(`
    SELECT date, count(*)::integer AS "rowCount", sum(sales) AS sales, sum(cost) AS cost,
      (count(DISTINCT order_id) + sum(orders))::float8 AS orders,
      sum(row_hash) AS "rowHash", sum(${SALES_HASH}) AS "salesHash",
      min(row_hash) FILTER (WHERE order_id IS NOT NULL) AS "sampleHash"
    FROM (SELECT *, ${buildRowHash(dimensions)} AS row_hash FROM import_lines OFFSET 0) AS lines
    GROUP BY date
    ORDER BY date`);
  return rows;
}

/** Returns the first of `dates` with a staged line that an earlier import sampled, or null. */
export async function findRepeatedSampleDate(client, { workspaceId, dimensions, dates }) {
  const { rows } = await client.query(
    `SELECT min(date) AS date FROM import_lines
     WHERE date = ANY($2) AND order_id IS NOT NULL AND (date, ${buildRowHash(dimensions)}) IN (
       SELECT date, sample_hash FROM import_fingerprints WHERE workspace_id = $1 AND date = ANY($2))`,
    [workspaceId, dates],
  );
  return rows[0].date;
}

export async function deleteStagedDates(client, dates) {
  await client.query('DELETE FROM import_lines WHERE date = ANY($1)', [dates]);
}
