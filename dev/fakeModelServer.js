import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import fastify from 'fastify';

const DEFAULT_PORT = 4100;
const SYNONYMS = { rose: 'climbed', fell: 'dropped', 'the week before': 'a week earlier', mainly: 'mostly' };
// The first alternative skips quoted names.
const SYNONYM_PATTERN = new RegExp(`“[^”]*”|\\b(?:${Object.keys(SYNONYMS).join('|')})\\b`, 'g');

/** Returns a chat completion whose message is `content`. `choice` overrides fields of its only choice. */
export const buildCompletion = (content, choice) => ({
  id: 'chatcmpl-fake',
  object: 'chat.completion',
  model: 'fake',
  choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop', ...choice }],
});

/** Returns the JSON of a reply that has one sentence, `rewriteText(text)`, for each of `facts`. */
export function buildReplyContent(facts, rewriteText = (text) => text) {
  const sentences = facts.map(({ id, text }) => ({ factId: id, text: rewriteText(text) }));
  const splitIndex = Math.ceil(sentences.length / 2);
  const paragraphs = [sentences.slice(0, splitIndex), sentences.slice(splitIndex)];
  return JSON.stringify({ paragraphs: paragraphs.filter((paragraph) => paragraph.length > 0) });
}

const createRewriter = (rewriteText) => (facts) => buildCompletion(buildReplyContent(facts, rewriteText));

const MODES = {
  faithful: createRewriter((text) => text.replace(SYNONYM_PATTERN, (phrase) => SYNONYMS[phrase] ?? phrase)),
  wrong: createRewriter((text) => text.replace(/\d/, '1$&').replace(/\.$/, ' because of the holidays.')),
  // Replies only once the client has disconnected.
  slow: (facts, reply) => once(reply.raw, 'close'),
  down: (facts, reply) =>
    reply
      .code(503)
      .header('retry-after', 3600)
      .send({ error: { message: 'The model is unavailable' } }),
};

/**
 * Starts an OpenAI-compatible chat endpoint on loopback, and returns `{ baseUrl, requests, stop }`. Request `n` is
 * answered by `modes[n]`, and later ones by the last mode. A mode is a key of MODES or a function like its values.
 */
export async function startFakeModelServer({ modes = ['faithful'], port = 0 } = {}) {
  const handlers = modes.map((mode) => (typeof mode === 'function' ? mode : MODES[mode]));
  if (handlers.includes(undefined)) throw new Error(`Each mode must be one of: ${Object.keys(MODES).join(', ')}`);
  const requests = [];
  const server = fastify({ forceCloseConnections: true });
  server.post('/v1/chat/completions', async ({ headers, body }, reply) => {
    const handleRequest = handlers[requests.length] ?? handlers.at(-1);
    const userMessage = JSON.parse(body.messages.at(-1).content);
    requests.push({ headers, body, userMessage });
    return handleRequest(userMessage.facts, reply);
  });
  const origin = await server.listen({ host: '127.0.0.1', port });
  return { baseUrl: `${origin}/v1`, requests, stop: () => server.close() };
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const { baseUrl } = await startFakeModelServer({ modes: [process.argv[2] ?? 'faithful'], port: DEFAULT_PORT });
  console.log(`LLM_BASE_URL=${baseUrl} LLM_MODEL=fake`);
}
