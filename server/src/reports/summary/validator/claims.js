import { buildClauses, getEffectSubject, getSubject, isOverallMove } from './clauses.js';
import { isBaselinePeriod, listFigureKeys } from './figureClaims.js';
import { normalizeTokens } from './normalizeTokens.js';
import { listStructureErrors } from './structureErrors.js';
import { hasTag, tokenizeText } from './tokenize.js';
import { listWordOrderErrors } from './wordOrderErrors.js';

// A topic asserts nothing in a clause with one of these tags, so "no segment stood out" does not support "one segment".
const TOPIC_LIMITERS = {
  segment: ['topic:noDriver', 'topic:broad', 'question'],
  coverage: ['qualifier:partial', 'qualifier:noData'],
};

function listDirectionKeys(clause, index, fact) {
  const token = clause.tokens[index];
  const isEffect = clause.isEffect && token.form !== 'noun' && token.form !== 'adjective';
  return [`direction ${token.value} ${(isEffect ? getEffectSubject : getSubject)(clause, index, fact)}`];
}

function listMetricKeys({ tokens }, index) {
  const { value, isFactor, isNegated, isRepeated, direction } = tokens[index];
  if (!isFactor) return [`metric ${value}`];
  if (isRepeated) return ['factor repeated'];
  return [`${isNegated ? 'minor' : 'factor'} ${value}`, ...(direction ? [`direction ${direction} ${value}`] : [])];
}

function listCauseKeys(clause, index, fact) {
  const { tokens } = clause;
  if (tokens.slice(0, index).some((token) => hasTag(token, 'question'))) return [];
  const sourceIndex = { forward: index - 1, backward: index + 1 }[tokens[index].value];
  const source = tokens[sourceIndex];
  const isReversed =
    hasTag(source, `metric:${fact.metric}`, 'direction') &&
    getSubject(clause, sourceIndex, fact) === `total:${fact.metric}`;
  if (isReversed) return ['cause reversed'];
  // "West drove the rise" says that West made most of it.
  return hasTag(tokens[index - 1], 'name') && isOverallMove(tokens[index + 1]) ? ['cause', 'cause main'] : ['cause'];
}

function listPeriodKeys({ tokens }, index) {
  const { value } = tokens[index];
  if (isBaselinePeriod(tokens, index)) return value === 'prior' ? [] : ['baseline current'];
  // "This week's drop" and "this week is back to normal" date the report's own change, which is always current.
  const datesChange = tokens[index + 1]?.form === 'noun' || tokens.some((token) => hasTag(token, 'qualifier:returned'));
  return value === 'current' && datesChange ? [] : [`time ${value}`];
}

const listNoKeys = () => [];

const KEY_READERS = {
  figure: listFigureKeys,
  direction: listDirectionKeys,
  metric: listMetricKeys,
  cause: listCauseKeys,
  period: listPeriodKeys,
  name: ({ tokens }, index) => [`${tokens[index].isExcluded ? 'excluded' : 'name'} ${tokens[index].value}`],
  date({ tokens }, index) {
    const { value, weekday } = tokens[index];
    return [`date ${value}`, ...(weekday ? [`weekday ${weekday} ${value}`] : [])];
  },
  preposition: listNoKeys,
  move: listNoKeys,
  total: listNoKeys,
  transitive: listNoKeys,
  history: ({ tokens }, index) =>
    hasTag(tokens[index + 1], 'figure') || isBaselinePeriod(tokens, index) ? [] : ['history'],
};

/** Returns the claim that says which factor "mainly" refers to: the nearest one that is not negated. */
function listMainFactorClaims(tokens) {
  const index = tokens.findIndex((token) => hasTag(token, 'qualifier:most'));
  const getDistance = (token) => Math.abs(tokens.indexOf(token) - index);
  const factors = tokens.filter((token) => token.isFactor && !token.isNegated);
  const [nearest] = factors.toSorted((first, second) => getDistance(first) - getDistance(second));
  return index >= 0 && nearest ? [[`main ${nearest.value}`, nearest]] : [];
}

/** Returns the claim that says which factor offset the other, and whether only in part. */
function listOffsetClaims(tokens) {
  const index = tokens.findIndex((token) => hasTag(token, 'qualifier:offset'));
  if (index < 0) return [];
  const candidates = hasTag(tokens[index + 1], 'preposition:by')
    ? tokens.slice(index)
    : tokens.slice(0, index).reverse();
  const factor = candidates.find((token) => token.isFactor);
  const extent = hasTag(tokens[index - 1], 'qualifier:partial') ? 'partial' : 'whole';
  return factor ? [[`offset ${extent} ${factor.value}`, tokens[index]]] : [];
}

/** Returns the claims of the words that relate a token to the rest of its sentence: "only", "as" and "so". */
function listRelationClaims(token) {
  if (token.isLimited) return [[`only ${token.value}`, { text: `only ${token.text}` }]];
  const isInference = hasTag(token, 'boundary:reason', 'boundary:consequence', 'cause') || token.form === 'reason';
  return isInference ? [['inference', token]] : [];
}

/** Returns a claim for each repetition of a figure, which could only be about another period or segment. */
function listRepetitionClaims(tokens) {
  const figures = tokens.filter((token) => hasTag(token, 'figure'));
  const getAmount = ({ value, unit }) => `${value} ${unit}`;
  return figures
    .filter((figure, index) => figures.slice(0, index).map(getAmount).includes(getAmount(figure)))
    .map((figure) => [`repeated ${getAmount(figure)}`, figure]);
}

const getTokenKey = ({ type, value }) => (value ? `${type} ${value}` : type);

function listClauseClaims(clause, fact) {
  const allTokens = [...clause.tokens, ...clause.topics];
  const isAsserted = (token) =>
    hasTag(token, 'scope')
      ? token.value !== 'segment' && token.form !== 'conditional'
      : !allTokens.some((other) => hasTag(other, ...(TOPIC_LIMITERS[token.value] ?? [])));
  const listKeys = (token, index) => KEY_READERS[token.type]?.(clause, index, fact) ?? [getTokenKey(token)];
  return [
    ...clause.tokens.flatMap((token, index) => listKeys(token, index).map((key) => [key, token])),
    ...clause.topics.filter(isAsserted).map((token) => [getTokenKey(token), token]),
  ];
}

/**
 * Returns what `text` asserts, as a map from claim key to the token that makes the claim. Two sentences that say the
 * same thing about `fact` have the same keys, such as "figure 187K money prior total:sales".
 */
export function readClaims(text, fact) {
  const rawTokens = tokenizeText(text, fact);
  const tokens = normalizeTokens(rawTokens, fact);
  const clauses = buildClauses(tokens).map((clause) => ({ ...clause, claims: listClauseClaims(clause, fact) }));
  const errorClaims = [...listWordOrderErrors(rawTokens), ...listStructureErrors(clauses)].map((sequence) => {
    const sequenceText = sequence.map((token) => token.text).join(' ');
    return [`structure ${sequenceText}`, { text: sequenceText }];
  });
  return new Map([
    ...clauses.flatMap(({ claims }) => claims),
    ...tokens.flatMap(listRelationClaims),
    ...listMainFactorClaims(tokens),
    ...listOffsetClaims(tokens),
    ...listRepetitionClaims(tokens),
    ...errorClaims,
  ]);
}
