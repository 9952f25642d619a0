import { expect, onTestFinished, test, vi } from 'vitest';
import { deleteReport, listReports } from '../../src/services/reportAdministration.js';
import { createPendingReport } from '../../src/services/reportGeneration.js';
import { scheduleInterruptedReports } from '../../src/services/reportSchedule.js';
import { getStatus } from '../../src/services/status.js';
import { startWorker } from '../../src/workers/startWorker.js';
import { setUpReportWorkspaces } from '../support/reportWorkspace.js';

const createReportWorkspace = setUpReportWorkspaces();

const listStates = async (context, workspace) =>
  (await listReports(context, workspace)).map(({ period, periodEnd, status }) => `${period} ${periodEnd} ${status}`);

test('concurrent runs create one report and one notification per period', async () => {
  const { context, workspace, device, importDailySales, runSchedule, runGenerator } = await createReportWorkspace();
  await importDailySales('2024-03-11', '2024-03-17', 1200);
  await Promise.all([runSchedule(), runSchedule(), runGenerator(), runSchedule()]);
  expect(await listStates(context, workspace)).toEqual(['7d 2024-03-17 ready', '30d 2024-02-29 ready']);

  const messages = await device.pollMessages();
  expect(messages).toMatchObject([{ body: 'Sales rose 20%' }]);
  await device.acknowledgeMessage(messages[0].id);
  await Promise.all([runSchedule(), runGenerator()]);
  expect(await device.pollMessages()).toEqual([]);
});

test('a mid-week fall gets one early warning, however many days it lasts', async () => {
  const { context, workspace, device, importDailySales, runSchedule } = await createReportWorkspace();
  for (const date of ['2024-03-18', '2024-03-19', '2024-03-20', '2024-03-21']) {
    await importDailySales(date, date, 500);
    await runSchedule();
  }
  expect(await listStates(context, workspace)).toEqual([
    '7d 2024-03-19 ready',
    '7d 2024-03-17 ready',
    '30d 2024-02-29 ready',
  ]);
  expect(await device.pollMessages()).toMatchObject([{ body: 'Sales fell 14.3%' }]);
});

test('a feed that is late causes no fall and no notification', async () => {
  const { device, runSchedule, getReportPage } = await createReportWorkspace();
  await runSchedule();
  expect((await getReportPage()).items).toMatchObject([{ importance: 'low' }, { importance: 'low' }]);
  expect(await device.pollMessages()).toEqual([]);
});

test('the schedule does not create a deleted report again, and the generator does', async () => {
  const { context, workspace, runSchedule, runGenerator } = await createReportWorkspace();
  await deleteReport(context, { workspace, reportId: (await runGenerator()).id });
  await runSchedule();
  expect(await listStates(context, workspace)).toEqual(['30d 2024-02-29 ready']);
  expect(await runGenerator()).toMatchObject({ periodEnd: '2024-03-17', status: 'ready' });
});

test('a failed report is not listed, does not block the others, and is retried', async () => {
  const { context, workspace, runSchedule, getReportPage } = await createReportWorkspace();
  await context.pool.query(
    `ALTER TABLE reports ADD CONSTRAINT injected_fault CHECK (status <> 'ready' OR period = '7d') NOT VALID`,
  );
  await expect(runSchedule()).rejects.toThrow('injected_fault');
  await context.pool.query('ALTER TABLE reports DROP CONSTRAINT injected_fault');
  expect(await listStates(context, workspace)).toEqual(['7d 2024-03-17 ready', '30d 2024-02-29 failed']);
  expect((await getReportPage()).items).toMatchObject([{ period: '7d' }]);
  expect((await getStatus(context)).failedReports).toMatchObject([{ workspaceName: workspace.name, period: '30d' }]);

  await runSchedule();
  expect(await listStates(context, workspace)).toContain('30d 2024-02-29 ready');
  expect((await getStatus(context)).failedReports).toEqual([]);
});

test('a running worker reacts to an import, and finishes a report that another process left pending', async () => {
  const { context, workspace, importDailySales } = await createReportWorkspace();
  const waitForState = (state) =>
    vi.waitFor(async () => expect(await listStates(context, workspace)).toContain(state), { timeout: 30_000 });
  const worker = await startWorker(context);
  onTestFinished(worker.stop);

  await importDailySales('2024-03-18', '2024-03-24', 1000);
  await waitForState('7d 2024-03-24 ready');

  await createPendingReport(context, { workspace, period: '7d', periodEnd: '2024-02-07', isScheduled: false });
  await scheduleInterruptedReports(context);
  await waitForState('7d 2024-02-07 ready');
});
