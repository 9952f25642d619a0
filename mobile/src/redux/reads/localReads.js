// A reply carries the `syncCount` at the time of its request (see endpoints/reports.js). It is the authority on every
// read confirmed before that, so a report that the server made unread again shows as unread. Later reads override it.

export const isSameVersion = (first, second) =>
  first.createdAt === second.createdAt && first.revisedAt === second.revisedAt;

const isLaterThanReply = (read, { syncCount }) => read.syncIndex === null || read.syncIndex >= syncCount;

/** Returns whether `report`, which came in `reply`, is read according to the server or to `readsById`. */
export function isReportRead(report, reply, readsById) {
  const read = readsById[report.id];
  return report.isRead || (read !== undefined && isLaterThanReply(read, reply) && isSameVersion(read, report));
}

/** Returns the reports of `pages` with `readsById` applied. A report on two pages is listed once. */
export function listReports(pages, readsById) {
  const reportsById = new Map();
  for (const page of pages) {
    for (const report of page.items.filter(({ id }) => !reportsById.has(id))) {
      const isRead = isReportRead(report, page, readsById);
      reportsById.set(report.id, isRead === report.isRead ? report : { ...report, isRead });
    }
  }
  return [...reportsById.values()];
}

/** Returns the unread count of the unfiltered `pages`, less the reads in `readsById` that it does not reflect yet. */
export function countUnreadReports(pages, readsById) {
  const [firstPage] = pages;
  const serverReports = listReports(pages, {});
  const lastReport = serverReports.at(-1);
  const isOnLaterPage = ({ workspaceId, createdAt }) =>
    pages.at(-1).nextCursor !== null && workspaceId === lastReport.workspaceId && createdAt <= lastReport.createdAt;
  const uncountedReads = Object.values(readsById).filter((read) => {
    if (!isLaterThanReply(read, firstPage)) return false;
    const report = serverReports.find(({ id }) => id === read.id);
    return report ? !report.isRead && isSameVersion(read, report) : isOnLaterPage(read);
  });
  return Math.max(0, firstPage.unreadCount - uncountedReads.length);
}
