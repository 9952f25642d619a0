import { createNotFoundError } from '../core/errors.js';
import { findReportJson, findReportPage, insertReportRead } from '../repositories/reportReading.js';

/** A cursor is the creation time in epoch milliseconds and the id of the previous page's last report. */
export const REPORT_CURSOR_PATTERN = /^(\d{1,13})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

function parseCursor(cursor) {
  const [, timestamp, id] = REPORT_CURSOR_PATTERN.exec(cursor);
  return { createdAt: new Date(Number(timestamp)), id };
}

const createReportNotFoundError = () => createNotFoundError('This report is not available to your account');

/** Returns `{ items, unreadCount, nextCursor }` as JSON text. */
export async function getReportPageJson({ pool }, { cursor, ...request }) {
  const { itemsJson, unreadCount, lastItem } = await findReportPage(pool, {
    ...request,
    after: cursor && parseCursor(cursor),
  });
  const nextCursor = lastItem && `${lastItem.createdAt.getTime()}_${lastItem.id}`;
  return `{"items":${itemsJson},"unreadCount":${unreadCount},"nextCursor":${JSON.stringify(nextCursor)}}`;
}

export async function getReportJson({ pool }, request) {
  const reportJson = await findReportJson(pool, request);
  if (!reportJson) throw createReportNotFoundError();
  return reportJson;
}

export async function markReportRead({ pool }, request) {
  if (!(await insertReportRead(pool, request))) throw createReportNotFoundError();
}
