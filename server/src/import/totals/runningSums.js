// These sums are floating-point, since they only recognize totals rows. A sum is `{ sales, cost, rowCount }`.

const MAX_CHECKPOINTS = 1000;
export const EMPTY_SUM = { sales: 0, cost: 0, rowCount: 0 };

export const subtractSums = (end, start) => ({
  sales: end.sales - start.sales,
  cost: end.cost - start.cost,
  rowCount: end.rowCount - start.rowCount,
});

/** Returns the number of rows in `sum` if `row` has its amounts, and otherwise 0. An unreadable cost is ignored. */
export function countSummedRows(row, sum = EMPTY_SUM) {
  // The rows may be rounded to cents while their total was computed before rounding.
  const tolerance = 0.01 * Math.sqrt(sum.rowCount) + 1e-9 * Math.abs(sum.sales);
  const isSalesEqual = Math.abs(sum.sales) > tolerance && Math.abs(Number(row.sales) - sum.sales) <= tolerance;
  return isSalesEqual && !(Math.abs(Number(row.cost) - sum.cost) > tolerance) ? sum.rowCount : 0;
}

/** The sum of the rows so far, with checkpoints at which a subtotal's group can have started. */
class RunningSum {
  total = EMPTY_SUM;
  #dateStart = EMPTY_SUM;
  #orderStart = EMPTY_SUM;
  #checkpoints = [];
  #previousRow;

  add(row, sales, cost) {
    const { total } = this;
    if (row.date !== this.#previousRow?.date) this.#dateStart = total;
    if (row.orderId !== this.#previousRow?.orderId) this.#orderStart = total;
    this.#previousRow = row;
    this.total = { sales: total.sales + sales, cost: total.cost + cost, rowCount: total.rowCount + 1 };
  }

  addCheckpoint() {
    if (this.#checkpoints[0] !== this.total) this.#checkpoints.unshift(this.total);
    if (this.#checkpoints.length > MAX_CHECKPOINTS) this.#checkpoints.pop();
  }

  countPrecedingRows(amounts, checkpointCount) {
    const starts = [EMPTY_SUM, this.#dateStart, this.#orderStart, ...this.#checkpoints.slice(0, checkpointCount)];
    const start = starts.find((candidate) => countSummedRows(amounts, subtractSums(this.total, candidate)) > 0);
    return start ? this.total.rowCount - start.rowCount : 0;
  }
}

/** The sums with which a possible totals row is compared. */
export class SalesSums {
  #sales = new RunningSum();
  // Rows that are not classified yet may turn out to be sales, so this sum includes them.
  #possibleSales = new RunningSum();
  #sumsByDate = new Map();

  get total() {
    return this.#sales.total;
  }

  getDateSum(date) {
    return this.#sumsByDate.get(date) ?? EMPTY_SUM;
  }

  addPossibleSale(row) {
    this.#possibleSales.add(row, Number(row.sales) || 0, Number(row.cost) || 0);
  }

  /** Adds a row that addPossibleSale has seen. */
  confirmSale(row) {
    const sales = Number(row.sales) || 0;
    const cost = Number(row.cost) || 0;
    this.#sales.add(row, sales, cost);
    const sum = this.getDateSum(row.date);
    this.#sumsByDate.set(row.date, { sales: sum.sales + sales, cost: sum.cost + cost, rowCount: sum.rowCount + 1 });
  }

  addCheckpoint() {
    this.#sales.addCheckpoint();
    this.#possibleSales.addCheckpoint();
  }

  /** Returns how many rows directly above `row` add up to it, or 0, trying the latest `checkpointCount` checkpoints. */
  countPrecedingRows(row, checkpointCount = MAX_CHECKPOINTS) {
    const amounts = { sales: Number(row.sales), cost: Number(row.cost) };
    return (
      this.#sales.countPrecedingRows(amounts, checkpointCount) ||
      this.#possibleSales.countPrecedingRows(amounts, checkpointCount)
    );
  }
}
