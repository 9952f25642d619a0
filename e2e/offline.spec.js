import { importSalesChange } from '@daymark/server/test/support/salesChange';
import { createGrantedScenarios } from '@daymark/server/test/support/scenarios';
import { getButton, getHeading, openTab, signIn } from './support/appActions.js';
import { setAirplaneMode } from './support/deviceActions.js';
import { expect } from './support/fixtures.js';
import { publishReport } from './support/serverActions.js';
import { getSalesCard, test } from './support/sessionFixtures.js';

const HOUR_MS = 3_600_000;

const getOfflineBanner = (page) => page.getByRole('status').filter({ hasText: /^Offline — showing data from \S/ });

test('acceptance check 11: a relaunch in airplane mode shows the cached KPIs and the offline banner', async ({
  page,
  server,
  user,
  workspace,
}) => {
  await signIn(page, user);
  await expect(getSalesCard(page)).toBeVisible();

  await setAirplaneMode(page, true);
  await page.reload();
  await expect(getSalesCard(page)).toBeVisible();
  await expect(getOfflineBanner(page)).toBeVisible();

  await importSalesChange(server, workspace, 50);
  await setAirplaneMode(page, false);
  await expect(getSalesCard(page, '$17.5K')).toBeVisible();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('scenarios, the report list and an opened report show offline a day later, marked as stale', async ({
  page,
  server,
  user,
  workspace,
}) => {
  const report = await publishReport(server, workspace);
  await createGrantedScenarios(server, { workspace, user }, { Overview: ['Total sales'] });

  async function visitScreens() {
    await openTab(page, 'Scenarios');
    await getButton(page, 'Total sales, Overview').click();
    await expect(page.getByText('$15.8K')).toHaveCount(2);
    await openTab(page, 'Reports');
    await page.getByRole('button', { name: report.headline }).click();
    await expect(getHeading(page, report.headline)).toBeVisible();
  }

  await signIn(page, user);
  await visitScreens();
  await setAirplaneMode(page, true);
  await page.clock.setSystemTime(Date.now() + 25 * HOUR_MS);
  await page.reload();

  await visitScreens();
  await expect(getOfflineBanner(page)).toContainText('more than 24 hours old');
});
