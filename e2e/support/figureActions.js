export const getOption = (page, name) => page.getByRole('radio', { name, exact: true });

/** Returns the accessible names of the table rows and tiles that are rendered in `scope`, a page or a locator. */
export const listRowNames = (scope) => scope.getByRole('group').evaluateAll((rows) => rows.map((row) => row.ariaLabel));

/** Scrolls a virtualized table until `rowCount` distinct rows have been rendered, and returns their names in order. */
export async function collectRowNames(page, rowCount) {
  const rowNames = new Set();
  while (rowNames.size < rowCount) {
    // One evaluation both reads and scrolls, so that no row is passed unread.
    const renderedNames = await page.getByRole('group').evaluateAll((rows) => {
      rows.at(-1)?.scrollIntoView({ block: 'end' });
      return rows.map((row) => row.ariaLabel);
    });
    for (const name of renderedNames) rowNames.add(name);
  }
  return [...rowNames];
}

/** Returns an array that receives the path of each later API request of `page` that starts with `pathPrefix`. */
export function recordRequests(page, pathPrefix = '/') {
  const paths = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith(`/api${pathPrefix}`)) paths.push(pathname);
  });
  return paths;
}

/** Moves the app to the background or back: React Native for Web derives AppState from the page's visibility. */
export const setVisibility = (page, visibilityState) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
