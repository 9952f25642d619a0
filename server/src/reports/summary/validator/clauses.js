import { hasTag } from './tokenize.js';

export const isSubjectName = (token) => hasTag(token, 'name') && !token.isExcluded;

const isMetric = (token) => hasTag(token, 'metric');
const isAgent = (token) => isSubjectName(token) || hasTag(token, 'scope:rest') || Boolean(token?.isFactor);

function splitTokens(tokens) {
  const clauses = [{ tokens: [] }];
  for (const token of tokens) {
    // "$8.3K thanks to more orders" stays in one clause, since the amount belongs to the cause.
    const startsCause = hasTag(token, 'cause:backward') && !hasTag(clauses.at(-1).tokens.at(-1), 'figure');
    if (hasTag(token, 'cause:backward') && !clauses.some((clause) => findScope(clause.tokens))) {
      for (const metricToken of clauses.at(-1).tokens.filter(isMetric)) metricToken.isTotal = true;
    }
    if (hasTag(token, 'boundary') || startsCause) clauses.push({ opener: token, tokens: [] });
    if (!hasTag(token, 'boundary')) clauses.at(-1).tokens.push(token);
  }
  return clauses.filter((clause) => clause.tokens.length > 0);
}

function findScope(tokens) {
  const scope = ['remaining', 'rest', 'segment'].find((value) =>
    tokens.some((token) => hasTag(token, `scope:${value}`)),
  );
  if (scope) return scope;
  if (tokens.some((token) => isSubjectName(token) || hasTag(token, 'date', 'metric:order'))) return 'segment';
  return tokens.some((token) => hasTag(token, 'total')) ? 'total' : undefined;
}

/** Returns whether the clause says what something did to the metric ("West lowered margin"), not how it moved itself. */
function hasEffect(tokens) {
  return tokens.some((token, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    if (token.form === 'effect' || hasTag(token, 'transitive')) return true;
    if (hasTag(token, 'direction', 'cause:forward') && !token.form && isAgent(previous) && isMetric(next))
      return !next.isOwn;
    const followsAmount =
      hasTag(previous, 'figure') || (hasTag(tokens[index - 2], 'figure') && hasTag(previous, 'direction'));
    return hasTag(token, 'cause:backward', 'preposition:from', 'preposition:to') && followsAmount && isAgent(next);
  });
}

/**
 * Splits `tokens` into clauses. A clause inherits what it does not state: `scope` (the part of the business that it is
 * about), `metric`, `factor` and `direction`.
 */
export function buildClauses(tokens) {
  const clauses = splitTokens(tokens);
  const scopes = clauses.map((clause) => findScope(clause.tokens));
  // "With its sales up $5K, West…" is about the subject that follows.
  const [first] = clauses;
  const isIntroductory =
    first && (hasTag(first.opener, 'boundary:with') || !first.tokens.some((token) => isMetric(token) && !token.isOwn));
  let inherited = {
    scope:
      (isIntroductory &&
        scopes.find(
          (scope, index) => scope === 'segment' && !hasTag(clauses[index].opener, 'boundary:reason', 'cause'),
        )) ||
      'total',
    metric: tokens.find((token) => isMetric(token) && !token.isFactor)?.value,
  };
  return clauses.map((clause, index) => {
    const isEffect = hasEffect(clause.tokens);
    // After "West lowered overall margin", a bare "margin" is still the overall one, unlike "its margin".
    const isRelative = ['which', 'where'].includes(clause.opener?.text);
    const continuesTotal =
      inherited.followsTotal && !isEffect && !isRelative && !clause.tokens.some((token) => token.isOwn);
    const scope = scopes[index] ?? (continuesTotal ? 'total' : inherited.scope);
    const isTopic = (token) => hasTag(token, 'scope', 'topic');
    const result = {
      ...clause,
      ...inherited,
      scope,
      isEffect,
      topics: clause.tokens.filter(isTopic),
      tokens: clause.tokens.filter((token) => !isTopic(token)),
    };
    const lastMetric = clause.tokens.findLast(isMetric);
    inherited = {
      scope,
      followsTotal:
        hasTag(clause.opener, 'cause', 'boundary:sequence') ||
        (lastMetric?.isTotal && !clause.tokens.some(isOverallMove)),
      metric: lastMetric?.value ?? inherited.metric,
      factor: clause.tokens.findLast((token) => token.isFactor) ?? inherited.factor,
      direction: clause.tokens.findLast((token) => hasTag(token, 'direction')) ?? inherited.direction,
    };
    return result;
  });
}

/** Returns the last token before `tokens[index]` that passes `isMatch`, or else the first one after it. */
export const findNearest = (tokens, index, isMatch) =>
  tokens.slice(0, index).findLast(isMatch) ?? tokens.slice(index + 1).find(isMatch);

/** Returns whether `token` refers to the report's own change, as "the rise" does. */
export const isOverallMove = (token) => token?.form === 'noun' && (token.isTotal || token.isDefinite) && !token.isOwn;

/** Returns `metric` or `scope:metric` for the figure or direction at `index`: what it is a figure or direction of. */
export function getSubject(clause, index, fact) {
  const { tokens } = clause;
  const [token, next] = tokens.slice(index);
  const following = hasTag(next, 'preposition:in') ? tokens[index + 2] : next;
  const adjacent = [following, tokens[index - 1]].find(isMetric);
  const isOverall = isOverallMove(token) && !adjacent?.isOwn && !isSubjectName(following);
  const metricToken = adjacent ?? (isOverall ? undefined : findNearest(tokens, index, isMetric));
  const metric = metricToken?.value ?? (isOverall ? undefined : clause.metric) ?? fact.metric;
  const isTotal = (isOverall || metricToken?.isTotal) && clause.scope !== 'remaining';
  if (metric !== fact.metric) return metric;
  return `${isTotal ? 'total' : clause.scope}:${metric}`;
}

/** Returns `source>metric` for the figure or direction at `index` of an effect clause: what moved which metric. */
export function getEffectSubject(clause, index, fact) {
  const { tokens } = clause;
  const factor = findNearest(tokens, index, (token) => token.isFactor) ?? clause.factor;
  const verbIndex = tokens.findIndex((token) => token.form === 'effect' || hasTag(token, 'transitive'));
  const object = tokens.slice(verbIndex + 1).find((token) => isMetric(token) && !token.isFactor);
  return `${factor?.value ?? clause.scope}>${object?.isOwn ? 'own ' : ''}${object?.value ?? fact.metric}`;
}
