import { PRIORITIES } from './facts/createFact.js';

const MAX_WORD_COUNT = 90;
// Low-priority facts are added only to a summary that is shorter than this.
const MIN_WORD_COUNT = 50;

const countWords = (facts) => [...facts].reduce((count, { text }) => count + text.split(' ').length, 0);

/** Adds `fact` and, recursively, its dependencies among `facts` to the set `selection`, which it returns. */
function addWithDependencies(selection, fact, facts) {
  if (selection.has(fact)) return selection;
  selection.add(fact);
  for (const dependency of facts.filter(({ id }) => fact.dependencyIds.includes(id))) {
    addWithDependencies(selection, dependency, facts);
  }
  return selection;
}

/** Returns the most important of `facts` that fit the word budget, in reading order. */
export function selectFacts(facts) {
  let selection = new Set();
  for (const fact of facts.toSorted((first, second) => first.priority - second.priority)) {
    if (fact.priority === PRIORITIES.low && countWords(selection) >= MIN_WORD_COUNT) break;
    const candidate = addWithDependencies(new Set(selection), fact, facts);
    if (fact.priority <= PRIORITIES.essential || countWords(candidate) <= MAX_WORD_COUNT) selection = candidate;
  }
  return facts.filter((fact) => selection.has(fact));
}

/** Joins `paragraphs`, arrays of `{ text }`, into a report's `summary`. */
export const joinParagraphs = (paragraphs) =>
  paragraphs
    .filter((sentences) => sentences.length > 0)
    .map((sentences) => sentences.map(({ text }) => text).join(' '))
    .join('\n\n');

/** Composes the summary from the facts' own sentences. */
export function composeTemplateSummary(facts) {
  const selection = selectFacts(facts);
  return joinParagraphs([0, 1].map((index) => selection.filter(({ paragraphIndex }) => paragraphIndex === index)));
}
