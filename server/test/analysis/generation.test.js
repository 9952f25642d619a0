import { addDays } from '@daymark/common/calendar';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { analyzeReport } from '../../src/reports/analysis/analyzeReport.js';
import { generateReport } from '../../src/services/reportGeneration.js';
import { createTestWorkspace } from '../support/fixtures.js';
import { importRows } from '../support/importRows.js';
import { buildReportInput } from '../support/reportInput.js';
import { createTestContext } from '../support/testContext.js';
import { buildLines, changePeriod, listDriverValues, listRows, PERIOD_END, REGIONS } from './salesFixtures.js';

let context;
beforeAll(async () => {
  context = await createTestContext();
});
afterAll(() => context.dispose());

/** Imports each of `lineLists` as one file into a new workspace, and returns its latest weekly report. */
async function importAndGenerate(...lineLists) {
  const workspace = await createTestWorkspace(context);
  for (const lines of lineLists) {
    const rows = lines.map(({ segment, ...line }) => ({ ...line, ...segment }));
    await importRows(context, workspace, rows);
  }
  return generateReport(context, { workspace });
}

const omitChannel = (line) => ({ ...line, segment: { Region: line.segment.Region } });

describe('a report on imported sales', () => {
  const pairLines = buildLines(changePeriod(0, [{ Region: 'West', Channel: 'Online' }, { orders: 40 }]), {
    noise: 0.2,
  });

  function importWithChannelFrom(startDate) {
    const earlierLines = pairLines.filter(({ date }) => date < startDate).map(omitChannel);
    return importAndGenerate(
      earlierLines,
      pairLines.filter(({ date }) => date >= startDate),
    );
  }

  it('equals the analysis of the same lines in memory', async () => {
    const report = await importAndGenerate(pairLines);
    expect(listDriverValues(report)).toEqual(['West, Online']);
    expect(report).toMatchObject(analyzeReport(buildReportInput(pairLines)));
  });

  it('ignores a dimension that part of the prior period lacks', async () => {
    expect(listDriverValues(await importWithChannelFrom('2024-03-06'))).toEqual(['West']);
  });

  it('uses a dimension that only earlier periods lack', async () => {
    expect(listDriverValues(await importWithChannelFrom('2024-03-04'))).toEqual(['West, Online']);
  });

  it('splits the change of a workspace without dimensions into orders and order size', async () => {
    const lines = buildLines(changePeriod(0, [{}, { orders: 12, orderSize: 110 }]), { dimensions: {} });
    expect(await importAndGenerate(lines)).toMatchObject({
      explanations: [{ verdict: 'noDimensions' }],
      drivers: [],
      context: { salesSplit: { orderCountEffect: 7 * 210, orderSizeEffect: 7 * 110 } },
    });
  });

  it('merges spellings of a value and lists a blank one as "(not set)"', async () => {
    const dimensions = { County: ['POLK', 'Polk ', '', 'Linn', 'Scott', 'Story'] };
    const getFigures = changePeriod(
      0,
      [{ County: 'POLK' }, { orders: 0 }],
      [{ County: 'Polk ' }, { orders: 20 }],
      [{ County: '' }, { orders: 30 }],
    );
    expect(listDriverValues(await importAndGenerate(buildLines(getFigures, { dimensions })))).toEqual(['(not set)']);
  });

  it('shares an order evenly among its lines, and says so', async () => {
    const dimensions = { Region: REGIONS, Category: ['Bags', 'Hats'] };
    const dailyLines = buildLines(changePeriod(0, [{ Region: 'West' }, { orders: 20, orderSize: 50 }]), {
      dimensions,
      periodCount: 3,
    });
    const lines = dailyLines.flatMap(({ orders, sales, cost, ...line }) =>
      Array.from({ length: orders }, (_, index) => ({
        ...line,
        orderId: line.segment.Region + index,
        sales: sales / orders,
        cost: cost / orders,
      })),
    );
    const report = await importAndGenerate(lines);
    expect(report.explanations).toMatchObject([{ metric: 'orders', changeAmount: 70, hasSharedOrders: true }]);
    expect(listRows(report, 'orders')).toMatchObject([
      { value: 'West', priorValue: 70, currentValue: 140 },
      { kind: 'remainder', priorValue: 210, currentValue: 210 },
    ]);
  });

  it('names a large order by the values that all its lines share', async () => {
    const date = '2024-03-13';
    const usualLines = buildLines(() => ({ orders: 1 })).map(({ orders, ...line }, orderId) => ({ ...line, orderId }));
    const orderLines = ['Online', 'Retail'].map((Channel) => ({
      date,
      segment: { Region: 'East', Channel },
      orderId: 'large',
      sales: 2500,
      cost: 1500,
    }));
    const { outlier } = (await importAndGenerate([...usualLines, ...orderLines])).context;
    expect(outlier).toMatchObject({ kind: 'order', date, sales: 5000, profit: 2000 });
    expect(outlier.segment).toEqual({ Region: 'East' });
  });

  it('finds one value among 5,000, with more combinations than one query reads', async () => {
    const lines = Array.from({ length: 21_000 }, (_, index) => ({
      date: addDays(PERIOD_END, -(index % 14)),
      segment: { Channel: index % 11, Store: index % 14 < 7 && index % 15 === 0 ? 'Airport' : index % 4999 },
      sales: 100,
      cost: 60,
    }));
    expect(listDriverValues(await importAndGenerate(lines))).toEqual(['Airport']);
  });
});
