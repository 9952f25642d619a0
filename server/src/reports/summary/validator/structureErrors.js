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
  // "Since Mar 12", "the week before Mar 12"
  (first, second) =>
    hasTag(first, 'history', 'period', 'boundary:sequence', 'preposition') &&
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
function isBareMove({ tokens, topics, claims }, earlierClauses) {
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

/** Returns the tokens after "of the rise in sales" or "explains the rise", or null without such a phrase. */
function listTokensAfterShare(tokens) {
  const index = tokens.findIndex(
    (token, other) => isOverallMove(token) && hasTag(tokens[other - 1], 'preposition:of', 'cause:forward'),
  );
  return index < 0
    ? null
    : tokens.slice(index + 1).filter((token) => token.followsFiller || !hasTag(token, 'metric', 'preposition:in'));
}

// Clauses whose claims are each in a fact, but whose combination is not.
const INVALID_CLAUSES = [
  // The history counts single periods' moves in both directions: "sales rose as much in 3 of the previous 8 weeks"
  (clause) =>
    clause.claims.some(([key]) => / (?:historyCount|maximum) /.test(key)) &&
    clause.tokens.some((token) => hasTag(token, 'direction:up', 'direction:down', 'total') && !isOverallMove(token)),
  // After a sentence about a segment, "its margin" would be that segment's.
  ({ scope, opener, tokens }) => scope === 'total' && !opener && tokens[0]?.isOwn,
  // Only segments were tested: "nothing explains the drop"
  (clause) => hasToken(clause, 'topic:noDriver') && !hasToken(clause, 'topic:segment', 'topic:single'),
  // Only the cause is in doubt: "too little data to tell whether sales changed"
  (clause) => hasToken(clause, 'question') && !hasToken(clause, 'cause', 'standout'),
  // "No sales may have been recorded"
  (clause) =>
    hasToken(clause, 'qualifier:hedge') &&
    hasToken(clause, 'qualifier:noSales') &&
    !hasToken(clause, 'qualifier:holiday'),
  // Evidence given as a consequence: "so its own margin fell from 41% to 27%"
  (clause) =>
    hasTag(clause.opener, 'boundary:consequence') &&
    clause.claims.some(([key]) =>
      /^factor | historyCount | segment:|^topic data|noData|^qualifier (?:high|low)/.test(key),
    ),
  // The change of the whole business given as a segment's: "most of the rise in West", "71% of the rise to $39K"
  ({ tokens }) => {
    const [next] = listTokensAfterShare(tokens) ?? [];
    return isSubjectName(next) || hasTag(next, 'preposition:from', 'preposition:to');
  },
  // "71% of the rise in sales, which reached $39K"
  ({ opener }, previous) => opener?.text === 'which' && listTokensAfterShare(previous?.tokens ?? [])?.length === 0,
  // The change given as the prior period's: "the week before, which rose 14%"
  ({ opener, tokens }, previous) =>
    ['which', 'when'].includes(opener?.text) &&
    hasTag(previous?.tokens.at(-1), 'period:prior') &&
    tokens.some((token) => hasTag(token, 'direction') && !token.form),
  // A change of a change: "growth was 14% higher"
  ({ tokens }) => {
    const nounIndex = tokens.findIndex(({ form }) => form === 'noun');
    const verbIndex = tokens.findIndex((token, index) => index > nounIndex && token.followsFiller);
    return (
      nounIndex >= 0 &&
      verbIndex >= 0 &&
      hasTag(
        tokens.slice(verbIndex).find((token) => !hasTag(token, 'figure')),
        'direction',
      )
    );
  },
  // The size of orders in place of their number: "orders were 11% larger"
  ({ tokens }) =>
    tokens.some((token) => hasTag(token, 'metric:orders') && !token.isFactor) &&
    tokens.some(({ text }) => /^(?:larger|bigger|smaller)\b/.test(text)),
  // A total that includes the segment: "with West, sales rose"
  ({ opener, tokens }) =>
    hasTag(opener, 'boundary:with') && tokens.length > 0 && tokens.every((token) => hasTag(token, 'name', 'exclusion')),
  // An outlier as the cause of what happened without it: "flat on the other days because of one day"
  ({ opener }, previous) => hasTag(opener, 'cause', 'boundary:reason') && previous?.scope === 'remaining',
];

/** Returns the token sequences of `clauses` whose structure no fact supports. */
export const listStructureErrors = (clauses) => [
  ...clauses.flatMap(listInvalidPairs),
  ...clauses.filter((clause, index) => isBareMove(clause, clauses.slice(0, index))).map(({ tokens }) => tokens),
  ...clauses
    .filter((clause, index) => INVALID_CLAUSES.some((isInvalid) => isInvalid(clause, clauses[index - 1])))
    .map(({ tokens, topics }) => [...topics, ...tokens]),
  ...listSeparatedNames(clauses),
];
