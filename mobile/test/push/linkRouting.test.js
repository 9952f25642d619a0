import { buildReportLink } from '@daymark/common/links';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildReport, WORKSPACES } from '../../../dev/fakeApiData.js';
import { navigationRef } from '../../src/navigation/navigationRef.js';
import { signOut } from '../../src/redux/session/teardown.js';
import { renderApp, submitSignIn } from '../renderApp.js';
import { createTestDevice } from '../support/testDevice.js';
import { flushTasks, holdReplies, launchSignedInStore, listSnapshotKeys } from '../support/testStore.js';

// The charts take most of the time of a render, and routing does not depend on them.
jest.mock('../../src/screens/dashboard/DashboardScreen.js', () => ({ DashboardScreen: () => null }));
jest.mock('../../src/screens/reports/components/ReportContent.js', () => {
  const { Text } = require('react-native');
  return { ReportContent: ({ report }) => <Text>{report.summary}</Text> };
});

const NOT_AVAILABLE = 'This report is not available to your account';
const FORBIDDEN_WORKSPACE = { id: '00000000-0000-4000-8000-000000000013', name: 'West' };
const REPORT_INDEXES = { same: 0, other: 1, forbidden: 2 };

const ROUTING_CASES = ['link', 'tap'].flatMap((entry) =>
  ['cold', 'warm'].flatMap((start) =>
    ['signed in', 'signed out', 'expired'].flatMap((session) =>
      Object.keys(REPORT_INDEXES).map((workspace) => ({ entry, start, session, workspace })),
    ),
  ),
);

const waitForRoute = (name) => waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name));

/** Returns a device, with the app closed, whose user last had the first of two workspaces open and cached. */
async function createUsedDevice({ isSignedOut = false } = {}) {
  const app = await launchSignedInStore();
  app.api.state.reports = [...WORKSPACES, FORBIDDEN_WORKSPACE].map(buildReport);
  await app.fetchKpis();
  if (isSignedOut) await app.dispatch(signOut());
  await flushTasks();
  return createTestDevice(app);
}

async function startApp(device) {
  await renderApp({ device });
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(flushTasks);
}

/** Opens `report` through `entry`. With `isColdStart`, it is the next launch that receives it. */
function openReport({ controls }, report, { entry, isColdStart }) {
  const ids = { reportId: report.id, workspaceId: report.workspaceId };
  const request = { identifier: report.id, content: { data: ids } };
  if (entry === 'tap') controls.push.tapNotification({ request, isColdStart });
  else controls.links.openLink(buildReportLink(ids), { isColdStart });
}

test.each(ROUTING_CASES)(
  '$entry, $start start, $session, $workspace workspace',
  async ({ entry, start, session, workspace }) => {
    const isColdStart = start === 'cold';
    const device = await createUsedDevice({ isSignedOut: session === 'signed out' });
    const { api } = device;
    const report = api.state.reports[REPORT_INDEXES[workspace]];
    const cachedKeys = await listSnapshotKeys();

    if (!isColdStart) await startApp(device);
    if (session === 'expired') api.state.sessions = [];
    act(() => openReport(device, report, { entry, isColdStart }));
    if (isColdStart) await startApp(device);
    if (session !== 'signed in') await submitSignIn();

    const isAllowed = workspace !== 'forbidden';
    await screen.findByText(isAllowed ? report.summary : NOT_AVAILABLE);
    await act(flushTasks);
    expect(report.isRead).toBe(isAllowed);

    fireEvent.press(screen.getByLabelText('Back'));
    await waitForRoute('ReportList');
    await act(flushTasks);
    const listRequest = api.requests.findLast(({ route }) => route === 'GET /reports');
    expect(listRequest.params.ws).toBe(WORKSPACES[workspace === 'other' ? 1 : 0].id);
    if (session === 'signed in') {
      expect((await act(listSnapshotKeys)).includes(cachedKeys[0])).toBe(workspace !== 'other');
    }
  },
);

test('a link into the current workspace is not available after the membership ended', async () => {
  const device = await createUsedDevice();
  await startApp(device);
  device.api.state.workspaces = WORKSPACES.slice(1);
  act(() => openReport(device, device.api.state.reports[REPORT_INDEXES.same], { entry: 'link' }));

  await waitForRoute('PendingLink');
  await screen.findByText(NOT_AVAILABLE);
  fireEvent.press(screen.getByLabelText('Back'));
  await waitForRoute('WorkspacePicker');
});

test("another workspace's report shows although the connection fails right after its lookup", async () => {
  const device = await createUsedDevice();
  const { api } = device;
  const report = api.state.reports[REPORT_INDEXES.other];
  await startApp(device);
  api.overrides['GET /reports/:id'] = jest
    .fn(() => Promise.reject(new Error('Network request failed')))
    .mockImplementationOnce((request, getResponse) => getResponse());
  act(() => openReport(device, report, { entry: 'tap' }));
  expect(await screen.findByText(report.summary)).toBeOnTheScreen();
});

test('a newer link wins over one whose lookup is still in flight', async () => {
  const device = await createUsedDevice();
  const { api } = device;
  const [sameReport, otherReport] = api.state.reports;
  await startApp(device);
  const releaseReplies = holdReplies(api, 'GET /reports/:id');
  act(() => openReport(device, otherReport, { entry: 'link' }));
  await waitForRoute('PendingLink');
  act(() => openReport(device, sameReport, { entry: 'tap' }));
  await act(releaseReplies);

  await screen.findByText(sameReport.summary);
  expect(otherReport.isRead).toBe(false);
});

test('a link whose lookup failed without a connectivity event is retried', async () => {
  const device = await createUsedDevice();
  const { api } = device;
  const report = api.state.reports[REPORT_INDEXES.other];
  await startApp(device);
  api.overrides['GET /reports/:id'] = () => Promise.reject(new Error('Network request failed'));
  act(() => openReport(device, report, { entry: 'link' }));
  await screen.findByText('No connection');

  delete api.overrides['GET /reports/:id'];
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  expect(await screen.findByText(report.summary)).toBeOnTheScreen();
});
