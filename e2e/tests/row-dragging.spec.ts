import { expect, type Locator } from '@playwright/test';

import { test } from '../app-page';

/** react-native-sortables ignores a press until it has positioned the measured rows absolutely. */
async function waitUntilDraggable(handle: Locator) {
  await expect
    .poll(() => handle.evaluate((node) => node.closest('[style*="position: absolute"]') !== null))
    .toBe(true);
}

/** Presses `handle` until its row scales up. Moving the pointer earlier cancels the drag. */
async function startDrag(handle: Locator) {
  await waitUntilDraggable(handle);
  await handle.hover();
  const { width } = await handle.boundingBox();
  await handle.page().mouse.down();
  await expect.poll(async () => (await handle.boundingBox()).width).toBeGreaterThan(width);
}

/** Releases the dragged row once it has displaced the row of `targetHandle`. */
async function dropOnRow(targetHandle: Locator) {
  const { mouse } = targetHandle.page();
  const { x, y, width, height } = await targetHandle.boundingBox();
  await mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await expect.poll(async () => (await targetHandle.boundingBox()).y).not.toBe(y);
  await mouse.up();
}

test('dragging a row reorders it', async ({ app }) => {
  await app.openApp();
  await app.pressButtons(/^4×1000 m/, 'Edit');

  await startDrag(app.getControl('button', '1, reorder row'));
  await dropOnRow(app.getControl('button', '2, reorder row'));

  await expect(app.getControl('textbox', 'Row 2 split')).toHaveValue('1:52.0');
});
