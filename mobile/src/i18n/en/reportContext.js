export const reportContext = {
  periodNoun: { '7d': 'week', '30d': 'month' },
  periodsNoun: { '7d': 'weeks', '30d': 'months' },
  variation: {
    unusualTitle: 'Larger than usual',
    usualTitle: 'Not unusual',
    history: { '7d': 'Size of each weekly move since %{date}', '30d': 'Size of each monthly move since %{date}' },
    largest: 'In the %{earlierCount} %{periods} before, %{metric} moved by %{largest} at most.',
    allLarger: '%{metric} moved at least this much in each of the %{earlierCount} %{periods} before.',
    larger: '%{metric} moved at least this much in %{largerCount} of the %{earlierCount} %{periods} before.',
  },
  unusualPrior: {
    title: 'A return to normal',
    high: 'The %{period} before had unusually high %{metric}: %{prior}, against a typical %{typical}.',
    low: 'The %{period} before had unusually low %{metric}: %{prior}, against a typical %{typical}.',
  },
  tradingDays: {
    more: { one: '1 more trading day', other: '%{count} more trading days' },
    fewer: { one: '1 fewer trading day', other: '%{count} fewer trading days' },
    missingTitle: { one: 'A day without sales', other: '%{count} days without sales' },
    counts: '%{current} against %{prior} the %{period} before.',
    perDay: 'Sales per trading day went from %{move}.',
    perDayFlat: 'Sales per trading day did not move.',
    missing: {
      one: 'No sales on %{dates}: a holiday or missing data.',
      other: 'No sales on %{dates}: holidays or missing data.',
    },
    dateSeparator: ' or ',
    dateSpan: '%{dateCount} usual trading days between %{first} and %{last}',
  },
  outlier: {
    title: { order: 'One order of %{amount}', strongDay: 'One strong day', weakDay: 'One weak day' },
    priorTitle: '%{title} the %{period} before',
    location: '%{amount} on %{date} (%{segment}).',
    date: '%{amount} on %{date}.',
    day: {
      one: '%{date} had sales of %{amount} from 1 order.',
      other: '%{date} had sales of %{amount} from %{orders} orders.',
    },
    profit: 'It made a profit of %{amount}.',
    loss: 'It made a loss of %{amount}.',
    without: {
      order: {
        up: 'Without it, %{metric} would have risen %{change}.',
        down: 'Without it, %{metric} would have fallen %{change}.',
        flat: 'Without it, %{metric} would not have moved.',
      },
      day: {
        up: 'On the other days, %{metric} rose %{change}.',
        down: 'On the other days, %{metric} fell %{change}.',
        flat: 'On the other days, %{metric} did not move.',
      },
    },
  },
  salesSplit: {
    title: {
      up: 'More orders or larger orders?',
      down: 'Fewer orders or smaller orders?',
      moreButSmaller: 'More orders, but smaller ones',
      fewerButLarger: 'Fewer orders, but larger ones',
    },
    subtitle: 'What each did to sales',
    orders: { up: 'More orders', down: 'Fewer orders', flat: 'Number of orders' },
    aov: { up: 'Larger orders', down: 'Smaller orders', flat: 'Order size' },
  },
  marginSplit: {
    title: 'Sales mix or margin rates?',
    subtitle: 'What each did to margin',
    mix: 'Mix',
    mixDetail: 'Sales shifting from one %{dimension} to another',
    rate: 'Rates',
    rateDetail: 'Margins within each %{dimension}',
  },
};
