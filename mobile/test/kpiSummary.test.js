import { buildKpis } from '@daymark/common/kpis';
import { getPeriodRange } from '@daymark/common/periods';
import { render, screen } from '@testing-library/react-native';
import { KpiSummary } from '../src/screens/dashboard/components/KpiSummary.js';
import { ThemeProvider } from '../src/theme/ThemeProvider.js';

test.each([
  [5600, '+10%', '+4 points'],
  [6004, '−0.1%', 'under 0.1 points'],
  [6000, '0%', '0 points'],
])('a cost of %i after 6000, on equal sales, changes the margin by %s and %s', async (cost, ...expectedTexts) => {
  const range = getPeriodRange('7d', '2026-03-10');
  const points = [
    { date: range.priorStart, sales: 10_000, cost: 6000, orders: 1 },
    { date: range.periodEnd, sales: 10_000, cost, orders: 1 },
  ];
  const data = { period: '7d', kpis: buildKpis({ points, range, firstDate: range.priorStart }) };

  render(
    <ThemeProvider scheme="light">
      <KpiSummary data={data} metric="marginPct" currency="USD" />
    </ThemeProvider>,
  );

  for (const text of expectedTexts) expect(await screen.findByText(text)).toBeOnTheScreen();
});
