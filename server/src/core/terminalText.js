// Control characters other than the line feed, line separators, and bidirectional overrides.
const UNSAFE_CHARACTERS = /(?!\n)[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/gu;

/** Replaces the characters that a terminal would interpret with `\uXXXX`. JSON text stays equivalent. */
export const escapeControlCharacters = (text) =>
  text.replace(UNSAFE_CHARACTERS, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);
