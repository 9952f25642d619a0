import { z } from 'zod';
import { PRIORITIES } from '../facts/createFact.js';
import { validateSentence } from './validateSentence.js';

const sentenceSchema = z.object({
  factId: z.string().max(100),
  // Models often leave out the final period of a JSON string.
  text: z.string().transform((text) =>
    text
      .replace(/[^\S\u00a0]+/g, ' ')
      .trim()
      .replace(/(?<=[\p{L}\p{N}%)])$/u, '.'),
  ),
});
const replySchema = z.object({ paragraphs: z.array(z.array(sentenceSchema).min(1).max(30)).min(1).max(2) });

/** Returns the paragraphs of `content`, which may follow a `<think>` block or be in a code fence, or else null. */
function parseReply(content) {
  const json = content
    .replace(/^\s*<think>[^]*?<\/think>/, '')
    .trim()
    .replace(/^```(?:json)?([^]*)```$/i, '$1');
  try {
    return replySchema.parse(JSON.parse(json)).paragraphs;
  } catch {
    return null;
  }
}

function listOmittedIds(citedFacts, facts) {
  const isRequired = ({ id, priority }) =>
    priority === PRIORITIES.required || citedFacts.some((fact) => fact?.dependencyIds.includes(id));
  return facts.filter((fact) => isRequired(fact) && !citedFacts.includes(fact)).map(({ id }) => id);
}

/** Checks a model's reply against `facts`. Returns `{ paragraphs, reasons }`; the reply is valid when `reasons` is empty. */
export function validateReply(content, facts) {
  const paragraphs = parseReply(content);
  if (!paragraphs)
    return {
      paragraphs,
      reasons: ['The reply is not complete JSON with one or two paragraphs in the required shape.'],
    };

  const sentences = paragraphs.flat();
  const citedFacts = sentences.map(({ factId }) => facts.find(({ id }) => id === factId));
  const sentenceReasons = sentences.flatMap(({ factId, text }, index) => {
    const fact = citedFacts[index];
    if (!fact) return `There is no fact ${JSON.stringify(factId)}.`;
    if (citedFacts.indexOf(fact) < index) return `Fact "${factId}" is cited more than once.`;
    const reasons = validateSentence(text, fact, citedFacts[index - 1]);
    return reasons.length > 0
      ? `The sentence for fact "${factId}" is wrong: ${reasons.join('; ')}. Write instead: ${fact.text}`
      : [];
  });
  const omissionReasons = listOmittedIds(citedFacts, facts).map((id) => `Fact "${id}" must be included.`);
  return { paragraphs, reasons: [...new Set([...sentenceReasons, ...omissionReasons])] };
}
