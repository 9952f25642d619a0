import { formatMetric } from '@daymark/common/numberFormats';
import cliProgress from 'cli-progress';
import { formatCount, formatQuantity, quoteCell, quoteCells } from '../../import/messageText.js';
import { importSales } from '../../services/salesImport.js';
import { resolveCallerPath } from '../defineCommand.js';
import { defineWorkspaceCommand } from '../defineWorkspaceCommand.js';

const splitList = (text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);

async function runImport(context, options, file) {
  // The bar draws on stderr, and only if that is a terminal.
  const progressBar = new cliProgress.SingleBar(
    { format: '{bar} {percentage}% {phase}', clearOnComplete: true, linewrap: true },
    cliProgress.Presets.shades_classic,
  );
  const onProgress = (fraction) => progressBar.update(fraction, { phase: fraction < 1 ? 'read' : 'read, adding up' });
  progressBar.start(1, 0, { phase: 'waiting for the workspace' });
  try {
    return await importSales(context, { ...options, filePath: resolveCallerPath(file), onProgress });
  } finally {
    progressBar.stop();
  }
}

function formatOutcome({ rowCount, changedDateCount }, { dryRun }) {
  const rows = formatQuantity(rowCount, 'row');
  if (dryRun) return `Dry run: read ${rows} and stored nothing.`;
  return changedDateCount === 0 ? `Read ${rows}, all already loaded. No rows changed.` : `Imported ${rows}.`;
}

function formatResult(result, options) {
  const { mapping, removed, currency } = result;
  const formatAmount = (amount) => formatMetric('sales', amount, { currency, style: 'exact' });
  const describeSource = (role, prefix) => role in mapping && `${prefix} ${quoteCell(mapping[role])}`;
  const describeProduct = (role) =>
    role in mapping && `${describeSource(role, 'column')} × ${quoteCell(mapping.quantity)}`;
  const salesSource = describeSource('sales', 'column') || describeProduct('unitPrice');
  const costSource =
    describeSource('cost', 'column') ||
    describeProduct('unitCost') ||
    describeSource('profit', 'sales minus column') ||
    'no column';
  const orderSource =
    describeSource('orderId', 'distinct per date in column') || describeSource('orders', 'column') || 'one per row';
  const fields = {
    Sheet: result.sheet && quoteCell(result.sheet),
    Dates: `${result.firstDate} to ${result.lastDate} (${describeSource('date', 'column')})`,
    Sales: `${formatAmount(result.sales)} (${salesSource})`,
    Cost: `${formatAmount(result.cost)} (${costSource})`,
    Orders: `${formatCount(result.orderCount)} (${orderSource})`,
    Dimensions: quoteCells(result.dimensions) || 'none',
    [options.dryRun ? 'Would remove' : 'Removed']:
      removed &&
      `sales ${formatAmount(removed.sales)}, cost ${formatAmount(removed.cost)} and ` +
        `${formatQuantity(removed.orderCount, 'order')} on ${formatQuantity(removed.dateCount, 'date')}`,
    'Data through': result.dataEndDate ?? 'no complete day yet',
  };
  const fieldLines = Object.entries(fields).flatMap(([label, text]) => (text ? `  ${label.padEnd(14)}${text}` : []));
  return [formatOutcome(result, options), ...fieldLines, ...result.notices].join('\n');
}

export function registerImportCommands(program) {
  const command = program
    .command('import')
    .description('load a CSV, TSV or XLSX file of order lines or daily totals')
    .argument('<file>')
    .option('--replace', 'replace the dates that are in the file')
    .option('--append', 'add to dates that already have data')
    .option('--end-date <date>', 'the date up to which the file is complete, as YYYY-MM-DD')
    .option('--dry-run', 'print the mapping and the totals, and store nothing')
    .optionsGroup('Columns, by header or by position (#3):')
    .option('--date-column <column>', 'the date of the sale')
    .option('--sales-column <column>', "the row's sales amount")
    .option('--cost-column <column>', "the row's cost")
    .option('--profit-column <column>', "the row's sales minus its cost")
    .option('--unit-price-column <column>', 'sales are this column times the quantity')
    .option('--unit-cost-column <column>', 'cost is this column times the quantity')
    .option('--quantity-column <column>', "the row's number of units")
    .option('--zero-cost', 'the file has no cost, so the margin is 100%')
    .option('--order-id-column <column>', 'count each distinct date and order id as an order')
    .option('--orders-column <column>', "the row's number of orders")
    .option('--order-per-row', 'count each row as an order')
    .option('--dimensions <a,b,c>', 'up to six columns to break figures down by; "" for none', splitList)
    .optionsGroup('For ambiguous files:')
    .option('--date-format <pattern>', 'a date-fns pattern, such as dd/MM/yyyy')
    .option('--decimal-separator <character>', '"." or ","')
    .option('--encoding <label>', 'a TextDecoder label, such as windows-1252 (default: utf-8)')
    .option('--sheet <name-or-number>', 'the sheet of a workbook')
    .option('--blank-as-zero', 'read a blank amount as 0')
    .option('--skip-cancelled', 'leave out rows whose status is cancelled, voided, failed or draft')
    .option('--keep-cancelled', 'count every row, whatever its status')
    .option('--keep-total-rows', 'read every row that has a date as a sale')
    .option('--keep-repeated-totals', 'count each line, although all lines of an order have the same amount')
    .option('--ignore-currency', "read every amount as in the workspace's currency")
    .optionsGroup('Options:');
  defineWorkspaceCommand(command, { run: runImport, format: formatResult });
}
