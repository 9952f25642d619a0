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
  (first, second) =>
    hasTag(first, 'history', 'boundary:sequence', 'preposition') &&
    !['on', 'for'].includes(first.text) &&
    hasTag(second, 'date'),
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
  // "Online sales in West" is the pair; "West made 71% of the rise in Online" is not.
  const isInterrupted = ({ tokens }) =>
    tokens
      .slice(tokens.findIndex(isSubjectName), tokens.findLastIndex(isSubjectName))
      .some((token) => !hasTag(token, 'name', 'metric', 'preposition:in'));
  const isMisplaced = ({ scope, tokens }) =>
    scope === 'remaining' && !tokens.some((token) => hasTag(token, 'metric:order'));
  const isSeparated = namedClauses.length > 1 || namedClauses.some(isInterrupted) || namedClauses.some(isMisplaced);
  return isSeparated ? [namedClauses.flatMap(({ tokens }) => tokens.filter(isSubjectName))] : [];
}

const hasToken = ({ tokens, topics }, ...tags) => [...tokens, ...topics].some((token) => hasTag(token, ...tags));

// Clauses whose claims are each in a fact, but whose combination is not.
const INVALID_CLAUSES = [
  // The history counts moves in both directions: "sales rose as much in 3 of the previous 8 weeks"
  (clause) =>
    clause.claims.some(([key]) => / (?:historyCount|maximum) /.test(key)) &&
    clause.tokens.some((token) => hasTag(token, 'direction:up', 'direction:down') && !isOverallMove(token)),
  // After a sentence about a segment, "its margin" would be that segment's.
  ({ scope, opener, tokens }) => scope === 'total' && !opener && tokens[0]?.isOwn,
  // Only segments were tested: "nothing explains the drop"
  (clause) => hasToken(clause, 'topic:noDriver') && !hasToken(clause, 'topic:segment', 'topic:single'),
  // Evidence given as a consequence: "so its own margin fell from 41% to 27%"
  (clause) =>
    hasTag(clause.opener, 'boundary:consequence') &&
    clause.claims.some(([key]) =>
      /^factor | historyCount | segment:|^topic data|noData|^qualifier (?:high|low)/.test(key),
    ),
  // The change of the whole business given as a segment's: "explains most of the rise in West"
  ({ tokens }) =>
    tokens.some(
      (token, index) =>
        hasTag(tokens[index - 1], 'preposition:of', 'cause:forward') &&
        isOverallMove(token) &&
        isSubjectName(
          tokens.slice(index + 1).find((other) => other.followsFiller || !hasTag(other, 'metric', 'preposition:in')),
        ),
    ),
];

/** Returns the token sequences of `clauses` whose structure no fact supports. */
export const listStructureErrors = (clauses) => [
  ...clauses.flatMap(listInvalidPairs),
  ...clauses.filter((clause, index) => isUnanchored(clause, clauses.slice(0, index))).map(({ tokens }) => tokens),
  ...clauses
    .filter((clause) => INVALID_CLAUSES.some((isInvalid) => isInvalid(clause)))
    .map(({ tokens, topics }) => [...topics, ...tokens]),
  ...listSeparatedNames(clauses),
];
