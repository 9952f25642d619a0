export const dashboard = {
  title: 'Dashboard',
  subtitle: '%{workspace} · %{dataThrough}',
  trendTitle: 'Sales trend',
  cardHint: 'Opens the chart and the daily figures',
  priorValue: '%{value} in the %{period} before',
  noPriorValue: 'Nothing to compare with in the %{period} before',
};
