import Big from 'big.js';
import { InvalidCell, isValid } from './cells.js';
import { createSignClassifier, CURRENCY_HINT } from './currencies.js';
import { MAX_FRACTION_DIGITS, MAX_INTEGER_DIGITS } from './limits.js';

export const BLANK_AMOUNT = new InvalidCell('is blank', 'If a blank cell means 0, pass --blank-as-zero.');
const NOT_A_NUMBER = new InvalidCell('is not a number');
const NOT_A_COUNT = new InvalidCell('is not a whole number of orders');
const TOO_MANY_DIGITS = new InvalidCell(
  `is over the amount limit of ${MAX_INTEGER_DIGITS} digits and ${MAX_FRACTION_DIGITS} decimals`,
);

const MAX_TEXT_LENGTH = 100;
// A spreadsheet shows 15 significant digits. A subtraction can leave binary noise within those, but not in 9 decimals.
const WORKBOOK_PRECISION = 15;
const WORKBOOK_DECIMALS = 9;

const SYNTAXES = {
  '.': {
    plain: /^-?\d{1,15}(?:\.\d{1,20})?$/,
    // The second alternative is Indian grouping: 12,34,567.
    grouped: /^([1-9]\d{0,2}([,'’\s])\d{3}(?:\2\d{3})*|[1-9]\d?(?:,\d\d)+,\d{3}|\d*)(?:\.(\d*))?$/,
  },
  ',': {
    plain: /^-?\d{1,15}(?:,\d{1,20})?$/,
    grouped: /^([1-9]\d{0,2}([.'’\s])\d{3}(?:\2\d{3})*|\d*)(?:,(\d*))?$/,
  },
};
// The dot of "Rs.5" belongs to the sign, and the dash of "100,-" stands for no cents.
const AMOUNT_PATTERN = /^(\D*?)((?:(?<!\p{L})[.,])?\d(?:[\d.,'’\s]*\d)?)(?:e([+-]?\d{1,3})|[.,][-–—]+|\.)?(\D*)$/iu;
const MINUS_SIGNS = /[-−–]/g;

// NFKC over the whole text would also turn the footnote mark in "12²" into a digit.
const toHalfWidth = (text) => text.replace(/[\uff01-\uff5e]+/g, (characters) => characters.normalize('NFKC'));

/** Returns `{ isNegative, currencySign }` for the text around the digits, or null if it has conflicting signs. */
function parseAffixes(prefix, suffix) {
  const hasParentheses = prefix.includes('(') && suffix.includes(')');
  // A leading apostrophe marks text in a spreadsheet.
  const text = (hasParentheses ? prefix.replace('(', '') + suffix.replace(')', '') : prefix + suffix)
    .replace(MINUS_SIGNS, '-')
    .replace(/^'|[\s\p{Cf}]/gu, '');
  const currencySign = text.replace(/[+-]/g, '');
  if (text.length - currencySign.length + hasParentheses > 1) return null;
  return { isNegative: hasParentheses || text.includes('-'), currencySign };
}

function formatWithinLimits(amount) {
  const text = amount.toFixed();
  const [integerDigits, fractionDigits = ''] = text.replace('-', '').split('.');
  return integerDigits.length > MAX_INTEGER_DIGITS || fractionDigits.length > MAX_FRACTION_DIGITS
    ? TOO_MANY_DIGITS
    : text;
}

function parseFormattedAmount(text, decimalSeparator, checkSign) {
  if (text.length > MAX_TEXT_LENGTH) return NOT_A_NUMBER;
  // The accounting format writes 0 as a dash.
  const match = AMOUNT_PATTERN.exec(/\d/.test(text) ? text : text.replace(/[-−–—]/, '0'));
  if (!match) return NOT_A_NUMBER;
  const [, prefix, digits, exponent = '0', suffix] = match;
  const parts = SYNTAXES[decimalSeparator].grouped.exec(digits);
  const affixes = parseAffixes(prefix, suffix);
  if (!parts || !affixes) return NOT_A_NUMBER;
  const signProblem = affixes.currencySign && checkSign(affixes.currencySign);
  if (signProblem) return signProblem;
  const amount = Big(`0${parts[1].replace(/\D/g, '')}.${parts[3] ?? ''}0e${exponent}`);
  return formatWithinLimits(affixes.isNegative ? amount.neg() : amount);
}

/**
 * Returns the readers of a workspace with `currency`. `readAmount` and `readCount` take a cell and a decimal separator,
 * and return exact decimal text or an InvalidCell. `checkCurrency` returns an InvalidCell for a foreign sign or code.
 */
export function createAmountReaders({ currency, ignoreCurrency }) {
  const classifySign = createSignClassifier(currency);
  const foreignCurrency = new InvalidCell(`is not in the workspace's currency, ${currency}`, CURRENCY_HINT);
  const checkCurrency = (sign) => (!ignoreCurrency && classifySign(sign) === 'foreign' ? foreignCurrency : null);
  const checkSign = (sign) => (classifySign(sign) === 'unknown' ? NOT_A_NUMBER : checkCurrency(sign));

  function readAmount(cell, decimalSeparator) {
    if (typeof cell === 'string') {
      if (SYNTAXES[decimalSeparator].plain.test(cell)) return decimalSeparator === '.' ? cell : cell.replace(',', '.');
      return cell === '' ? BLANK_AMOUNT : parseFormattedAmount(toHalfWidth(cell), decimalSeparator, checkSign);
    }
    if (!Number.isFinite(cell)) return NOT_A_NUMBER;
    return formatWithinLimits(Big(cell.toPrecision(WORKBOOK_PRECISION)).round(WORKBOOK_DECIMALS));
  }

  function readCount(cell, decimalSeparator) {
    const amount = readAmount(cell, decimalSeparator);
    return isValid(amount) ? (/^(\d+)(?:\.0+)?$/.exec(amount)?.[1] ?? NOT_A_COUNT) : amount;
  }

  return { readAmount, readCount, checkCurrency };
}
