import { toInlineName } from '@daymark/common/letterCase';
import { hasTag, tokenizeText } from './validator/tokenize.js';

const MAX_NAME_LENGTH = 80;
const PLAIN_NAME_PATTERN = /^\p{Lu}[\p{L}'’-]*(?: (?:& )?\p{L}[\p{L}'’-]*){0,3}$/u;

/** Returns whether `name` has a word that the summary's vocabulary lacks, which makes it recognizable as a name. */
const hasOwnWord = (name) => tokenizeText(name.toLowerCase()).some((token) => hasTag(token, 'unknown'));

/**
 * Returns imported text as it appears in a sentence: on one line, and in quotation marks when it could be read as a
 * figure, as markup or as part of the sentence ("3M", "<b>", "Sales").
 */
function formatName(text) {
  // A quotation mark inside the name would appear to end it.
  const characters = [
    ...text
      .replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, ' ')
      .replace(/["“”]/g, '″')
      .trim(),
  ];
  const name = characters.slice(0, MAX_NAME_LENGTH).join('') + (characters.length > MAX_NAME_LENGTH ? '…' : '');
  return PLAIN_NAME_PATTERN.test(name) && hasOwnWord(name) ? name : `“${name}”`;
}

/** Returns a dimension's name as a common noun: "category". Acronyms keep their case. */
export const formatDimensionName = (dimension) =>
  PLAIN_NAME_PATTERN.test(dimension) ? toInlineName(dimension) : formatName(toInlineName(dimension));

/** Returns one name per value of `segment`. A value that is meaningless alone gets its dimension: "Store 2633". */
export const listSegmentNames = (segment) =>
  Object.entries(segment).map(([dimension, value]) =>
    formatName(value === '(not set)' || !/\p{L}/u.test(value) ? `${dimension} ${value}` : value),
  );
