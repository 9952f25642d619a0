import { getWeekday, listDates } from '@daymark/common/calendar';
import { describe, expect, it } from 'vitest';
import { analyzeReport } from '../../src/reports/analysis/analyzeReport.js';
import { buildFacts } from '../../src/reports/summary/facts/buildFacts.js';
import { validateSentence } from '../../src/reports/summary/validator/validateSentence.js';
import { writeReportTexts } from '../../src/services/summaries.js';
import { buildReportInput } from '../support/reportInput.js';

const REGIONS = ['North', 'South', 'West'];

/** Returns ten orders a day in each region, each of `getSales(date, region)`; none where that is 0. */
const buildLines = (endDate, getSales = () => 100) =>
  listDates('2025-10-01', endDate).flatMap((date) =>
    REGIONS.flatMap((region) => {
      const sales = getSales(date, region);
      const buildLine = (_, index) => ({
        date,
        sales,
        cost: sales / 2,
        segment: { Region: region },
        orderId: `${region}-${index}`,
      });
      return sales === 0 ? [] : Array.from({ length: 10 }, buildLine);
    }),
  );

function writeTexts(lines, options) {
  return writeReportTexts(
    { modelClient: null },
    { analysis: analyzeReport(buildReportInput(lines, options)), currency: 'USD' },
  );
}

describe('summary of order lines', () => {
  it('calls equal growth of every segment broad-based', async () => {
    const { summary } = await writeTexts(buildLines('2026-03-15', (date) => (date >= '2026-03-09' ? 115 : 100)));
    expect(summary).toContain('The rise was broad-based');
    expect(summary).not.toMatch(/North|South|West/);
  });

  it('names a segment that vanished', async () => {
    const lines = buildLines('2026-03-15', (date, region) => (date >= '2026-03-09' && region === 'West' ? 0 : 100));
    expect((await writeTexts(lines)).summary).toContain(
      'West accounted for 100% of the drop, falling from $7.0K to $0.',
    );
  });

  it('gives offsetting drivers amounts and no shares', async () => {
    const lines = buildLines('2026-03-15', (date, region) =>
      date >= '2026-03-09' ? { North: 170, South: 30.1, West: 100 }[region] : 100,
    );
    const [firstParagraph] = (await writeTexts(lines)).summary.split('\n\n');
    expect(firstParagraph).toMatch(
      /offset each other\. Sales in North rose from \$7\.0K to \$11\.9K\. Sales in South fell from \$7\.0K to \$2\.1K/,
    );
    expect(firstParagraph).not.toContain('%');
  });

  it('says that sales per trading day did not move for 22 trading days against 20', async () => {
    const lines = buildLines('2026-03-31', (date) => ([0, 6].includes(getWeekday(date)) ? 0 : 100));
    const { headline, summary } = await writeTexts(lines, { period: '30d' });
    expect(headline).toBe('Sales rose 10%');
    expect(summary).toContain('22 trading days, up from 20, and sales per trading day did not move.');
  });

  it('gives the trading days of a file that starts on the first Monday of the prior period', async () => {
    const lines = buildLines('2026-03-31', (date) => (date < '2026-02-02' || getWeekday(date) % 6 === 0 ? 0 : 100));
    const { summary } = await writeTexts(lines, { period: '30d', firstDate: '2026-02-02' });
    expect(summary).toContain('the comparison is incomplete');
    expect(summary).toContain('22 trading days, up from 20, and sales per trading day did not move.');
  });

  it.each([
    ['2026-03-02', true],
    ['2026-03-03', false],
  ])('for a Monday-to-Friday file from %s to Mar 13, naming the driver is %s', async (firstDate, isNamed) => {
    const getSales = (date, region) => (date >= '2026-03-09' && region === 'West' ? 200 : 100);
    const lines = buildLines('2026-03-13', getSales).filter(
      ({ date }) => date >= firstDate && getWeekday(date) % 6 !== 0,
    );
    const { summary } = await writeTexts(lines, { firstDate });
    expect(summary).toContain('the comparison is incomplete');
    expect(summary.includes('West accounted for 100% of the rise')).toBe(isNamed);
    expect(summary.includes('West')).toBe(isNamed);
  });

  it('calls a negative order a refund, and rejects a rewording that swaps the two', () => {
    function buildOutlierFact(sales) {
      const order = { date: '2026-03-11', sales, cost: sales / 2, segment: { Region: 'West' }, orderId: 'large' };
      const analysis = analyzeReport(buildReportInput([...buildLines('2026-03-15'), order]));
      return buildFacts(analysis, 'USD').find(({ id }) => id === 'outlier');
    }
    const [refundFact, orderFact] = [-9000, 9000].map(buildOutlierFact);
    expect(refundFact.text).toContain('A single refund of $9.0K on Wed, Mar 11 (West) explains the drop');
    expect(validateSentence(refundFact.text, refundFact)).toEqual([]);
    expect(validateSentence(refundFact.text.replace('refund', 'order'), refundFact)).not.toEqual([]);
    expect(validateSentence(orderFact.text.replace('order', 'refund'), orderFact)).not.toEqual([]);
  });

  it.each([
    [-100, -50],
    [100, -50],
    [-100, 50],
  ])('does not attribute a move of the average order from %i to %i to order size', async (priorSales, sales) => {
    const lines = buildLines('2026-03-15', (date) => (date >= '2026-03-09' ? sales : priorSales));
    expect((await writeTexts(lines)).summary).not.toMatch(/larger|smaller/i);
  });

  it('does not attribute a week whose refunds cancel its sales to order size or to missing data', async () => {
    const lines = buildLines('2026-03-15', (date, region) => (date >= '2026-03-09' && region === 'West' ? -200 : 100));
    const { summary } = await writeTexts(lines);
    expect(summary).toContain('West accounted for 100% of the drop');
    expect(summary).not.toMatch(/smaller|missing/i);
  });

  it('names one large order, and explains the next week by the same order', async () => {
    const largeOrder = { date: '2026-03-04', sales: 9000, cost: 4500, segment: { Region: 'West' }, orderId: 'large' };
    const lines = [...buildLines('2026-03-15'), largeOrder];
    expect((await writeTexts(lines, { periodEnd: '2026-03-08' })).summary).toContain(
      'A single order of $9.0K on Wed, Mar 4 (West) explains the rise',
    );
    expect((await writeTexts(lines)).summary).toContain(
      'A single order of $9.0K the week before (Wed, Mar 4, in West) explains the drop',
    );
  });
});
