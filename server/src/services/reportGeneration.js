import { getPeriodRange } from '@daymark/common/periods';
import { isConnectionError, runInTransaction } from '../core/database.js';
import { createNotFoundError, OperationError } from '../core/errors.js';
import { analyzeReport } from '../reports/analysis/analyzeReport.js';
import {
  confirmReportVersion,
  findReportId,
  findReportState,
  insertPendingReport,
  saveReportFailure,
} from '../repositories/reportGeneration.js';
import { loadReportInput } from '../repositories/reportInputs.js';
import { findLoadedWorkspace } from '../repositories/reportSchedule.js';
import { publishReport } from './reportPublication.js';
import { writeReportTexts } from './summaries.js';

/** Reads a report's state and input from one snapshot. Returns null when there is nothing to generate. */
function loadSnapshot(pool, reportKey, reissue) {
  const readSnapshot = async (client) => {
    const state = await findReportState(client, reportKey);
    if (!state || !(state.isOutdated || reissue)) return null;
    const { period, periodEnd } = state;
    return {
      ...state,
      input: await loadReportInput(client, { workspaceId: reportKey.workspaceId, period, periodEnd }),
    };
  };
  return runInTransaction(pool, readSnapshot, { mode: 'ISOLATION LEVEL REPEATABLE READ READ ONLY' });
}

const containsAnalysis = (content, analysis) => JSON.stringify({ ...content, ...analysis }) === JSON.stringify(content);

/**
 * Brings a report's content up to date with its data. No lock is held meanwhile, so a process that dies blocks nothing;
 * when several processes run this for one report, the first to publish wins.
 */
export async function refreshReport(context, { workspaceId, reportId, reissue, signal }) {
  const reportKey = { workspaceId, reportId };
  try {
    for (;;) {
      const snapshot = await loadSnapshot(context.pool, reportKey, reissue);
      if (!snapshot) return;
      const { dataVersion, currency } = snapshot;
      const analysis = analyzeReport(snapshot.input);
      if (!reissue && snapshot.summaryCurrency === currency && containsAnalysis(snapshot.content, analysis)) {
        await confirmReportVersion(context.pool, { ...reportKey, dataVersion });
        continue;
      }
      const texts = await writeReportTexts(context, { analysis, currency, signal });
      if (await publishReport(context, reportKey, { dataVersion, currency, analysis, texts, reissue })) return;
    }
  } catch (error) {
    // An interrupted report stays pending, so that the next check for interrupted reports finishes it.
    const isInterrupted = signal?.aborted || isConnectionError(error);
    if (!isInterrupted) await saveReportFailure(context.pool, { ...reportKey, failureMessage: error.message });
    throw error;
  }
}

export function createPendingReport(context, { workspace, period, periodEnd, shouldNotify = true, isScheduled }) {
  return insertPendingReport(context.pool, {
    workspaceId: workspace.id,
    period,
    range: getPeriodRange(period, periodEnd),
    createdAt: context.clock.now(),
    shouldNotify,
    isScheduled,
  });
}

async function resolvePeriodEnd({ pool }, { id, name }, endDate) {
  const { dataStartDate, dataEndDate } = (await findLoadedWorkspace(pool, id)) ?? {};
  if (!dataEndDate) {
    throw new OperationError(
      'no_data',
      `Workspace "${name}" has no completely loaded date. Import a sales file first.`,
    );
  }
  if (endDate && (endDate < dataStartDate || endDate > dataEndDate)) {
    const message = `The end date ${endDate} is outside the loaded dates of workspace "${name}", ${dataStartDate} to ${dataEndDate}.`;
    throw new OperationError('date_out_of_range', message);
  }
  return endDate ?? dataEndDate;
}

/** Returns the report for `period` ending on `endDate`, generating it first if it is missing, outdated or `force` is set. */
export async function generateReport(context, { workspace, period = '7d', endDate, notify = true, force = false }) {
  const workspaceId = workspace.id;
  const periodEnd = await resolvePeriodEnd(context, workspace, endDate);
  await createPendingReport(context, { workspace, period, periodEnd, shouldNotify: notify, isScheduled: false });
  const reportId = await findReportId(context.pool, { workspaceId, period, periodEnd });
  await refreshReport(context, { workspaceId, reportId, reissue: force ? { shouldNotify: notify } : undefined });
  const state = await findReportState(context.pool, { workspaceId, reportId });
  if (!state?.content) {
    throw createNotFoundError(
      `The ${period} report ending on ${periodEnd}, or its data, was removed during generation.`,
    );
  }
  return state.content;
}
