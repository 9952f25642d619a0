import { buildKpis } from '@daymark/common/kpis';
import { getPeriodRange } from '@daymark/common/periods';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { renderApp } from '../renderApp.js';
import { createTestDevice } from '../support/testDevice.js';

const DAY_MS = 24 * 60 * 60 * 1000;

async function openReports(reportOverrides) {
  const device = createTestDevice();
  const report = Object.assign(device.api.state.reports[0], reportOverrides);
  await renderApp({ isSignedIn: true, device });
  fireEvent.press(await screen.findByLabelText('Reports, 1 unread'));
  await screen.findByText(/^7-day report, /);
  return { ...device, report };
}

async function openReport(report) {
  fireEvent.press(screen.getByText(/^7-day report, /));
  await screen.findByText(report.summary);
}

test('pull to refresh loads a new report, also under a filter', async () => {
  const { api, report } = await openReports();
  fireEvent.press(screen.getByText('High importance'));
  await act(() => jest.advanceTimersByTimeAsync(100));
  api.state.reports.unshift({ ...report, id: report.id.replace(/..$/, '99'), headline: 'Sales fell 12%' });

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  expect(await screen.findByText('Sales fell 12%')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Reports, 2 unread')).toBeOnTheScreen();
});

test('a stored report opens without waiting, and states its age only after a failed refresh', async () => {
  const { api, report } = await openReports();
  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  let failRequest;
  api.overrides['GET /reports/:id'] = () => new Promise((_, reject) => (failRequest = reject));

  await openReport(report);
  expect(screen.queryByText('This data is more than 24 hours old')).toBeNull();

  await waitFor(() => failRequest(new Error('Network request failed')));
  expect(await screen.findByText('This data is more than 24 hours old')).toBeOnTheScreen();
});

test('a report with a partial prior period warns that the comparison is incomplete', async () => {
  const { report } = await openReports({ isPriorPartial: true });

  await openReport(report);

  expect(screen.getByText('The comparison period is incomplete')).toBeOnTheScreen();
});

test("a workspace's first report does not present its sales as a rise from 0", async () => {
  const range = getPeriodRange('7d', '2026-03-10');
  const points = [{ date: range.periodEnd, sales: 500, cost: 300, orders: 5 }];
  const { report } = await openReports({
    isPriorPartial: true,
    kpis: buildKpis({ points, range, firstDate: range.periodEnd }),
  });

  await openReport(report);

  expect(screen.getByText('Sales by day')).toBeOnTheScreen();
  expect(screen.queryByText(/from \$0|Why it changed/)).toBeNull();
});

test('a share sheet that fails to open is reported', async () => {
  const { controls, report } = await openReports();
  controls.share.shareModule.share = () => Promise.reject(new Error('No activity can handle the intent'));
  await openReport(report);

  fireEvent.press(screen.getByLabelText('Share'));

  expect(await screen.findByText('Couldn’t open sharing. Please try again.')).toBeOnTheScreen();
});
