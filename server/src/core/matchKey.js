const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

/** Returns `text` on one line, with single spaces and without control or invisible characters. */
export const normalizeSpacing = (text) =>
  text
    .toWellFormed()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

/**
 * Returns `name` with case and spacing normalized, so that two spellings of one name have the same key. The round trip
 * through upper case folds ß and the Turkish dotless i; U+0307 is the dot that İ leaves behind.
 */
export const toMatchKey = (name) => normalizeSpacing(name).toUpperCase().toLowerCase().replaceAll('i\u0307', 'i');
