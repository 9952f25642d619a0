import { capitalizeText } from '@daymark/common/letterCase';
import { LEXICON, MAX_PHRASE_WORD_COUNT } from './lexicon/lexicon.js';

const WEEKDAY = '(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun)(?:day|sday|nesday|rsday|urday)?';
const MONTH =
  '(?:Jan(?:uary)?|Feb(?:ruary)?|Mar(?:ch)?|Apr(?:il)?|May|June?|July?|Aug(?:ust)?|Sep(?:tember)?|Oct(?:ober)?|Nov(?:ember)?|Dec(?:ember)?)';
const WORD_END = '(?![\\p{L}\\p{N}])';
const DATE = `(?:(?<weekday>${WEEKDAY}),? )?(?<month>${MONTH}) (?<day>\\d{1,2})(?:st|nd|rd|th)?${WORD_END}`;
const DIGITS = '(?<digits>(?:\\d{1,3}(?:,\\d{3})+|\\d+)(?:\\.\\d+)?)(?<scale>[KMBT])?';
// A possessive ending, and a hyphen between words, separate tokens like a space.
const SEPARATOR = `(?<separator> |(?<=[\\p{L}”"])['’]s\\b|(?<=s)['’]|(?<=[\\p{L}\\p{N}])-(?=\\p{L}))`;
const WORD = "(?<word>[.:]?\\p{L}+(?:['’]t\\b)?|[^])";
const PUNCTUATION = new Set(',;:.()—–-');

const escapePattern = (text) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');
const normalizeQuotes = (text) => text.replace(/[“”]/g, '"').replaceAll('’', "'");
const toNamePattern = (name) => escapePattern(normalizeQuotes(name)).replaceAll('"', '["“”]').replaceAll("'", "['’]");

function buildTokenPattern({ names = [], excludedNames = [], mixName, currencySymbol = '' } = {}) {
  const namePatterns = [...names, ...excludedNames]
    .toSorted((first, second) => second.length - first.length)
    .map(toNamePattern);
  const symbolPattern = escapePattern(currencySymbol.replace(/\s/g, ' '));
  const alternatives = [
    namePatterns.length > 0 && `(?<name>${namePatterns.join('|')})${WORD_END}`,
    mixName && `(?<mix>${[mixName, capitalizeText(mixName)].map(toNamePattern).join('|')})${WORD_END}`,
    DATE,
    SEPARATOR,
    `(?<sign>[+−–-])?(?<symbol>${symbolPattern})?${DIGITS}${WORD_END}`,
    WORD,
  ];
  return new RegExp(alternatives.filter(Boolean).join('|'), 'gu');
}

/** Returns whether `word` is capitalized like a name, as in "IT sales" or "sales in Small Business". */
const isProperNoun = (word, precedingText) =>
  word !== 'AOV' && (/.\p{Lu}/u.test(word) || (/^\p{Lu}/u.test(word) && /[\p{L}\p{N}%] $/u.test(precedingText)));

function readMatch({ 0: text, groups, index, input }) {
  const { name, mix, weekday, month, day, sign, symbol, digits, scale = '' } = groups;
  if (name) return { type: 'name', value: normalizeQuotes(name), text };
  if (mix) return { type: 'metric', value: 'mix', text };
  if (month) return { type: 'date', value: `${month.slice(0, 3)} ${day}`, weekday: weekday?.slice(0, 3), text };
  if (!digits && isProperNoun(text, input.slice(0, index))) return { type: 'unknown', text };
  if (!digits) return { type: 'word', text: normalizeQuotes(text).toLowerCase() };
  const value = digits.replaceAll(',', '').replace(/\.0+$|(\.\d*[1-9])0+$/, '$1') + scale;
  return { type: 'figure', value, unit: symbol && 'money', sign: sign && (sign === '+' ? 'up' : 'down'), text };
}

/** Returns `{ tokens, length }` for the longest phrase of the lexicon that starts at `items[index]`. */
function readPhrase(items, index) {
  for (let length = Math.min(MAX_PHRASE_WORD_COUNT, items.length - index); length > 0; length -= 1) {
    const text = items
      .slice(index, index + length)
      .map((item) => item.text)
      .join(' ');
    if (LEXICON.has(text)) return { tokens: LEXICON.get(text).map((token) => ({ ...token, text })), length };
  }
  const { text } = items[index];
  return { tokens: [{ type: PUNCTUATION.has(text) ? 'boundary' : 'unknown', text }], length: 1 };
}

/**
 * Splits `text` into `{ type, value, text }` tokens: the names of `fact`, dates, figures and phrases of the lexicon.
 * Every other word or character is a token of type `unknown`.
 */
export function tokenizeText(text, fact) {
  const items = Array.from(text.replace(/\s+/g, ' ').matchAll(buildTokenPattern(fact)))
    .filter(({ groups }) => !groups.separator)
    .map(readMatch);
  const tokens = [];
  for (let index = 0; index < items.length;) {
    const phrase = items[index].type === 'word' ? readPhrase(items, index) : { tokens: [items[index]], length: 1 };
    tokens.push(...phrase.tokens);
    index += phrase.length;
  }
  return tokens;
}

/** Returns whether `token` has one of `tags`, each `type` or `type:value`. */
export const hasTag = (token, ...tags) =>
  token !== undefined && tags.some((tag) => tag === token.type || tag === `${token.type}:${token.value}`);
