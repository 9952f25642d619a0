import { expectAccessible } from './support/accessibility.js';
import { getButton, getHeading, openTab, signIn } from './support/appActions.js';
import { setVisibility } from './support/deviceActions.js';
import { expect } from './support/fixtures.js';
import { getSalesCard, test } from './support/sessionFixtures.js';

const TEXT_COLORS = { light: 'rgb(10, 16, 25)', dark: 'rgb(244, 248, 255)' };
const BACKGROUND_COLORS = { light: 'rgb(242, 246, 250)', dark: 'rgb(2, 4, 6)' };

/** Runs in the page: adds every element's background color to `window.backgroundColors` after each DOM change. */
function recordBackgroundColors() {
  window.backgroundColors = new Set();
  const observer = new MutationObserver(() => {
    for (const element of document.querySelectorAll('div'))
      window.backgroundColors.add(getComputedStyle(element).backgroundColor);
  });
  observer.observe(document, { subtree: true, childList: true, attributeFilter: ['class'] });
}

async function expectOnlyDarkBackgrounds(page) {
  const backgroundColors = await page.evaluate(() => [...window.backgroundColors]);
  expect(backgroundColors).toContain(BACKGROUND_COLORS.dark);
  expect(backgroundColors).not.toContain(BACKGROUND_COLORS.light);
}

test('acceptance check 12: Dark applies to every screen at once, and to the first frame of a relaunch', async ({
  page,
  user,
}) => {
  await signIn(page, user);
  await openTab(page, 'Account');
  await expect(getHeading(page, 'Account')).toHaveCSS('color', TEXT_COLORS.light);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.evaluate(recordBackgroundColors);
  for (const name of ['Dashboard', 'Scenarios', 'Reports', 'Account']) {
    await openTab(page, name);
    await expect(getHeading(page, name)).toHaveCSS('color', TEXT_COLORS.dark);
  }
  await expectOnlyDarkBackgrounds(page);
  await expectAccessible(page);

  await page.addInitScript(recordBackgroundColors);
  await page.reload();
  await openTab(page, 'Account');
  await getButton(page, 'Sign out').click();
  await expect(getHeading(page, 'Daymark')).toHaveCSS('color', TEXT_COLORS.dark);
  await expectOnlyDarkBackgrounds(page);
});

test('the System theme follows the operating system live', async ({ page }) => {
  await page.goto('/');

  for (const colorScheme of ['light', 'dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect(getHeading(page, 'Daymark')).toHaveCSS('color', TEXT_COLORS[colorScheme]);
  }
});

test('an opaque cover hides the figures while the app is in the background', async ({ page, user }) => {
  const cover = page.getByRole('img', { name: 'Daymark' });
  await signIn(page, user);
  await expect(getSalesCard(page)).toBeVisible();

  await setVisibility(page, 'hidden');
  await expect(cover).toHaveCSS('background-color', BACKGROUND_COLORS.light);
  expect(await cover.boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  // A trial click fails if another element is on top.
  await cover.click({ trial: true });

  await setVisibility(page, 'visible');
  await expect(cover).toBeHidden();
});
