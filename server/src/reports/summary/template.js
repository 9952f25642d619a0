import { sumBy } from '../../core/statistics.js';
import { PRIORITIES } from './facts/createFact.js';

// Longer summaries push the KPI tiles off a phone's first screen.
const TEMPLATE_LIMITS = { maxWordCount: 70, maxSentenceCount: 6 };
// Low-priority facts are added only to reach this count.
const MIN_SENTENCE_COUNT = 3;

const countWords = (facts) => sumBy([...facts], ({ text, shortText = text }) => shortText.split(' ').length);

/** Adds `fact` and, recursively, its dependencies among `facts` to the set `selection`, which it returns. */
function addWithDependencies(selection, fact, facts) {
  if (selection.has(fact)) return selection;
  selection.add(fact);
  for (const dependency of facts.filter(({ id }) => fact.dependencyIds.includes(id))) {
    addWithDependencies(selection, dependency, facts);
  }
  return selection;
}

/** Returns the essential `facts` and the most important others that fit the limits, in reading order. */
export function selectFacts(facts, { maxWordCount, maxSentenceCount }) {
  let selection = new Set();
  for (const fact of facts.toSorted((first, second) => first.priority - second.priority)) {
    if (fact.priority === PRIORITIES.low && selection.size >= MIN_SENTENCE_COUNT) break;
    const candidate = addWithDependencies(new Set(selection), fact, facts);
    const isWithinLimits = candidate.size <= maxSentenceCount && countWords(candidate) <= maxWordCount;
    if (fact.priority <= PRIORITIES.essential || isWithinLimits) selection = candidate;
  }
  return facts.filter((fact) => selection.has(fact));
}

/** Joins `paragraphs`, arrays of `{ text }`, into a report's `summary`. */
export const joinParagraphs = (paragraphs) =>
  paragraphs.map((sentences) => sentences.map(({ text }) => text).join(' ')).join('\n\n');

/** Composes a summary from the facts' own sentences, as paragraphs of `{ factId, text }` like a model's reply. */
export function composeTemplateParagraphs(facts) {
  const selection = selectFacts(facts, TEMPLATE_LIMITS);
  const paragraphs = [[], []];
  for (const [index, { id, metric, paragraphIndex, text, shortText = text }] of selection.entries()) {
    paragraphs[paragraphIndex].push({ factId: id, text: selection[index - 1]?.metric === metric ? shortText : text });
  }
  return paragraphs.filter((sentences) => sentences.length > 0);
}
