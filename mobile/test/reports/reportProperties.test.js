import { METRICS } from '@daymark/common/metrics';
import fc from 'fast-check';
import { analyzeReport } from '../../../server/src/reports/analysis/analyzeReport.js';
import { reportInputArbitrary } from '../../../server/test/support/reportArbitraries.js';
import { NOTE_ICONS } from '../../src/screens/reports/components/noteIcons.js';
import { describeReport } from '../../src/screens/reports/texts/describeReport.js';
import { describeKpi } from '../../src/screens/reports/texts/kpiTexts.js';
import { roundShares } from '../../src/screens/reports/texts/roundShares.js';

const SEED = 20_260_315;

const reports = fc.sample(reportInputArbitrary, { seed: SEED, numRuns: 120 }).map(analyzeReport);
const descriptions = reports.map((report) => describeReport(report, 'USD'));
const lists = descriptions.flatMap(({ sections }) => sections.flatMap(({ list }) => list ?? []));

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const listLeaves = (value) => (value && typeof value === 'object' ? Object.values(value).flatMap(listLeaves) : [value]);

test('no text or measurement of any report is NaN, infinite or missing', () => {
  const kpiTexts = reports.map((report) => METRICS.map((metric) => describeKpi(report, metric, 'JPY')));
  const leaves = listLeaves([descriptions, kpiTexts]).filter((leaf) => leaf !== null);

  expect(leaves.filter((leaf) => /NaN|Infinity|undefined|null|%\{/.test(String(leaf)))).toEqual([]);
});

test('the shares shown in any list total 100', () => {
  const totals = lists.map(({ rows }) =>
    sumValues(rows.map(({ share }) => Number(share.replace('−', '-').replace(/[,%]/g, '')))),
  );
  const expectedTotals = lists.map(({ rows }) => (rows.some((row) => row.contributionPct !== 0) ? 100 : 0));

  expect(lists.length).toBeGreaterThan(50);
  expect(totals).toEqual(expectedTotals);
});

test('every bar stays inside its track and points in the direction of its amount', () => {
  for (const { bar, contributionAmount } of lists.flatMap(({ rows }) => rows)) {
    for (const position of [bar.zero, bar.zero + bar.length]) {
      expect(Math.abs(position - 0.5)).toBeLessThanOrEqual(0.5 + 1e-9);
    }
    expect(bar.length * contributionAmount).toBeGreaterThanOrEqual(0);
  }
});

test('"Why it changed" is never empty, and every note has an icon', () => {
  for (const { takeaways, sections, variation, tradingDays } of descriptions) {
    const [{ notes: causes, list, split }] = sections;
    expect(causes[0] ?? list ?? split).toBeTruthy();
    const notes = [...takeaways, ...causes, variation, tradingDays].filter(Boolean);
    for (const { kind } of notes) expect(Object.keys(NOTE_ICONS)).toContain(kind);
  }
});

test('rounded shares total 100, keep their signs, and move no driver by a whole point', () => {
  const amountsArbitrary = fc.array(fc.integer({ min: -1000, max: 1000 }), { minLength: 1, maxLength: 6 });
  const basisArbitrary = fc.constantFrom('change', 'movement');
  const property = fc.property(amountsArbitrary, basisArbitrary, fc.boolean(), (amounts, basis, hasRemainder) => {
    const total = sumValues(basis === 'change' ? amounts : amounts.map(Math.abs));
    fc.pre(total !== 0);
    const rows = amounts.map((amount, index) => ({
      kind: hasRemainder && index === amounts.length - 1 ? 'remainder' : 'driver',
      contributionPct: (100 * amount) / total,
    }));

    const shares = roundShares(rows, basis);

    expect(sumValues(shares)).toBe(100);
    rows.forEach(({ kind, contributionPct }, index) => {
      const exactShare = basis === 'change' ? contributionPct : Math.abs(contributionPct);
      expect(shares[index] * exactShare).toBeGreaterThanOrEqual(0);
      if (kind === 'driver') expect(Math.abs(shares[index] - exactShare)).toBeLessThan(1);
    });
  });
  fc.assert(property, { seed: SEED, numRuns: 500 });
});
