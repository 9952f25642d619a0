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
export function publishReport({ pool, clock }, reportKey, { dataVersion, currency, analysis, texts, reissue }) {
  return runInTransaction(pool, async (client) => {
    const state = await findReportState(client, reportKey, { shouldLock: true });
    if (state?.dataVersion !== dataVersion || !(state.isOutdated || reissue)) return false;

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
    await saveReadyReport(client, { content, preview: storedPreviewSchema.parse(content), fallbackReason, currency });

    const isUnread = !previous || (state.isNewest && isAlertChanged(previous, content));
    const shouldNotify = previous ? isUnread : (reissue ?? state).shouldNotify;
    if (isUnread) await deleteReportReads(client, reportKey);
    const isHigh = content.importance === 'high';
    if (isHigh && shouldNotify) await enqueueReportMessages(client, reportKey);
    // Without its read state, a message that the read had suppressed would be delivered.
    else if (!isHigh || isUnread) await withdrawReportMessages(client, reportKey);
    return true;
  });
}
