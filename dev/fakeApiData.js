import { addDays, listDates } from '@daymark/common/calendar';
import { buildKpis } from '@daymark/common/kpis';
import { getPeriodRange } from '@daymark/common/periods';

const DATA_START_DATE = '2024-01-01';
const DATA_END_DATE = '2026-03-10';
const CREATED_AT = '2026-03-11T06:00:00.000Z';

const createId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export const USER = { id: createId(1), email: 'casey@example.com', displayName: 'Casey Morgan' };
export const CREDENTIAL = { email: USER.email, password: 'fake-api-password' };

export const WORKSPACES = [
  { id: createId(11), name: 'North', companyName: 'North Trading', currency: 'USD' },
  { id: createId(12), name: 'South', companyName: 'South Trading', currency: 'EUR' },
].map((workspace) => ({ ...workspace, timeZone: 'UTC', platformUrl: null }));

/** Returns the reply of GET /kpis. Every day sells 800, and the last seven days sell 1,000 each. */
export function buildKpiReply(period, granularity) {
  const range = getPeriodRange(period, DATA_END_DATE);
  const points = listDates(range.priorStart, range.periodEnd).map((date) =>
    date > addDays(DATA_END_DATE, -7)
      ? { date, sales: 1000, cost: 600, orders: 10 }
      : { date, sales: 800, cost: 480, orders: 8 },
  );
  const kpis = buildKpis({
    points,
    range,
    firstDate: DATA_START_DATE,
    granularity: granularity ?? (period === '12m' ? 'month' : 'day'),
  });
  const monthlyKpis = period === '12m' && granularity === 'day' ? buildKpiReply(period).kpis : undefined;
  return { period, ...range, dataEndDate: DATA_END_DATE, isPriorPartial: false, hasData: true, kpis, monthlyKpis };
}

export const buildScenario = () => ({
  id: createId(21),
  name: 'Total sales',
  group: { id: createId(22), name: 'Sales', sortOrder: 0 },
  widgets: [{ type: 'kpi', metric: 'sales' }],
  isFavorite: false,
  updatedAt: CREATED_AT,
});

export function buildReport(workspace, index) {
  const { dataEndDate, hasData, monthlyKpis, ...figures } = buildKpiReply('7d');
  return {
    ...figures,
    id: createId(31 + index),
    workspaceId: workspace.id,
    title: '7-day report, Mar 4 – 10',
    headline: 'Sales rose 25%',
    summary: `Sales in ${workspace.name} rose 25% on the week before.`,
    summarySource: 'template',
    importance: 'high',
    primaryMetric: 'sales',
    explanations: [
      { metric: 'sales', verdict: 'noDimensions', changeAmount: 1400, shareBasis: 'change', hasSharedOrders: false },
    ],
    drivers: [],
    context: {
      variation: null,
      salesSplit: null,
      marginSplit: null,
      tradingDays: null,
      outlier: null,
      unusualPrior: null,
    },
    isUnusual: false,
    status: 'ready',
    createdAt: CREATED_AT,
    revisedAt: null,
    isRead: false,
  };
}
