// A sentence and its fact go through the same pipeline: tokenize.js (a closed vocabulary), normalizeTokens.js,
// clauses.js and claims.js, which gives a set of claim keys. "Sales rose 14% from $187K" has "metric sales",
// "direction up total:sales", "figure 14 percent change total:sales" and "figure 187K money prior total:sales".
// The sentence is valid when each of its keys is one of the fact's or its implications', and it omits no required key.
// The patterns in this file match those keys. A structure or word order error is a key that the fact does not have.
import { PRIORITIES } from '../facts/createFact.js';
import { readClaims } from './claims.js';
import { hasTag, tokenizeText } from './tokenize.js';

// A sentence may be this many characters longer than its fact.
const MAX_EXTRA_LENGTH = 100;
const INCOMPLETE_SENTENCE_PATTERN = /^[\p{Ll},;:.]|[^.]$|\bthan\.$|\.\.$/u;
const FINITE_VERB_PATTERN =
  /\b(?:\w+ed|is|are|was|were|ha[sd]|have|did|can|rose|fell|grew|slid|sank|shrank|leapt|shot|swung|held|stood|drove|came|made|took|went|lost|cost|cut|hit|saw|sold|brought|offset|(?:account|appear|explain|cover|show|stand|fall|remain|come|make|point|suggest|reflect|cancel)s?)(?:n't|not)?\b/;
// The claims without which a sentence says more than its fact, or something else.
const QUALIFIER_KEY_PATTERN = /^(?:qualifier|name|excluded|date|factor|scope rest|topic data|metric order)\b/;

const isDateKey = (key) => key.startsWith('date ');
const isStatementKey = (key) => /^(?:figure|direction|qualifier|topic (?:broad|noDriver))\b/.test(key);

const getDirection = (keys) => keys.find((key) => key.startsWith('direction '))?.split(' ')[1];

/** Returns the keys of "also" and "however" that are true of a fact with `factKeys` after `previousFact`. */
function listTransitionKeys(factKeys, previousFact) {
  if (!previousFact) return [];
  const directions = [factKeys, [...readClaims(previousFact.text, previousFact).keys()]].map(getDirection);
  if (directions.includes(undefined)) return ['topic similar', 'topic contrasting'];
  return [directions[0] === directions[1] ? 'topic similar' : 'topic contrasting'];
}

function listSupportedKeys(factKeys, fact) {
  const isCurrent = !factKeys.some((key) => key === 'time prior' || isDateKey(key));
  const impliedKeys = fact.implications.flatMap((implication) => [...readClaims(implication, fact).keys()]);
  return [...factKeys, ...impliedKeys, ...(isCurrent ? ['time current'] : [])];
}

function listRequiredKeys(factKeys, { claims, fact, previousFact }) {
  const hasClaim = (pattern) => [...claims.keys()].some((key) => pattern.test(key));
  const effectKeys = factKeys.filter((key) => /^direction \w+ \w+>/.test(key));
  const hasOppositeEffects = new Set(effectKeys.map((key) => getDirection([key]))).size > 1;
  return factKeys.filter((key) => {
    if (key === `metric ${fact.metric}`) return fact.metric !== previousFact?.metric || fact.id === fact.metric;
    if (key === 'qualifier againstTrend') return !claims.has('topic contrasting');
    if (key === 'topic noDriver') return !hasClaim(/^topic broad|^qualifier usual/);
    // A factor without its direction would read as a cause of the change that it worked against.
    if (effectKeys.includes(key)) return hasOppositeEffects;
    if (key.includes(' effect ')) return hasClaim(/ effect /);
    if (key.endsWith('prior tradingDays')) return !hasClaim(/^direction \w+ tradingDays/);
    if (key === 'cause') return fact.id === 'outlier' && !claims.has('scope remaining');
    // "West explains the rise" is an overstatement without its share.
    if (key.endsWith('share of change'))
      return hasClaim(/^cause|^direction \w+ total:/) && !claims.has('qualifier most');
    if (/ (?:share|maximum|historyCount) /.test(key)) return hasClaim(/ historyCount |^qualifier exceeding|^maximum/);
    if (key.endsWith('money loss')) return claims.has('metric loss');
    if (key === 'scope remaining') return hasClaim(/ remaining:/);
    if (key === 'time prior') return !factKeys.some(isDateKey);
    if (fact.priority === PRIORITIES.required && /^metric |^direction .*salesPerDay$/.test(key)) return true;
    return QUALIFIER_KEY_PATTERN.test(key);
  });
}

/**
 * Returns the reasons why `text` is not a faithful rewording of `fact`; none when it is. `text` may leave out the
 * metric's name only when `previousFact`, the fact of the sentence before it, has the same metric.
 */
export function validateSentence(text, fact, previousFact) {
  if (text.length > fact.text.length + MAX_EXTRA_LENGTH) return ['it is much longer than the fact'];
  const tokens = tokenizeText(text, fact);
  const unknownWords = tokens.filter((token) => hasTag(token, 'unknown'));
  if (unknownWords.length > 0) {
    return [
      `the fact does not support ${[...new Set(unknownWords.map((token) => JSON.stringify(token.text)))].join(', ')}`,
    ];
  }
  if (INCOMPLETE_SENTENCE_PATTERN.test(text) || !tokens.some((token) => FINITE_VERB_PATTERN.test(token.text)))
    return ['it is not a complete sentence'];

  const claims = readClaims(text, fact);
  const factClaims = readClaims(fact.text, fact);
  const factKeys = [...factClaims.keys()];
  const supportedKeys = [...listSupportedKeys(factKeys, fact), ...listTransitionKeys(factKeys, previousFact)];
  const additions = [...claims].filter(([key]) => !supportedKeys.includes(key));
  const omissions = listRequiredKeys(factKeys, { claims, fact, previousFact }).filter((key) => !claims.has(key));
  return [
    ...additions.map(([, token]) => `${JSON.stringify(token.text)} is not in the fact, or means something else there`),
    ...omissions.map((key) => `it omits ${JSON.stringify(factClaims.get(key).text)}`),
    ...([...claims.keys()].some(isStatementKey) ? [] : ['it does not state the fact']),
  ];
}
