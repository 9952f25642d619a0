import { addDays } from '@daymark/common/calendar';
import { PERIOD_DAY_COUNTS, REPORT_PERIODS } from '@daymark/common/periods';
import fc from 'fast-check';
import { buildReportInput } from './reportInput.js';

const PERIOD_END = '2026-03-15';
const DIMENSION_NAMES = ['Region', 'Channel', 'Sub-Category', '__proto__', 'constructor'];
const LABELS = ['West', 'Online', '3M', 'Fall 2026', '<b>', '(not set)'];

const labelsArbitrary = fc.array(fc.constantFrom(...LABELS), { minLength: 3, maxLength: 3 });
const centsArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.integer({ min: 1, max: 50_000 }) },
  { weight: 2, arbitrary: fc.constantFrom(0, 10, 20, -30, 10_000, -10_000) },
  { weight: 1, arbitrary: fc.integer({ min: -5_000_000, max: 500_000_000 }) },
);

// A combination that sells every open day, with its volume, price and cost multiplied in one period.
const streamArbitrary = fc.record({
  labels: labelsArbitrary,
  orders: fc.integer({ min: 1, max: 40 }),
  price: fc.integer({ min: 5, max: 300 }),
  costPct: fc.integer({ min: 20, max: 110 }),
  changedPeriodIndex: fc.constantFrom(0, 0, 1),
  volumeFactor: fc.constantFrom(1, 1, 1, 0, 0.5, 2, 3),
  priceFactor: fc.constantFrom(1, 1, 1, 1, 1, 0.5, 1.5, -1),
  costFactor: fc.constantFrom(1, 1, 1, 1.3),
});

const orderArbitrary = fc.record({
  dayOffset: fc.nat(),
  lines: fc.array(fc.record({ labels: labelsArbitrary, sales: centsArbitrary, cost: centsArbitrary }), {
    minLength: 1,
    maxLength: 3,
  }),
});

function buildStreamLine(stream, { dayOffset, periodIndex, trendFactor }) {
  const getFactor = (name) => (periodIndex === stream.changedPeriodIndex ? stream[name] : 1);
  const orders = Math.round((stream.orders + ((dayOffset * stream.price) % 3)) * getFactor('volumeFactor'));
  const listSales = orders * stream.price * (periodIndex === 0 ? trendFactor : 1);
  const cost = Math.round(listSales * stream.costPct * getFactor('costFactor')) / 100;
  const sales = Math.round(100 * listSales * getFactor('priceFactor')) / 100;
  return orders === 0 ? [] : { dayOffset, labels: stream.labels, sales, cost, orders };
}

function buildSalesCase({ period, periodCount, names, streams, orders, trendFactor, closedDayOffsets }) {
  const dayCount = Math.ceil(periodCount * PERIOD_DAY_COUNTS[period]);
  const streamLines = Array.from({ length: dayCount }, (_, dayOffset) => dayOffset)
    .filter((dayOffset) => !closedDayOffsets.includes(dayOffset))
    .map((dayOffset) => ({ dayOffset, periodIndex: Math.floor(dayOffset / PERIOD_DAY_COUNTS[period]), trendFactor }))
    .flatMap((day) => streams.flatMap((stream) => buildStreamLine(stream, day)));
  const orderLines = orders.flatMap((order, orderId) =>
    order.lines.map(({ labels, sales, cost }) => ({
      dayOffset: order.dayOffset % Math.min(dayCount, 3 * PERIOD_DAY_COUNTS[period]),
      labels,
      sales: sales / 100,
      cost: cost / 100,
      orderId,
    })),
  );
  const lines = [...streamLines, ...orderLines].map(({ dayOffset, labels, ...line }) => ({
    ...line,
    date: addDays(PERIOD_END, -dayOffset),
    segment: Object.fromEntries(names.map((name, index) => [name, labels[index]])),
  }));
  return { lines, options: { period, periodEnd: PERIOD_END, firstDate: addDays(PERIOD_END, 1 - dayCount) } };
}

/** Generates `{ lines, options }` for `buildReportInput`: from no rows to regular sales with causes and refunds. */
export const salesCaseArbitrary = fc
  .record({
    period: fc.constantFrom('7d', ...REPORT_PERIODS),
    periodCount: fc.constantFrom(2, 2, 3, 6, 6, 10, 10, 1.5, 0.5),
    names: fc.oneof(
      { weight: 9, arbitrary: fc.shuffledSubarray(DIMENSION_NAMES, { minLength: 1, maxLength: 3 }) },
      { weight: 1, arbitrary: fc.constant([]) },
    ),
    streams: fc.array(streamArbitrary, { maxLength: 10 }),
    orders: fc.oneof(fc.constant([]), fc.array(orderArbitrary, { maxLength: 30, size: 'max' })),
    trendFactor: fc.constantFrom(1, 1, 1.15, 0.8),
    closedDayOffsets: fc.oneof(fc.constant([]), fc.array(fc.nat(20), { maxLength: 3 })),
  })
  .map(buildSalesCase);

/** Generates inputs of `analyzeReport`. */
export const reportInputArbitrary = salesCaseArbitrary.map(({ lines, options }) => buildReportInput(lines, options));
