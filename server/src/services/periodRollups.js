import { getPeriodRange, PERIODS } from '@daymark/common/periods';
import { runInTransaction } from '../core/database.js';
import { toMatchKey } from '../core/matchKey.js';
import {
  listDimensions,
  listKpiPoints,
  listSegmentPoints,
  listSegments,
  lockDataRange,
} from '../repositories/periodInputs.js';
import {
  deletePeriodRollups,
  insertPeriodRollup,
  insertWidgetRollup,
  listWidgetsWithoutRollup,
} from '../repositories/periodRollups.js';
import { buildBreakdown, selectSegments } from '../scenarios/breakdown.js';
import { buildDailyKpiReply, buildKpiReply, buildPeriodFigures } from '../scenarios/periodFigures.js';
import { listWorkspaces } from './workspaces.js';

/** Returns the figures of each period, or an empty array when the workspace has no complete day. */
async function loadPeriodFigures(client, workspaceId) {
  const { dataStartDate, dataEndDate } = await lockDataRange(client, { workspaceId });
  if (dataEndDate === null) return [];
  const startDate = getPeriodRange('12m', dataEndDate).priorStart;
  const points = await listKpiPoints(client, { workspaceId, startDate, endDate: dataEndDate });
  return PERIODS.map((period) => buildPeriodFigures({ period, points, dataStartDate, dataEndDate }));
}

/** Returns a function that computes a widget's data for one period. It loads each dimension's segments once. */
function createWidgetLoader(client, { workspaceId, dimensions, figures }) {
  const segmentsByDimension = new Map();
  return async ({ type, metric, dimension: dimensionName }) => {
    if (dimensionName === undefined) return figures.kpis[metric];
    const dimension = dimensions.find(({ name }) => toMatchKey(name) === toMatchKey(dimensionName));
    if (!dimension) return null;

    const scope = { workspaceId, dimensionId: dimension.id, range: figures.range };
    if (!segmentsByDimension.has(dimension)) segmentsByDimension.set(dimension, await listSegments(client, scope));
    const segments = segmentsByDimension.get(dimension);
    const hasValues = segments.some((segment) => segment.kind === 'value' && segment.hasCurrentRows);
    if (!dimension.isActive && !hasValues) return null;

    const input = { type, metric, figures, segments };
    if (type !== 'line') return buildBreakdown(input);
    const valueIds = selectSegments(input).map((segment) => segment.valueId);
    return buildBreakdown({ ...input, segmentPoints: await listSegmentPoints(client, { ...scope, valueIds }) });
  };
}

async function insertMissingWidgetRollups(client, workspaceId, periodFigures) {
  const widgets = await listWidgetsWithoutRollup(client, { workspaceId });
  const dimensions = await listDimensions(client, { workspaceId });
  for (const figures of periodFigures) {
    const loadWidgetData = createWidgetLoader(client, { workspaceId, dimensions, figures });
    for (const widget of widgets) {
      const data = await loadWidgetData(widget);
      await insertWidgetRollup(client, { workspaceId, period: figures.range.period, widget, data });
    }
  }
}

/** Recomputes the KPIs and widgets of every period from the daily rollups, in the transaction of `client`. */
export async function refreshPeriodRollups(client, workspaceId) {
  const periodFigures = await loadPeriodFigures(client, workspaceId);
  await deletePeriodRollups(client, { workspaceId });
  for (const figures of periodFigures) {
    const replies = { kpiReply: buildKpiReply(figures), dailyKpiReply: buildDailyKpiReply(figures) };
    await insertPeriodRollup(client, { workspaceId, range: figures.range, ...replies });
  }
  await insertMissingWidgetRollups(client, workspaceId, periodFigures);
}

/** Computes the widgets that scenarios have gained since the last refresh, in the transaction of `client`. */
export async function addWidgetRollups(client, workspaceId) {
  await insertMissingWidgetRollups(client, workspaceId, await loadPeriodFigures(client, workspaceId));
}

/** Refreshes every workspace, so that stored replies follow the formulas and formats of the running release. */
export async function rebuildPeriodRollups(context) {
  for (const workspace of await listWorkspaces(context)) {
    await runInTransaction(context.pool, (client) => refreshPeriodRollups(client, workspace.id));
  }
}
