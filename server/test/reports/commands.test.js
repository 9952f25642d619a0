import { expect, test } from 'vitest';
import { createPendingReport } from '../../src/services/reportGeneration.js';
import { createTestWorkspace } from '../support/fixtures.js';
import { runAdmin, runAdminJson } from '../support/processes.js';
import { setUpReportWorkspaces } from '../support/reportWorkspace.js';

const createReportWorkspace = setUpReportWorkspaces();

test('report generate returns the existing report, and --force publishes it again', async () => {
  const { context, workspace, device, importDailySales, runGenerator, markRead, getReportPage } =
    await createReportWorkspace();
  const runCommand = (...args) => runAdminJson(context, ['report', 'generate', '--workspace', workspace.name, ...args]);
  await importDailySales('2024-03-11', '2024-03-17', 1100);

  const report = await runCommand('--no-notify');
  expect(report).toMatchObject({
    period: '7d',
    periodEnd: '2024-03-17',
    importance: 'high',
    summarySource: 'template',
  });
  expect(await runGenerator()).toEqual(report);
  expect(await device.pollMessages()).toEqual([]);

  await markRead(report);
  expect((await runCommand('--force')).id).toBe(report.id);
  expect((await getReportPage()).unreadCount).toBe(1);
  expect(await device.pollMessages()).toMatchObject([{ reportId: report.id }]);
});

test('--no-notify also holds for an interrupted report, and for a forced one that was read', async () => {
  const { context, workspace, device, importDailySales, runGenerator, markRead } = await createReportWorkspace();
  await importDailySales('2024-03-11', '2024-03-17', 1100);
  await createPendingReport(context, { workspace, period: '7d', periodEnd: '2024-03-17', isScheduled: true });
  await runGenerator({ notify: false });
  expect(await device.pollMessages()).toEqual([]);

  await markRead(await runGenerator({ force: true }));
  await runGenerator({ force: true, notify: false });
  expect(await device.pollMessages()).toEqual([]);
});

test('a period that is not loaded is refused', async () => {
  const { context, workspace, runGenerator, getReportPage } = await createReportWorkspace();
  await expect(runGenerator({ endDate: '2024-03-18' })).rejects.toThrow('2024-01-01 to 2024-03-17');
  await expect(runGenerator({ workspace: await createTestWorkspace(context) })).rejects.toThrow('Import a sales file');
  const result = await runAdmin(context, [
    'report',
    'generate',
    '--workspace',
    workspace.id,
    '--end-date',
    '2024-02-30',
  ]);
  expect(result).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: '--end-date "2024-02-30" must be a date as YYYY-MM-DD.\n',
  });
  expect((await getReportPage()).items).toEqual([]);
});

test('report delete needs confirmation', async () => {
  const { context, workspace, runGenerator, getReportPage } = await createReportWorkspace();
  const report = await runGenerator();
  const deleteArgs = ['report', 'delete', report.id, '--workspace', workspace.id];
  expect(await runAdmin(context, deleteArgs)).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('--yes') });
  expect((await runAdmin(context, ['report', 'list', '--workspace', workspace.id])).stdout).toContain(report.id);
  await runAdminJson(context, [...deleteArgs, '--yes']);
  expect((await getReportPage()).items).toEqual([]);
});

test('status shows data freshness, waiting jobs and summary fallbacks', async () => {
  const { context, workspace, runGenerator } = await createReportWorkspace();
  const report = await runGenerator();
  await context.pool.query(`UPDATE reports SET fallback_reason = 'timeout' WHERE id = $1`, [report.id]);
  await context.pool.query("SELECT graphile_worker.add_job('checkWorkspace', run_at := now() - interval '1 hour')");
  const { stdout } = await runAdmin(context, ['status']);
  expect(stdout).toMatch(new RegExp(`${workspace.name} +2024-03-17 +\\d{3,}`));
  expect(stdout).toMatch(/Jobs: [1-9]\d* waiting since.*\nNo worker is taking them/);
  expect(stdout).toContain('1 of them as a fallback.\n  timeout: 1');
});
