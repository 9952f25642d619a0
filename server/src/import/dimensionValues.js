import { normalizeSpacing, toMatchKey } from '../core/matchKey.js';
import { sumBy } from '../core/statistics.js';
import { isMissingValue } from './cells.js';
import { createImportError } from './importError.js';
import { MAX_DIMENSION_VALUES } from './limits.js';
import { formatCount, quoteCell } from './messageText.js';

const NOT_SET_LABEL = '(not set)';

function toValueKey(text) {
  const matchKey = toMatchKey(text);
  return isMissingValue(matchKey) ? NOT_SET_LABEL : matchKey;
}

const hasMixedCase = (label) => label !== label.toUpperCase() && label !== label.toLowerCase();

/** Returns the most frequent spelling, so that the labels share the style of the file. A tie goes to mixed case. */
function chooseLabel({ matchKey, spellings }) {
  if (matchKey === NOT_SET_LABEL) return NOT_SET_LABEL;
  const [best] = spellings.toSorted(
    (a, b) => b.rowCount - a.rowCount || hasMixedCase(b.text) - hasMixedCase(a.text) || (a.text < b.text ? -1 : 1),
  );
  return normalizeSpacing(best.text);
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

  get blankRowCount() {
    return sumBy(this.#valuesByKey.get(NOT_SET_LABEL)?.spellings ?? [], ({ rowCount }) => rowCount);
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
    const matchKey = toValueKey(text);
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
