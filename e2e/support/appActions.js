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

export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

export const getOption = (page, name) => page.getByRole('radio', { name, exact: true });

/** Returns an array that receives the path of each later API request of `page` that starts with `pathPrefix`. */
export function recordRequests(page, pathPrefix = '/') {
  const paths = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith(`/api${pathPrefix}`)) paths.push(pathname);
  });
  return paths;
}

/** Calls `runAction`, and waits for the reply to the request for the API `path` that it causes. */
export async function runAndAwaitReply(page, path, runAction) {
  const isMatch = (request) => new URL(request.url()).pathname === `/api${path}`;
  const [request] = await Promise.all([page.waitForRequest(isMatch), runAction()]);
  await (await request.response()).finished();
}
