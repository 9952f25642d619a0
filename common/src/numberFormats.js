import Big from 'big.js';
import { HIGH_IMPORTANCE_PCT, NORMAL_IMPORTANCE_PCT } from './importance.js';
import { isNewValue } from './metrics.js';

const MISSING_VALUE_TEXT = '—';
const MINUS_SIGN = '−';
const SCALE_SUFFIXES = ['K', 'M', 'B', 'T'];
// The magnitude from which the `short` style abbreviates each metric.
const ABBREVIATION_THRESHOLDS = { sales: 1e3, aov: 1e5, orders: 1e6 };

const currencyFormats = new Map();

// Hermes on iOS has no formatToParts, so the symbol and the decimal count are read from a formatted zero.
function getCurrencyFormat(currency) {
  if (!currencyFormats.has(currency)) {
    const zeroText = new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(0);
    const [, symbol, decimals = ''] = /^(.*?)0(?:\.(0+))?/.exec(zeroText);
    currencyFormats.set(currency, { symbol, decimalCount: decimals.length });
  }
  return currencyFormats.get(currency);
}

const roundMagnitude = (value, decimalCount) => Big(value).abs().round(decimalCount).toNumber();

function formatMagnitude(value, decimalCount) {
  const digits = Big(value).abs().toFixed(decimalCount);
  return digits.replace(/^\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

const trimZeroDecimals = (text) => text.replace(/\.0+(?!\d)/, '');

function abbreviateMagnitude(value) {
  const scaleValue = (index) => Big(value).div(1000 ** (index + 1));
  const index = SCALE_SUFFIXES.findIndex(
    (_, candidate) => candidate === SCALE_SUFFIXES.length - 1 || roundMagnitude(scaleValue(candidate), 1) < 1000,
  );
  return formatMagnitude(scaleValue(index), 1) + SCALE_SUFFIXES[index];
}

export const isRoundedToZero = (figureText) => !/[1-9]/.test(figureText);

/** Prefixes `text` with the sign of `value`, unless `text` has rounded to zero. */
function addSign(text, value, isSigned) {
  if (isRoundedToZero(text)) return text;
  if (value < 0) return MINUS_SIGN + text;
  return isSigned ? `+${text}` : text;
}

function formatUnsignedMetric(metric, value, currency, style) {
  if (metric === 'marginPct') return `${formatMagnitude(value, 1)}%`;
  const { symbol, decimalCount } = metric === 'orders' ? { symbol: '', decimalCount: 1 } : getCurrencyFormat(currency);
  const magnitude = roundMagnitude(value, decimalCount);
  const abbreviationThreshold = { short: ABBREVIATION_THRESHOLDS[metric], axis: 1e3 }[style] ?? Infinity;
  if (magnitude >= abbreviationThreshold) return symbol + abbreviateMagnitude(value);
  if (metric === 'orders') return trimZeroDecimals(formatMagnitude(value, magnitude >= 10 ? 0 : decimalCount));
  if (style === 'exact') return symbol + formatMagnitude(value, decimalCount);
  const wholeUnitThreshold = metric === 'sales' && style === 'short' ? 100 : 1000;
  return symbol + trimZeroDecimals(formatMagnitude(value, magnitude >= wholeUnitThreshold ? 0 : decimalCount));
}

/**
 * Formats a value of `metric`. `style` is `short` ("$213.6K"), `full` ("$213,600"), `exact` ("$213,600.42") or `axis`
 * ("$40K"). `isSigned` adds a plus sign to a positive value. A null `value` gives MISSING_VALUE_TEXT.
 */
export function formatMetric(metric, value, { currency, style = 'short', isSigned = false } = {}) {
  if (value === null) return MISSING_VALUE_TEXT;
  const text = formatUnsignedMetric(metric, value, currency, style);
  return addSign(style === 'axis' ? trimZeroDecimals(text) : text, value, isSigned);
}

/** Formats two `values` of `metric` in the `short` style, or in the `full` style when their short forms are equal. */
export function formatMetricPair(metric, values, { currency } = {}) {
  const formatValues = (style) => values.map((value) => formatMetric(metric, value, { currency, style }));
  const shortTexts = formatValues('short');
  return shortTexts[0] === shortTexts[1] ? formatValues('full') : shortTexts;
}

/** Formats a difference between two values of `metric`: "+$26.6K", "−251" or, for margin, "+4 points". */
export function formatMetricChange(metric, amount, { isSigned = true, ...options } = {}) {
  if (metric !== 'marginPct' || amount === null) return formatMetric(metric, amount, { ...options, isSigned });
  const digits = trimZeroDecimals(formatMagnitude(amount, 1));
  return addSign(`${digits} ${digits === '1' ? 'point' : 'points'}`, amount, isSigned);
}

/** Formats `deltaPct` with at most one decimal, except where rounding would reach an importance threshold. */
export function formatDeltaPct(deltaPct, { isSigned = true } = {}) {
  const magnitude = Math.abs(deltaPct);
  let rounded = roundMagnitude(deltaPct, 1);
  if ([NORMAL_IMPORTANCE_PCT, HIGH_IMPORTANCE_PCT].includes(rounded) && magnitude < rounded) {
    rounded = Math.min(roundMagnitude(deltaPct, 2), rounded - 0.01);
  }
  // −100% is reserved for a value that fell to 0.
  if (rounded === 100 && deltaPct < 0 && magnitude !== 100) rounded = magnitude < 100 ? 99.9 : 100.1;
  return addSign(`${formatMagnitude(rounded)}%`, deltaPct, isSigned);
}

/** Formats a share of a total as a whole percentage: "71%", "−12%". */
export const formatSharePct = (sharePct) => addSign(`${formatMagnitude(sharePct, 0)}%`, sharePct, false);

/**
 * Returns `{ text, direction }` for `{ value, priorValue, deltaPct }`, where `direction` is `up`, `down`, `flat` or
 * `new`. Returns null when either value is undefined.
 */
export function describeChange(comparison) {
  if (isNewValue(comparison)) return { text: 'new', direction: 'new' };
  if (comparison.deltaPct === null) return null;
  const text = formatDeltaPct(comparison.deltaPct);
  if (text === '0%') return { text, direction: 'flat' };
  return { text, direction: comparison.deltaPct > 0 ? 'up' : 'down' };
}
