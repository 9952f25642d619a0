import { MAX_LISTED_ROWS } from '../rowErrors.js';
import { isUnspecified } from './labels.js';
import { addToSum, createSum, toSum } from './sums.js';

const MAX_GROUP_COUNT = 1000;

/** The key of the rows that look like plain sales. */
export const PLAIN_KEY = '';

/** The sum of the rows with one key, with the first rows for error messages. Each date's sum also has its `largest` row. */
export class RowGroup {
  sum = createSum();
  sumsByDate = new Map();
  firstRows = [];

  constructor(key = PLAIN_KEY) {
    this.key = key;
    this.unspecifiedCount = key.split(':')[0].split(',').length - 1;
    this.isLabelled = isLabelledKey(key);
  }

  add(row) {
    const amounts = toSum(row);
    addToSum(this.sum, amounts);
    if (row.hasDate) this.#addToDate(row.date, amounts);
    if (this.firstRows.length < MAX_LISTED_ROWS) this.firstRows.push(row);
  }

  merge({ sum, sumsByDate }) {
    addToSum(this.sum, sum);
    for (const [date, dateSum] of sumsByDate) this.#addToDate(date, dateSum);
  }

  #addToDate(date, amounts) {
    if (!this.sumsByDate.has(date)) this.sumsByDate.set(date, { ...createSum(), largest: amounts });
    const dateSum = this.sumsByDate.get(date);
    addToSum(dateSum, amounts);
    if (amounts.sales > dateSum.largest.sales) dateSum.largest = amounts;
  }
}

/** Returns the key shared by rows with the same totals `label`, if any, and unspecified cells in the same columns. */
export function getGroupKey({ cells, columnCount, label }) {
  let columnIndexes = '';
  for (let index = 0; index < columnCount; index += 1) if (isUnspecified(cells[index])) columnIndexes += `${index},`;
  return label === undefined ? columnIndexes : `${columnIndexes}:${label}`;
}

export const isLabelledKey = (key) => key.includes(':');

/** Adds `row` to its group in the map `groups`. Once there are too many, rows with new keys share two groups. */
export function addToGroup(groups, key, row) {
  const overflowKey = isLabelledKey(key) ? ':' : PLAIN_KEY;
  const groupKey = groups.size < MAX_GROUP_COUNT || groups.has(key) ? key : overflowKey;
  if (!groups.has(groupKey)) groups.set(groupKey, new RowGroup(groupKey));
  groups.get(groupKey).add(row);
}
