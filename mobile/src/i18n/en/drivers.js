export const drivers = {
  title: 'Why it changed',
  secondaryTitle: 'What moved %{metric}',
  againstTrend: 'Against the trend',
  breakdown: 'Breakdown by %{dimension}',
  caption: {
    up: '%{metric} rose by %{amount} overall.',
    down: '%{metric} fell by %{amount} overall.',
    flat: '%{metric} barely moved overall.',
    breakdown: 'This is where the change landed, not its cause.',
    movement: 'Rises and falls largely cancel, so each percentage is a share of all movement.',
  },
  sharedOrders: 'An order with items in several segments is shared among them.',
  verdicts: {
    againstTrend: {
      title: 'The rest of the business made the change',
      message: 'What stood out moved the opposite way to the total.',
    },
    broadBased: {
      title: 'A broad-based change',
      message: 'It was spread across the business, with no segment standing out.',
    },
    normalVariation: {
      title: 'No clear driver',
      message: 'Differences between segments are within normal variation.',
    },
    insufficientData: {
      title: 'Too little data to name a driver',
      message: 'With these orders and this history, no segment’s move can be told apart from chance.',
    },
    noDimensions: {
      title: 'No segments to compare',
      message: 'This workspace’s data isn’t split by region, category or the like. Your administrator can add that.',
    },
  },
  reason: {
    mainDriver: 'Led by %{name}',
    minorDriver: '%{name} stood out',
    againstTrend: '%{name} went against the trend',
    offset: 'Rises and falls offset each other',
    orders: { up: 'Mostly from more orders', down: 'Mostly from fewer orders' },
    aov: { up: 'Mostly from larger orders', down: 'Mostly from smaller orders' },
  },
  row: {
    outside: 'outside %{excluded}',
    excludedSeparator: ' and ',
    subject: '%{metric} · %{dimension}',
    shareOf: { up: 'of the rise', down: 'of the fall', movement: 'of movement' },
    byDay: 'By day',
    move: '%{prior} to %{current}',
    noMove: '%{current} in both periods',
    moveWithChange: '%{move} (%{change})',
    ownRatio: '%{metric} %{move}',
    appeared: '%{metric} %{value}, with no sales before',
    vanished: '%{metric} %{value} before, no sales now',
    weight: { marginPct: 'Share of sales %{move}', aov: 'Share of orders %{move}' },
    chartLabel: '%{metric} by day for %{name}',
  },
};
