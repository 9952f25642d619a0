import { listDates } from '@daymark/common/calendar';
import { expect, test } from 'vitest';
import { reportPageSchema, reportSchema } from '../../src/reports/reportSchema.js';
import { createPendingReport, generateReport } from '../../src/services/reportGeneration.js';
import { listReports } from '../../src/services/reportAdministration.js';
import { createSignedInMember, createTestSession, createTestWorkspace } from '../support/fixtures.js';
import { setUpReportWorkspaces } from '../support/reportWorkspace.js';

const createReportWorkspace = setUpReportWorkspaces();
const listIds = ({ items }) => items.map(({ id }) => id);

test('the list is newest first and can be filtered', async () => {
  const { importDailySales, runGenerator, getReportPage, markRead } = await createReportWorkspace();
  await importDailySales('2024-03-11', '2024-03-17', 1100);
  const older = await runGenerator({ endDate: '2024-03-10' });
  const newer = await runGenerator();
  await markRead(newer);

  const page = reportPageSchema.parse(await getReportPage());
  expect(page).toMatchObject({ unreadCount: 1, nextCursor: null });
  expect(page.items).toMatchObject([
    { id: newer.id, headline: 'Sales rose 10%', importance: 'high', isRead: true },
    { id: older.id, headline: 'A steady week', importance: 'low', isRead: false },
  ]);
  expect(listIds(await getReportPage('&filter=unread'))).toEqual([older.id]);
  expect(await getReportPage('&filter=high')).toMatchObject({ items: [{ id: newer.id }], unreadCount: 1 });
});

test('pages have every report once, even with equal creation times', async () => {
  const { context, workspace, getReportPage } = await createReportWorkspace();
  const clock = { now: () => new Date('2024-03-18T06:00:00.123Z') };
  for (const endDate of listDates('2024-02-24', '2024-03-17'))
    await generateReport({ ...context, clock }, { workspace, endDate });

  const firstPage = await getReportPage();
  const secondPage = await getReportPage(`&cursor=${firstPage.nextCursor}`);
  expect([firstPage.items.length, secondPage.items.length, secondPage.nextCursor]).toEqual([20, 3, null]);
  expect(new Set([...listIds(firstPage), ...listIds(secondPage)]).size).toBe(23);
});

test('a read applies to all sessions of the user and to no other user', async () => {
  const { context, workspace, member, runGenerator, getJson, markRead } = await createReportWorkspace();
  const report = await runGenerator();
  expect([(await markRead(report)).status, (await markRead(report)).status]).toEqual([204, 204]);

  const getReport = async ({ headers }) => reportSchema.parse(await getJson(`/reports/${report.id}`, { headers }));
  expect(await getReport(await createTestSession(context, member))).toEqual({ ...report, isRead: true });
  expect(await getReport(await createSignedInMember(context, workspace))).toEqual({ ...report, isRead: false });
});

test('a pending report, a malformed id and a mismatched ws are all 404', async () => {
  const { context, workspace, runGenerator, sendRequest, getReportPage } = await createReportWorkspace();
  await createPendingReport(context, { workspace, period: '30d', periodEnd: '2024-02-29', isScheduled: true });
  const [pending] = await listReports(context, workspace);
  const ready = await runGenerator();
  const otherWorkspace = await createTestWorkspace(context);

  for (const [id, query] of [
    [pending.id, ''],
    ['malformed', ''],
    [ready.id, `?ws=${otherWorkspace.id}`],
  ]) {
    expect((await sendRequest(`/reports/${id}${query}`)).status).toBe(404);
    expect((await sendRequest(`/reports/${id}/read${query}`, { method: 'POST' })).status).toBe(404);
  }
  expect(await getReportPage()).toMatchObject({ items: [{ id: ready.id }], unreadCount: 1 });
});
