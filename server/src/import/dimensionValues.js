import { createImportError, InvalidCell, quoteCell } from './importError.js';
import { formatCount, MAX_DIMENSION_VALUES, MAX_VALUE_LENGTH } from './limits.js';

export const NOT_SET_LABEL = '(not set)';
const NOT_SET_KEYS = new Set(['', NOT_SET_LABEL, '(blank)', 'null', '\\n', '#n/a']);
const VALUE_TOO_LONG = new InvalidCell(`is over the value length limit of ${MAX_VALUE_LENGTH} characters`);

const cleanLabel = (text) =>
  text
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

/** Returns the key that all spellings of a dimension value share. */
export function toMatchKey(text) {
  // The round trip through upper case folds ß and the Turkish dotless i; U+0307 is the dot that İ leaves behind.
  const key = cleanLabel(text).toUpperCase().toLowerCase().replaceAll('i\u0307', 'i');
  return NOT_SET_KEYS.has(key) ? NOT_SET_LABEL : key;
}

const hasMixedCase = (label) => label !== label.toUpperCase() && label !== label.toLowerCase();

/** Prefers "Polk" to "POLK" and "polk", and then the most frequent spelling. */
function chooseLabel({ matchKey, spellings }) {
  if (matchKey === NOT_SET_LABEL) return NOT_SET_LABEL;
  const [best] = spellings.toSorted(
    (a, b) => hasMixedCase(b.text) - hasMixedCase(a.text) || b.rowCount - a.rowCount || (a.text < b.text ? -1 : 1),
  );
  return cleanLabel(best.text);
}

/**
 * Assigns an id to each value of one dimension column. `storedValues` are the workspace's `{ id, matchKey }`. With
 * `optionalValueLimit` the column is only a candidate: more values than that set `isOverLimit` and are no error.
 */
export class DimensionValues {
  isOverLimit = false;
  #valuesByKey = new Map();
  #spellingsByText = new Map();
  #settings;

  constructor({ storedValues = [], ...settings }) {
    this.#settings = settings;
    for (const value of storedValues)
      this.#valuesByKey.set(value.matchKey, { ...value, isStored: true, spellings: [] });
  }

  get valueCount() {
    return this.#valuesByKey.size;
  }

  /** Returns `text`, or an InvalidCell if it cannot be a dimension value. */
  static validate(text) {
    return text.length > MAX_VALUE_LENGTH ? VALUE_TOO_LONG : text;
  }

  /** Counts one row with `text` and returns its value id. */
  addRow(text) {
    if (this.isOverLimit) return 0;
    const spelling = this.#spellingsByText.get(text) ?? this.#addSpelling(text);
    spelling.rowCount += 1;
    return spelling.valueId;
  }

  listNewValues() {
    return [...this.#valuesByKey.values()]
      .filter((value) => !value.isStored)
      .map((value) => ({ id: value.id, matchKey: value.matchKey, label: chooseLabel(value) }));
  }

  #addSpelling(text) {
    const matchKey = toMatchKey(text);
    const value = this.#valuesByKey.get(matchKey) ?? this.#addValue(matchKey);
    const spelling = { text, valueId: value.id, rowCount: 0 };
    value.spellings.push(spelling);
    this.#spellingsByText.set(text, spelling);
    return spelling;
  }

  #addValue(matchKey) {
    const { name, allocateId, optionalValueLimit } = this.#settings;
    this.isOverLimit = this.valueCount >= (optionalValueLimit ?? MAX_DIMENSION_VALUES);
    if (this.isOverLimit && !optionalValueLimit) {
      throw createImportError(
        `Column ${quoteCell(name)} is over the limit of ${formatCount(MAX_DIMENSION_VALUES)} values per dimension. ` +
          'Choose other columns with --dimensions.',
      );
    }
    const value = { id: allocateId(), matchKey, spellings: [] };
    this.#valuesByKey.set(matchKey, value);
    return value;
  }
}
