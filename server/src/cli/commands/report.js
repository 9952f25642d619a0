import { REPORT_PERIODS } from '@daymark/common/periods';
import { Option } from 'commander';
import { z } from 'zod';
import { OperationError } from '../../core/errors.js';
import { parseField } from '../../core/validation.js';
import { deleteReport, listReports, resolveReport } from '../../services/reportAdministration.js';
import { generateReport } from '../../services/reportGeneration.js';
import { defineWorkspaceCommand } from '../defineWorkspaceCommand.js';
import { formatTable } from '../formatTable.js';
import { confirmDeletion, YES_OPTION } from '../prompts.js';

const REPORT_COLUMNS = {
  Period: (report) => report.period,
  'End date': (report) => report.periodEnd,
  Status: (report) => report.status,
  Importance: (report) => report.importance,
  Headline: (report) => report.headline,
  Id: (report) => report.id,
};

const parseEndDate = (text) => parseField(`--end-date "${text}"`, z.iso.date('must be a date as YYYY-MM-DD'), text);

const addPeriodOptions = (command, endDateDescription) =>
  command
    .addOption(new Option('--period <period>', "the period's length").choices(REPORT_PERIODS).default('7d'))
    .option('--end-date <date>', endDateDescription, parseEndDate);

const formatReport = ({ id, title, headline, importance, summary }) =>
  `${headline}\n${title}, ${importance} importance\n\n${summary}\n\nId: ${id}`;

export function registerReportCommands(program) {
  const reportCommand = program.command('report').description('generate, list and delete reports');

  const generateCommand = reportCommand.command('generate').description('generate a report, or print the existing one');
  addPeriodOptions(generateCommand, "the period's last date (default: the last completely loaded date)")
    .option('--no-notify', 'send no notification')
    .option('--force', 'generate an existing report again, as unread and with its notification');
  defineWorkspaceCommand(generateCommand, { run: generateReport, format: formatReport });

  defineWorkspaceCommand(reportCommand.command('list').description("list a workspace's reports"), {
    run: (context, { workspace }) => listReports(context, workspace),
    format: (reports) => formatTable(reports, REPORT_COLUMNS, 'No reports. Add one with "report generate".'),
  });

  const deleteCommand = reportCommand
    .command('delete [id]')
    .description('delete a report; the schedule does not create it again');
  defineWorkspaceCommand(
    addPeriodOptions(deleteCommand, "the period's last date, in place of the id").option(...YES_OPTION),
    {
      async run(context, options, reportId) {
        if (!reportId && !options.endDate) {
          throw new OperationError('invalid_request', 'Pass the id of the report or --end-date. See "report list".');
        }
        const report = await resolveReport(context, { ...options, reportId });
        await confirmDeletion(`Delete the ${report.period} report ending on ${report.periodEnd}?`, options);
        await deleteReport(context, { workspace: options.workspace, reportId: report.id });
        return report;
      },
      format: (report) => `Deleted the ${report.period} report ending on ${report.periodEnd}.`,
    },
  );
}
