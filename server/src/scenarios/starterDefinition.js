import { toInlineName } from '@daymark/common/letterCase';

const createTrendScenario = (name, metric) => ({
  name,
  widgets: ['kpi', 'line', 'table'].map((type) => ({ type, metric })),
});

/** Returns a scenario file with a trend for each metric and three breakdowns for each of `dimensionNames`. */
export function buildStarterDefinition(dimensionNames) {
  const createBreakdowns = (title, metric, types) =>
    dimensionNames.map((dimension) => ({
      name: `${title} by ${toInlineName(dimension)}`,
      widgets: [{ type: 'kpi', metric }, ...types.map((type) => ({ type, metric, dimension }))],
    }));
  return {
    groups: [
      {
        name: 'Sales',
        scenarios: [
          ...createBreakdowns('Sales', 'sales', ['bar', 'line', 'table']),
          createTrendScenario('Sales trend', 'sales'),
        ],
      },
      {
        name: 'Profitability',
        scenarios: [
          ...createBreakdowns('Margin', 'marginPct', ['bar', 'table']),
          createTrendScenario('Margin trend', 'marginPct'),
        ],
      },
      {
        name: 'Orders',
        scenarios: [
          ...createBreakdowns('Orders', 'orders', ['bar', 'table']),
          createTrendScenario('Orders trend', 'orders'),
          createTrendScenario('Average order trend', 'aov'),
        ],
      },
    ],
  };
}
