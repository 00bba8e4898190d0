import { expect } from '@playwright/test';

import { generateTrainingHistory } from '@test/training-history';

import { AppPage, test } from '../app-page';

test('a logged piece survives a reload, with no console error', async ({ app, page }) => {
  const errors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(error.message));
  await app.openApp();
  await app.logPiece('2k', '7000 30');

  await page.reload();

  await expect(app.getControl('button', /^2000 m, PB, 1:45.0/)).toBeVisible();
  expect(errors).toEqual([]);
});

test('an export restores the same log in another browser profile', async ({ app, browser }) => {
  await app.openApp();
  await app.replaceSamples(generateTrainingHistory(30));
  await app.logPiece('Intervals', '2 Next 500 Next 100 Next 1418 30 1421 31');
  await app.pressButtons('Settings');
  const exportedText = await app.downloadExport(/^Export CSV/);

  const otherApp = new AppPage(await browser.newPage());
  await otherApp.openApp();
  await otherApp.replaceSamples([]);
  await otherApp.chooseImportFile('backup.csv', exportedText);
  await otherApp.pressButtons('Import 31 pieces', 'Settings');

  expect(await otherApp.downloadExport(/^Export CSV/)).toBe(exportedText);
});
