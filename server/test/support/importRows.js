import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { importSales } from '../../src/services/salesImport.js';

/** Writes `content` to a temporary file and returns the result of `operation(filePath)`. */
export async function runWithFile(content, operation) {
  const directory = await mkdtemp(path.join(tmpdir(), 'daymark-import-'));
  try {
    const filePath = path.join(directory, 'sales');
    await writeFile(filePath, content);
    return await operation(filePath);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Imports a file with `content`, a string or a buffer. */
export const importContent = (context, workspace, content, options) =>
  runWithFile(content, (filePath) => importSales(context, { workspace, filePath, ...options }));

const FIGURE_KEYS = /^(date|sales|cost|profit|orders|order.?id)$/i;

const formatCsvLine = (cells) => cells.map((cell) => `"${String(cell ?? '').replaceAll('"', '""')}"`).join(',');

/**
 * Imports `rows` of `{ date, sales, cost, orderId or orders, ...dimensions }` through a CSV file. Without `orderId` and
 * `orders`, each row is an order. Every other key is a dimension of that name.
 */
export function importRows(context, workspace, rows, options) {
  const keys = [...new Set(rows.flatMap(Object.keys))];
  const lines = [keys, ...rows.map((row) => keys.map((key) => row[key]))].map(formatCsvLine);
  return importContent(context, workspace, lines.join('\n'), {
    dimensions: keys.filter((key) => !FIGURE_KEYS.test(key)),
    orderPerRow: !keys.some((key) => /^order(s|.?id)$/i.test(key)),
    costColumn: keys.find((key) => /^cost$/i.test(key)),
    decimalSeparator: '.',
    keepTotalRows: true,
    ...options,
  });
}
