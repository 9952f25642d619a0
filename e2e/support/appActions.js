/** Fills and submits the Sign-in form that the page is showing. */
export async function submitSignIn(page, { email, password }) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Launches the app and signs in as `user`. */
export async function signIn(page, user) {
  await page.goto('/');
  await submitSignIn(page, user);
}

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Switches the simulated phone's airplane mode, which outlasts a reload. */
export const setAirplaneMode = (page, isOn) =>
  page.evaluate((isOffline) => window.standIns.network.setOffline(isOffline), isOn);
