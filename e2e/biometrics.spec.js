import { setPassword } from '@daymark/server/services/users';
import { expectAccessible } from './support/accessibility.js';
import { getButton, openTab, signIn, submitSignIn } from './support/appActions.js';
import { listKeychainKeys, readDeviceStorage } from './support/deviceActions.js';
import { expect } from './support/fixtures.js';
import { getSalesCard, test } from './support/sessionFixtures.js';

const getBiometricSwitch = (page) => page.getByRole('switch', { name: 'Biometric sign-in' });
const getPasswordField = (page) => page.getByLabel('Password', { exact: true });

async function openPasswordSheet(page) {
  await openTab(page, 'Account');
  await getBiometricSwitch(page).click();
}

async function submitPassword(page, password) {
  await getPasswordField(page).fill(password);
  await getButton(page, 'Turn on').click();
}

async function confirmBiometrics(page, password) {
  await submitPassword(page, password);
  await getButton(page, 'Recognise me').click();
  await expect(getBiometricSwitch(page)).toBeChecked();
  await expect.poll(() => listKeychainKeys(page)).toEqual(['credential', 'refreshToken']);
}

test('acceptance check 10: biometrics sign in without typing, until the switch is turned off', async ({
  page,
  user,
}) => {
  await signIn(page, user);
  await openPasswordSheet(page);
  await submitPassword(page, 'wrong');
  await expect(page.getByRole('alert')).toHaveText('Password incorrect');
  await expectAccessible(page);
  await confirmBiometrics(page, user.password);

  await page.reload();
  await expect(page.getByRole('alertdialog', { name: 'Biometric prompt' })).toBeVisible();
  await expect(page.getByText('$')).toHaveCount(0);
  await getButton(page, 'Recognise me').click();
  await expect(getSalesCard(page)).toBeVisible();

  await openTab(page, 'Account');
  await getBiometricSwitch(page).click();
  await expect.poll(() => listKeychainKeys(page)).toEqual([]);
  expect(await readDeviceStorage(page)).not.toContain(user.password);
  expect(await page.evaluate(() => window.standIns.biometrics.prompt.get().count)).toBe(1);

  await page.reload();
  await expect(getPasswordField(page)).toBeEmpty();
  await expect(getButton(page, 'Use biometrics')).toBeHidden();
});

test('a cancelled prompt, changed fingerprints and a changed password each lead to Sign-in', async ({
  page,
  server,
  user,
}) => {
  await signIn(page, user);
  await openPasswordSheet(page);
  await confirmBiometrics(page, user.password);

  await page.reload();
  await getButton(page, 'Cancel').click();
  await expect(page.getByLabel('Email', { exact: true })).toBeEmpty();
  await expect(getPasswordField(page)).toBeEmpty();

  await page.evaluate(() => window.standIns.biometrics.changeEnrolment());
  await getButton(page, 'Use biometrics').click();
  await expect(page.getByText('The faces or fingerprints on this phone have changed')).toBeVisible();
  await expect.poll(() => listKeychainKeys(page)).toEqual([]);

  await submitSignIn(page, user);
  await openPasswordSheet(page);
  await confirmBiometrics(page, user.password);
  await setPassword(server, { user, password: 'another-password' });
  await page.reload();
  await getButton(page, 'Recognise me').click();
  await expect(page.getByText('Your saved password no longer works')).toBeVisible();
  await expect.poll(() => listKeychainKeys(page)).toEqual([]);
});
