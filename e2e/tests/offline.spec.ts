import { expect } from '@playwright/test';

import { test } from '../app-page';

test('the main flows work offline and request nothing from another origin', async ({
  app,
  context,
  baseURL,
}) => {
  const requestOrigins = new Set<string>();
  context.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  await app.openApp();
  await context.setOffline(true);

  async function expectBoardRow(rowName: RegExp) {
    await app.pressButtons('Personal bests');
    await expect(app.getControl('button', rowName)).toBeVisible();
    await app.navigateBack();
  }

  await test.step('first piece', async () => {
    await app.logPiece('2k', '7000 30 Next 125');
    await expect(app.getText('New PB for 2k')).toBeVisible();
    await expectBoardRow(/^2k, new, 7:00.0/);
  });

  await test.step('better piece', async () => {
    await app.logPiece('2k', '6550 31');
    await expectBoardRow(/^2k, new, 6:55.0.*Previous 7:00.0/);
  });

  await test.step('worse piece', async () => {
    await app.logPiece('2k', '7100 28');
    await expect(app.getText('New PB for 2k')).toBeHidden();
    await expectBoardRow(/^2k, new, 6:55.0/);
  });

  await test.step('deleting the personal best', async () => {
    await app.pressButtons(/, 1:43.7,/, 'Delete', 'Delete piece');
    await expectBoardRow(/^2k, new, 7:00.0/);
  });

  await test.step('invalid drag', async () => {
    await app.openEditor('2k');
    await app.pressKeys('7000 30 Next 300 Save');
    await expect(app.getText('Drag 50–250')).toBeVisible();
    await app.pressButtons('Cancel', 'Discard');
  });

  await test.step('combined filters', async () => {
    await app.pressButtons('Feel');
    await app.getControl('checkbox', 'Solid').click();
    await app.pressButtons('Show 2 pieces', 'Drag');
    await app.fillInput('Minimum drag', '120');
    await app.fillInput('Maximum drag', '130');
    await app.pressButtons('Show 1 piece');
    await expect(app.getPieceRows()).toHaveCount(1);
    await app.pressButtons('Clear');
    await expect(app.getPieceRows()).toHaveCount(8);
  });

  await test.step('duplicate setup', async () => {
    await app.pressButtons(/^4×1000 m/, 'Duplicate setup');
    await expect(app.getControl('textbox', 'Row 4 split')).toHaveValue('');
    await app.pressButtons('Cancel');
    await app.navigateBack();
  });

  await test.step('trend', async () => {
    for (const digits of ['19100', '18500', '18300']) {
      await app.logPiece('5k', `${digits} 26`);
    }
    await app.pressButtons('Split trend');
    await expect(app.getText('−4.0 s')).toBeVisible();
    await app.navigateBack();
  });

  await test.step('export', async () => {
    await app.pressButtons('Settings', /^Export CSV/);
    const exportedText = await app.downloadExport('Export 5 pieces');
    expect(exportedText.trim().split('\r\n')).toHaveLength(6);
  });

  expect([...requestOrigins]).toEqual([baseURL]);
});
