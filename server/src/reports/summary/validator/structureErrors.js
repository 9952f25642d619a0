import { isOverallMove, isSubjectName } from './clauses.js';
import { hasTag } from './tokenize.js';

const MOVEMENT_TAGS = ['direction', 'move', 'history'];
const NEUTRAL_TAGS = [
  'metric',
  'total',
  'transitive',
  'preposition',
  'period',
  'topic:week',
  'topic:month',
  'topic:large',
  'topic:small',
];

// Pairs of neighbouring tokens that are each in a fact, but together say what no fact says.
const INVALID_PAIRS = [
  // "Have to rise"
  (first, second) => first.text === 'to' && hasTag(second, 'direction', 'move'),
  // "Growth fell", "a bigger rise"
  (first, second) =>
    [first, second].every((token) => hasTag(token, 'direction') && token.form !== 'effect') &&
    [first.form, second.form].includes('noun'),
  // "Higher than North", "despite North"
  (first, second) =>
    hasTag(first, 'preposition:baseline', 'boundary:sequence') && first.text !== 'on' && isSubjectName(second),
  // "Since Mar 12"
  (first, second) => hasTag(first, 'history', 'boundary:sequence', 'preposition:by') && hasTag(second, 'date'),
  // "More orders came mainly from the rise"
  (first, second) => hasTag(first, 'preposition:from') && isOverallMove(second),
];

function listInvalidPairs({ opener, tokens }) {
  const sequence = [opener, ...tokens].filter(Boolean);
  return sequence
    .slice(1)
    .flatMap((token, index) =>
      INVALID_PAIRS.some((isInvalid) => isInvalid(sequence[index], token)) ? [[sequence[index], token]] : [],
    );
}

/** Returns whether a clause only says that something moved, without a figure or a new claim: "as we expanded". */
function isUnanchored({ tokens, topics, claims }, earlierClauses) {
  const earlierKeys = earlierClauses.flatMap((clause) => clause.claims.map(([key]) => key));
  return (
    !tokens.some((token, index) => hasTag(token, 'preposition:baseline') && hasTag(tokens[index + 1], 'period')) &&
    tokens.some((token) => hasTag(token, ...MOVEMENT_TAGS)) &&
    [...tokens, ...topics].every((token) => hasTag(token, ...MOVEMENT_TAGS, ...NEUTRAL_TAGS)) &&
    claims.every(([key]) => earlierKeys.includes(key) || /^(?:topic|time) /.test(key))
  );
}

/** Returns the names of a segment when the sentence treats them as separate segments: "from West to Online". */
function listSeparatedNames(clauses) {
  const namedClauses = clauses.filter(({ tokens }) => tokens.some(isSubjectName));
  const isTransfer = ({ tokens }) =>
    tokens.some(
      (token, index) => token.text === 'to' && isSubjectName(tokens[index - 1]) && isSubjectName(tokens[index + 1]),
    );
  const isMisplaced = ({ scope, tokens }) =>
    scope === 'remaining' && !tokens.some((token) => hasTag(token, 'metric:order'));
  const isSeparated = namedClauses.length > 1 || namedClauses.some(isTransfer) || namedClauses.some(isMisplaced);
  return isSeparated ? [namedClauses.flatMap(({ tokens }) => tokens.filter(isSubjectName))] : [];
}

/** Returns the token sequences of `clauses` whose structure no fact supports. */
export const listStructureErrors = (clauses) => [
  ...clauses.flatMap(listInvalidPairs),
  ...clauses.filter((clause, index) => isUnanchored(clause, clauses.slice(0, index))).map(({ tokens }) => tokens),
  ...listSeparatedNames(clauses),
];
