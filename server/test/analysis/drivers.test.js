import { describe, expect, it } from 'vitest';
import { analyzeSales, changePeriod, listDriverValues, listRows, REGIONS } from './salesFixtures.js';

const WEST = { Region: 'West' };
const EAST = { Region: 'East' };
const WEST_ONLINE = { Region: 'West', Channel: 'Online' };

describe.each([
  ['constant sales', {}],
  ['constant sales without history', { periodCount: 2 }],
  ['noisy sales', { noise: 0.3 }],
  ['noisy sales over 30 days', { noise: 0.3, period: '30d', periodCount: 4 }],
])('drivers in %s', (_, options) => {
  it.each([
    ['more orders', WEST, { orders: 16 }],
    ['smaller orders', EAST, { orderSize: 60 }],
    ['a pair', WEST_ONLINE, { orders: 25 }],
  ])('finds %s in the current or the prior period', (name, segment, figures) => {
    for (const periodIndex of [0, 1]) {
      const rows = listRows(analyzeSales(changePeriod(periodIndex, [segment, figures]), options));
      expect(rows.map((row) => [row.kind, row.segment])).toEqual([
        ['driver', segment],
        ['remainder', {}],
      ]);
    }
  });

  it('names no driver when every segment grows 15%', () => {
    const analysis = analyzeSales(changePeriod(0, [{}, { orderSize: 115 }]), options);
    expect(analysis.explanations).toMatchObject([{ metric: 'sales', verdict: 'broadBased' }]);
    expect(new Set(analysis.drivers.map(({ kind }) => kind))).toEqual(new Set(['breakdown']));
  });

  it('lists a vanished segment at −100%, and a new one without a percentage', () => {
    const [[vanished], [appeared]] = [0, 1].map((periodIndex) =>
      listRows(
        analyzeSales(
          (cell) => cell.Region === 'West' && Math.min(1, cell.periodIndex) === periodIndex && { orders: 0 },
          options,
        ),
      ),
    );
    expect(vanished).toMatchObject({ kind: 'driver', value: 'West', currentValue: 0, deltaPct: -100 });
    expect(appeared).toMatchObject({ kind: 'driver', value: 'West', priorValue: 0, deltaPct: null });
  });

  it('marks a segment that fell while the rest grew as against the trend', () => {
    const analysis = analyzeSales(changePeriod(0, [WEST, { orders: 6 }], [{}, { orders: 13 }]), options);
    expect(analysis.explanations).toMatchObject([{ verdict: 'againstTrend' }]);
    expect(listDriverValues(analysis)).toEqual(['West']);
  });

  it('attributes a cost rise to the rate of its segment, and to no other metric', () => {
    const analysis = analyzeSales(changePeriod(0, [EAST, { costRatio: 0.8 }]), options);
    const [{ ratioSplit }] = listRows(analysis, 'marginPct');
    expect(analysis.explanations).toMatchObject([{ metric: 'marginPct', verdict: 'drivers' }]);
    expect(listDriverValues(analysis, 'marginPct')).toEqual(['East']);
    expect(ratioSplit.rateEffect).toBeCloseTo(-5, 0);
  });

  it('attributes the growth of a low-margin segment to mix', () => {
    const getFigures = ({ Region, periodIndex }) =>
      Region === 'East' && { costRatio: 0.9, orders: periodIndex ? 10 : 20 };
    const analysis = analyzeSales(getFigures, options);
    const [{ ratioSplit }] = listRows(analysis, 'marginPct');
    expect(listDriverValues(analysis, 'marginPct')).toEqual(['East']);
    expect(ratioSplit.rateEffect).toBeCloseTo(0);
    expect(ratioSplit.mixEffect).toBeLessThan(-2);
  });

  it('names no driver when costs rise everywhere', () => {
    const { explanations } = analyzeSales(changePeriod(0, [{}, { costRatio: 0.7 }]), options);
    expect(explanations).toMatchObject([{ metric: 'marginPct', verdict: 'broadBased' }]);
  });
});

describe('the driver list', () => {
  it.each([2, 3, 4])('has both of +5,000 and −4,990 among %i regions, as shares of all movement', (regionCount) => {
    const analysis = analyzeSales(
      (cell) => ({
        orders: cell.isWeekend ? 0 : 20,
        ...changePeriod(0, [WEST, { orderSize: 150 }], [EAST, { orderSize: 50.1 }])(cell),
      }),
      { dimensions: { Region: REGIONS.slice(0, regionCount) } },
    );
    expect(analysis.explanations).toMatchObject([{ verdict: 'drivers', changeAmount: 10, shareBasis: 'movement' }]);
    expect(analysis.drivers.filter(({ kind }) => kind === 'driver')).toMatchObject([
      { value: 'West', contributionAmount: 5000, contributionPct: expect.closeTo(50.05) },
      { value: 'East', contributionAmount: -4990, contributionPct: expect.closeTo(-49.95) },
    ]);
  });

  it('does not attribute the move of a small segment to the largest one', () => {
    const getFigures = ({ Region, periodIndex }) => ({
      orders: { West: periodIndex ? 100 : 115, East: periodIndex ? 10 : 22 }[Region] ?? (periodIndex ? 20 : 23),
    });
    expect(listDriverValues(analyzeSales(getFigures, { noise: 0.1 }))).toEqual(['East']);
  });

  it('says which earlier row a later one excludes', () => {
    const dimensions = { Region: REGIONS, Channel: ['Online', 'Retail'], Category: ['Footwear', 'Bags', 'Hats'] };
    const getFigures = ({ Region, Channel, Category, periodIndex }) =>
      periodIndex === 0 && {
        orders: (Region === 'West' && Channel === 'Online' ? 40 : 10) * (Category === 'Footwear' ? 1.5 : 1),
      };
    expect(listRows(analyzeSales(getFigures, { dimensions }))).toMatchObject([
      { dimension: 'Region and channel', value: 'West, Online', excludedValues: [], contributionAmount: 77_000 },
      { dimension: 'Category', value: 'Footwear', excludedValues: ['West, Online'], contributionAmount: 24_500 },
      { kind: 'remainder', dimension: null, value: 'Everything else', contributionAmount: 0 },
    ]);
  });

  it('has at most five drivers, the largest first', () => {
    const stores = Array.from({ length: 30 }, (_, index) => String(index));
    const getFigures = ({ Store, periodIndex }) => periodIndex === 0 && Store < 7 && { orders: 60 - 5 * Store };
    expect(listDriverValues(analyzeSales(getFigures, { dimensions: { Store: stores } }))).toEqual(stores.slice(0, 5));
  });

  it.each([
    ['orders', { orders: 20, orderSize: 50 }],
    ['aov', { orders: 5, orderSize: 200 }],
  ])('explains %s when it is the primary metric, with no list for unchanged sales', (metric, figures) => {
    const analysis = analyzeSales(changePeriod(0, [WEST, figures]));
    expect(analysis.explanations).toMatchObject([{ metric, verdict: 'drivers', hasSharedOrders: false }]);
    expect(listDriverValues(analysis, metric)).toEqual(['West']);
  });

  it('takes no moderate move for a driver without history, when every segment moved somewhat', () => {
    const factors = { West: 1.1, East: 1.02, North: 0.97, South: 0.93, Online: 1.05, Retail: 1, Wholesale: 0.96 };
    const getFigures = ({ Region, Channel, periodIndex }) =>
      periodIndex === 0 && { orderSize: 100 * factors[Region] * factors[Channel] };
    expect(listDriverValues(analyzeSales(getFigures, { periodCount: 2 }))).toEqual([]);
  });

  it('names a moderate move when the other segments are unchanged', () => {
    const analysis = analyzeSales(changePeriod(0, [WEST, { orderSize: 110 }], [EAST, { orderSize: 90 }]), {
      periodCount: 2,
    });
    expect(listDriverValues(analysis).sort()).toEqual(['East', 'West']);
  });

  it('has no margin list for an effect of 0.2 points', () => {
    const analysis = analyzeSales(changePeriod(0, [WEST, { orders: 20 }], [EAST, { costRatio: 0.61 }]));
    expect(analysis.explanations.map(({ metric }) => metric)).toEqual(['sales']);
  });

  it('does not name a segment that lost its only delivery day to a holiday', () => {
    const getFigures = ({ Region, date }) =>
      (date === '2024-03-14' || (Region === 'West' && new Date(date).getUTCDay() !== 4)) && { orders: 0 };
    expect(listDriverValues(analyzeSales(getFigures, { noise: 0.1 }))).toEqual([]);
  });
});

describe('a list without drivers', () => {
  it('is within normal variation when earlier periods moved as much', () => {
    const analysis = analyzeSales(({ periodIndex }) => ({ orderSize: periodIndex % 2 ? 100 : 112 + periodIndex }));
    expect(analysis).toMatchObject({ importance: 'high', explanations: [{ verdict: 'normalVariation' }] });
  });

  it('has too little data when the segment that moved has under ten orders', () => {
    const getFigures = ({ Region, date, periodIndex }) => ({
      orders: ['2024-03-05', '2024-03-06', '2024-03-07', '2024-03-12', '2024-03-13', '2024-03-14'].includes(date)
        ? 1
        : 0,
      orderSize: Region === 'West' && periodIndex === 0 ? 300 : 100,
    });
    const analysis = analyzeSales(getFigures, { dimensions: { Region: REGIONS }, firstDate: '2024-03-04' });
    expect(analysis.explanations).toMatchObject([{ verdict: 'insufficientData' }]);
    expect(analysis.drivers[0]).toMatchObject({ kind: 'breakdown', value: 'West', contributionAmount: 600 });
  });

  it('has too little data when the prior period is partly loaded', () => {
    const analysis = analyzeSales(changePeriod(0, [WEST, { orders: 30 }]), { periodCount: 1.5 });
    expect(analysis).toMatchObject({ isPriorPartial: true, explanations: [{ verdict: 'insufficientData' }] });
    expect(Object.values(analysis.context).filter(Boolean)).toEqual([]);
  });

  it('is not broad-based when one erratic segment is over a third of the change', () => {
    const extraLines = ['2024-03-11', '2024-03-12', '2024-03-13'].map((date) => ({
      date,
      segment: { Region: 'Export' },
      sales: 850,
      cost: 510,
    }));
    const options = { dimensions: { Region: REGIONS }, extraLines };
    const analysis = analyzeSales(changePeriod(0, [{}, { orderSize: 115 }]), options);
    expect(analysis.explanations).toMatchObject([{ verdict: 'insufficientData' }]);
  });
});
