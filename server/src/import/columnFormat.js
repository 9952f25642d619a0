import { InvalidCell, isValid } from './cells.js';
import { quoteCell } from './messageText.js';

/**
 * Narrows the possible `formats` of one column as it sees the cells, so that one format reads the whole column.
 * `readCell(cell, format)` returns a value or an InvalidCell, `probeCell` does the same for narrowing, and
 * `dependsOnFormat(text)` is a quick test of whether the format can matter.
 */
export class ColumnFormat {
  // The first cell on which each pair of formats disagrees.
  #conflicts = new Map();
  #ranges = new Map();
  #decidingCell;
  #allFormats;
  #readCell;
  #probeCell;
  #dependsOnFormat;

  constructor({ column, formats, readCell, probeCell = readCell, dependsOnFormat }) {
    this.column = column;
    this.formats = formats;
    this.#allFormats = formats;
    this.#readCell = readCell;
    this.#probeCell = probeCell;
    this.#dependsOnFormat = dependsOnFormat;
  }

  observe({ line, cells }) {
    if (this.formats.length === 1) return;
    const cell = cells[this.column.index];
    if (typeof cell !== 'string' || !this.#dependsOnFormat(cell)) return;
    const readings = this.listReadings(cell);
    if (readings.length > 0 && readings.length < this.formats.length) {
      this.formats = readings.map(({ format }) => format);
      this.#decidingCell = { line, cell };
    }
    for (const [index, { format, value }] of readings.entries()) {
      const { min = value, max = value } = this.#ranges.get(format) ?? {};
      this.#ranges.set(format, { min: value < min ? value : min, max: value > max ? value : max });
      for (const other of readings.slice(index + 1)) {
        const key = format + other.format;
        if (other.value === value || this.#conflicts.has(key)) continue;
        this.#conflicts.set(key, { line, cell, formats: [format, other.format] });
      }
    }
  }

  /** Returns `{ format, value }` for each remaining format that can read `cell`. */
  listReadings(cell) {
    return this.formats
      .map((format) => ({ format, value: this.#probeCell(cell, format) }))
      .filter(({ value }) => isValid(value));
  }

  /** Returns `{ line, cell }` of a cell that the remaining formats read differently, or undefined. */
  findConflict() {
    return [...this.#conflicts.values()].find(({ formats }) =>
      formats.every((format) => this.formats.includes(format)),
    );
  }

  /** Returns `{ min, max }`, in text order, of the values that `format` gave while it had alternatives. */
  getRange(format) {
    return this.#ranges.get(format);
  }

  read(cells) {
    const cell = cells[this.column.index] ?? '';
    const value = this.#readCell(cell, this.formats[0]);
    if (isValid(value) || !this.#decidingCell || isValid(this.#probeCell(cell, this.formats[0]))) return value;
    if (!this.#allFormats.some((format) => isValid(this.#probeCell(cell, format)))) return value;
    return new InvalidCell(
      `has another format than ${quoteCell(this.#decidingCell.cell)} on line ${this.#decidingCell.line}`,
      'A column must have one format throughout.',
    );
  }
}
