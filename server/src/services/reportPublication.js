import { runInTransaction } from '../core/database.js';
import { storedPreviewSchema } from '../reports/reportSchema.js';
import { isAlertChanged } from '../reports/scheduleRules.js';
import { enqueueReportMessages, withdrawReportMessages } from '../repositories/pushMessages.js';
import { deleteReportReads, findReportState, saveReadyReport } from '../repositories/reportGeneration.js';

/**
 * Stores a generated report with its read state and notifications in one transaction. Stores nothing when an import has
 * superseded `dataVersion`, or when another process has published that version and `reissue` is not set. `reissue` is
 * `{ shouldNotify }`, and publishes an existing report as a new one. Returns whether the report was stored.
 */
export function publishReport({ pool, clock }, reportKey, { dataVersion, analysis, texts, reissue }) {
  return runInTransaction(pool, async (client) => {
    const state = await findReportState(client, reportKey, { shouldLock: true });
    if (state?.dataVersion !== dataVersion || (state.isCurrent && !reissue)) return false;

    const previous = reissue ? null : state.content;
    const publishedAt = clock.now().toISOString();
    const { fallbackReason, ...publicTexts } = texts;
    const content = {
      id: reportKey.reportId,
      workspaceId: reportKey.workspaceId,
      status: 'ready',
      createdAt: previous?.createdAt ?? publishedAt,
      revisedAt: previous && publishedAt,
      isUnusual: analysis.context.variation?.isUnusual ?? false,
      ...publicTexts,
      ...analysis,
    };
    await saveReadyReport(client, { content, preview: storedPreviewSchema.parse(content), fallbackReason });

    const isUnread = !previous || (state.isNewest && isAlertChanged(previous, content));
    const shouldNotify = previous ? isUnread : (reissue ?? state).shouldNotify;
    if (isUnread) await deleteReportReads(client, reportKey);
    if (content.importance !== 'high') await withdrawReportMessages(client, reportKey);
    else if (shouldNotify) await enqueueReportMessages(client, reportKey);
    return true;
  });
}
