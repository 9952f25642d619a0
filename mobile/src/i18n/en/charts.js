export const charts = {
  empty: 'Nothing to chart for this period',
  priorValue: '%{date}: %{value}',
  weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  summary: {
    title: '%{label}, %{period}.',
    line: '%{name}: %{description}',
    priorName: 'Prior period, %{period}',
    noValues: 'No values.',
    oneValue: '%{value} (%{date}).',
    constant: '%{value} throughout.',
    range: 'From %{first} to %{last}. Highest %{highest} (%{highestDate}), lowest %{lowest} (%{lowestDate}).',
  },
};
