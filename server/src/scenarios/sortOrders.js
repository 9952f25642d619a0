import { toMatchKey } from '../core/matchKey.js';

/**
 * Returns the named `items` with `matchKey` and `sortOrder`. They reuse the positions that they have in
 * `existingRows`, and new items add positions at the end, so a file orders what it names and moves nothing else.
 */
export function addSortOrders(items, existingRows) {
  const existingOrders = new Map(existingRows.map((row) => [row.matchKey, row.sortOrder]));
  let lastOrder = existingRows.reduce((maximum, row) => Math.max(maximum, row.sortOrder), -1);
  const matchKeys = items.map((item) => toMatchKey(item.name));
  const sortOrders = matchKeys.map((key) => existingOrders.get(key) ?? ++lastOrder).sort((left, right) => left - right);
  return items.map((item, index) => ({ ...item, matchKey: matchKeys[index], sortOrder: sortOrders[index] }));
}
