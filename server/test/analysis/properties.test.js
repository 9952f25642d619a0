import { isRatioMetric } from '@daymark/common/metrics';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { reportInputArbitrary, salesCaseArbitrary } from '../support/reportArbitraries.js';
import { buildReportInput } from '../support/reportInput.js';
import { analysisSchema } from '../../src/reports/analysisSchema.js';
import { analyzeReport } from '../../src/reports/analysis/analyzeReport.js';
import { sumBy } from '../../src/core/statistics.js';

const SEED = 20_260_315;
const analyses = fc.sample(reportInputArbitrary, { seed: SEED, numRuns: 400 }).map(analyzeReport);
const lists = analyses.flatMap((analysis) =>
  analysis.explanations.map((explanation) => ({
    ...explanation,
    analysis,
    rows: analysis.drivers.filter(({ metric }) => metric === explanation.metric),
  })),
);
const listsWithRows = lists.filter(({ rows }) => rows.length > 0);

function expectSum(terms, expected) {
  const tolerance = 1e-9 * (1 + sumBy(terms, Math.abs));
  expect(Math.abs(sumBy(terms, (term) => term) - expected)).toBeLessThanOrEqual(tolerance);
}

describe('analyzeReport for any data', () => {
  it('passes analysisSchema, which rejects NaN and infinite numbers, and survives JSON', () => {
    for (const analysis of analyses) {
      expect(analysisSchema.safeParse(analysis).error).toBeUndefined();
      expect(JSON.parse(JSON.stringify(analysis))).toEqual(analysis);
    }
  });

  it('is tested on cases that reach every verdict', () => {
    const { options } = analysisSchema.shape.explanations.element.shape.verdict;
    expect(new Set(lists.map(({ verdict }) => verdict))).toEqual(new Set(options));
  });

  it('lists the primary metric first, another metric only with a driver, and at most five drivers', () => {
    for (const { metric, rows, analysis } of lists) {
      const driverCount = rows.filter(({ kind }) => kind === 'driver').length;
      expect(analysis.explanations[0].metric).toBe(analysis.primaryMetric);
      expect(driverCount).toBeGreaterThanOrEqual(metric === analysis.primaryMetric ? 0 : 1);
      expect(driverCount).toBeLessThanOrEqual(5);
    }
  });

  it('has amounts that add up to the change', () => {
    for (const { rows, changeAmount, metric, analysis } of listsWithRows) {
      expectSum([analysis.kpis[metric].value, -analysis.kpis[metric].priorValue], changeAmount);
      expectSum(
        rows.map((row) => row.contributionAmount),
        changeAmount,
      );
    }
  });

  it('has percentages that add up to 100, as absolute values on the movement basis, and never exceed 200', () => {
    for (const { rows, shareBasis } of listsWithRows) {
      const percentages = rows.map((row) => row.contributionPct);
      expectSum(shareBasis === 'change' ? percentages : percentages.map(Math.abs), 100);
      expect(Math.max(...percentages.map(Math.abs))).toBeLessThanOrEqual(200);
    }
  });

  it('has rows whose series and split agree with their own figures', () => {
    for (const row of analyses.flatMap(({ drivers }) => drivers)) {
      if (isRatioMetric(row.metric)) {
        expectSum([row.ratioSplit.rateEffect, row.ratioSplit.mixEffect], row.contributionAmount);
      } else {
        expectSum(
          row.series.map(({ value }) => value ?? 0),
          row.currentValue,
        );
        expectSum(
          row.priorSeries.map(({ value }) => value ?? 0),
          row.priorValue,
        );
      }
    }
  });

  it('has context splits that add up to the change', () => {
    for (const { kpis, context } of analyses) {
      const { salesSplit, marginSplit } = context;
      if (salesSplit) expectSum([kpis.sales.priorValue, ...Object.values(salesSplit)], kpis.sales.value);
      if (marginSplit) {
        expectSum([kpis.marginPct.priorValue, marginSplit.mixEffect, marginSplit.rateEffect], kpis.marginPct.value);
      }
    }
  });

  it('does not depend on the order of the rows', () => {
    const shuffledCaseArbitrary = salesCaseArbitrary.chain(({ lines, options }) =>
      fc.shuffledSubarray(lines, { minLength: lines.length }).map((shuffled) => ({ lines, shuffled, options })),
    );
    const property = fc.property(shuffledCaseArbitrary, ({ lines, shuffled, options }) => {
      expect(analyzeReport(buildReportInput(shuffled, options))).toEqual(
        analyzeReport(buildReportInput(lines, options)),
      );
    });
    fc.assert(property, { seed: SEED, numRuns: 80 });
  });
});
