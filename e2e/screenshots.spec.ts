import { test } from './app-page';
import { APP_STATES, COLOR_SCHEMES, enterState } from './states';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

for (const viewport of VIEWPORTS) {
  const viewportName = `${viewport.width}x${viewport.height}`;

  test.describe(viewportName, () => {
    test.use({ viewport, deviceScaleFactor: 2 });

    for (const [stateName, state] of Object.entries(APP_STATES)) {
      test(stateName, async ({ app, page }) => {
        await enterState(app, state);

        for (const colorScheme of COLOR_SCHEMES) {
          await app.setColorScheme(colorScheme);
          await page.screenshot({
            path: `screenshots/${viewportName}-${colorScheme}/${stateName}.png`,
          });
        }
      });
    }
  });
}
