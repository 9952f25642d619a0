import { normalizeSpacing } from '../core/matchKey.js';
import { describeHeader, findReferencedColumn, getReferencedColumn } from './columnMapping.js';
import { DimensionValues } from './dimensionValues.js';
import { BROAD_DIMENSION_KEYS, DETAILED_DIMENSION_KEYS, PARTITION_DIMENSION_KEYS, toHeaderKey } from './headerNames.js';
import { createImportError } from './importError.js';
import { MAX_DIMENSION_NAME_LENGTH, MAX_DIMENSION_VALUES, MAX_DIMENSIONS } from './limits.js';
import { formatCount, formatQuantity, quoteCell } from './messageText.js';

const MAX_DETAILED_VALUES = 200;
// In a smaller file, a single value says little about later files.
const MIN_ROWS_FOR_CONSTANT_COLUMN = 100;

function findUsualColumns(columns) {
  return [...BROAD_DIMENSION_KEYS, ...DETAILED_DIMENSION_KEYS].flatMap((usualKey) => {
    // Beside "Store name", a column "Store" holds codes.
    const column = columns.find(({ key }) => key === `${usualKey}name`) ?? columns.find(({ key }) => key === usualKey);
    if (!column) return [];
    return {
      column,
      optionalValueLimit: DETAILED_DIMENSION_KEYS.includes(usualKey) ? MAX_DETAILED_VALUES : MAX_DIMENSION_VALUES,
      requiresSeveralValues: !PARTITION_DIMENSION_KEYS.includes(usualKey),
    };
  });
}

function findStoredColumn(columns, { name }) {
  const column = findReferencedColumn(columns, name, '--dimensions');
  if (column) return { column };
  throw createImportError(
    `The workspace has the dimension ${quoteCell(name)}, but the file has no such column. ` +
      `List the file's dimensions with --dimensions, or pass --dimensions "" for none. ${describeHeader(columns)}`,
  );
}

function findNamedColumns(columns, mapping, references) {
  const figureColumns = Object.values({ ...mapping, currency: null });
  const keys = new Set();
  return references.map((reference) => {
    const column = getReferencedColumn(columns, reference, '--dimensions');
    const problem =
      (figureColumns.includes(column) && 'already holds the date, an amount or the orders') ||
      (keys.has(column.key) && 'is listed twice') ||
      (column.key === '' && 'has no name') ||
      (column.name.length > MAX_DIMENSION_NAME_LENGTH && `has a name of over ${MAX_DIMENSION_NAME_LENGTH} characters`);
    if (problem) throw createImportError(`--dimensions: column ${quoteCell(reference)} ${problem}.`);
    keys.add(column.key);
    return { column };
  });
}

function findDimensionColumns({ columns, mapping, options, storedDimensions, isFirstImport }) {
  if (options.dimensions) return findNamedColumns(columns, mapping, options.dimensions);
  if (isFirstImport) return findUsualColumns(columns.filter((column) => !Object.values(mapping).includes(column)));
  return storedDimensions.filter(({ isActive }) => isActive).map((dimension) => findStoredColumn(columns, dimension));
}

/** Returns the columns that may become dimensions. `candidateIndex` is each one's index in a line's `valueIds`. */
export function createDimensionCandidates(settings) {
  const { storedDimensions } = settings;
  let lastValueId = storedDimensions
    .flatMap(({ storedValues }) => storedValues)
    .reduce((maximum, { id }) => Math.max(maximum, id), 0);
  const allocateId = () => (lastValueId += 1);

  return findDimensionColumns(settings).map((candidate, candidateIndex) => {
    const stored = storedDimensions.find((dimension) => toHeaderKey(dimension.name) === candidate.column.key);
    const name = stored?.name ?? normalizeSpacing(candidate.column.name);
    const { optionalValueLimit } = candidate;
    const values = new DimensionValues({ name, storedValues: stored?.storedValues, allocateId, optionalValueLimit });
    return { ...candidate, id: stored?.id, name, candidateIndex, values };
  });
}

/** Returns the `dimensions` that remain once the whole file is known, in ascending order of id, and `notices`. */
export function selectDimensions(candidates, { storedDimensions, rowCount }) {
  const dimensions = [];
  const omissions = [];
  let lastId = storedDimensions.at(-1)?.id ?? 0;
  for (const { id, name, candidateIndex, values, optionalValueLimit, requiresSeveralValues } of candidates) {
    const isConstant = requiresSeveralValues && values.valueCount === 1 && rowCount >= MIN_ROWS_FOR_CONSTANT_COLUMN;
    const reason =
      (values.isOverLimit && `over ${formatCount(optionalValueLimit)} values`) ||
      (isConstant && 'a single value') ||
      (dimensions.length === MAX_DIMENSIONS && `beyond the first ${MAX_DIMENSIONS}`);
    if (reason) omissions.push(`${quoteCell(name)} (${reason})`);
    else dimensions.push({ id: id ?? (lastId += 1), name, candidateIndex, values });
  }
  // Merged cells and pivot tables name a group only on its first row.
  const notices = dimensions
    .filter(({ values }) => values.blankRowCount >= rowCount / 2)
    .map(
      ({ name, values }) =>
        `${quoteCell(name)} is blank in ${formatQuantity(values.blankRowCount, 'row')}, shown as "(not set)".`,
    );
  if (omissions.length > 0) notices.push(`Not used as dimensions: ${omissions.join(', ')}. See --dimensions.`);
  return { dimensions: dimensions.sort((a, b) => a.id - b.id), notices };
}
