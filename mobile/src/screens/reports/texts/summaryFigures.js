const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';
const NUMBER = String.raw`\d+(?:,\d{3})*(?:\.\d+)?`;
const CURRENCY = String.raw`(?:[A-Z]{0,2}[$£¥\u20A0-\u20BF]|[A-Z]{3}\u00A0)`;
const AMOUNT = String.raw`[+−]?(?:${CURRENCY}${NUMBER}[KMBT]?|${NUMBER}(?:%| points?\b))`;
// The preceding words tell a count of orders from a number of days, or the number in a date or a name.
const COUNT = String.raw`(?<=\b(?:at|by|from|to) )(?<!days?, \w+ from )${NUMBER}\b`;
const FIGURE_PATTERN = new RegExp(`(${AMOUNT}|${COUNT})`);

const preventLineBreaks = (figure) => figure.replace(/^−(?!\d)/, `−${WORD_JOINER}`).replace(' ', NO_BREAK_SPACE);

/** Splits `paragraph` into parts whose odd indexes hold its figures, in which no line can break. */
export const splitAtFigures = (paragraph) =>
  paragraph.split(FIGURE_PATTERN).map((text, index) => (index % 2 === 0 ? text : preventLineBreaks(text)));
