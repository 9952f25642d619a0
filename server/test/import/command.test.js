import { appendFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { runWithFile } from '../support/importRows.js';
import { runAdmin, spawnAdmin } from '../support/processes.js';
import { setUpImportTarget } from './importTarget.js';
import { joinLines, LINE_HEADER } from './readSales.js';

const target = setUpImportTarget();

const OLD_ROWS = ['2024-03-01,A1,West,100,60', '2024-03-02,A2,West,30,10'];
const NEW_ROWS = ['2024-03-02,B1,North,7,3', '2024-03-03,B2,West,9,4'];
const REPLACED_DAYS = ['2024-03-01 100 60 1', '2024-03-02 7 3 1', '2024-03-03 9 4 1'];

const buildArgs = (filePath, flags) => ['import', filePath, '--workspace', target.workspace.name, ...flags];

/** Runs the command on a path that is relative to the caller's directory. */
const runCommand = (content, ...flags) =>
  runWithFile(content, (filePath) =>
    runAdmin(target.context, buildArgs(path.basename(filePath), flags), {
      environment: { INIT_CWD: path.dirname(filePath) },
    }),
  );

function waitUntilBlocked(connectionCount) {
  const text = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  const countBlocked = async () => (await target.context.pool.query(text)).rowCount;
  return expect.poll(countBlocked, { timeout: 40_000 }).toBe(connectionCount);
}

/** Until `operation()` settles, suspends every import after it has written its rollups and before it commits. */
async function runWithImportsSuspended(operation) {
  const client = await target.context.pool.connect();
  try {
    await client.query('BEGIN; LOCK TABLE reports IN SHARE MODE');
    await operation();
  } finally {
    client.release(true);
  }
}

test('prints the mapping, the totals and what --replace removed', async () => {
  await target.importLines(OLD_ROWS);
  const content = Buffer.from('When;Ref;Région;In;Gain\n02/03/2024;B1;Île;1.200;450\nTotal;;;1.200;450', 'latin1');
  const flags = `--replace --date-column when --sales-column in --profit-column #5 --order-id-column ref
    --dimensions région --date-format dd/MM/yyyy --decimal-separator , --encoding windows-1252 --end-date 2024-03-03`;
  expect(await runCommand(content, ...flags.split(/\s+/))).toEqual({
    exitCode: 0,
    stderr: '',
    stdout: `Imported 1 row.
  Dates         2024-03-02 to 2024-03-02 (column "When")
  Sales         $1,200.00 (column "In")
  Cost          $750.00 (sales minus column "Gain")
  Orders        1 (distinct per date in column "Ref")
  Dimensions    "Region"
  Removed       sales $30.00, cost $10.00 and 1 order on 1 date
  Data through  2024-03-03
Skipped 1 totals row (line 3).
`,
  });
});

test('with --json, stdout is one JSON value, and --dry-run stores nothing', async () => {
  const { stdout } = await runCommand(joinLines(LINE_HEADER, OLD_ROWS), '--json', '--dry-run');
  expect(JSON.parse(stdout)).toMatchObject({
    rowCount: 2,
    sales: 130,
    cost: 70,
    orderCount: 2,
    firstDate: '2024-03-01',
    lastDate: '2024-03-02',
    dimensions: ['Region'],
  });
  expect(await target.listDays()).toEqual([]);
});

test('a failure says why on stderr and exits with 1', async () => {
  expect(await runCommand(joinLines(LINE_HEADER, OLD_ROWS, '2024-03-03,A3,West,ten,1'), '--json')).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: '1 row cannot be imported, so nothing was stored.\n  Line 4, column "Sales": "ten" is not a number.\n',
  });
});

test('refuses a missing file, a directory, and a file that is still being written', async () => {
  await runWithFile(joinLines(LINE_HEADER, OLD_ROWS), async (filePath) => {
    const importPath = (options) => expect(target.importContent('', options)).rejects;
    await importPath({ filePath: `${filePath}.csv` }).toThrow('there is no such file');
    await importPath({ filePath: path.dirname(filePath) }).toThrow('is a directory');
    const onProgress = (fraction) => fraction === 1 && appendFileSync(filePath, '0');
    await importPath({ filePath, onProgress }).toThrow('The file changed while it was being read.');
  });
});

test('two imports into one workspace run in turn, and readers see the old data until the first commits', async () => {
  await target.importLines(OLD_ROWS);
  const storedRows = await target.dumpWorkspace();
  const imports = [];
  await runWithImportsSuspended(async () => {
    for (const options of [{ replace: true }, { append: true }]) {
      imports.push(target.importLines(NEW_ROWS, options));
      await waitUntilBlocked(imports.length);
    }
    expect(await target.dumpWorkspace()).toEqual(storedRows);
  });
  expect(await Promise.all(imports)).toMatchObject([{ changedDateCount: 2 }, { changedDateCount: 0 }]);
  expect(await target.listDays()).toEqual(REPLACED_DAYS);
});

test('an import that is killed midway changes nothing, and its repetition counts once', async () => {
  await target.importLines(OLD_ROWS);
  const storedRows = await target.dumpWorkspace();
  await runWithFile(joinLines(LINE_HEADER, NEW_ROWS), (filePath) =>
    runWithImportsSuspended(async () => {
      const { child, result } = spawnAdmin(target.context, buildArgs(filePath, ['--replace']));
      await waitUntilBlocked(1);
      child.kill('SIGKILL');
      await result;
    }),
  );
  // This waits until the killed import's transaction has ended.
  await target.selectRows('SELECT FROM workspaces WHERE id = $1 FOR UPDATE');
  expect(await target.dumpWorkspace()).toEqual(storedRows);
  await target.importLines(NEW_ROWS, { replace: true });
  expect(await target.listDays()).toEqual(REPLACED_DAYS);
});
