import { toCellText } from './cells.js';
import { createImportError } from './importError.js';
import { formatCount, formatQuantity, quoteCell } from './messageText.js';

export const MAX_LISTED_ROWS = 10;

function describeRow({ line, cells, problem: { column, reason } }) {
  if (!column) return `Line ${line}: ${quoteCell(cells.map(toCellText).join(' | '))} ${reason}.`;
  return `Line ${line}, column ${quoteCell(column.name)}: ${quoteCell(cells[column.index])} ${reason}.`;
}

/** Keeps the first bad rows of a file, in line order, and counts the rest. */
export class RowErrors {
  rowCount = 0;
  #firstRows = [];

  add(row) {
    this.rowCount += 1;
    if (row.line > this.#firstRows[MAX_LISTED_ROWS - 1]?.line) return;
    this.#firstRows = [...this.#firstRows, row].sort((a, b) => a.line - b.line).slice(0, MAX_LISTED_ROWS);
  }

  /** Adds the rows of a RowGroup, with `problem` in place of their own if it is given. */
  addGroup({ firstRows, sum }, problem) {
    for (const row of firstRows) this.add({ ...row, problem: problem ?? row.problem });
    this.rowCount += sum.rowCount - firstRows.length;
  }

  throwIfAny() {
    if (this.rowCount === 0) return;
    const remainingCount = this.rowCount - this.#firstRows.length;
    const lines = [
      `${formatQuantity(this.rowCount, 'row')} cannot be imported, so nothing was stored.`,
      ...this.#firstRows.map((row) => `  ${describeRow(row)}`),
      remainingCount > 0 && `  … and ${formatCount(remainingCount)} more.`,
      ...new Set(this.#firstRows.map(({ problem }) => problem.hint)),
    ];
    throw createImportError(lines.filter(Boolean).join('\n'));
  }
}
