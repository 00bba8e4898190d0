import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { test } from '../app-page';
import { APP_STATES, COLOR_SCHEMES, enterState } from '../states';

async function listSeriousViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations }: axe.AxeResults = await page.evaluate('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const [stateName, state] of Object.entries(APP_STATES)) {
  test(`${stateName} has no serious axe violation`, async ({ app, page }) => {
    await enterState(app, state);

    for (const colorScheme of COLOR_SCHEMES) {
      await app.setColorScheme(colorScheme);

      expect(await listSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}
