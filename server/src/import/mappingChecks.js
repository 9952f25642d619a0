// A column can have a usual name and valid cells, and still mean something else. Each check sees every sale in
// `observe(row)`. Its `finish(sum)` throws if the figures would be wrong, and can return a notice.
import { dependsOnFieldOrder } from './dateSpellings.js';
import { COLUMN_ROLES } from './headerNames.js';
import { createImportError } from './importError.js';
import { quoteCell } from './messageText.js';
import { RowCounter } from './rowCounter.js';
import { createOrderTotalRowCheck, createRepeatedTotalCheck } from './totals/orderTotals.js';

const MIN_ROWS_FOR_SLOPE = 5;
const MAX_UNIT_COST_SLOPE = -0.75;
const MAX_BLANK_ID_SHARE = 0.1;

/** Returns whether the column of `role` mapped itself by a name that has other meanings too. */
const isMappedByGenericName = (role, { mapping, options }) =>
  options[`${role}Column`] === undefined && COLUMN_ROLES[role].genericKeys.includes(mapping[role]?.key);

/** The slope of log(cost / sales) against log(quantity) is near 0 for a line's cost and near -1 for a unit's. */
function createUnitCostCheck(settings) {
  const quantityColumn = settings.columns.find(({ key }) => COLUMN_ROLES.quantity.keys.has(key));
  if (!quantityColumn || !isMappedByGenericName('cost', settings)) return null;
  const sums = { rowCount: 0, x: 0, y: 0, xx: 0, xy: 0 };
  return {
    observe({ cells, sales, cost }) {
      const x = Math.log(Number.parseFloat(cells[quantityColumn.index]));
      const y = Math.log(cost / sales);
      if (!Number.isFinite(x + y)) return;
      sums.rowCount += 1;
      sums.x += x;
      sums.y += y;
      sums.xx += x * x;
      sums.xy += x * y;
    },
    finish() {
      const { rowCount, x, y, xx, xy } = sums;
      const variation = xx - (x * x) / rowCount;
      const slope = (xy - (x * y) / rowCount) / variation;
      const isBelowUnitPrice = x + y < 0;
      if (rowCount < MIN_ROWS_FOR_SLOPE || variation < 1 || slope > MAX_UNIT_COST_SLOPE || !isBelowUnitPrice) return;
      throw createImportError(
        `Column ${quoteCell(settings.mapping.cost.name)} does not grow with ${quoteCell(quantityColumn.name)}, so it ` +
          "looks like the cost of one unit. Name it with --unit-cost-column or, if it is the row's cost, with --cost-column.",
      );
    },
  };
}

/** Ledgers export expenses as negative amounts. The negative cost of a refund is no sign of that. */
function createNegativeCostCheck({ mapping, options }) {
  if (!mapping.cost || options.costColumn !== undefined) return null;
  let hasSaleWithNegativeCost = false;
  return {
    observe({ sales, cost }) {
      hasSaleWithNegativeCost ||= cost.startsWith('-') && sales > 0;
    },
    finish({ sales, cost }) {
      if (!hasSaleWithNegativeCost || sales <= 0 || cost >= 0) return;
      throw createImportError(
        `Column ${quoteCell(mapping.cost.name)} adds up to a negative cost, which would give a margin over 100%. ` +
          'Export costs as positive amounts, or use --profit-column. If the column is right, name it with --cost-column.',
      );
    },
  };
}

/** A receipt or transaction number can exist for only some orders. */
function createBlankOrderIdCheck(settings) {
  if (!settings.mapping.orderId) return null;
  const blankRows = new RowCounter('row');
  return {
    observe: (row) => row.orderId === '' && blankRows.add(row),
    finish({ rowCount }) {
      if (
        isMappedByGenericName('orderId', settings) &&
        blankRows.rowCount > Math.max(1, rowCount * MAX_BLANK_ID_SHARE)
      ) {
        throw createImportError(
          `Column ${quoteCell(settings.mapping.orderId.name)} is blank in ${blankRows.describeRows()}, so it may not ` +
            'be the order id. Name the order id with --order-id-column, or pass --order-per-row.',
        );
      }
      return blankRows.rowCount > 0 && `Counted ${blankRows.describeRows('without an order id')} as one order each.`;
    },
  };
}

/** A spreadsheet that opens a file with the wrong date order swaps day and month up to the 12th, and keeps later days as text. */
function createSwappedDateCheck({ table, mapping }) {
  if (!table.sheet) return null;
  const textRows = new RowCounter('row');
  let hasSwappableDate = false;
  let fitsSwap = true;
  return {
    observe(row) {
      const cell = row.cells[mapping.date.index];
      const [, month, day] = row.date.split('-');
      if (cell instanceof Date && day <= 12) hasSwappableDate ||= day !== month;
      else if (typeof cell === 'string' && dependsOnFieldOrder(cell) && day > 12) textRows.add(row);
      else fitsSwap = false;
    },
    finish() {
      if (!fitsSwap || !hasSwappableDate || textRows.rowCount === 0) return;
      throw createImportError(
        `Column ${quoteCell(mapping.date.name)} has date cells up to the 12th of a month and text in ${textRows.describeRows()}, ` +
          'so a spreadsheet has probably swapped day and month. Import the original export, or correct the dates.',
      );
    },
  };
}

const CHECK_FACTORIES = [
  createOrderTotalRowCheck,
  createRepeatedTotalCheck,
  createUnitCostCheck,
  createNegativeCostCheck,
  createBlankOrderIdCheck,
  createSwappedDateCheck,
];

/** `settings` is `{ table, columns, mapping, options }`. */
export const createMappingChecks = (settings) => CHECK_FACTORIES.flatMap((createCheck) => createCheck(settings) ?? []);
