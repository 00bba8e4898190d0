import { expect } from '@playwright/test';

import { test } from '../app-page';

test.beforeEach(({ app }) => app.openApp());

test('a hardware keyboard logs 7:00.0', async ({ app, page }) => {
  await app.openEditor('2k');
  await expect(app.getControl('textbox', 'Total time')).toBeFocused();

  await page.keyboard.type('7:00.0\n30');
  await app.savePiece();

  await expect(app.getControl('button', /^2000 m, PB, 1:45.0, .* 30 spm/)).toBeVisible();
});

test('a hardware key replaces a prefilled value wherever the caret is', async ({ app, page }) => {
  await app.openEditor('2k');
  const dragInput = app.getControl('textbox', 'Drag');

  await dragInput.click({ position: { x: 14, y: 14 } });
  await page.keyboard.type('135');

  await expect(dragInput).toHaveValue('135');
});

test.describe('on a 320×568 screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the focused cell of 50 rows stays above the keypad', async ({ app }) => {
    await app.openEditor('Intervals');
    await app.pressKeys('50 Next 500 Next 100 Next');
    await app.getControl('textbox', 'Row 43 split').click();

    for (let rowNumber = 44; rowNumber <= 50; rowNumber += 1) {
      await app.pressKeys('1450 30');

      const cell = app.getControl('textbox', `Row ${rowNumber} split`);
      await expect(cell).toBeFocused();
      await expect(cell).toBeInViewport({ ratio: 1 });
    }
  });

  test("the focused field's error stays above the keypad", async ({ app }) => {
    await app.openEditor('Custom distance');

    await app.pressKeys('3000 Next 11000 26 Next 300');

    await expect(app.getText('Drag 50–250')).toBeInViewport({ ratio: 1 });
  });
});
