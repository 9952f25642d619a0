import { buildReplyContent } from '@daymark/dev/fakeModelServer.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { analyzeReport } from '../../src/reports/analysis/analyzeReport.js';
import { buildFacts } from '../../src/reports/summary/facts/buildFacts.js';
import { writeHeadline } from '../../src/reports/summary/headline.js';
import { composeTemplateParagraphs } from '../../src/reports/summary/template.js';
import { LEXICON } from '../../src/reports/summary/validator/lexicon/lexicon.js';
import { validateReply } from '../../src/reports/summary/validator/validateReply.js';
import { validateSentence } from '../../src/reports/summary/validator/validateSentence.js';
import { reportInputArbitrary } from '../support/reportArbitraries.js';
import { buildAnalysis } from './fixtures/analysisBuilders.js';
import { FACT_ENTRIES } from './validatorScores.js';

const RUN_OPTIONS = { seed: 20_260_315, numRuns: 100 };
const currencyArbitrary = fc.constantFrom('USD', 'EUR', 'JPY', 'CHF', 'CAD', 'KWD', 'XOF');

const expectAccepted = (selection, facts) =>
  expect(
    validateReply(buildReplyContent(selection), facts).reasons,
    JSON.stringify(selection.map(({ text }) => text)),
  ).toEqual([]);

describe('for any data', () => {
  it('the texts are well formed, and the validator accepts all facts and the template’s sentences', () => {
    const property = fc.property(reportInputArbitrary, currencyArbitrary, (input, currency) => {
      const analysis = analyzeReport(input);
      const facts = buildFacts(analysis, currency);
      expect(facts[0].id).toBe(analysis.primaryMetric);
      expect(facts.map(({ text }) => text).join(' ')).not.toMatch(/NaN|Infinity|undefined|null|—| {2}/);
      expect(writeHeadline(analysis)).toMatch(
        analysis.importance === 'low' ? /^A / : /(rose|fell) (.*[1-9]|from zero)|^The first/,
      );
      expectAccepted(facts, facts);
      const template = JSON.stringify({ paragraphs: composeTemplateParagraphs(facts) });
      expect(validateReply(template, facts).reasons, template).toEqual([]);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('the validator accepts the facts of segments with any names', () => {
    const nameArbitrary = fc.oneof(
      fc.string({ minLength: 1, unit: 'grapheme' }),
      fc.string({ minLength: 1 }),
      fc.constantFrom(
        'Mar',
        'Sat',
        'A',
        'No',
        'Average',
        'West',
        'Shift Work',
        'Sales in',
        'IT',
        "Kohl's",
        'x'.repeat(200),
      ),
    );
    const property = fc.property(fc.tuple(nameArbitrary, nameArbitrary, nameArbitrary), ([first, second, third]) => {
      const rows = [
        { segment: { Region: first, Channel: second }, values: [1000, 6000] },
        { segment: { Category: third }, values: [3000, 2000], excludedValues: [`${first}, ${second}`] },
      ];
      const facts = buildFacts(
        buildAnalysis({ prior: [10_000, 0, 10], current: [14_000, 0, 14], lists: [{ rows }] }),
        'USD',
      );
      expectAccepted(facts.slice(0, 3), facts);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('no arrangement of known phrases makes a foreign figure acceptable', () => {
    const phrasesArbitrary = fc.array(fc.constantFrom(...LEXICON.keys(), ','), { maxLength: 5 });
    const property = fc.property(
      fc.constantFrom(...FACT_ENTRIES),
      phrasesArbitrary,
      phrasesArbitrary,
      ({ fact }, before, after) => {
        const text = `${[fact.text.slice(0, -1), ...before, '77.7%', ...after].join(' ')}.`;
        expect(validateSentence(text, fact)).not.toEqual([]);
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });
});
