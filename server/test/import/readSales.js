import Big from 'big.js';
import { readSalesFile } from '../../src/import/salesFile.js';
import { runWithFile } from '../support/importRows.js';

export const TODAY = '2025-06-15';

const formatLine = ({ date, sales, cost, orderId, orders }) =>
  [date, Big(sales).toFixed(), Big(cost).toFixed(), orderId || orders].join(' ');

/**
 * Reads a file with `content` as a workspace's first import would, without a database. Returns the reader's summary
 * with `lines`, one "date sales cost orderId-or-orders" string for each sale.
 */
export function readSales(content, { currency = 'USD', timeZone = 'UTC', ...options } = {}) {
  return runWithFile(content, async (filePath) => {
    const workspace = { currency, timeZone, dataStartDate: null };
    let lines;
    async function stageLines({ lineBatches }) {
      lines = [];
      for await (const batch of lineBatches) lines.push(...batch.map(formatLine));
    }
    const summary = await readSalesFile({
      filePath,
      options,
      workspace,
      storedDimensions: [],
      today: TODAY,
      stageLines,
    });
    return { ...summary, lines };
  });
}

export const readLines = async (content, options) => (await readSales(content, options)).lines;

export const DAILY_HEADER = 'Date,Sales,Cost,Orders';
export const LINE_HEADER = 'Date,Order ID,Region,Sales,Cost';

export const joinLines = (...lines) => lines.flat().join('\n');
