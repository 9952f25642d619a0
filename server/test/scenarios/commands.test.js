import { expect, test } from 'vitest';
import { applyScenarios, listScenarios, resolveScenarios } from '../../src/services/scenarios.js';
import { importRows, runWithFile } from '../support/importRows.js';
import { runAdmin, runAdminJson } from '../support/processes.js';
import { buildDefinition, createGrantedScenarios } from '../support/scenarios.js';
import { setUpScenarioApi } from './scenarioApi.js';

const fixture = setUpScenarioApi();

async function createLoadedWorkspace() {
  const workspace = await fixture.createWorkspace();
  await importRows(fixture.context, workspace, [{ date: '2024-03-10', sales: 10, cost: 4, Region: 'West' }]);
  return workspace;
}

const applyGroups = (workspace, groups) =>
  applyScenarios(fixture.context, { workspace, definition: buildDefinition(groups) });
const listPaths = async (workspace) =>
  (await listScenarios(fixture.context, { workspace })).map(({ group, name }) => `${group}/${name}`);

test('init, apply, grant, revoke, delete and list work through the CLI', async () => {
  const workspace = await createLoadedWorkspace();
  const { email } = fixture.user;
  const runCommand = (...args) => runAdminJson(fixture.context, ['scenario', ...args, '--workspace', workspace.name]);

  const fileText = `\uFEFF${JSON.stringify(await runCommand('init'))}`;
  const appliedScenarios = await runWithFile(fileText, (filePath) => runCommand('apply', filePath));
  expect(appliedScenarios[0]).toEqual({ id: expect.any(String), name: 'Sales by region' });
  await runCommand('grant', '--email', email, '--all');
  await runCommand('revoke', '--email', email, '--scenario', 'sales TREND');
  await runCommand('delete', '--group', 'Orders', '--yes');
  expect((await runCommand('list')).map(({ name, grantedTo }) => [name, grantedTo])).toEqual([
    ['Sales by region', [email]],
    ['Sales trend', []],
    ['Margin by region', [email]],
    ['Margin trend', [email]],
  ]);
});

test('apply reports a file that is not JSON in one line', async () => {
  const workspace = await fixture.createWorkspace();
  const { exitCode, stderr } = await runWithFile('{"groups": [', (filePath) =>
    runAdmin(fixture.context, ['scenario', 'apply', filePath, '--workspace', workspace.id]),
  );
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^Cannot read .* as JSON: .*\n$/);
});

test('apply keeps ids, grants and favorites when it updates', async () => {
  const workspace = await createLoadedWorkspace();
  const [{ id }] = await createGrantedScenarios(
    fixture.context,
    { workspace, user: fixture.user },
    { Old: ['overview'] },
  );
  await fixture.sendRequest('PUT', `/favorites/${id}`);
  const groups = { New: [{ name: 'Overview', widgets: [{ type: 'bar', metric: 'marginPct', dimension: 'region' }] }] };

  expect(await applyGroups(workspace, groups)).toEqual([{ id, name: 'Overview' }]);
  const scenario = await fixture.getJson(`/scenarios/${id}`);
  expect(scenario).toMatchObject({
    group: { name: 'New' },
    isFavorite: true,
    widgets: [{ dimension: 'Region', data: { rows: [{ label: 'West', value: 60 }] } }],
  });
  await applyGroups(workspace, groups);
  expect(await fixture.getJson(`/scenarios/${id}`)).toEqual(scenario);
});

test('apply orders the scenarios that it names and moves no others', async () => {
  const workspace = await fixture.createWorkspace();
  await applyGroups(workspace, { A: ['1', '2', '3'], B: ['4'] });
  await applyGroups(workspace, { B: ['5'] });
  await applyGroups(workspace, { A: ['3', '1'] });
  expect(await listPaths(workspace)).toEqual(['A/3', 'A/2', 'A/1', 'B/4', 'B/5']);
});

test('apply names the path of every unknown value and changes nothing', async () => {
  const workspace = await createLoadedWorkspace();
  const widgets = [
    { type: 'pie', metric: 'profit', dimension: 'City' },
    { type: 'bar', metric: 'sales', dimensions: 'Region' },
  ];
  const error = await applyGroups(workspace, { Sales: ['Valid', { name: 'Invalid', widgets }] }).catch(
    (reason) => reason,
  );
  expect(error.message.split('\n  ').slice(1)).toEqual([
    'groups[0].scenarios[1].widgets[0].type: unknown type "pie"; expected one of kpi, line, bar, table',
    'groups[0].scenarios[1].widgets[0].metric: unknown metric "profit"; expected one of sales, marginPct, orders, aov',
    'groups[0].scenarios[1].widgets[0].dimension: unknown dimension "City"; expected one of Region',
    'groups[0].scenarios[1].widgets[1]: Unrecognized key: "dimensions"',
  ]);
  expect(await listPaths(workspace)).toEqual([]);
});

test.each([
  [{ A: ['Same'], B: ['same '] }, 'groups[1].scenarios[0].name: duplicate scenario "same"'],
  [{ A: ['a\u0000b'] }, 'groups[0].scenarios[0].name: must not contain control characters'],
  [{ A: [{ name: 'Empty', widgets: [] }] }, 'groups[0].scenarios[0].widgets: must have at least one widget'],
])('apply rejects %j', async (groups, expectedMessage) => {
  await expect(applyGroups(await fixture.createWorkspace(), groups)).rejects.toThrow(expectedMessage);
});

test.each([
  [{}, 'Pass exactly one of'],
  [{ all: true, group: 'Sales' }, 'Pass exactly one of'],
  [{ scenario: 'Unknown' }, 'has no scenario named "Unknown"'],
])('rejects the selection %j', async (selection, expectedMessage) => {
  const workspace = await fixture.createWorkspace();
  await expect(resolveScenarios(fixture.context, { workspace, ...selection })).rejects.toThrow(expectedMessage);
});

test('a scenario applied during an import shows the imported data', async () => {
  const workspace = await createLoadedWorkspace();
  const [[{ id }]] = await Promise.all([
    createGrantedScenarios(fixture.context, { workspace, user: fixture.user }, { Sales: ['Overview'] }),
    importRows(fixture.context, workspace, [{ date: '2024-03-11', sales: 5, cost: 0, Region: 'East' }]),
  ]);
  expect((await fixture.getJson(`/scenarios/${id}`)).widgets[0].data.value).toBe(15);
});
