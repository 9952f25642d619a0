import { expect, test, vi } from 'vitest';
import { writeReportTexts } from '../../src/services/summaries.js';
import { updateWorkspace } from '../../src/services/workspaces.js';
import { importRows } from '../support/importRows.js';
import { setUpReportWorkspaces } from '../support/reportWorkspace.js';

vi.mock('../../src/services/summaries.js', { spy: true });

const createReportWorkspace = setUpReportWorkspaces();

/** Generates the report of the week ending on 2024-03-17 with daily `sales`. `reviseWeek` corrects that week's data. */
async function createWeeklyReport(sales) {
  const fixture = await createReportWorkspace();
  const importWeek = (...amounts) => fixture.importDailySales('2024-03-11', '2024-03-17', ...amounts);
  await importWeek(sales);
  const report = await fixture.runGenerator();
  async function getRevision() {
    await fixture.runSchedule();
    return fixture.getJson(`/reports/${report.id}`);
  }
  return { ...fixture, report, getRevision, reviseWeek: (...amounts) => importWeek(...amounts).then(getRevision) };
}

test('a correction revises the report in place and leaves it read', async () => {
  const { report, device, markRead, reviseWeek } = await createWeeklyReport(1200);
  await markRead(report);
  expect(await reviseWeek(1300)).toMatchObject({
    id: report.id,
    headline: 'Sales rose 30%',
    kpis: { sales: { value: 9100 } },
    createdAt: report.createdAt,
    revisedAt: expect.any(String),
    isRead: true,
  });
  expect(await device.pollMessages()).toEqual([]);
});

test('only changed data in one of the two periods revises a report', async () => {
  const { importDailySales, getRevision, reviseWeek } = await createWeeklyReport(1000);
  await importDailySales('2024-03-03', '2024-03-03', 5000);
  await importDailySales('2024-03-18', '2024-03-18', 5000);
  expect((await getRevision()).revisedAt).toBeNull();
  expect((await reviseWeek(1000)).revisedAt).toBeNull();

  await importDailySales('2024-03-04', '2024-03-04', 1070);
  expect(await getRevision()).toMatchObject({ kpis: { sales: { priorValue: 7070 } }, revisedAt: expect.any(String) });
});

test('earlier data completes a partial prior period', async () => {
  const { importDailySales, runGenerator } = await createReportWorkspace();
  expect((await runGenerator({ endDate: '2024-01-10' })).isPriorPartial).toBe(true);
  await importDailySales('2023-11-01', '2023-11-01', 1000);
  expect((await runGenerator({ endDate: '2024-01-10' })).isPriorPartial).toBe(false);
});

test('an undelivered message is updated, then withdrawn', async () => {
  const { device, reviseWeek } = await createWeeklyReport(1200);
  await reviseWeek(1300);
  expect(await device.pollMessages()).toMatchObject([{ body: 'Sales rose 30%' }]);
  await reviseWeek(1050);
  expect(await device.pollMessages()).toEqual([]);
});

test.each([
  ['turns high', 1050, [1200], 'Sales rose 20%'],
  ['changes direction', 1200, [800], 'Sales fell 20%'],
  ['changes its primary metric', 1200, [1000, 700], 'Margin fell 10 points'],
])('the newest report becomes unread and notifies when it %s', async (_, sales, correction, headline) => {
  const { report, device, markRead, reviseWeek } = await createWeeklyReport(sales);
  await markRead(report);
  expect(await reviseWeek(...correction)).toMatchObject({ headline, isRead: false });
  expect(await device.pollMessages()).toMatchObject([{ reportId: report.id, body: headline }]);
});

test('an older report that turns high stays read and does not notify', async () => {
  const { report, device, markRead, importDailySales, getRevision } = await createWeeklyReport(1000);
  await markRead(report);
  await importDailySales('2024-03-11', '2024-03-24', 1200);
  expect(await getRevision()).toMatchObject({ importance: 'high', isRead: true });
  expect(await device.pollMessages()).toEqual([]);
});

test('figures that an import replaces while the summary is being written are never published', async () => {
  const { device, importDailySales, runGenerator } = await createReportWorkspace();
  await importDailySales('2024-03-11', '2024-03-17', 100);
  writeReportTexts.mockImplementationOnce(async (...args) => {
    await importDailySales('2024-03-11', '2024-03-17', 1000);
    return writeReportTexts(...args);
  });
  expect(await runGenerator()).toMatchObject({ headline: 'A steady week', revisedAt: null });
  expect(await device.pollMessages()).toEqual([]);
});

test('a new currency rewrites the summary, without a notification', async () => {
  const { context, workspace, report, device, markRead, getRevision } = await createWeeklyReport(1200);
  await markRead(report);
  await updateWorkspace(context, { workspaceId: workspace.id, currency: 'USD' });
  expect((await getRevision()).revisedAt).toBeNull();

  await updateWorkspace(context, { workspaceId: workspace.id, currency: 'EUR' });

  expect(report.summary).toContain('$');
  expect(await getRevision()).toMatchObject({ summary: report.summary.replaceAll('$', '€'), isRead: true });
  expect(await device.pollMessages()).toEqual([]);
});

test('a report is not revised while its last day is unfinished', async () => {
  const { context, workspace, device, importDailySales, getRevision } = await createWeeklyReport(1000);
  const rows = [
    { date: '2024-03-16', sales: 1000, cost: 600, orders: 10 },
    { date: '2024-03-17', sales: 100, cost: 60, orders: 1 },
  ];
  await importRows(context, workspace, rows, { replace: true, endDate: '2024-03-16' });
  expect(await getRevision()).toMatchObject({ importance: 'low', revisedAt: null });
  expect(await device.pollMessages()).toEqual([]);

  await importDailySales('2024-03-17', '2024-03-17', 1070);
  expect((await getRevision()).kpis.sales.value).toBe(7070);
});

test('an alert does not wait for revisions of older reports, and a second check does not repeat them', async () => {
  const { device, importDailySales, runGenerator, runSchedule, getJson } = await createWeeklyReport(1000);
  const olderReport = await runGenerator({ endDate: '2024-01-21' });
  await importDailySales('2024-01-21', '2024-01-21', 1070);
  await importDailySales('2024-03-18', '2024-03-20', 500);
  const { writeReportTexts: writeOriginalTexts } = await vi.importActual('../../src/services/summaries.js');
  const messagesPerRevision = [];
  async function observeRevision(context, request) {
    if (request.analysis.periodEnd === olderReport.periodEnd) {
      messagesPerRevision.push(await device.pollMessages());
      if (messagesPerRevision.length === 1) await runSchedule();
    }
    return writeOriginalTexts(context, request);
  }

  await writeReportTexts.withImplementation(observeRevision, runSchedule);

  expect(messagesPerRevision).toMatchObject([[{ body: 'Sales fell 21.4%' }]]);
  expect((await getJson(`/reports/${olderReport.id}`)).kpis.sales.value).toBe(7070);
});
