import { createErrorResponse } from '../../../dev/fakeApi.js';
import { CREDENTIAL, USER, WORKSPACES } from '../../../dev/fakeApiData.js';
import { reportEndpoints } from '../../src/redux/endpoints/reports.js';
import { getScenario, listScenarios } from '../../src/redux/endpoints/scenarios.js';
import { serverApi } from '../../src/redux/serverApi.js';
import { signIn } from '../../src/redux/session/login.js';
import { signOut } from '../../src/redux/session/teardown.js';
import { switchWorkspace } from '../../src/redux/session/workspaceThunks.js';
import { flushTasks, launchSignedInStore, launchStore, listSnapshotKeys } from '../support/testStore.js';

const workspaceId = WORKSPACES[0].id;

const listSnapshots = (app) => Object.values(app.getState().snapshots);

function relaunchOffline(app) {
  app.controls.network.setOffline(true);
  return launchStore(app);
}

test('a reply is stored under its user and workspace, and restored with its time by an offline launch', async () => {
  const app = await launchSignedInStore();
  const { data } = await app.fetchKpis();
  const fetchedAt = Date.now();

  expect(await listSnapshotKeys()).toEqual([expect.stringContaining(`${USER.id}/${workspaceId}/`)]);
  expect(listSnapshots(await relaunchOffline(app))).toMatchObject([{ data, fetchedAt }]);
});

test('an unchanged reply renews the time of its snapshot, and a 5xx leaves the snapshot alone', async () => {
  const app = await launchSignedInStore();
  await app.fetchKpis();
  await flushTasks();

  const { data } = await app.fetchKpis();
  const fetchedAt = Date.now();
  await flushTasks();
  app.api.overrides['GET /kpis'] = () => createErrorResponse(500, 'internal');
  await app.fetchKpis();

  expect(listSnapshots(app)).toMatchObject([{ data, fetchedAt }]);
});

test('a 404 deletes the snapshot, and a later network failure does not restore it', async () => {
  const app = await launchSignedInStore();
  const args = { workspaceId, reportId: app.api.state.reports[0].id };
  const fetchReport = () => app.dispatch(reportEndpoints.getReport.initiate(args));
  await fetchReport();
  expect(listSnapshots(app)).toHaveLength(1);

  app.api.state.reports = [];
  await fetchReport();
  app.controls.network.setOffline(true);
  await fetchReport();

  expect(listSnapshots(app)).toEqual([]);
  expect(await listSnapshotKeys()).toEqual([]);
});

test('a scenario list without a scenario deletes its snapshots for every period, and no others', async () => {
  const app = await launchSignedInStore();
  const [revokedScenario] = app.api.state.scenarios;
  const grantedScenario = { ...revokedScenario, id: revokedScenario.id.replace(/..$/, '99') };
  const fetchScenario = ({ id }, period) => app.dispatch(getScenario.initiate({ workspaceId, scenarioId: id, period }));
  app.api.state.scenarios.push(grantedScenario);
  await Promise.all([
    fetchScenario(revokedScenario, '7d'),
    fetchScenario(revokedScenario, '30d'),
    fetchScenario(grantedScenario, '7d'),
  ]);

  app.api.state.scenarios = [grantedScenario];
  app.api.overrides['GET /scenarios/:id'] = () => createErrorResponse(500, 'internal');
  await app.dispatch(listScenarios.initiate({ workspaceId }));

  for (const keys of [await listSnapshotKeys(), listSnapshots(app).map(({ key }) => key)]) {
    expect(keys.filter((key) => key.includes('getScenario'))).toEqual([expect.stringContaining(grantedScenario.id)]);
  }
});

test("another workspace's reply is not stored", async () => {
  const app = await launchSignedInStore();

  const { status } = await app.dispatch(listScenarios.initiate({ workspaceId: WORKSPACES[1].id }));

  expect(status).toBe('fulfilled');
  expect(await listSnapshotKeys()).toEqual([]);
});

test('a local patch applies to a restored snapshot and keeps its time', async () => {
  const onlineApp = await launchSignedInStore();
  await onlineApp.dispatch(listScenarios.initiate({ workspaceId }));
  const fetchedAt = Date.now();
  const app = await relaunchOffline(onlineApp);
  await app.dispatch(listScenarios.initiate({ workspaceId }));

  app.dispatch(
    serverApi.util.updateQueryData(listScenarios.name, { workspaceId }, (scenarios) => {
      scenarios[0].isFavorite = true;
    }),
  );

  expect(listSnapshots(await relaunchOffline(app))).toMatchObject([{ data: [{ isFavorite: true }], fetchedAt }]);
});

test('a paged list is restored with its first three pages, which are then fetched again', async () => {
  const previousApp = await launchSignedInStore();
  const { api } = previousApp;
  let unreadCount = 1;
  api.overrides['GET /reports'] = ({ params: { cursor = '0' } }) =>
    new Response(JSON.stringify({ items: [], unreadCount, nextCursor: String(Number(cursor) + 1) }));
  const fetchList = (options) => reportEndpoints.listReports.initiate({ workspaceId, filter: 'all' }, options);
  for (let pageIndex = 0; pageIndex < 5; pageIndex += 1)
    await previousApp.dispatch(fetchList({ direction: 'forward' }));
  expect(listSnapshots(previousApp)[0].data.pages).toHaveLength(5);

  const app = await launchStore(previousApp);
  expect(listSnapshots(app)[0].data.pages).toMatchObject(Array(3).fill({ unreadCount: 1 }));

  unreadCount = 2;
  await app.dispatch(fetchList());
  expect(listSnapshots(app)[0].data.pages).toMatchObject(Array(3).fill({ unreadCount: 2 }));
});

test.each([
  ['another workspace', WORKSPACES.slice(1), { status: 'signedIn', workspaceId: null, hasLostWorkspace: true }],
  ['no workspace', [], { status: 'signedOut', notice: { reason: 'noWorkspace' } }],
])('a removed member with %s left loses the cache at the first 404', async (_, workspaces, expectedSession) => {
  const app = await launchSignedInStore();
  await app.fetchKpis('30d');
  app.api.state.workspaces = workspaces;

  await app.fetchKpis('7d');

  expect(await listSnapshotKeys()).toEqual([]);
  expect(listSnapshots(app)).toEqual([]);
  expect(app.getSession()).toMatchObject(expectedSession);
});

test('the chosen workspace is remembered after a relaunch and after a sign-out', async () => {
  const previousApp = await launchSignedInStore();
  previousApp.dispatch(switchWorkspace(WORKSPACES[1].id));

  const app = await launchStore(previousApp);
  expect(app.getSession().workspaceId).toBe(WORKSPACES[1].id);

  await app.dispatch(signOut());
  await app.dispatch(signIn(CREDENTIAL));
  expect(app.getSession().workspaceId).toBe(WORKSPACES[1].id);
});
