import { addDays, listDates } from '@daymark/common/calendar';
import { buildKpis } from '@daymark/common/kpis';
import { METRICS } from '@daymark/common/metrics';
import { formatMetric } from '@daymark/common/numberFormats';
import { getPeriodRange } from '@daymark/common/periods';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Circle, Path } from 'react-native-svg';
import { getDateLabels } from '../../src/components/charts/dateAxis.js';
import { buildLinePath, createScales, splitIntoRuns } from '../../src/components/charts/geometry.js';
import { Sparkline } from '../../src/components/charts/Sparkline.js';
import { TrendChart } from '../../src/components/charts/TrendChart.js';
import { getAxisTicks } from '../../src/components/charts/valueAxis.js';
import { ThemeProvider } from '../../src/theme/ThemeProvider.js';

jest.useFakeTimers({ now: new Date('2026-03-16T12:00:00Z') });

const SEED = 20_260_309;
const PLOT_WIDTH = 316;

const buildSeries = (values, startDate = '2026-03-09') =>
  values.map((value, index) => ({ date: addDays(startDate, index), value }));

const findHostViews = (propName) => screen.root.findAll(({ type, props }) => type === 'View' && propName in props);
const getSpokenSummary = () => screen.getByRole('img').props['aria-label'];
const listPaths = () => screen.UNSAFE_queryAllByType(Path).map(({ props }) => props.d);

async function renderWithLayout(element) {
  render(<ThemeProvider scheme="dark">{element}</ThemeProvider>);
  await act(async () => {
    for (const view of findHostViews('onLayout'))
      view.props.onLayout({ nativeEvent: { layout: { width: PLOT_WIDTH } } });
  });
}

const renderChart = (values, props) =>
  renderWithLayout(<TrendChart metric="sales" currency="USD" series={buildSeries(values)} {...props} />);

const valueArbitrary = fc.oneof(
  fc.constantFrom(0, 0.01, 40, -40, 999.99, 1000),
  fc.integer({ min: -1e6, max: 1e8 }).map((cents) => cents / 100),
  fc.integer().map((value) => value * 1000),
);

describe('a sparkline', () => {
  /** Returns the y coordinate of each point of the stroked line, per subpath. */
  async function renderSubpaths(values) {
    await renderWithLayout(<Sparkline series={buildSeries(values)} />);
    const subpaths = listPaths().at(-1).split('M').slice(1);
    return subpaths.map((subpath) => subpath.split('L').map((point) => Number(point.split(' ')[1])));
  }

  test('is one line across days without a value', async () => {
    expect(await renderSubpaths([null, 10, null, 30, null, null, 20])).toEqual([[28, 4, 16]]);
  });

  test('stays almost flat for a negligible move', async () => {
    const [[firstY, secondY]] = await renderSubpaths([33.3, 33.4]);

    expect(firstY - secondY).toBeCloseTo(1.4, 1);
  });
});

describe('degenerate series', () => {
  test('zeros lie on the bottom of the axis', async () => {
    await renderChart([0, 0, 0]);

    expect(getAxisTicks('sales', [0, 0, 0], 4)).toEqual([0, 1]);
    expect(getSpokenSummary()).toBe('Sales, Mar 9 – 11. $0 throughout.');
  });

  test('gaps alone give a message in place of empty axes', async () => {
    await renderChart([null, null, null]);

    expect(screen.getByText('Nothing to chart for this period')).toBeOnTheScreen();
  });

  test('one point is a dot in the center', async () => {
    await renderChart([250]);

    expect(screen.UNSAFE_getByType(Circle).props.cx).toBe(PLOT_WIDTH / 2);
    expect(getSpokenSummary()).toBe('Sales, Mar 9. $250 (Mar 9).');
  });

  test('negative values extend the axis below 0', async () => {
    await renderChart([100, -80, 40]);

    expect(screen.getAllByText(/\$/).map(({ props }) => props.children)).toEqual([
      '−$100',
      '−$50',
      '$0',
      '$50',
      '$100',
    ]);
    expect(getSpokenSummary()).toContain('Highest $100 (Mar 9), lowest −$80 (Mar 10).');
  });

  test('a day without rows is 0 in the sales chart and a gap in the margin chart', () => {
    const range = getPeriodRange('7d', '2026-03-15');
    const points = [0, 1, 2, 4, 5, 6].map((offset) => ({
      date: addDays(range.periodStart, offset),
      sales: 100,
      cost: 60,
      orders: 1,
    }));
    const kpis = buildKpis({ points, range, firstDate: range.priorStart, granularity: 'day' });
    const scales = createScales({ width: 6, height: 100, insetX: 0, insetY: 0, pointCount: 7, min: 0, max: 100 });
    const getPath = (metric) => buildLinePath(splitIntoRuns(kpis[metric].series, scales)).replaceAll('.0', '');

    expect(getPath('sales')).toBe('M0 0L1 0L2 0L3 100L4 0L5 0L6 0');
    expect(getPath('marginPct')).toBe('M0 60L1 60L2 60M4 60L5 60L6 60');
  });
});

test.each([
  ['2026-03-15', 40, 'Mon, Tue, Wed, Thu, Fri, Sat, Sun'],
  ['2026-03-15', 22, 'Mon, Wed, Fri, Sun'],
  ['2026-04-07', 9, 'Mar 9, Mar 23, Apr 7'],
  ['2026-04-07', 4, 'Mar 9, Apr 7'],
])('days up to %s, %i pixels apart, are labelled %s', (endDate, spacing, expectedTexts) => {
  const labels = getDateLabels(listDates('2026-03-09', endDate), { granularity: 'day', spacing, fontScale: 1 });

  expect(labels.map(({ text }) => text).join(', ')).toBe(expectedTexts);
});

describe('touch', () => {
  const TOUCH_EVENT = { nativeEvent: { pageX: 50, pageY: 50, locationX: 0 } };
  const fireResponderEvent = (name) => fireEvent(findHostViews('onStartShouldSetResponder').at(-1), name, TOUCH_EVENT);

  beforeEach(() => renderChart([1250, 900], { priorSeries: buildSeries([0, 700], '2026-02-07') }));

  test('a tap shows both values for a moment, and names the prior weekday when it differs', () => {
    fireResponderEvent('responderGrant');
    fireResponderEvent('responderRelease');

    for (const text of ['Mon, Mar 9', '$1,250', 'Sat, Feb 7: $0']) expect(screen.getByText(text)).toBeOnTheScreen();
    act(() => jest.runOnlyPendingTimers());
    expect(screen.queryByText('$1,250')).toBeNull();
  });

  test('a touch that starts a scroll shows nothing', () => {
    fireResponderEvent('responderGrant');
    expect(screen.queryByText('$1,250')).toBeNull();

    fireResponderEvent('responderTerminate');
    act(() => jest.runOnlyPendingTimers());
    expect(screen.queryByText('$1,250')).toBeNull();
  });
});

describe('properties', () => {
  test('the value axis covers every value, within the interval limit, and has distinct labels', () => {
    const valuesArbitrary = fc.array(valueArbitrary, { minLength: 1 });
    const limitArbitrary = fc.integer({ min: 2, max: 6 });
    const property = fc.property(
      fc.constantFrom(...METRICS),
      valuesArbitrary,
      limitArbitrary,
      (metric, values, limit) => {
        const ticks = getAxisTicks(metric, values, limit);
        const labels = ticks.map((tick) => formatMetric(metric, tick, { currency: 'USD', style: 'axis' }));

        expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
        expect(ticks.length).toBeGreaterThan(1);
        expect(ticks.length).toBeLessThanOrEqual(limit + 1);
        expect(new Set(labels).size).toBe(labels.length);
      },
    );
    fc.assert(property, { seed: SEED, numRuns: 500 });
  });

  test('the point nearest to the position of a point is that point', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 366 }),
      fc.nat(),
      fc.boolean(),
      (pointCount, offset, hasBands) => {
        const scales = createScales({
          width: 250,
          height: 150,
          insetX: 8,
          insetY: 9,
          min: 0,
          max: 1,
          pointCount,
          hasBands,
        });
        const index = offset % pointCount;

        expect([-99, scales.getX(index), 999].map(scales.getNearestIndex)).toEqual([0, index, pointCount - 1]);
      },
    );
    fc.assert(property, { seed: SEED });
  });

  test('no path, position or label of a rendered chart is NaN or infinite', async () => {
    const valuesArbitrary = fc.array(fc.option(valueArbitrary, { freq: 3 }), { minLength: 1, maxLength: 8 });
    const propsArbitrary = fc.record({
      metric: fc.constantFrom(...METRICS),
      variant: fc.constantFrom('line', 'bars'),
      series: valuesArbitrary.map((values) => buildSeries(values)),
      priorSeries: valuesArbitrary.map((values) => buildSeries(values, '2026-03-01')),
    });
    let pathCount = 0;
    const property = fc.asyncProperty(propsArbitrary, async (props) => {
      for (const Chart of [TrendChart, Sparkline]) {
        await renderWithLayout(<Chart currency="USD" {...props} />);
        const markup = JSON.stringify(screen.toJSON(), (_, value) => (typeof value === 'number' ? `${value}` : value));
        pathCount += listPaths().length;

        expect(markup).not.toMatch(/NaN|Infinity|undefined/);
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: 60 });
    expect(pathCount).toBeGreaterThan(120);
  });
});
