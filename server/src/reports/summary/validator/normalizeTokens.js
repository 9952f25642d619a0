import { hasTag } from './tokenize.js';

const NEGATED_TAGS = {
  'qualifier:usual': 'qualifier:unusual',
  'qualifier:unusual': 'qualifier:usual',
  'qualifier:exceeding': 'maximum',
  'topic:data': 'qualifier:noData',
  'topic:comparison': 'topic:noComparison',
  'topic:sufficient': 'qualifier:insufficient',
  'topic:whole': 'qualifier:partial',
  'metric:sales': 'qualifier:noSales',
  standout: 'topic:noDriver',
  cause: 'topic:noDriver',
  move: 'direction:flat',
};
// Tokens that may stand between a negation and its target, as in "no single segment stood out".
const TRANSPARENT_TAGS = [
  'preposition',
  'history',
  'period',
  'topic:week',
  'topic:month',
  'topic:segment',
  'topic:coverage',
  'qualifier:both',
];

function retagToken(token, tag) {
  const [type, value] = tag.split(':');
  Object.assign(token, { type, value, form: undefined });
}

/** Applies `mergePair(previous, token)` to each pair of neighbours. It returns their replacement, or undefined. */
function mergeNeighbors(tokens, mergePair) {
  const result = [];
  for (const token of tokens) {
    const replacement = result.length > 0 && mergePair(result.at(-1), token);
    if (replacement) result.splice(-1, 1, ...replacement);
    else result.push(token);
  }
  return result;
}

function mergeFigureParts(previous, token) {
  const text = `${previous.text}${token.text === '%' ? '' : ' '}${token.text}`;
  if (hasTag(previous, 'minus') && hasTag(token, 'figure') && !token.sign) return [{ ...token, sign: 'down', text }];
  if (!hasTag(previous, 'figure')) return undefined;
  if (hasTag(token, 'unit') && !previous.unit) return [{ ...previous, unit: token.value, text }];
  if (hasTag(token, 'scale')) return [{ ...previous, value: previous.value + token.value, text }];
  // "One $22.6K order"
  if (previous.text === 'one' && token.unit === 'money') return [token];
  // "14% above the week before"
  if (hasTag(token, 'qualifier:exceeding') && previous.unit) {
    return [
      previous,
      { ...token, type: 'direction', value: 'up' },
      { ...token, type: 'preposition', value: 'baseline' },
    ];
  }
}

function mergeModifiers(previous, token) {
  // "Larger than usual", "outside the normal range"
  if (hasTag(previous, 'qualifier:exceeding', 'exclusion') && hasTag(token, 'qualifier:usual')) {
    return [{ ...token, value: 'unusual' }];
  }
  if (hasTag(previous, 'negation:contrast') && hasTag(token, 'figure', 'period:prior')) {
    return [{ ...previous, type: 'preposition', value: 'baseline' }, token];
  }
  // "Without the $22.6K order"
  if (
    (previous.text === 'without' || hasTag(previous, 'exclusion')) &&
    hasTag(token, 'metric:order', 'topic:single', 'scope:segment', 'figure', 'date')
  ) {
    return [{ ...previous, type: 'scope', value: 'remaining' }, token];
  }
  if (hasTag(previous, 'total') && (hasTag(token, 'metric') || token.form === 'noun'))
    return [{ ...token, isTotal: true }];
  if (hasTag(previous, 'metric') && hasTag(token, 'total')) return [{ ...previous, isTotal: true }];
  // The object of "West lowered margin" is the overall metric.
  if ((previous.form === 'effect' || hasTag(previous, 'transitive')) && hasTag(token, 'metric'))
    return [previous, { ...token, isTotal: true }];
  if (hasTag(previous, 'possessive')) return [{ ...token, isOwn: true }];
  if (hasTag(previous, 'name') && hasTag(token, 'metric') && !token.followsFiller)
    return [previous, { ...token, isOwn: true }];
}

/** Removes function words. A token after "the", or after its modifiers, gets `isDefinite`; after "only", `isLimited`. */
function removeFunctionWords(tokens) {
  let isDefinite = false;
  return tokens.flatMap((token, index) => {
    const isLimited = hasTag(tokens[index - 1], 'limiter');
    const result = {
      ...token,
      isDefinite,
      isLimited,
      followsFiller: hasTag(tokens[index - (isLimited ? 2 : 1)], 'filler'),
    };
    if (!hasTag(token, 'total', 'metric', 'topic'))
      isDefinite = hasTag(token, 'article:definite', 'period:current', 'preposition:of');
    return hasTag(token, 'article', 'filler', 'limiter') && !isLimited ? [] : result;
  });
}

/** Folds "more orders", "a rise in orders" and "a shift in the mix" into the factor's token, as its `direction`. */
function mergeFactorModifiers(tokens, { factors }) {
  const result = [];
  for (const token of tokens) {
    const isFactor = hasTag(token, 'metric') && factors.includes(token.value);
    const length = hasTag(result.at(-1), 'preposition:in') ? 2 : 1;
    const modifier = result.at(-length);
    const isModified =
      isFactor && hasTag(modifier, 'direction', 'move') && (modifier.form !== 'effect' || modifier.text === 'reduced');
    if (isModified) result.splice(-length);
    const isRepeated = isFactor && result.some(({ value }) => value === token.value);
    result.push({ ...token, isFactor, isRepeated, direction: isModified ? modifier.value : undefined });
  }
  return result;
}

/** Folds each negation into its target. A negation without a valid target stays, and no fact supports it. */
function resolveNegations(tokens) {
  return tokens.filter((token, index) => {
    if (!hasTag(token, 'negation')) return true;
    const endIndex = tokens.findIndex(
      (other, otherIndex) => otherIndex > index && hasTag(other, 'boundary', 'negation'),
    );
    const following = tokens.slice(index + 1, endIndex < 0 ? undefined : endIndex);
    const target =
      following.find((other) => hasTag(other, 'qualifier:exceeding')) ??
      following.find(
        (other, offset) =>
          !hasTag(other, ...TRANSPARENT_TAGS) && !(hasTag(other, 'cause') && following[offset + 1]?.isFactor),
      );
    const tag = Object.keys(NEGATED_TAGS).find((candidate) => hasTag(target, candidate));
    if (target?.isFactor) target.isNegated = true;
    else if (tag) retagToken(target, NEGATED_TAGS[tag]);
    return !target?.isFactor && !tag;
  });
}

/** Sets `isExcluded` on the names after "outside", and removes the separators inside a list of names. */
function resolveNames(tokens, { excludedNames }) {
  let remainingCount = 0;
  return tokens.filter((token, index) => {
    const isSeparator =
      [',', 'and'].includes(token.text) && hasTag(tokens[index - 1], 'name') && hasTag(tokens[index + 1], 'name');
    // "West and Online" is not the pair "West, Online".
    if (isSeparator && token.text === 'and' && remainingCount === 0) retagToken(token, 'topic:union');
    else if (isSeparator) return false;
    if (hasTag(token, 'name')) token.isExcluded = remainingCount > 0;
    remainingCount = hasTag(token, 'exclusion') ? excludedNames.length : token.isExcluded ? remainingCount - 1 : 0;
    return true;
  });
}

/** Resolves the words whose meaning depends on the rest of the sentence. */
function resolveAmbiguousWords(tokens) {
  const hasToken = (tag) => tokens.some((token) => hasTag(token, tag));
  for (const token of tokens) {
    if (['lost', 'losing'].includes(token.text) && hasToken('metric:order')) retagToken(token, 'metric:loss');
    // "An order was worth $88 on average"
    if (hasTag(token, 'metric:order', 'metric:orders') && hasToken('average')) retagToken(token, 'metric:aov');
    // "Sales rose 5% per trading day"
    if (
      hasTag(token, 'metric:sales') &&
      tokens.some(({ value, text }) => value === 'salesPerDay' && !/sales|revenue/.test(text))
    ) {
      retagToken(token, 'metric:salesPerDay');
    }
  }
  return tokens.filter(
    (token) => !hasTag(token, 'average') || !(hasToken('metric:aov') || hasToken('metric:salesPerDay')),
  );
}

/** Reduces `tokens` to those that carry meaning, with modifiers and negations folded into what they modify. */
export function normalizeTokens(tokens, fact) {
  const contentTokens = mergeNeighbors(removeFunctionWords(mergeNeighbors(tokens, mergeFigureParts)), mergeModifiers);
  return resolveNames(resolveNegations(mergeFactorModifiers(resolveAmbiguousWords(contentTokens), fact)), fact);
}
