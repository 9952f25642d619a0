import { addDays, getWeekday, listDates } from '@daymark/common/calendar';
import { analyzeReport } from '../../../server/src/reports/analysis/analyzeReport.js';
import { buildReportInput } from '../../../server/test/support/reportInput.js';
import { describeReport } from '../../src/screens/reports/texts/describeReport.js';
import { describeKpi } from '../../src/screens/reports/texts/kpiTexts.js';
import { splitAtFigures } from '../../src/screens/reports/texts/summaryFigures.js';

const PERIOD_END = '2026-03-15';

const buildLine = (segment, sales, marginPct = 40, orders = sales / 10) => ({
  segment,
  sales,
  cost: (sales * (100 - marginPct)) / 100,
  orders,
});

/** Analyzes ten weeks in which each date has the lines of `listLines(weekIndex, date)`. Week 0 is the latest. */
function analyzeWeeks(listLines, options) {
  const lines = listDates(addDays(PERIOD_END, -69), PERIOD_END).flatMap((date, index) =>
    listLines(9 - Math.floor(index / 7), date).map((line) => ({ date, ...line })),
  );
  return analyzeReport(buildReportInput(lines, { periodEnd: PERIOD_END, ...options }));
}

const describeWeeks = (...args) => describeReport(analyzeWeeks(...args), 'USD');

/** Describes a week in which the regions, which sold 1,000 a day before, sell `salesByRegion` a day. */
const describeRegions = (salesByRegion) =>
  describeWeeks((weekIndex) =>
    Object.entries({ North: 1000, South: 1000, East: 1000, West: 1000, ...salesByRegion })
      .map(([Region, sales]) => buildLine({ Region }, weekIndex === 0 ? sales : 1000))
      .filter(({ sales }) => sales > 0),
  );

const listTitles = (items) => items.map(({ title }) => title);
const formatRows = ({ rows }) => rows.map((row) => `${row.name}: ${row.amount.text}, ${row.share} ${row.shareSuffix}`);

describe('driver lists', () => {
  test('a driver leads the takeaways, and the remainder completes its list', () => {
    const { takeaways, sections } = describeRegions({ West: 1900, North: 1050, South: 1050 });

    expect(listTitles(takeaways)).toEqual(['Led by West', 'Larger than usual']);
    expect(sections[0].list.caption).toBe('Sales rose by $7.0K overall.');
    expect(formatRows(sections[0].list)).toEqual([
      'West: +$6.3K, 90% of the rise',
      'Everything else: +$700, 10% of the rise',
    ]);
    expect(sections[0].list.rows[0]).toMatchObject({
      subject: 'Sales · Region',
      details: ['$7.0K to $13.3K (+90%)'],
      bar: { length: 0.9 },
    });
  });

  test('a vanished segment reads −100%, with a bar to the left', () => {
    const { takeaways, sections } = describeRegions({ West: 0 });
    const [row] = sections[0].list.rows;

    expect(takeaways[0].title).toBe('West fell to zero');
    expect(row).toMatchObject({ share: '100%', shareSuffix: 'of the fall', details: ['$7.0K to $0 (−100%)'] });
    expect(row.bar).toEqual({ zero: 1, length: -1 });
  });

  test('offsetting moves are shares of all movement, and the caption says so', () => {
    const { takeaways, sections } = describeRegions({ West: 1700, East: 301 });

    expect(listTitles(takeaways)).toEqual(['Rises and falls offset each other']);
    expect(sections[0].list.caption).toContain('share of all movement');
    expect(formatRows(sections[0].list)).toEqual(
      expect.arrayContaining(['West: +$4.9K, 50% of movement', 'East: −$4.9K, 50% of movement']),
    );
  });

  test('a broad-based change has a breakdown that is not presented as a cause', () => {
    const { takeaways, sections } = describeRegions({ North: 1150, South: 1150, East: 1150, West: 1150 });

    expect(takeaways[0].title).toBe('A broad-based change');
    expect(sections[0].list.heading).toBe('Breakdown by region');
    expect(sections[0].list.caption).toContain('not its cause');
  });

  test('a driver that fell in a rise is captioned "Against the trend" and is not said to lead', () => {
    const { takeaways, sections } = describeRegions({ North: 1500, South: 1500, East: 1500, West: 500 });

    expect(sections[0].list.heading).toBe('Against the trend');
    expect(formatRows(sections[0].list)[0]).toBe('West: −$3.5K, −50% of the rise');
    expect(listTitles(takeaways)).not.toContain('Led by West');
  });

  test('a row names the earlier row that it leaves out', () => {
    const { sections } = describeWeeks((weekIndex) =>
      ['North', 'South', 'East', 'West'].flatMap((Region) =>
        ['Bags', 'Boots', 'Tents', 'Maps'].map((Category) => {
          const sales = Region === 'West' ? 3000 : { Boots: 1800 }[Category];
          return buildLine({ Region, Category }, (weekIndex === 0 && sales) || 1000);
        }),
      ),
    );

    expect(sections[0].list.rows.map(({ name }) => name)).toEqual(['West', 'Boots outside West', 'Everything else']);
  });

  test.each(['%{name}', '$&', '<b>'])('the segment name %s stays text', (name) => {
    expect(describeRegions({ [name]: 2500 }).takeaways[0].title).toBe(`Led by ${name}`);
  });

  test('a margin row shows its share of sales only where the mix contributed', () => {
    const describeMargins = (lines) =>
      describeWeeks((weekIndex) =>
        (weekIndex === 0
          ? lines
          : [
              ['A', 800, 50],
              ['B', 200, 10],
            ]
        ).map(([Category, ...figures]) => buildLine({ Category }, ...figures)),
      );
    const mixShift = describeMargins([
      ['A', 200, 52],
      ['B', 800, 12],
    ]);
    const costRise = describeMargins([
      ['A', 800, 30],
      ['B', 200, 10],
    ]);

    expect(mixShift.splits[0].parts.map(({ label, amount }) => [label, amount.text])).toEqual([
      ['Mix', '−24 points'],
      ['Rates', '+2 points'],
    ]);
    expect(mixShift.sections[0].list.rows[0].details[1]).toMatch(/^Share of sales (80.0% to 20.0%|20.0% to 80.0%)$/);
    expect(costRise.sections[0].list.rows[0].details).toEqual(['Margin 50.0% to 30.0%']);
  });
});

describe('context', () => {
  test.each([
    [12, 110, 'More orders or larger orders?', ['+$1.5K', '+$770']],
    [8, 90, 'Fewer orders or smaller orders?', ['−$1.3K', '−$630']],
    [16, 80, 'More orders, but smaller ones', ['+$3.8K', '−$1.8K']],
    [5, 120, 'Fewer orders, but larger ones', ['−$3.9K', '+$1.1K']],
  ])('without dimensions, %i orders of %i are explained as "%s"', (orders, orderSize, title, amounts) => {
    const { sections, splits } = describeWeeks((weekIndex) => [
      weekIndex === 0 ? buildLine(undefined, orders * orderSize, 40, orders) : buildLine(undefined, 1000, 40, 10),
    ]);

    expect(sections[0].split.title).toBe(title);
    expect(sections[0].split.parts.map(({ amount }) => amount.text)).toEqual(amounts);
    expect(splits).toEqual([]);
  });

  test('a holiday is the main reason, and no verdict contradicts it', () => {
    const isOpen = (date) => ![0, 6].includes(getWeekday(date)) && date !== '2026-03-12';
    const { takeaways, sections, tradingDays } = describeWeeks((_, date) =>
      isOpen(date) ? ['East', 'West'].map((Region) => buildLine({ Region }, 1000)) : [],
    );

    expect(takeaways[0].title).toBe('1 fewer trading day');
    expect(sections[0].notes.map(({ message }) => message)).toEqual([
      '4 against 5 the week before. Sales per trading day did not move. No sales on Thu, Mar 12: a holiday or missing data.',
    ]);
    expect(tradingDays).toBeNull();
  });

  test.each([
    ['2026-03-10', 'One order of $9.0K', '$9,000 on Tue, Mar 10 (West).'],
    ['2026-03-03', 'One order of $9.0K the week before', '$9,000 on Tue, Mar 3 (West).'],
  ])('a large order on %s reads "%s"', (orderDate, title, sentence) => {
    const { takeaways, sections } = describeWeeks((_, date) =>
      [100, 120, 80, 110, 90, 100, ...(date === orderDate ? [9000] : [])].map((sales, orderId) => ({
        ...buildLine({ Region: orderId % 2 ? 'East' : 'West' }, sales, 40, 1),
        orderId,
      })),
    );

    expect(takeaways[0].title).toBe(title);
    expect(sections[0].notes[0].message).toContain(sentence);
  });

  test.each([
    ['2026-03-10', 3000, 'One strong day'],
    ['2026-03-10', 300, 'One weak day'],
    ['2026-03-03', 3000, 'One strong day the week before'],
    ['2026-03-03', 300, 'One weak day the week before'],
  ])('%s with sales of %i, among days of 1,000, reads "%s"', (outlierDate, sales, title) => {
    const { takeaways } = describeWeeks((_, date) => [buildLine(undefined, date === outlierDate ? sales : 1000)]);

    expect(takeaways[0].title).toBe(title);
  });

  test('the size of the move is drawn beside the earlier ones', () => {
    const { variation } = describeWeeks((weekIndex) => [buildLine(undefined, [1800, 2000, 2000][weekIndex] ?? 1000)]);

    expect(variation).toMatchObject({
      title: 'Not unusual',
      message: 'Sales moved at least this much in 1 of the 8 weeks before.',
      chartLabel: 'Size of each move since Jan 18: 0%, 0%, 0%, 0%, 0%, 0%, +100%, 0%, −10%',
    });
    expect(variation.bars.map(({ size }) => size)).toEqual([0, 0, 0, 0, 0, 0, 1, 0, 0.1]);
  });

  test('beside a driver, only the total is called usual', () => {
    const { takeaways } = describeWeeks((weekIndex) =>
      ['North', 'South', 'East', 'West'].map((Region) =>
        buildLine({ Region }, weekIndex === 5 || (weekIndex === 0 && Region === 'West') ? 2000 : 1000),
      ),
    );

    expect(listTitles(takeaways)).toEqual(['Led by West', 'Not unusual overall']);
  });

  test('a return to normal replaces the claim that the move is unusual', () => {
    const { takeaways, sections, variation } = describeWeeks((weekIndex) => [
      buildLine(undefined, weekIndex === 1 ? 2000 : 1000),
    ]);

    expect(variation).toBeNull();
    expect(takeaways.at(-1).title).toBe('A return to normal');
    expect(sections[0].notes[0].message).toBe(
      'The week before had unusually high sales: $14.0K, against a typical $7.0K.',
    );
  });
});

describe('KPI tiles', () => {
  test('margin changes in points, and the other metrics in percent', () => {
    const report = analyzeWeeks((weekIndex) => [
      weekIndex === 0 ? buildLine(undefined, 1000, 44) : buildLine(undefined, 800),
    ]);

    expect(describeKpi(report, 'marginPct', 'EUR')).toMatchObject({
      valueText: '44.0%',
      change: { text: '+4 pts', direction: 'up' },
    });
    expect(describeKpi(report, 'sales', 'EUR')).toMatchObject({
      change: { text: '+25%' },
      comparison: 'Up €1.4K from €5.6K the week before',
    });
  });

  test('an undefined ratio has no change', () => {
    const report = analyzeWeeks((weekIndex) => (weekIndex === 0 ? [] : [buildLine(undefined, 800)]));

    expect(describeKpi(report, 'aov', 'USD')).toMatchObject({ valueText: '—', change: null, comparison: null });
  });
});

test('a summary emphasizes its figures, and not the numbers in dates or names', () => {
  const parts = splitAtFigures(
    'On Nov 25, in 4 days, down from 5, orders in 3M and Fall 2026 rose 4.5% to 2,652, for −$1.2K and 2 points.',
  );

  expect(parts.filter((_, index) => index % 2 === 1)).toEqual(['4.5%', '2,652', '−\u2060$1.2K', '2\u00A0points']);
});
