import { PRIORITIES } from '../facts/createFact.js';
import { readClaims } from './claims.js';
import { hasTag, tokenizeText } from './tokenize.js';

// A sentence may be this many characters longer than its fact.
const MAX_EXTRA_LENGTH = 100;
const INCOMPLETE_SENTENCE_PATTERN = /^[\p{Ll},;:.]|[^.]$|\b(?:to|from|by|of|at|and|the|a|an)\.$|\.\.$/u;
// The claims without which a sentence says more than its fact, or something else.
const QUALIFIER_KEY_PATTERN = /^(?:qualifier|name|excluded|date|factor|scope rest)\b/;

const isDateKey = (key) => key.startsWith('date ');
const isStatementKey = (key) => /^(?:figure|direction|qualifier|topic (?:broad|noDriver))\b/.test(key);

function listSupportedKeys(factKeys, fact) {
  const isCurrent = !factKeys.some((key) => key === 'time prior' || isDateKey(key));
  const impliedKeys = fact.implications.flatMap((implication) => [...readClaims(implication, fact).keys()]);
  return [...factKeys, ...impliedKeys, ...(isCurrent ? ['time current'] : [])];
}

function listRequiredKeys(factKeys, { claims, fact, previousMetric }) {
  const hasClaim = (pattern) => [...claims.keys()].some((key) => pattern.test(key));
  return factKeys.filter((key) => {
    if (key === `metric ${fact.metric}`) return fact.metric !== previousMetric || fact.id === fact.metric;
    // "West explains the rise" is an overstatement without its share.
    if (key.endsWith('share of change'))
      return hasClaim(/^cause|^direction \w+ total:/) && !claims.has('qualifier most');
    if (/ (?:share|maximum) /.test(key)) return hasClaim(/ historyCount |^qualifier exceeding|^maximum/);
    if (key === 'scope remaining') return hasClaim(/ remaining:/);
    if (key === 'time prior') return !factKeys.some(isDateKey);
    if (fact.priority === PRIORITIES.required && /^metric |^direction .*salesPerDay$/.test(key)) return true;
    return QUALIFIER_KEY_PATTERN.test(key);
  });
}

/**
 * Returns the reasons why `text` is not a faithful rewording of `fact`; none when it is. `text` may leave out the
 * metric's name only when it equals `previousMetric`, the metric of the sentence before it.
 */
export function validateSentence(text, fact, previousMetric) {
  if (text.length > fact.text.length + MAX_EXTRA_LENGTH) return ['it is much longer than the fact'];
  const unknownWords = tokenizeText(text, fact).filter((token) => hasTag(token, 'unknown'));
  if (unknownWords.length > 0) {
    return [
      `the fact does not support ${[...new Set(unknownWords.map((token) => JSON.stringify(token.text)))].join(', ')}`,
    ];
  }
  if (INCOMPLETE_SENTENCE_PATTERN.test(text)) return ['it is not a complete sentence'];

  const claims = readClaims(text, fact);
  const factClaims = readClaims(fact.text, fact);
  const factKeys = [...factClaims.keys()];
  const supportedKeys = listSupportedKeys(factKeys, fact);
  const additions = [...claims].filter(([key]) => !supportedKeys.includes(key));
  const omissions = listRequiredKeys(factKeys, { claims, fact, previousMetric }).filter((key) => !claims.has(key));
  return [
    ...additions.map(([, token]) => `${JSON.stringify(token.text)} is not in the fact, or means something else there`),
    ...omissions.map((key) => `it omits ${JSON.stringify(factClaims.get(key).text)}`),
    ...([...claims.keys()].some(isStatementKey) ? [] : ['it does not state the fact']),
  ];
}
