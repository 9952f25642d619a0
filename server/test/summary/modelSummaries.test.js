import { buildCompletion, buildReplyContent, startFakeModelServer } from '@daymark/dev/fakeModelServer.js';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { loadConfig } from '../../src/core/config.js';
import { createContext } from '../../src/core/context.js';
import { writeReportTexts } from '../../src/services/summaries.js';
import { ANALYSES } from './fixtures/analyses.js';

const REPORT = { analysis: ANALYSES.growth, currency: 'USD' };
const TEMPLATE_TEXTS = await writeReportTexts({ modelClient: null }, REPORT);

/** Returns a fake endpoint that answers in `modes`, and a context configured for it. The pool never connects. */
async function startEndpoint(modes, environment) {
  const server = await startFakeModelServer({ modes });
  onTestFinished(server.stop);
  const config = loadConfig({
    DATABASE_URL: 'postgres://unused',
    LLM_BASE_URL: server.baseUrl,
    LLM_MODEL: 'fake',
    ...environment,
  });
  return { ...server, context: createContext({ config, logger: { warn: vi.fn() } }) };
}

const replaceInReply = (pattern, replacement) => (facts) =>
  buildCompletion(buildReplyContent(facts).replace(pattern, replacement));

afterEach(() => vi.unstubAllEnvs());

describe('writeReportTexts with a model', () => {
  it('uses a faithful reply, and sends only the facts', async () => {
    const { context, requests } = await startEndpoint(['faithful'], { LLM_API_KEY: 'company-key' });
    const texts = await writeReportTexts(context, REPORT);

    expect(texts).toMatchObject({ headline: 'Sales rose 14.2%', summarySource: 'model', fallbackReason: null });
    expect(texts.summary).toMatch(/^Sales climbed 14\.2% to \$213\.6K, from \$187\.0K a week earlier\. .+\n\n.+$/);
    const [{ headers, body, userMessage }] = requests;
    expect(headers.authorization).toBe('Bearer company-key');
    expect(Object.keys(body)).toEqual(['model', 'messages', 'response_format']);
    expect(Object.keys(userMessage)).toEqual(['facts']);
    expect(userMessage.facts[0]).toEqual({
      id: 'sales',
      text: 'Sales rose 14.2% to $213.6K, from $187.0K the week before.',
      isRequired: true,
    });
  });

  it('retries a rejected reply with the reasons', async () => {
    const { context, requests } = await startEndpoint([replaceInReply('14.2%', '12%'), 'faithful']);
    expect((await writeReportTexts(context, REPORT)).summarySource).toBe('model');
    expect(requests[1].userMessage.rejectionReasons).toEqual([expect.stringMatching(/fact "sales".*"12%"/)]);
  });

  it('sends LLM_TEMPERATURE when it is set', async () => {
    const { context, requests } = await startEndpoint(['faithful'], { LLM_TEMPERATURE: '0' });
    await writeReportTexts(context, REPORT);
    expect(requests[0].body.temperature).toBe(0);
  });

  it('retries a request that failed once', async () => {
    const { context } = await startEndpoint(['down', 'faithful']);
    expect((await writeReportTexts(context, REPORT)).summarySource).toBe('model');
  });

  it.each([
    ['is wrong', 'wrong', 'rejected', 2],
    ['writes "fell" for "rose"', replaceInReply('rose', 'fell'), 'rejected', 2],
    ['is cut off', (facts) => buildCompletion(buildReplyContent(facts), { finish_reason: 'length' }), 'rejected', 2],
    ['refuses', () => buildCompletion(null, { message: { content: null, refusal: 'No.' } }), 'rejected', 2],
    ['is down with a long Retry-After', 'down', 'unavailable', 2],
    ['is not a chat endpoint', () => '<html></html>', 'unavailable', 2],
    [
      'refuses the key',
      (facts, reply) => reply.code(401).send({ error: { message: 'Bad key company-key' } }),
      'unavailable',
      1,
    ],
  ])('falls back to the template when the endpoint %s', async (_, mode, fallbackReason, requestCount) => {
    const { context, requests } = await startEndpoint([mode], { LLM_API_KEY: 'company-key' });
    expect(await writeReportTexts(context, REPORT)).toEqual({ ...TEMPLATE_TEXTS, fallbackReason });
    expect(requests).toHaveLength(requestCount);
    expect(JSON.stringify(context.logger.warn.mock.calls)).not.toContain('company-key');
  });

  it.each([
    ['before the reply', ['slow']],
    ['during the retry', ['wrong', 'slow']],
    ['in the middle of the body', [(facts, reply) => reply.hijack().raw.write('{')]],
  ])('times out when the endpoint stalls %s', async (_, modes) => {
    const { context } = await startEndpoint(modes, { LLM_TIMEOUT_SECONDS: '1' });
    expect(await writeReportTexts(context, REPORT)).toEqual({ ...TEMPLATE_TEXTS, fallbackReason: 'timeout' });
  });

  it('rejects when the caller aborts', async () => {
    const controller = new AbortController();
    const { context } = await startEndpoint([() => controller.abort(new Error('Shutting down'))]);
    await expect(writeReportTexts(context, { ...REPORT, signal: controller.signal })).rejects.toThrow('Shutting down');
  });
});

describe('model client', () => {
  it('ignores the OPENAI_* variables', async () => {
    const otherEndpoint = await startEndpoint(['faithful']);
    vi.stubEnv('OPENAI_BASE_URL', otherEndpoint.baseUrl);
    vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'x-secret: leaked');
    for (const name of ['API_KEY', 'ADMIN_KEY', 'ORG_ID', 'PROJECT_ID']) vi.stubEnv(`OPENAI_${name}`, 'leaked');
    const { context, requests } = await startEndpoint(['faithful']);
    const { context: contextWithoutModel } = await startEndpoint(['faithful'], { LLM_BASE_URL: '' });

    expect((await writeReportTexts(context, REPORT)).summarySource).toBe('model');
    expect(await writeReportTexts(contextWithoutModel, REPORT)).toEqual(TEMPLATE_TEXTS);
    expect(JSON.stringify(requests[0].headers)).not.toMatch(/leaked|authorization/);
    expect(otherEndpoint.requests).toEqual([]);
  });

  it('follows no redirect', async () => {
    const otherEndpoint = await startEndpoint(['faithful']);
    const { context } = await startEndpoint([
      (facts, reply) => reply.redirect(`${otherEndpoint.baseUrl}/chat/completions`, 307),
    ]);
    expect((await writeReportTexts(context, REPORT)).fallbackReason).toBe('unavailable');
    expect(otherEndpoint.requests).toEqual([]);
  });
});
