import { escapeControlCharacters } from '../core/terminalText.js';

const formatCell = (value) => escapeControlCharacters(String(value ?? '—')).replaceAll('\n', '\\n');

/** Formats `rows` as aligned text. `columns` maps each heading to a function that returns the row's cell value. */
export function formatTable(rows, columns, emptyText = 'None.') {
  if (rows.length === 0) return emptyText;
  const cellGetters = Object.values(columns);
  const lines = [Object.keys(columns), ...rows.map((row) => cellGetters.map((getCell) => formatCell(getCell(row))))];
  const widths = cellGetters.map((_, index) => lines.reduce((width, cells) => Math.max(width, cells[index].length), 0));
  const formatLine = (cells) => cells.map((cell, index) => cell.padEnd(widths[index])).join('  ');
  return lines.map((cells) => formatLine(cells).trimEnd()).join('\n');
}
