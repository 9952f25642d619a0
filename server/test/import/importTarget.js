import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createTestWorkspace } from '../support/fixtures.js';
import { importContent } from '../support/importRows.js';
import { createTestContext } from '../support/testContext.js';
import { joinLines, LINE_HEADER, TODAY } from './readSales.js';

/** Gives each test of the calling file a new `workspace` in one `context`, whose clock shows `now`. */
export function setUpImportTarget() {
  const target = {
    importContent: (content, options) => importContent(target.context, target.workspace, content, options),
    /** Imports `rows` under LINE_HEADER. */
    importLines: (rows, options) => target.importContent(joinLines(LINE_HEADER, rows), options),
    /** Runs `text` with the workspace id as $1, and returns each row as its values joined by spaces. */
    async selectRows(text) {
      const { rows } = await target.context.pool.query({ text, values: [target.workspace.id], rowMode: 'array' });
      return rows.map((values) => values.join(' '));
    },
    listDays: () =>
      target.selectRows(
        'SELECT date, sales::float8, cost::float8, orders FROM kpi_points WHERE workspace_id = $1 ORDER BY 1',
      ),
    /** Returns the workspace's rows in every table, as of one instant. */
    async dumpWorkspace() {
      const { rows: tables } = await target.context.pool.query(
        `SELECT table_name AS name FROM information_schema.columns
         WHERE table_schema = 'public' AND column_name = 'workspace_id'`,
      );
      const queries = tables.map(({ name }) => `SELECT '${name}', ${name}::text FROM ${name} WHERE workspace_id = $1`);
      const workspaceQuery = "SELECT 'workspaces', workspaces::text FROM workspaces WHERE id = $1";
      return target.selectRows(`${[workspaceQuery, ...queries].join(' UNION ALL ')} ORDER BY 1, 2`);
    },
  };
  beforeAll(async () => {
    target.context = await createTestContext({ clock: { now: () => new Date(target.now) } });
  });
  beforeEach(async () => {
    target.now = `${TODAY}T12:00:00Z`;
    target.workspace = await createTestWorkspace(target.context);
  });
  afterAll(() => target.context.dispose());
  return target;
}
