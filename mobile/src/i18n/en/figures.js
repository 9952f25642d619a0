export const figures = {
  period: 'Period',
  dataThrough: 'Data through %{date}',
  comparedPeriods: '%{period} vs %{priorPeriod}',
  priorPartial: 'The comparison period is incomplete: it starts before your first day of data.',
  empty: {
    title: 'No data for this period',
    otherPeriod: 'Nothing was recorded for %{period}. Choose another period.',
    noImport: 'Figures appear here once your administrator has loaded sales data.',
  },
  table: {
    day: 'Day',
    month: 'Month',
    change: 'Change',
    total: 'Total',
    overall: 'Overall',
    sortBy: 'Sort by %{column}',
    ascending: 'Sort by %{column}, now ascending',
    descending: 'Sort by %{column}, now descending',
    dailyComparison: {
      '7d': 'Each day is compared with the same weekday a week earlier.',
      '30d': 'Each day is compared with the same weekday four weeks earlier.',
      '12m': 'Each day is compared with the same weekday a year earlier.',
    },
  },
};
