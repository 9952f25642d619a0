import { toMatchKey } from '../core/matchKey.js';
import { COLUMN_ROLES, CURRENCY_COLUMN_KEYS, toHeaderKey } from './headerNames.js';
import { createImportError } from './importError.js';
import { quoteCell, quoteCells } from './messageText.js';

export const toFlag = (optionName) => `--${optionName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;

export const listColumns = (headerNames) => headerNames.map((name, index) => ({ name, index, key: toHeaderKey(name) }));

export const describeHeader = (columns) =>
  `The headers are ${quoteCells(columns.map(({ name }) => name).filter(Boolean))}.`;

/** Returns the columns that `reference` can mean: a header name, or a position such as "#3". */
function findReferencedColumns(columns, reference) {
  const matchers = [
    ({ name }) => name === reference,
    ({ name }) => toMatchKey(name) === toMatchKey(reference),
    ({ index }) => reference === `#${index + 1}`,
    ({ key }) => key !== '' && key === toHeaderKey(reference),
  ];
  return matchers.map((matches) => columns.filter(matches)).find((found) => found.length > 0) ?? [];
}

function findRoleColumns(columns, role, options) {
  const reference = options[`${role}Column`];
  if (reference !== undefined) return findReferencedColumns(columns, reference);
  const { keys, plainKeys, genericKeys } = COLUMN_ROLES[role];
  const matches = columns.filter(({ key }) => keys.has(key));
  const hasPlainName = matches.some(({ key }) => plainKeys.includes(key));
  return hasPlainName ? matches.filter(({ key }) => !genericKeys.includes(key)) : matches;
}

/** Returns the roles for which `headerNames` has a column. */
export function listHeaderRoles(headerNames, options) {
  const columns = listColumns(headerNames).filter(({ name }) => name !== '');
  return Object.keys(COLUMN_ROLES).filter((role) => findRoleColumns(columns, role, options).length > 0);
}

function describeAmbiguity(matches, flag) {
  const choices = matches.map(({ name, index }) => `${quoteCell(name)} (#${index + 1})`).join(', ');
  return `Several columns match ${flag}: ${choices}. Choose one by name or position with ${flag}.`;
}

/** Returns the column that the value `reference` of the option `flag` means, or undefined. */
export function findReferencedColumn(columns, reference, flag) {
  const matches = findReferencedColumns(columns, reference);
  if (matches.length > 1) throw createImportError(describeAmbiguity(matches, flag));
  return matches[0];
}

export function getReferencedColumn(columns, reference, flag) {
  const column = findReferencedColumn(columns, reference, flag);
  if (!column)
    throw createImportError(`${flag}: there is no column ${quoteCell(reference)}. ${describeHeader(columns)}`);
  return column;
}

// A file needs one role of each group, the first that it has, unless the `alternativeOption` option is set.
const ROLE_GROUPS = [
  { roles: ['date'], problem: 'No date column was found. Name it with --date-column.' },
  {
    roles: ['sales', 'unitPrice'],
    problem: 'No sales column was found. Name one with --sales-column or --unit-price-column.',
  },
  {
    roles: ['cost', 'profit', 'unitCost'],
    alternativeOption: 'zeroCost',
    problem:
      'No cost or profit column was found. Name one with --cost-column, --profit-column or --unit-cost-column, ' +
      'or pass --zero-cost to accept a margin of 100%.',
  },
  {
    roles: ['orderId', 'orders'],
    alternativeOption: 'orderPerRow',
    problem:
      'No order id or order count column was found. Name one with --order-id-column or --orders-column, ' +
      'or pass --order-per-row.',
  },
];
const QUANTITY_GROUP = {
  roles: ['quantity'],
  problem: 'No quantity column was found. Name it with --quantity-column.',
};

/** The sets of options that exclude each other. */
export const EXCLUSIVE_COLUMN_OPTIONS = ROLE_GROUPS.map(({ roles, alternativeOption = [] }) =>
  roles.map((role) => `${role}Column`).concat(alternativeOption),
);

function mapNamedColumns(columns, options) {
  const mapping = {};
  for (const role of Object.keys(COLUMN_ROLES)) {
    const optionName = `${role}Column`;
    if (options[optionName] === undefined) continue;
    const column = getReferencedColumn(columns, options[optionName], toFlag(optionName));
    if (Object.values(mapping).includes(column)) {
      throw createImportError(`${toFlag(optionName)}: another option already names column ${quoteCell(column.name)}.`);
    }
    mapping[role] = column;
  }
  return mapping;
}

/** Returns the column of each role that the import uses. `currency`, if present, is only checked. */
export function mapColumns(columns, options) {
  const mapping = mapNamedColumns(columns, options);
  const freeColumns = columns.filter((column) => !Object.values(mapping).includes(column));
  const problems = [];
  const roleGroups = mapping.unitPrice || mapping.unitCost ? [...ROLE_GROUPS, QUANTITY_GROUP] : ROLE_GROUPS;
  for (const { roles, alternativeOption, problem } of roleGroups) {
    if (options[alternativeOption] || roles.some((role) => mapping[role])) continue;
    const role = roles.find((candidate) => findRoleColumns(freeColumns, candidate, options).length > 0);
    const matches = role ? findRoleColumns(freeColumns, role, options) : [];
    if (matches.length === 1) mapping[role] = matches[0];
    else problems.push(role ? describeAmbiguity(matches, toFlag(`${role}Column`)) : problem);
  }
  if (problems.length > 0) throw createImportError([...problems, describeHeader(columns)].join('\n'));
  return { ...mapping, currency: freeColumns.find(({ key }) => CURRENCY_COLUMN_KEYS.includes(key)) };
}
