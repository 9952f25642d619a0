import { getWeekday, toDayIndex } from '@daymark/common/calendar';
import { describe, expect, it } from 'vitest';
import { analyzeSales, changePeriod, listDriverValues, PERIOD_END } from './salesFixtures.js';

const NO_DIMENSIONS = { dimensions: {} };
const keepFigures = () => ({});

describe('splits', () => {
  it('splits a margin fall of 22 points into mix −24 and rate +2', () => {
    const figures = {
      A: [
        { orders: 2, costRatio: 0.48 },
        { orders: 8, costRatio: 0.5 },
      ],
      B: [
        { orders: 8, costRatio: 0.88 },
        { orders: 2, costRatio: 0.9 },
      ],
    };
    const options = { dimensions: { Product: ['A', 'B'] }, periodCount: 2 };
    const { kpis, context, drivers } = analyzeSales(
      ({ Product, periodIndex }) => figures[Product][periodIndex],
      options,
    );
    expect(kpis.marginPct).toMatchObject({ priorValue: 42, value: 20 });
    expect(context.marginSplit).toEqual({ dimension: 'Product', mixEffect: -24, rateEffect: 2 });
    expect(listDriverValues({ drivers }, 'marginPct').sort()).toEqual(['A', 'B']);
  });

  it('splits +320 into +210 from orders and +110 from order size, also without dimensions', () => {
    const figures = { '2024-03-04': { orders: 10 }, '2024-03-11': { orders: 12, orderSize: 110 } };
    expect(analyzeSales(({ date }) => figures[date] ?? { orders: 0 }, NO_DIMENSIONS)).toMatchObject({
      explanations: [{ verdict: 'noDimensions', changeAmount: 320 }],
      drivers: [],
      context: { salesSplit: { orderCountEffect: 210, orderSizeEffect: 110 } },
    });
  });
});

describe('history', () => {
  const analyzeLevels = (levels) =>
    analyzeSales(({ periodIndex }) => ({ orderSize: levels.at(-1 - periodIndex) }), { periodCount: levels.length })
      .context;

  it('calls a move unusual when it exceeds every earlier one', () => {
    expect(analyzeLevels([100, 100, 104, 104, 130]).variation).toEqual({
      metric: 'sales',
      isUnusual: true,
      earlierChangeCount: 3,
      largerChangeCount: 0,
      largestEarlierChange: 4,
      changes: [
        { periodEnd: '2024-02-25', change: 0 },
        { periodEnd: '2024-03-03', change: 4 },
        { periodEnd: '2024-03-10', change: 0 },
        { periodEnd: PERIOD_END, change: 25 },
      ],
    });
  });

  it('counts the earlier moves that were as large', () => {
    expect(analyzeLevels([100, 130, 100, 100, 115]).variation).toMatchObject({
      isUnusual: false,
      largerChangeCount: 2,
    });
  });

  it('makes no claim from two earlier moves', () => {
    expect(analyzeLevels([100, 100, 100, 150]).variation).toBeNull();
  });

  it('gives the typical level only when the current period returns to it', () => {
    expect(analyzeLevels([99, 100, 101, 150, 102]).unusualPrior).toEqual({
      metric: 'sales',
      priorValue: 126_000,
      typicalValue: 84_000,
    });
    expect(analyzeLevels([99, 100, 101, 150, 130]).unusualPrior).toBeNull();
  });
});

describe('trading days', () => {
  const analyzeWeekdays = (ordersByDate, options) =>
    analyzeSales(({ date, isWeekend }) => ({ orders: ordersByDate[date] ?? (isWeekend ? 0 : 100) }), {
      ...NO_DIMENSIONS,
      ...options,
    });

  it.each([1, 10, 100])('shows no move per day for 22 trading days against 20, at %i orders a day', (orders) => {
    const options = { ...NO_DIMENSIONS, period: '30d', periodCount: 3, periodEnd: '2024-07-30' };
    expect(analyzeSales(({ isWeekend }) => ({ orders: isWeekend ? 0 : orders }), options)).toMatchObject({
      importance: 'high',
      kpis: { sales: { deltaPct: 10 } },
      context: {
        outlier: null,
        tradingDays: { count: 22, priorCount: 20, salesPerDay: { deltaPct: 0 }, missingDates: [] },
      },
    });
  });

  it.each([2, 10])('names a holiday in either period, with %i periods loaded', (periodCount) => {
    const getFact = (date) => analyzeWeekdays({ [date]: 0 }, { periodCount }).context.tradingDays;
    expect(getFact('2024-03-14')).toMatchObject({ count: 4, priorCount: 5, missingDates: ['2024-03-14'] });
    expect(getFact('2024-03-07')).toMatchObject({ count: 5, priorCount: 4, priorMissingDates: ['2024-03-07'] });
  });

  it('neither counts a Sunday with a stray order nor misses one without', () => {
    const getFigures = ({ date, isWeekend }) => ({ orders: isWeekend ? Number(date !== PERIOD_END) : 100 });
    expect(analyzeSales(getFigures, NO_DIMENSIONS).context.tradingDays).toBeNull();
  });

  it('counts a holiday with a stray order as closed, and a full Saturday as open', () => {
    expect(analyzeWeekdays({ '2024-03-11': 2 }).context.tradingDays).toMatchObject({ count: 4, missingDates: [] });
    expect(analyzeWeekdays({ '2024-03-16': 80 }).context.tradingDays).toMatchObject({
      count: 6,
      priorCount: 5,
      priorMissingDates: [],
    });
  });

  it('names a holiday soon after a long closure', () => {
    const getFigures = ({ date, periodIndex }) =>
      (date === '2024-03-13' || (periodIndex > 2 && periodIndex < 9)) && { orders: 0 };
    expect(analyzeSales(getFigures).context.tradingDays.missingDates).toEqual(['2024-03-13']);
  });

  it.each([3, 1000])('makes no claim about monthly totals of %i orders a segment', (orders) => {
    const getFigures = ({ date }) => ({ orders: date.endsWith('-01') ? orders : 0 });
    expect(analyzeSales(getFigures, { period: '30d' }).context.tradingDays).toBeNull();
  });

  it.each([
    [['2024-03-04', '2024-03-17']],
    [['2024-03-04', '2024-03-06', '2024-03-17']],
    [['2024-03-04', '2024-03-06', '2024-03-08', '2024-03-12', '2024-03-14', '2024-03-16']],
  ])('infers no holiday from sales on only %j', (dates) => {
    const getFigures = ({ date }) => ({ orders: dates.includes(date) ? 100 : 0 });
    expect(analyzeSales(getFigures, { ...NO_DIMENSIONS, periodCount: 2 }).context.tradingDays).toBeNull();
  });

  it('counts the days of a partial prior period only when its unloaded dates are closed weekdays', () => {
    const options = { period: '30d', periodCount: 2, periodEnd: '2024-07-30' };
    expect(analyzeWeekdays({}, { ...options, firstDate: '2024-06-03' })).toMatchObject({
      isPriorPartial: true,
      context: { tradingDays: { count: 22, priorCount: 20, salesPerDay: { deltaPct: 0 } } },
    });
    expect(
      analyzeWeekdays({ '2024-06-03': 0 }, { ...options, firstDate: '2024-06-04' }).context.tradingDays,
    ).toBeNull();
  });

  it('does not list a date whose refunds cancel its sales as missing', () => {
    const getFigures = ({ date, Region }) => date === '2024-03-14' && Region === 'West' && { orderSize: -300 };
    expect(analyzeSales(getFigures).context.tradingDays).toBeNull();
  });

  it('takes an empty day of an erratic small business for chance, but not an empty week', () => {
    function getFact(isEmpty) {
      const getFigures = ({ date }) => ({ orders: isEmpty(date) ? 0 : 1 + ((toDayIndex(date) * 5) % 8) });
      return analyzeSales(getFigures, NO_DIMENSIONS).context.tradingDays;
    }
    expect(getFact((date) => date === '2024-03-14')).toBeNull();
    expect(getFact((date) => date >= '2024-03-12').missingDates).toHaveLength(6);
  });
});

describe('outliers', () => {
  const segment = { Region: 'West', Channel: 'Online' };
  const buildOrder = (date, figures) => ({ date, segment, orderId: 'A', sales: 30_000, cost: 18_000, ...figures });

  it.each([
    ['rise', '2024-03-13', false],
    ['fall a week later', '2024-03-06', true],
  ])('explains a %s by one order, and not by its segment', (_, date, isInPriorPeriod) => {
    for (const noise of [0, 0.3]) {
      expect(analyzeSales(keepFigures, { extraLines: [buildOrder(date)], noise })).toMatchObject({
        explanations: [{ verdict: 'singleOrder' }],
        context: { outlier: { kind: 'order', date, sales: 30_000, segment, isInPriorPeriod } },
      });
    }
  });

  it('explains a margin fall by one loss', () => {
    const { context } = analyzeSales(keepFigures, {
      extraLines: [buildOrder('2024-03-13', { sales: 100, cost: 9000 })],
    });
    expect(context.outlier).toMatchObject({
      kind: 'order',
      metric: 'marginPct',
      profit: -8900,
      comparisonWithout: { deltaPct: 0 },
    });
  });

  it('names no order when each period has one like it', () => {
    const extraLines = ['2024-03-06', '2024-03-13'].map((date) => buildOrder(date));
    expect(analyzeSales(changePeriod(0, [{}, { orders: 12 }]), { extraLines }).context.outlier).toBeNull();
  });

  it('keeps a driver that one order outweighs, without calling that order a trend', () => {
    const analysis = analyzeSales(changePeriod(0, [{ Region: 'East' }, { orders: 5 }]), {
      extraLines: [buildOrder('2024-03-13')],
    });
    expect(analysis).toMatchObject({ explanations: [{ verdict: 'drivers' }], context: { outlier: { kind: 'order' } } });
    expect(listDriverValues(analysis)).toEqual(['East']);
  });

  it('names one exceptional day', () => {
    const { context } = analyzeSales(({ date }) => date === '2024-03-15' && { orders: 30 }, { noise: 0.3 });
    expect(context.outlier).toMatchObject({ kind: 'day', date: '2024-03-15', isInPriorPeriod: false });
  });

  it('names no day in a file of weekly totals', () => {
    const getFigures = ({ date }) => ({
      orders: getWeekday(date) === 0 ? 70 : 0,
      orderSize: date === PERIOD_END ? 125 : 100,
    });
    expect(analyzeSales(getFigures)).toMatchObject({ importance: 'high', context: { outlier: null } });
  });

  it('names no ordinary day, although some day halves any small change', () => {
    const getFigures = ({ date, periodIndex }) => ({
      orderSize: 100 + 10 * (toDayIndex(date) % 5) + (periodIndex < 2 ? 100 : 0) + (date === '2024-03-15' ? 40 : 0),
    });
    const { importance, context } = analyzeSales(getFigures);
    expect({ importance, outlier: context.outlier }).toEqual({ importance: 'normal', outlier: null });
  });
});
