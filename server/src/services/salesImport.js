import { runInTransaction } from '../core/database.js';
import { createNotFoundError } from '../core/errors.js';
import { getDateInZone } from '../core/workspaceDate.js';
import { planDataRange } from '../import/dataRange.js';
import { createImportError } from '../import/importError.js';
import { validateImportOptions } from '../import/importOptions.js';
import { buildImportResult } from '../import/importResult.js';
import { MAX_DAILY_ORDERS } from '../import/limits.js';
import { formatCount } from '../import/messageText.js';
import { compareDays, createRepeatedRowsError, findOverlapError } from '../import/overlap.js';
import { readSalesFile } from '../import/salesFile.js';
import {
  deleteStagedDates,
  findRepeatedSampleDate,
  stageLines,
  summarizeStagedDays,
} from '../repositories/importStaging.js';
import {
  lockWorkspaceForImport,
  saveDataRange,
  saveDimension,
  selectStoredDays,
  selectStoredDimensions,
  setActiveDimensions,
} from '../repositories/importState.js';
import { addStagedRollups, analyzeRollups, deleteRollupDates } from '../repositories/salesRollups.js';
import { refreshPeriodRollups } from './periodRollups.js';
import { scheduleReportsAfterImport } from './reportSchedule.js';

// An import that changes a smaller share of the workspace's dates leaves the statistics to autovacuum.
const ANALYZE_THRESHOLD = 0.1;

const getDates = (days) => days.map(({ date }) => date);

/** Streams the file into the staging table. Returns its summary with `days`, the totals of each date. */
async function stageFile(client, { workspace, ...settings }) {
  const storedDimensions = await selectStoredDimensions(client, workspace.id);
  const summary = await readSalesFile({
    workspace,
    storedDimensions,
    ...settings,
    stageLines: (lines) => stageLines(client, lines),
  });
  return { ...summary, days: await summarizeStagedDays(client, summary.dimensions) };
}

/** `days` can have several entries for one date. */
function assertDailyOrderLimit(days) {
  const ordersByDate = {};
  for (const { date, orders } of days) {
    ordersByDate[date] = (ordersByDate[date] ?? 0) + orders;
    if (ordersByDate[date] > MAX_DAILY_ORDERS) {
      throw createImportError(`${date} is over the limit of ${formatCount(MAX_DAILY_ORDERS)} orders a day.`);
    }
  }
}

async function findAppendError(client, { workspace, file, overlappingDays }) {
  if (overlappingDays.length === 0) return null;
  const date = await findRepeatedSampleDate(client, {
    workspaceId: workspace.id,
    dimensions: file.dimensions,
    dates: getDates(overlappingDays),
  });
  return date && createRepeatedRowsError(date);
}

/** Returns what the staged `file` would change, and `overlapError` if it must be refused. */
async function planImport(client, { workspace, file, options, today }) {
  const storedDays = await selectStoredDays(client, workspace.id);
  const comparison = compareDays({ ...file, storedDays, options });
  assertDailyOrderLimit([...comparison.changedDays, ...(options.append ? comparison.overlappingDays : [])]);
  let overlapError = findOverlapError(comparison, options);
  if (options.append) overlapError ??= await findAppendError(client, { workspace, file, ...comparison });
  const dataRange = planDataRange({
    storedDays,
    storedEndDate: workspace.dataEndDate,
    fileDates: getDates(file.days),
    changedDates: getDates(comparison.changedDays),
    endDate: options.endDate,
    today,
  });
  return { ...comparison, storedDays, overlapError, dataRange };
}

async function storeRollups(client, { workspace: { id: workspaceId }, file, plan, options }) {
  const { dimensions, mappingKey } = file;
  const { storedDays, changedDays, loadedDates, overlappingDays } = plan;
  if (loadedDates.length > 0) await deleteStagedDates(client, loadedDates);
  if (options.replace) await deleteRollupDates(client, { workspaceId, dates: getDates(overlappingDays) });
  for (const { id, name, values } of dimensions) {
    await saveDimension(client, { workspaceId, id, name, newValues: values.listNewValues() });
  }
  // Older history with other columns must not change what the next nightly import loads.
  const isBackfill = file.days.at(-1).date < storedDays.findLast((day) => !day.isPartial)?.date;
  if (!isBackfill) await setActiveDimensions(client, { workspaceId, dimensionIds: dimensions.map(({ id }) => id) });
  await addStagedRollups(client, { workspaceId, dimensions, mappingKey, days: changedDays });
  if (changedDays.length > storedDays.length * ANALYZE_THRESHOLD) await analyzeRollups(client);
}

async function storeImport(client, state) {
  const { workspace, plan } = state;
  const changedDates = getDates(plan.changedDays);
  if (changedDates.length > 0) await storeRollups(client, state);
  await saveDataRange(client, { workspaceId: workspace.id, ...plan.dataRange });
  if (changedDates.length === 0 && plan.dataRange.dataEndDate === workspace.dataEndDate) return;
  await refreshPeriodRollups(client, workspace.id);
  await scheduleReportsAfterImport(client, { workspaceId: workspace.id, changedDates });
}

/**
 * Imports the sales file at `filePath` in one transaction. `options` are those of the `import` command, with
 * `dimensions` as an array. `onProgress` receives the fraction of the file that has been read.
 */
export function importSales({ pool, clock }, { workspace: { id }, filePath, onProgress, ...options }) {
  return runInTransaction(pool, async (client) => {
    const workspace = await lockWorkspaceForImport(client, id);
    if (!workspace) throw createNotFoundError(`Workspace ${id} was deleted.`);
    const today = getDateInZone(clock.now(), workspace.timeZone);
    validateImportOptions(options, today);
    onProgress?.(0);
    const file = await stageFile(client, { workspace, filePath, options, today, onProgress });
    const plan = await planImport(client, { workspace, file, options, today });
    if (!options.dryRun) {
      if (plan.overlapError) throw plan.overlapError;
      await storeImport(client, { workspace, file, plan, options });
    }
    return buildImportResult({ workspace, file, plan, options, today });
  });
}
