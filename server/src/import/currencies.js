const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));
// Usual signs that Intl does not know.
const EXTRA_SIGNS = { CHF: ['Fr', 'SFr'], CNY: ['元', 'RMB'], EUR: ['Euro'], INR: ['Rs'], JPY: ['円'], KRW: ['원'] };

const normalizeSign = (sign) =>
  sign
    .normalize('NFKC')
    .replace(/[\s.\p{Cf}]/gu, '')
    .toUpperCase();

export const isCurrencyCode = (text) => CURRENCY_CODES.has(text.toUpperCase());

function getSymbol(locale, currency, currencyDisplay) {
  const parts = new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay }).formatToParts(0);
  return parts.find(({ type }) => type === 'currency').value;
}

function listSigns(currency) {
  const country = currency.slice(0, 2);
  const symbol = getSymbol('en', currency, 'narrowSymbol');
  return [
    ...[0, 1, 2, 3].map((prefixLength) => currency.slice(0, prefixLength) + symbol),
    currency,
    symbol + currency,
    symbol + country,
    getSymbol('en', currency, 'symbol'),
    getSymbol(new Intl.Locale(`und-${country}`).maximize(), currency, 'symbol'),
    ...(EXTRA_SIGNS[currency] ?? []),
  ].map(normalizeSign);
}

let knownSigns;

function isKnownSign(sign) {
  // A single letter is more often a scale, as in "12K", than a currency.
  knownSigns ??= new Set([...CURRENCY_CODES].flatMap(listSigns).filter((known) => !/^[A-Z]$/.test(known)));
  return knownSigns.has(sign);
}

/** Returns a function that classifies a sign or code as `own` (of `currency`), `foreign` or `unknown`. */
export function createSignClassifier(currency) {
  const ownSigns = new Set(listSigns(currency));
  return (text) => {
    if (ownSigns.has(text)) return 'own';
    const sign = normalizeSign(text);
    if (ownSigns.has(sign)) return 'own';
    return isKnownSign(sign) ? 'foreign' : 'unknown';
  };
}

export const CURRENCY_HINT =
  'Daymark does not convert currencies. Correct the file or run "workspace update --currency". ' +
  "If every amount is in the workspace's currency, pass --ignore-currency.";
