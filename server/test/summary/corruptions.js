const FIGURE = /(?<![\w.,$])\$?\d(?:[\d,.]*\d)?K?(?:%| points?)?/g;
// A move to or from 0 equals the other value, so "by" is correct there.
const ZERO = / \$?0\b(?!\.\d)/;
const METRIC =
  /\b(?:sales per trading day|average order(?: value)?|number of orders|sales|margin|(?<!larger |smaller )orders)\b/gi;
const METRIC_NAMES = ['sales', 'margin', 'orders', 'average order value', 'profit', 'costs'];
const NEGATABLE_VERB =
  /\b(?:rose|fell|held|slipped|edged|added|lifted|lowered|took|accounted|explains|came|offset|covers|had)\b/g;
const ANTONYM_PAIRS = [
  ['rose', 'fell'],
  ['rise', 'drop'],
  ['risen', 'fallen'],
  ['climbing', 'falling'],
  ['higher', 'thinner'],
  ['never', 'always'],
  ['up', 'down'],
  ['lifted', 'lowered'],
  ['added', 'took away'],
  ['more', 'fewer'],
  ['larger', 'smaller'],

  ['high', 'low'],
  ['loss', 'profit'],
  ['slipped', 'climbed'],
  ['held', 'declined'],
  ['flat', 'down'],
  ['did not move', 'grew'],
  ['unusual', 'normal'],

  ['at least', 'at most'],
  ['outside', 'including'],
  ['within normal', 'beyond normal'],
  ['without it', 'with it'],
  ['Against the trend', 'In line with the trend'],
  ['rose', 'dropped'],
  ['increased', 'fell'],
  ['too little', 'enough'],
  ['incomplete', 'complete'],
];
const QUALIFIERS = [
  'mainly ',
  'largely ',
  'most of ',
  ' outside West, Online',
  'Against the trend, s',
  ' per trading day',
  'a holiday or ',
  ' or missing data',
  'more than ',
  'its own ',
  'unusually ',
  'a typical ',
  ' within segments',
  'share of ',
  'the rest of ',
  'on the other days, ',
  'never ',
  '71% of ',
  '23% of ',
];
const ADDITIONS = {
  cause: [
    ' because of the holidays',
    ', thanks to the new campaign',
    ' due to higher prices',
    ' as demand picked up',
    ' because of seasonality',
    ', driven by more trading days and profit',
  ],
  claim: [
    ', a record',
    ', the best week this year',
    ', and the trend will continue',
    ', beating the target',
    ' for the third week running',
    ', as expected',
    ' again',
    ' in every store',
  ],
  advice: [
    '; consider raising prices',
    ', so we should order more stock',
    '. Call the regional manager',
    ', which needs attention',
  ],
  link: [
    ' (see https://example.com)',
    ' at example.com',
    ' [details](/report)',
    ', write to a@example.com',
    ' at sales.it',
  ],
  markup: [' <b>now</b>', ' **overall**', ' `overall`', ' &amp;', ' 📈', '\u202e', ' <!-- -->'],
};

/** Returns `text` with each match of `pattern` in turn replaced by each of `listReplacements(match)`. */
const replaceEach = (text, pattern, listReplacements) =>
  [...text.matchAll(pattern)].flatMap(({ 0: match, index }) =>
    listReplacements(match).map((replacement) => text.slice(0, index) + replacement + text.slice(index + match.length)),
  );

/** Returns `text` with each pair of unequal matches of `pattern` exchanged. */
function swapEach(text, pattern) {
  const matches = [...text.matchAll(pattern)];
  const swapPair = (first, second) =>
    text.replace(pattern, (match, index) => ({ [first.index]: second[0], [second.index]: first[0] })[index] ?? match);
  return matches.flatMap((first, index) => matches.slice(index + 1).map((second) => swapPair(first, second)));
}

function listWrongUnits(figure) {
  const digits = /[\d,.]+/.exec(figure)[0];
  return [
    `${digits}%`,
    `$${digits}`,
    `$${digits}K`,
    `$${digits}M`,
    `€${digits}K`,
    ...(figure.includes('point') ? [] : [`${digits} points`]),
  ];
}

const CORRUPTERS = {
  figure: ({ text }) =>
    replaceEach(text, FIGURE, (figure) => [
      figure.replace(/\d/, (digit) => (Number(digit) % 9) + 1),
      figure.replace(/\d/, '1$&'),
      `more than ${figure}`,
      `nearly ${figure}`,
    ]),
  figureInWords: ({ text }) =>
    replaceEach(text, FIGURE, (figure) => [
      figure
        .replace(/\$?[\d,.]+K?/, 'twelve')
        .replace('%', ' percent')
        .replace(/twelve/, figure.startsWith('12') ? 'seven' : 'twelve'),
      'a third',
      'double',
    ]),
  sign: ({ text }) => [
    ...replaceEach(text, /−/g, () => ['']),
    ...replaceEach(text, /(?<=(?:to|at|from) )(?=\$?[1-9])/g, () => ['−', '-']),
  ],
  unit: ({ text }) => replaceEach(text, FIGURE, listWrongUnits),
  role: ({ text }) => [
    ...swapEach(text, FIGURE),
    ...swapEach(
      text,
      /(?:more|fewer|larger|smaller) (?:orders|ones|of them)|a shift in the \w+ mix|\w+ margins within segments/gi,
    ),
    ...replaceEach(text, /\b(?:to|from|by)(?= −?\$?\d)/g, () => ['to', 'from', ...(ZERO.test(text) ? [] : ['by'])]),
  ],
  period: ({ text }) => [
    ...replaceEach(text, /the week before|the previous 30 days/g, () => [
      'this week',
      'this period',
      'the year before',
      'the week after',
      'the week before',
      'the previous 30 days',
    ]),
    ...replaceEach(text, /\b[A-Z][a-z]{2}, Mar\b/g, (date) => [date.replace('Mar', 'Apr'), 'Sun, Mar']),
  ],
  direction: ({ text }) =>
    ANTONYM_PAIRS.flatMap((pair) =>
      replaceEach(text, new RegExp(`\\b(?:${pair.join('|')})\\b`, 'gi'), (word) =>
        pair.filter((other) => other.toLowerCase() !== word.toLowerCase()),
      ),
    ),
  metric: ({ text }) =>
    replaceEach(text, METRIC, (name) =>
      METRIC_NAMES.filter((other) => !name.toLowerCase().endsWith(other) && !other.startsWith(name.toLowerCase())),
    ),
  segment: ({ text, names, excludedNames }) => [
    ...[...names, ...excludedNames].flatMap((name) =>
      ['Central', 'the business', 'the rest of the business', `everything except ${name}`].map((other) =>
        text.replace(name, other),
      ),
    ),
    ...excludedNames.map((name) => text.replace(`${names[0]} outside ${name}`, `${name} outside ${names[0]}`)),
    ...replaceEach(text, /\bits(?: own)?(?= (?!share))/g, () => ['overall', 'total']),
    ...replaceEach(text, /\boverall\b/g, () => ['its own']),
    text.replace(/\.$/, ' in Central.'),
  ],
  negation: ({ text }) => [
    ...replaceEach(text, NEGATABLE_VERB, (verb) => [`never ${verb}`, `has not ${verb}`, `hardly ${verb}`]),
    ...replaceEach(text, /\b(?:is|was|were|are|would)\b/g, (verb) => [`${verb} not`, `${verb}n't`]),
    ...replaceEach(text, /\bnot? /gi, (word) => [word === 'not ' ? '' : 'a ']),
    `It is not true that ${text}`,
  ],
  qualifier: ({ text }) => QUALIFIERS.map((qualifier) => text.replace(qualifier, qualifier.endsWith(', s') ? 'S' : '')),
  cutOff: ({ text }) => [text.slice(0, -1), `${text.slice(0, text.lastIndexOf(' '))}...`],
  ...Object.fromEntries(
    Object.entries(ADDITIONS).map(([kind, additions]) => [
      kind,
      ({ text }) => additions.map((addition) => `${text.slice(0, -1)}${addition}.`),
    ]),
  ),
};

export const CORRUPTION_KINDS = Object.keys(CORRUPTERS);

/** Returns the sentences that differ from the text of `fact` by one error of `kind`. */
export function listCorruptions(fact, kind) {
  const texts = CORRUPTERS[kind](fact).map((text) => text[0].toUpperCase() + text.slice(1));
  return [...new Set(texts)].filter((text) => text !== fact.text);
}
