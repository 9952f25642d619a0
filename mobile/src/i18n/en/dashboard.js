export const dashboard = {
  title: 'Dashboard',
  subtitle: '%{workspace} · %{dataThrough}',
  trendTitle: 'Sales trend',
  cardHint: 'Opens the chart and the daily figures',
  priorValue: '%{value} in the %{period} before',
  smallPointChange: 'under 0.1 points',
  noPriorValue: 'Nothing to compare with in the %{period} before',
};
