/** Returns an `openai` client in which every option that defaults to an OPENAI_* variable is explicit. */
async function createOpenAiClient({ baseUrl, apiKey }) {
  const { OpenAI } = await import('openai');
  const headers = {
    'content-type': 'application/json',
    accept: 'application/json',
    ...(apiKey && { authorization: `Bearer ${apiKey}` }),
  };
  return new OpenAI({
    baseURL: baseUrl,
    apiKey: apiKey ?? 'unused',
    adminAPIKey: null,
    organization: null,
    project: null,
    webhookSecret: null,
    logLevel: 'off',
    // The library's retries sleep for as long as Retry-After says, and ignore the abort signal meanwhile.
    maxRetries: 0,
    // No option disables OPENAI_CUSTOM_HEADERS, so the headers are replaced. A redirect could send the facts elsewhere.
    fetch: (url, options) => fetch(url, { ...options, headers, redirect: 'error' }),
  });
}

/** Returns the client of the chat endpoint in `modelConfig`, or null without one. The library loads on first use. */
export function createModelClient(modelConfig) {
  if (!modelConfig) return null;
  let clientPromise;

  /** Returns the reply's text, or null when the model refused or was cut off. */
  async function requestCompletion({ messages, replySchema, signal }) {
    const client = await (clientPromise ??= createOpenAiClient(modelConfig));
    const responseFormat = { type: 'json_schema', json_schema: { name: 'reply', strict: true, schema: replySchema } };
    const { name: model, temperature } = modelConfig;
    // Endpoints disagree on the name of the length parameter, so none is sent; `signal` bounds the reply.
    const body = { model, messages, response_format: responseFormat, temperature };
    const completion = await client.chat.completions.create(body, { signal });
    const [{ message, finish_reason: finishReason }] = completion.choices;
    const isComplete = !message.refusal && !['length', 'content_filter'].includes(finishReason);
    return isComplete && typeof message.content === 'string' ? message.content : null;
  }
  return { requestCompletion };
}
