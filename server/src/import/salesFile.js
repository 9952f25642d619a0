import { createReadStream } from 'node:fs';
import { parse } from 'csv-parse';
import { DimensionValues } from './dimensionValues.js';

const FIGURE_COLUMNS = ['date', 'sales', 'cost', 'orderid', 'orders'];
const toHeaderKey = (name) => name.toLowerCase().replace(/[\s_]/g, '');

/** Opens a UTF-8 CSV file with ISO dates and plain numbers. */
export async function openSalesFile({ filePath, options, storedDimensions }) {
  const records = createReadStream(filePath).pipe(parse())[Symbol.asyncIterator]();
  const header = (await records.next()).value;
  const keys = header.map(toHeaderKey);
  const [date, sales, cost, orderId, orders] = FIGURE_COLUMNS.map((key) => keys.indexOf(key));
  let lastValueId = Math.max(0, ...storedDimensions.flatMap(({ storedValues }) => storedValues.map(({ id }) => id)));
  let lastDimensionId = storedDimensions.length;
  const names = options.dimensions ?? header.filter((_, index) => !FIGURE_COLUMNS.includes(keys[index]));
  const dimensions = names.map((name, slot) => {
    const stored = storedDimensions.find((dimension) => toHeaderKey(dimension.name) === toHeaderKey(name));
    const values = new DimensionValues({ name, storedValues: stored?.storedValues, allocateId: () => ++lastValueId });
    return { id: stored?.id ?? ++lastDimensionId, name, slot, index: keys.indexOf(toHeaderKey(name)), values };
  });
  async function* readLines() {
    const lines = [];
    for await (const cells of records) {
      lines.push({
        date: cells[date],
        sales: cells[sales],
        cost: cells[cost],
        orderId: cells[orderId],
        orders: cells[orderId] ? 0 : (cells[orders] ?? 1),
        valueIds: dimensions.map(({ index, values }) => values.addRow(cells[index])),
      });
      if (lines.length === 1000) yield lines.splice(0);
    }
    yield lines;
  }
  const summarize = () => ({ dimensions: dimensions.toSorted((a, b) => a.id - b.id), mappingKey: '', notices: [] });
  return { slotCount: dimensions.length, readLines, summarize };
}
