import { setTimeout as delay } from 'node:timers/promises';
import { buildFacts } from '../reports/summary/facts/buildFacts.js';
import { writeHeadline, writeTitle } from '../reports/summary/headline.js';
import { buildPrompt, selectPromptFacts } from '../reports/summary/prompt.js';
import { composeTemplateParagraphs, joinParagraphs } from '../reports/summary/template.js';
import { validateReply } from '../reports/summary/validator/validateReply.js';

const MAX_REPLY_COUNT = 2;
const REQUEST_RETRY_DELAY_MS = 500;

const isTransientError = ({ status }) => status === undefined || status === 429 || status >= 500;

async function requestWithRetry(modelClient, request) {
  try {
    return await modelClient.requestCompletion(request);
  } catch (error) {
    if (!isTransientError(error)) throw error;
    await delay(REQUEST_RETRY_DELAY_MS, undefined, { signal: request.signal });
    return modelClient.requestCompletion(request);
  }
}

/** Returns `{ paragraphs }` when the model writes valid ones within its timeout, and otherwise `{ fallbackReason }`. */
async function requestModelSummary({ config, logger, modelClient }, facts, callerSignal) {
  const timeoutSignal = AbortSignal.timeout(Math.ceil(config.model.timeoutMs));
  const signal = AbortSignal.any([timeoutSignal, callerSignal].filter(Boolean));
  let rejectionReasons;
  try {
    for (let replyCount = 0; replyCount < MAX_REPLY_COUNT; replyCount += 1) {
      const content = await requestWithRetry(modelClient, { ...buildPrompt(facts, rejectionReasons), signal });
      const { paragraphs, reasons } = validateReply(content ?? '', facts);
      if (reasons.length === 0) return { paragraphs };
      logger.warn({ reasons }, 'The validator rejected a model summary');
      rejectionReasons = reasons;
    }
    return { fallbackReason: 'rejected' };
  } catch (error) {
    callerSignal?.throwIfAborted();
    const fallbackReason = timeoutSignal.aborted ? 'timeout' : 'unavailable';
    // The message of an HTTP error is the endpoint's own text, which may quote the API key.
    logger.warn(
      { fallbackReason, ...(error.status ? { status: error.status } : { err: error }) },
      'The model request failed',
    );
    return { fallbackReason };
  }
}

/**
 * Returns `{ title, headline, summary, summarySource, fallbackReason }` for `analysis`. When a configured model fails,
 * the summary is the template's and `fallbackReason` is `rejected`, `timeout` or `unavailable`. Rejects if `signal` aborts.
 */
export async function writeReportTexts(context, { analysis, currency, signal }) {
  const facts = buildFacts(analysis, currency);
  const { paragraphs, fallbackReason = null } = context.modelClient
    ? await requestModelSummary(context, selectPromptFacts(facts), signal)
    : {};
  return {
    title: writeTitle(analysis),
    headline: writeHeadline(analysis),
    summary: joinParagraphs(paragraphs ?? composeTemplateParagraphs(facts)),
    summarySource: paragraphs ? 'model' : 'template',
    fallbackReason,
  };
}
