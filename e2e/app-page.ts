import { readFile } from 'node:fs/promises';

import { test as baseTest, type Page } from '@playwright/test';

import { formatExportCsv } from '@features/csv/domain/export-csv';
import type { Piece } from '@features/pieces/domain';
import { splitKeys } from '@test/key-sequence';

const COLOR_TRANSITION_TIMEOUT_MS = 400;

type Name = string | RegExp;

/** Drives the browser preview through its accessible names. */
export class AppPage {
  constructor(readonly page: Page) {}

  /** Takes the last match, because a sheet and the keypad come after the screen in the document. */
  getControl(role: Parameters<Page['getByRole']>[0], name: Name) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getPieceRows() {
    return this.page.getByTestId('piece-row').filter({ visible: true });
  }

  async openApp() {
    await this.page.goto('/');
    await this.getText(/^[\d,]+ pieces?/).waitFor();
  }

  async pressButtons(...names: Name[]) {
    for (const name of names) {
      await this.getControl('button', name).click();
    }
  }

  async selectOption(name: Name) {
    await this.getControl('radio', name).click();
  }

  async fillInput(name: string, text: string) {
    await this.getControl('textbox', name).fill(text);
  }

  async navigateBack() {
    await this.page.getByLabel(/back$/i).filter({ visible: true }).click();
  }

  async openEditor(setupName: string) {
    await this.pressButtons('Add piece');
    await this.getText('Your own').waitFor();
    await this.pressButtons(new RegExp(`^${setupName}(,|$)`));
  }

  async pressKeys(keySequence: string) {
    for (const name of splitKeys(keySequence)) {
      await this.page.getByTestId('keypad').getByRole('button', { name, exact: true }).click();
    }
  }

  async savePiece() {
    await this.pressButtons('Save');
    await this.getControl('button', 'Add piece').waitFor();
  }

  async logPiece(setupName: string, keySequence: string) {
    await this.openEditor(setupName);
    await this.pressKeys(keySequence);
    await this.savePiece();
  }

  async chooseImportFile(name: string, content: string | Buffer) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButtons('Import CSV');
    await (
      await fileChooser
    ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
  }

  /** Taps the button that starts an export and returns the downloaded text. */
  async downloadExport(buttonName: Name) {
    const download = this.page.waitForEvent('download');
    await this.pressButtons(buttonName);
    return readFile(await (await download).path(), 'utf8');
  }

  async setColorScheme(colorScheme: 'light' | 'dark') {
    await this.page.emulateMedia({ colorScheme });
    await this.page.waitForTimeout(COLOR_TRANSITION_TIMEOUT_MS);
  }

  /** Replaces the samples with `pieces` through Settings, then restarts the app. */
  async replaceSamples(pieces: Piece[]) {
    await this.pressButtons('Settings', /^Remove sample pieces/);
    await this.getText(/^Removed/).waitFor();
    if (pieces.length > 0) {
      await this.chooseImportFile('history.csv', formatExportCsv(pieces, []));
      await this.pressButtons(/^Import [\d,]+ piece/);
      await this.getText(/^Imported/).waitFor();
    }
    await this.openApp();
  }

  /** Makes matching SQL statements fail, now and after a reload. */
  async failStatements(pattern: RegExp) {
    const script = `window.faults = {
      beforeStatement(sql) { if (${pattern}.test(sql)) throw new Error('Injected failure'); },
    }`;
    await this.page.addInitScript(script);
    await this.page.evaluate(script);
  }
}

export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page }, use) => {
    await use(new AppPage(page));
  },
});
