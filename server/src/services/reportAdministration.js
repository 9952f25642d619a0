import { createNotFoundError } from '../core/errors.js';
import { deleteWorkspaceReport, listWorkspaceReports } from '../repositories/reportAdministration.js';

export const listReports = ({ pool }, workspace) => listWorkspaceReports(pool, workspace.id);

/** Returns the workspace's report with `reportId` or, without one, its report for `period` ending on `endDate`. */
export async function resolveReport(context, { workspace, reportId, period, endDate }) {
  const isRequested = (report) =>
    reportId ? report.id === reportId.toLowerCase() : report.period === period && report.periodEnd === endDate;
  const report = (await listReports(context, workspace)).find(isRequested);
  if (report) return report;
  const description = reportId ? `report with id "${reportId}"` : `${period} report ending on ${endDate}`;
  throw createNotFoundError(`Workspace "${workspace.name}" has no ${description}.`);
}

export const deleteReport = ({ pool }, { workspace, reportId }) =>
  deleteWorkspaceReport(pool, { workspaceId: workspace.id, reportId });
