import { addDays } from '@daymark/common/calendar';
import { importRows } from './importRows.js';

/** Imports two weeks in which daily sales and cost move by `deltaPct`, replacing an earlier call's data. */
export function importSalesChange(context, workspace, deltaPct) {
  const rows = Array.from({ length: 14 }, (_, index) => {
    const percentage = index < 7 ? 100 : 100 + deltaPct;
    // The weeks end on a Wednesday, so that no weekly report is due.
    return { date: addDays('2024-03-07', index), sales: 10 * percentage, cost: 6 * percentage, orders: 10 };
  });
  return importRows(context, workspace, rows, { replace: true });
}
