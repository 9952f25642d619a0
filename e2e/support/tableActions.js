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
