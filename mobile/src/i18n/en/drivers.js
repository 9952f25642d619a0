export const drivers = {
  title: 'Why it changed',
  secondaryTitle: 'What moved %{metric}',
  againstTrend: 'Against the trend',
  breakdown: 'Breakdown by %{dimension}',
  breakdownCaption: '%{caption}. This shows where the change landed, not what caused it.',
  basis: {
    change: {
      up: 'Share of the rise in %{metric} (%{amount})',
      down: 'Share of the fall in %{metric} (%{amount})',
      flat: 'Share of the change in %{metric}',
    },
    movement: {
      up: 'Share of all movement in %{metric}: rises and falls largely cancel, leaving a rise of %{amount}',
      down: 'Share of all movement in %{metric}: rises and falls largely cancel, leaving a fall of %{amount}',
      flat: 'Share of all movement in %{metric}: rises and falls cancel out',
    },
  },
  sharedOrders: 'An order with items in several segments is shared among them.',
  hint: 'Tap a row to see it day by day.',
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
      message: 'There aren’t enough orders or history to tell whether any segment drove the change.',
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
    outside: '%{name} outside %{excluded}',
    excludedSeparator: ' and ',
    subject: '%{metric} · %{dimension}',
    shareOf: { up: 'of rise', down: 'of fall', movement: 'of moves' },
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
