import { expect } from '@playwright/test';
import axe from 'axe-core';

/** Fails when axe finds a violation on the page as it is now. */
export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect(findings).toEqual([]);
}
