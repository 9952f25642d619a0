import { isMissingValue } from '../cells.js';

const TOTAL_WORDS = `totals?|sub[ -]?totals?|sum|summe|gesamt(?:summe|ergebnis)?|zwischensumme|ergebnis|sous-total|totale?s?|\
totaal|totalt|summa|suma|razem|итого|合計|合计|总计|總計|小計|小计|합계`;
const QUALIFIERS = `grand|overall|report|page|order|invoice|day|daily|week|weekly|month|monthly|year|sales|all|for|of|the|\
g[eé]n[eé]ral`;
const PUNCTUATION = '[^\\p{L}\\d]';

const TOTAL_WORD = new RegExp(`(?<![\\p{L}\\d])(?:${TOTAL_WORDS})(?![\\p{L}\\d])`, 'iu');
// Most cells are rejected by this, which is much faster than the Unicode-aware patterns.
const TOTAL_STEM = /tota|sum|gesamt|ergebnis|razem|итого|計|计|합계/i;
const ONLY_QUALIFIERS = new RegExp(`^(?:(?:${QUALIFIERS})(?:${PUNCTUATION}+|$))*$`, 'iu');
const OUTER_PUNCTUATION = new RegExp(`^${PUNCTUATION}+|${PUNCTUATION}+$`, 'gu');
const STATISTIC_LABEL =
  /^(?:average|avg|mean|median|min|minimum|max|maximum|(?:row |record )?count|rows|records)\b\D*$/i;
// SAP marks a subtotal with asterisks.
const ALL_VALUES_LABEL = /^\(?(?:all(?: \p{L}+)?|overall|\*+)\)?$/iu;
const MAX_LABEL_LENGTH = 400;

export const containsTotalWord = (cell) =>
  typeof cell === 'string' && TOTAL_STEM.test(cell) && cell.length <= MAX_LABEL_LENGTH && TOTAL_WORD.test(cell);

const trimPunctuation = (text) => text.replace(OUTER_PUNCTUATION, '').toLowerCase();

/**
 * Returns the kind of totals label in `cells`, or undefined. A label is "Total", "Grand total" and the like, or "West
 * total" under a cell "West" of `previousCells`. "Total Wine" is none.
 */
export function findTotalLabel(cells, previousCells = []) {
  for (let index = 0; index < cells.length; index += 1) {
    if (!containsTotalWord(cells[index])) continue;
    const remainder = trimPunctuation(cells[index].replace(TOTAL_WORD, ''));
    if (ONLY_QUALIFIERS.test(remainder)) return trimPunctuation(cells[index]);
    const previousText = trimPunctuation(String(previousCells[index]).slice(0, MAX_LABEL_LENGTH));
    // A pivot table calls a group without a name "(blank)".
    if (remainder.replace(/^for /, '') === (previousText || 'blank')) return `subtotal of column ${index}`;
  }
  return undefined;
}

export const isStatisticLabel = (cell) => typeof cell === 'string' && STATISTIC_LABEL.test(cell);

/** Returns whether `cell` names nothing in particular: it is blank, or a word such as "All". */
export const isUnspecified = (cell = '') =>
  typeof cell === 'string' && (isMissingValue(cell) || ALL_VALUES_LABEL.test(cell));
