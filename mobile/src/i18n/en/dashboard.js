export const dashboard = {
  title: 'Dashboard',
  subtitle: '%{workspace} · %{dataThrough}',
  trendTitle: 'Sales trend',
  cardHint: 'Opens the chart and the daily figures',
  priorValue: '%{value} in the %{period} before',
  noPriorValue: 'Nothing to compare with in the %{period} before',
  tableNote: {
    '7d': 'Each day is compared with the same day of the week before.',
    '30d': 'Each day is compared with the day 30 days earlier.',
    '12m': 'Each day is compared with the same date a year earlier.',
  },
};
