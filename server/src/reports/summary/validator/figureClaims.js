import { findNearest, getEffectSubject, getSubject } from './clauses.js';
import { hasTag } from './tokenize.js';

const isBaselineCue = (token) => hasTag(token, 'preposition:from', 'preposition:baseline');
const isDirection = (token) => hasTag(token, 'direction');

/** Returns the role that the words directly around the figure at `index` give it, or undefined. */
function readExplicitRole(tokens, index) {
  const [figure, next] = tokens.slice(index);
  // The cue may precede a possessive: "from the previous week's sales of $187K".
  const cueIndex = tokens.findLastIndex(
    (token, other) => other < index && !hasTag(token, 'period', 'metric', 'total', 'preposition:of'),
  );
  const [cue, previous] = [tokens[cueIndex], tokens[index - 1]];
  if (hasTag(previous, 'qualifier:exceeding')) return 'lowerBound';
  if (figure.unit && !isDirection(next) && tokens.some((token) => hasTag(token, 'maximum'))) return 'maximum';
  if (!figure.unit && (hasTag(previous, 'history') || (hasTag(cue, 'figure') && hasTag(previous, 'preposition:of'))))
    return 'historyCount';
  if (hasTag(cue, 'qualifier:usual') || hasTag(next, 'qualifier:usual')) return 'typical';
  // "71% of the $26K rise"
  if (hasTag(previous, 'preposition:of') && next?.form === 'noun') return 'overallChange';
  // "Worth $88 more", "$5K of growth"
  const complement = figure.unit === 'money' && ['of', 'in'].includes(next?.text) ? tokens[index + 2] : next;
  if (['adjective', 'noun'].includes(complement?.form) && !complement.followsFiller) return 'change';
  if (isBaselineCue(cue)) return 'prior';
  // "The rise in sales was $5K" and "reached $5K" give the size of the rise.
  const subject = tokens.slice(0, index).findLast((token) => hasTag(token, 'figure', 'direction', 'move'));
  if (
    (subject?.form === 'noun' || hasTag(subject, 'move')) &&
    (figure.followsFiller ||
      cue.followsFiller ||
      (hasTag(cue, 'preposition:to', 'preposition:at') && !/^(?:to|at)\b/.test(cue.text))) &&
    !hasTag(next, 'preposition:of')
  )
    return 'change';
  if (hasTag(cue, 'preposition:to', 'preposition:at')) return 'level';
  if (hasTag(next, 'preposition:of') && (!figure.unit || figure.unit === 'percent')) return 'share';
  if (hasTag(cue, 'preposition:by', 'direction', 'move')) return 'change';
  return isDirection(next) && next.value !== 'flat' && !hasTag(previous, 'preposition:of') ? 'change' : undefined;
}

/** Returns whether the period at `index` is what a figure is compared with, rather than when something happened. */
export function isBaselinePeriod(tokens, index) {
  const cueIndex = tokens.findLastIndex(
    (token, other) => other < index && !hasTag(token, 'preposition:in', 'preposition:of', 'metric'),
  );
  const cue = tokens[cueIndex];
  return isBaselineCue(cue) || (hasTag(cue, 'figure') && readExplicitRole(tokens, cueIndex) === 'prior');
}

function readRole({ tokens, isEffect }, index, fact) {
  const figure = tokens[index];
  const role = readExplicitRole(tokens, index);
  const isBare = role === undefined && !figure.followsFiller && !hasTag(tokens[index - 1], 'preposition:of');
  const isSizeOfMove = tokens[index + 1]?.form === 'noun' && fact.factors.length === 0;
  if ((isEffect && !isSizeOfMove && (role ?? 'change') === 'change') || (fact.factors.length > 0 && isBare))
    return 'effect';
  if (isBare && (figure.unit === 'points' || figure.sign === 'up')) return 'change';
  if ((role ?? 'level') !== 'level') return role;
  const isPrior = tokens.some(
    (token, other) => hasTag(token, 'history') || (hasTag(token, 'period:prior') && !isBaselinePeriod(tokens, other)),
  );
  return isPrior ? 'prior' : 'current';
}

/** Returns the claim keys of the figure at `index`, which bind its value and unit to a role and a subject. */
export function listFigureKeys(clause, index, fact) {
  const { tokens } = clause;
  const { value, unit = 'count', sign } = tokens[index];
  const subject = getSubject(clause, index, fact);
  const amount = `${value} ${unit}`;
  const signedAmount = sign === 'down' ? `-${amount}` : amount;
  // An order has one size and one result, whichever period it is in.
  if (['order', 'profit', 'loss'].includes(subject) && (readExplicitRole(tokens, index) ?? 'level') !== 'lowerBound') {
    return [`figure ${signedAmount} ${subject}`];
  }
  const role = readRole(clause, index, fact);
  if (role === 'effect') {
    const direction = sign ?? (findNearest(tokens, index, isDirection) ?? clause.direction)?.value;
    return [`figure ${amount} effect ${direction} ${getEffectSubject(clause, index, fact)}`];
  }
  if (role === 'change')
    return [`figure ${amount} change ${subject}`, ...(sign ? [`direction ${sign} ${subject}`] : [])];
  if (role === 'share' && unit === 'percent') {
    const isOfChange = tokens
      .slice(index + 2, index + 5)
      .some((token) => !token.isOwn && (token.form === 'noun' || hasTag(token, 'move')));
    return [`figure ${signedAmount} share of ${isOfChange ? 'change' : 'level'}`];
  }
  return [`figure ${signedAmount} ${role} ${subject}`];
}
