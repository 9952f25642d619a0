import { hasTag } from './tokenize.js';

const IMPERATIVE_PATTERN =
  /^(?:add|be|boost|cancel|change|compare|cover|cut|decrease|do|drive|drop|explain|gain|grow|had|have|hit|increase|lift|move|offset|put|reach|return|see|shift|show)\b/;

const isMove = (token) => hasTag(token, 'direction', 'move');

// Each rule receives the tokens from one index on, and the token before that index.
const INVALID_SEQUENCES = [
  // A missing word: "is unusual: in.", "the from more orders"
  ([token, next]) =>
    (hasTag(token, 'article') && hasTag(next, 'article', 'boundary', 'negation', 'preposition')) ||
    (hasTag(token, 'preposition', 'boundary') && /^\p{L}/u.test(token.text) && next?.text === '.'),
  // An instruction: "Increase sales by 14%"
  ([token, next], previous) =>
    (!previous || hasTag(previous, 'boundary')) &&
    IMPERATIVE_PATTERN.test(token.text) &&
    !hasTag(next, 'preposition:in') &&
    !['which', 'and'].includes(previous?.text),
  // A forecast or a target: "have yet to reach", "are going to return"
  ([token], previous) =>
    /^to\b/.test(token.text) && /^(?:ha(?:s|ve|d)|is|are|was|were|going|yet)$/.test(previous?.text),
  // A bound in place of a value: "over $187K", "between 14%"
  ([token, next]) => ['over', 'between', 'within'].includes(token.text) && hasTag(next, 'figure'),
  // "Up to 14% higher"
  ([token, figure, ...following]) =>
    token.text === 'to' &&
    hasTag(figure, 'figure') &&
    following.find((other) => !hasTag(other, 'unit'))?.form === 'adjective',
  // A comparison of two changes: "fell less than the week before", "rose 14% more than the week before"
  ([token, ...following]) =>
    hasTag(token, 'direction') &&
    /^(?:more|less) than$/.test(following.find((other) => !hasTag(other, 'figure', 'unit', 'preposition:by'))?.text),
  // A transfer: "moved from North"
  ([token, next], previous) => hasTag(previous, 'move') && token.text === 'from' && hasTag(next, 'name'),
  // A judgment of a level, where the fact has only the size of a move: "a solid $52K", "small orders"
  ([token, ...following], previous) =>
    hasTag(token, 'topic:large', 'topic:small') &&
    !isMove(previous) &&
    !isMove(following[0]) &&
    !following.slice(1, 3).some(({ form }) => form === 'noun'),
  // A part of a metric, where the fact has a part of its change: "most sales came from one order"
  ([token, ...following]) => {
    const [object, next] = following.filter((other) => !hasTag(other, 'article', 'total', 'preposition:of'));
    return /^(?:most|bulk|majority)$/.test(token.text) && hasTag(object, 'metric') && next?.form !== 'noun';
  },
  // A result of the sentence before: "So margin fell", "That left margin down"
  (tokens, previous) =>
    !previous &&
    (hasTag(tokens[0], 'boundary:consequence') ||
      (/^(?:this|that|it)$/.test(tokens[0].text) &&
        (hasTag(tokens[1], 'boundary:consequence', 'transitive') ||
          /^(?:made|left|puts?|saw)$/.test(tokens[1]?.text)))),
];

/** Returns the sequences of `tokens`, function words included, whose meaning no fact supports. */
export const listWordOrderErrors = (tokens) =>
  tokens.flatMap((_, index) =>
    INVALID_SEQUENCES.some((isInvalid) => isInvalid(tokens.slice(index), tokens[index - 1]))
      ? [tokens.slice(Math.max(0, index - 1), index + 2)]
      : [],
  );
