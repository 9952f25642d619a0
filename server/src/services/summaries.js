import { buildFacts } from '../reports/summary/facts/buildFacts.js';
import { writeHeadline, writeTitle } from '../reports/summary/headline.js';
import { composeTemplateSummary } from '../reports/summary/template.js';

/** Returns `{ title, headline, summary, summarySource, fallbackReason }` for `analysis`. */
export async function writeReportTexts(context, { analysis, currency }) {
  const summary = composeTemplateSummary(buildFacts(analysis, currency));
  return {
    title: writeTitle(analysis),
    headline: writeHeadline(analysis),
    summary,
    summarySource: 'template',
    fallbackReason: null,
  };
}
