/** Builds a scenario from widgets written as "type metric [dimension]". */
function defineScenario(name, ...widgetTexts) {
  const widgets = widgetTexts.map((text) => {
    const [type, metric, dimension] = text.split(' ');
    return { type, metric, dimension };
  });
  return { name, widgets };
}

export const SCENARIO_DEFINITION = {
  groups: [
    {
      name: 'Sales',
      scenarios: [
        defineScenario('Sales by region', 'kpi sales', 'bar sales Region', 'table marginPct Region'),
        defineScenario('Sales by channel', 'kpi sales', 'bar sales Channel', 'line sales Channel'),
        defineScenario('Sales by category', 'bar sales Category', 'table sales Category'),
        defineScenario('Daily sales trend', 'kpi sales', 'line sales'),
        defineScenario('Regional trends', 'line sales Region', 'table sales Region'),
        defineScenario('Executive overview', 'kpi sales', 'kpi marginPct', 'kpi orders', 'kpi aov', 'bar sales'),
      ],
    },
    {
      name: 'Profitability',
      scenarios: [
        defineScenario('Margin by category', 'table marginPct Category', 'bar sales Category'),
        defineScenario('Margin by region', 'kpi marginPct', 'bar marginPct Region'),
        defineScenario('Margin by channel', 'bar marginPct Channel', 'table sales Channel'),
        defineScenario('Margin trend', 'kpi marginPct', 'line marginPct'),
        defineScenario('Category margin trends', 'line marginPct Category'),
      ],
    },
    {
      name: 'Customers',
      scenarios: [
        defineScenario('Sales by customer segment', 'bar sales Segment', 'line sales Segment'),
        defineScenario('Order size by segment', 'kpi aov', 'table aov Segment'),
        defineScenario('Order size by region', 'bar aov Region'),
        defineScenario('Order size trend', 'kpi aov', 'line aov'),
        defineScenario('Segment scorecard', 'kpi sales Segment', 'table orders Segment', 'table marginPct Segment'),
      ],
    },
    {
      name: 'Operations',
      scenarios: [
        defineScenario('Daily order volume', 'kpi orders', 'bar orders'),
        defineScenario('Orders by region', 'bar orders Region', 'table orders Region'),
        defineScenario('Orders by channel', 'bar orders Channel', 'line orders Channel'),
        defineScenario('Orders by category', 'kpi orders', 'table orders Category'),
        defineScenario('Channel scorecard', 'kpi orders Channel', 'table aov Channel'),
      ],
    },
  ],
};
