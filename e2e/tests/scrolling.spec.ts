import { expect } from '@playwright/test';

import { buildPiece } from '@test/builders';
import { generateTrainingHistory } from '@test/training-history';

import { test } from '../app-page';

test.beforeEach(({ app }) => app.openApp());

test('the list reaches the oldest of 400 pieces with at most 40 rows mounted', async ({
  app,
  page,
}) => {
  const oldestPiece = buildPiece({ distanceM: 1999, performedAt: '2001-01-01T09:00:00+00:00' });
  await app.replaceSamples([...generateTrainingHistory(399), oldestPiece]);
  await page.mouse.move(195, 400);

  const mountedRowCounts = [];
  while (!(await app.getText('1999 m').isVisible())) {
    await page.mouse.wheel(0, 700);
    mountedRowCounts.push(await app.getPieceRows().count());
  }

  expect(Math.max(...mountedRowCounts)).toBeLessThanOrEqual(40);
});

test('the list mounts no further rows while another screen covers it', async ({ app }) => {
  await app.replaceSamples(generateTrainingHistory(400));

  await app.logPiece('2k', '7300 28');

  await expect(app.getText(/^401 pieces/)).toBeVisible();
  expect(await app.getPieceRows().count()).toBeLessThanOrEqual(40);
});

test('the board scrolls a new personal best into view', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.logPiece('60 min', '14496 20');

  await app.pressButtons('Personal bests');

  await expect(app.getControl('button', /^60 min/)).toBeInViewport({ ratio: 0.95 });
});
