import { revokeScenarios } from '@daymark/server/services/scenarios';
import { createTestSession } from '@daymark/server/test/support/fixtures';
import { createGrantedScenarios } from '@daymark/server/test/support/scenarios';
import { expectAccessible } from './support/accessibility.js';
import { getButton, getOption, openTab, recordRequests, signIn } from './support/appActions.js';
import { expect } from './support/fixtures.js';
import { test as sessionTest } from './support/sessionFixtures.js';

const FAVORITE_URLS = '**/api/favorites/*';
const GROUPS = {
  Sales: ['Sales by region', 'Łódź stores', 'Discounts over 50%'],
  Profitability: ['Margin by REGION', 'Margin (net)', 'Top 50 products'],
  Operations: Array.from({ length: 14 }, (_, index) => `Depot ${index + 1}`),
};

const test = sessionTest.extend({
  /** 20 scenarios, all granted to `user`. The first is "Sales by region". */
  scenarios: [
    async ({ server, workspace, user }, use) => use(await createGrantedScenarios(server, { workspace, user }, GROUPS)),
    { auto: true },
  ],
});

const getStar = (page) => getButton(page, 'Star Sales by region');
const getUnstar = (page) => getButton(page, 'Unstar Sales by region');

async function openScenarios(page, user) {
  await signIn(page, user);
  await openTab(page, 'Scenarios');
}

/** Waits until the list's group headers and rows are `expectedNames`. */
function expectListItems(page, expectedNames) {
  const items = page.getByRole('button', { name: / · \d+$|, (Sales|Profitability|Operations)$/ });
  const listNames = () =>
    items.evaluateAll((buttons) => buttons.map((button) => button.ariaLabel ?? button.textContent));
  return expect.poll(listNames).toEqual(expectedNames);
}

function expectFavoriteCount({ pool }, user, expectedCount) {
  const countFavorites = async () => (await pool.query('SELECT FROM favorites WHERE user_id = $1', [user.id])).rowCount;
  return expect.poll(countFavorites).toBe(expectedCount);
}

test('acceptance check 4: a starred scenario is a favorite after a restart, until it is unstarred', async ({
  page,
  server,
  user,
}) => {
  await openScenarios(page, user);
  await getStar(page).click();
  await getOption(page, 'Favorites').click();
  await expectListItems(page, ['Sales · 1', 'Sales by region, Sales']);
  await expectFavoriteCount(server, user, 1);

  await page.reload();
  await openTab(page, 'Scenarios');
  await getOption(page, 'Favorites').click();
  await expectListItems(page, ['Sales · 1', 'Sales by region, Sales']);

  await getUnstar(page).click();
  await expect(page.getByText('Star a scenario to see it here')).toBeVisible();
  await expectFavoriteCount(server, user, 0);
  await expectAccessible(page);
});

test('acceptance check 5: "regíon" lists the scenarios that contain "region", still grouped', async ({
  page,
  user,
}) => {
  const requests = recordRequests(page, '/scenarios');
  await openScenarios(page, user);
  await getButton(page, 'Sales · 3').click();
  await expect(getStar(page)).toBeHidden();
  await expectAccessible(page);

  const expectedItemsByQuery = {
    regíon: ['Sales · 1', 'Sales by region, Sales', 'Profitability · 1', 'Margin by REGION, Profitability'],
    lodz: ['Sales · 1', 'Łódź stores, Sales'],
    '50%': ['Sales · 1', 'Discounts over 50%, Sales'],
    '(': ['Profitability · 1', 'Margin (net), Profitability'],
    '.*': [],
  };
  for (const [query, expectedItems] of Object.entries(expectedItemsByQuery)) {
    await page.getByRole('textbox', { name: 'Search scenarios' }).fill(query);
    await expectListItems(page, expectedItems);
  }
  await expect(page.getByText('No scenarios match')).toBeVisible();

  await getButton(page, 'Clear search').click();
  await expect(getButton(page, 'Sales · 3')).toHaveAttribute('aria-expanded', 'false');
  expect(requests).toHaveLength(1);
});

test('acceptance check 6: a scenario without a grant is neither listed nor returned by the API', async ({
  page,
  request,
  server,
  workspace,
  user,
  scenarios: [{ id, name }],
}) => {
  await revokeScenarios(server, { workspace, email: user.email, scenario: name });
  const options = { headers: (await createTestSession(server, user)).headers, params: { ws: workspace.id } };
  const responses = await Promise.all([
    request.get(`/api/scenarios/${id}`, options),
    request.put(`/api/favorites/${id}`, options),
    request.get('/api/scenarios', options),
  ]);
  expect(responses.map((response) => response.status())).toEqual([404, 404, 200]);
  for (const response of responses) expect(await response.text()).not.toMatch(new RegExp(`${id}|${name}`));
  await expectFavoriteCount(server, user, 0);

  await openScenarios(page, user);
  await expect(getButton(page, 'Sales · 2')).toBeVisible();
  await expect(page.getByText(name)).toBeHidden();
});

test('unstarring offers Undo for four seconds', async ({ page, server, user }) => {
  await page.clock.install();
  await openScenarios(page, user);
  await getStar(page).click();
  await expectFavoriteCount(server, user, 1);
  await page.clock.pauseAt(Date.now() + 60_000);

  await getUnstar(page).click();
  await expectFavoriteCount(server, user, 0);
  await page.clock.runFor(3900);
  await getButton(page, 'Undo').click();
  await expectFavoriteCount(server, user, 1);

  await getUnstar(page).click();
  await expect(page.getByText('Removed from favorites')).toBeVisible();
  await page.clock.runFor(4100);
  await expect(getButton(page, 'Undo')).toBeHidden();
});

test('a star responds before the server does, ends in the last tapped state, and reverts when refused', async ({
  page,
  server,
  user,
}) => {
  const heldRoutes = [];
  async function takeRequest(expectedMethod) {
    await expect.poll(() => heldRoutes.map((route) => route.request().method())).toEqual([expectedMethod]);
    return heldRoutes.pop();
  }
  await openScenarios(page, user);
  await page.route(FAVORITE_URLS, (route) => heldRoutes.push(route));

  for (const getToggle of [getStar, getUnstar, getStar, getUnstar]) await getToggle(page).click();
  await (await takeRequest('PUT')).continue();
  const deletion = await takeRequest('DELETE');
  await expect(getStar(page)).toBeVisible();
  await deletion.continue();
  await expectFavoriteCount(server, user, 0);

  await getStar(page).click();
  await expect(getUnstar(page)).toBeVisible();
  await (await takeRequest('PUT')).fulfill({ status: 500, json: {} });
  await expect(page.getByText('Couldn’t change your favorites. Try again.')).toBeVisible();
  await expect(getStar(page)).toBeVisible();
});

test('a favorite whose grant is revoked cannot be opened, and leaves the list', async ({
  page,
  server,
  workspace,
  user,
}) => {
  await openScenarios(page, user);
  await getStar(page).click();
  await getOption(page, 'Favorites').click();
  await expectFavoriteCount(server, user, 1);

  await revokeScenarios(server, { workspace, email: user.email, group: 'Sales' });
  await getButton(page, 'Sales by region, Sales').click();
  await expect(page.getByText('This scenario is not available to your account')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Star a scenario to see it here')).toBeVisible();
  await expectFavoriteCount(server, user, 0);
});
