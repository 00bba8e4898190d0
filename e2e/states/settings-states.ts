import type { AppPage } from '../app-page';
import type { AppStates } from './app-state';

const LOGBOOK_CSV = [
  'Date,Description,Work Time (Seconds),Rest Time (Seconds),Work Distance,Stroke Rate/Cadence,Drag Factor,Type,Comments',
  '2025-04-28 18:10:00,2000m row,428.3,,2000,29,124,RowErg,',
  '2025-04-26 07:05:00,6x1000m/2:00r row,1338.6,720,6000,27,124,RowErg,',
  '2025-03-15 09:30:00,30:00 row,1800,,7391,21,118,RowErg,',
  '2025-02-02 10:00:00,20000m ride,2410.2,,20000,84,90,BikeErg,',
  '2024-11-20 17:45:00,1000m ski,241.7,,1000,40,80,SkiErg,',
  '2024-09-08 08:15:00,500m row,372.4,,500,12,110,RowErg,',
  '2024-05-03 06:50:00,10000m row,2489.5,,10000,20,115,RowErg,',
  '',
].join('\n');

async function chooseFile(app: AppPage, content = LOGBOOK_CSV) {
  await app.pressButtons('Settings');
  await app.chooseImportFile('concept2-season-2025.csv', content);
}

async function importLogbook(app: AppPage) {
  await chooseFile(app);
  await app.pressButtons('Import 4 pieces');
}

export const SETTINGS_STATES: AppStates = {
  'settings-default': {
    navigate: (app) => app.pressButtons('Settings'),
    expectedText: 'Export CSV',
  },
  'settings-nothing-to-export': {
    pieces: 'samples',
    navigate: (app) => app.pressButtons('Settings'),
    expectedText: 'Nothing to export',
  },
  'settings-export-sheet': {
    pieces: 'samples',
    navigate: async (app) => {
      await app.logPiece('2k', '7000 30');
      await app.pressButtons('Settings', /^Export CSV/);
    },
    expectedText: 'Include sample pieces',
  },
  'settings-sharing-unavailable': {
    navigate: async (app) => {
      await app.page.evaluate('window.faults = { isSharingUnavailable: true }');
      await app.pressButtons('Settings', /^Export CSV/);
    },
    expectedText: /^Sharing isn't available/,
  },
  'settings-delete-all': {
    navigate: async (app) => {
      await app.pressButtons('Settings', 'Delete all data');
      await app.fillInput('Type DELETE to confirm', 'DELETE');
    },
    expectedText: 'Delete all data?',
  },
};

export const IMPORT_STATES: AppStates = {
  'import-progress': {
    navigate: async (app) => {
      await app.page.evaluate(
        "window.faults = { beforeStatement: (sql) => sql === 'COMMIT' && new Promise(() => {}) }",
      );
      await importLogbook(app);
    },
    expectedText: 'Importing…',
  },
  'import-preview': {
    navigate: (app) => chooseFile(app),
    expectedText: 'Import from Concept2 Logbook',
  },
  'import-nothing-new': {
    navigate: async (app) => {
      await importLogbook(app);
      await app.getText('Imported 4 pieces').waitFor();
      await app.openApp();
      await chooseFile(app);
    },
    expectedText: 'Nothing new to import',
  },
  'import-unreadable': {
    navigate: (app) => chooseFile(app, 'Name,Amount\nRent,900\n'),
    expectedText: "Can't read this file",
  },
  'import-failed-write': {
    navigate: async (app) => {
      await app.failStatements(/^COMMIT/);
      await importLogbook(app);
    },
    expectedText: "Couldn't save — try again",
  },
  'import-success': { navigate: importLogbook, expectedText: 'Imported 4 pieces' },
};
