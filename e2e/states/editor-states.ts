import type { AppPage } from '../app-page';
import type { AppStates } from './app-state';

async function typePiece(app: AppPage, setupName: string, keySequence: string) {
  await app.openEditor(setupName);
  await app.pressKeys(keySequence);
}

export const EDITOR_STATES: AppStates = {
  'editor-grid-no-history': {
    pieces: 'samples',
    navigate: (app) => app.pressButtons('Add piece'),
    expectedText: 'Your own',
  },
  'editor-grid': { navigate: (app) => app.pressButtons('Add piece'), expectedText: 'Row it again' },
  'editor-blank': { navigate: (app) => app.openEditor('2k'), expectedText: /^Just the digits/ },
  'editor-distance': {
    navigate: (app) => typePiece(app, '2k', '6550 31'),
    expectedText: /faster than your PB/,
  },
  'editor-time': {
    navigate: (app) => typePiece(app, '30 min', '7602 20'),
    expectedText: /short of your PB/,
  },
  'editor-split-only': {
    navigate: (app) => typePiece(app, 'Marathon', 'Next 2054 20'),
    expectedText: 'Total time · auto',
  },
  'editor-custom-distance': {
    navigate: (app) => typePiece(app, 'Custom distance', '2000'),
    expectedText: 'Counts as 2k',
  },
  'editor-custom-time': {
    navigate: (app) => typePiece(app, 'Custom time', '4500 Next 11020'),
    expectedText: /watts$/,
  },
  'editor-breakdown': {
    navigate: async (app) => {
      await typePiece(app, '2k', '7020 30');
      await app.pressButtons('Add row');
      await app.pressKeys('1000 Next 1450 30');
      await app.pressButtons('Add row');
      await app.pressKeys('1460 30');
    },
    expectedText: 'Average 1:45.5',
  },
  'editor-intervals-0-rows': {
    navigate: (app) => app.openEditor('Intervals'),
    expectedText: 'Reps',
  },
  'editor-intervals-8-rows': {
    navigate: (app) => typePiece(app, 'Intervals', '8 Next 500 Next 100 Next 1418 30 1421 30 142'),
    expectedText: 'Each rep',
  },
  'editor-intervals-50-rows': {
    navigate: async (app) => {
      await typePiece(app, 'Intervals', '50 Next 1000 Next 1000 Next');
      await app.getControl('textbox', 'Row 50 work').click();
    },
    expectedText: 'Row 50 unit',
  },
  'editor-intervals-average': {
    navigate: async (app) => {
      await typePiece(
        app,
        'Intervals',
        '2 Next Next 100 Next 5000 Next 2000 22 60:00 Next 2050 20',
      );
      await app.getControl('textbox', 'Rate').click();
    },
    expectedText: 'Rate · auto',
  },
  'editor-date-time': {
    navigate: async (app) => {
      await app.openEditor('2k');
      await app.pressButtons(/change date and time/);
    },
    expectedText: 'Date and time',
  },
  'editor-notes': {
    navigate: async (app) => {
      await typePiece(app, '5k', '19102 26');
      await app.fillInput('Notes', 'Held 1:55 to 4k, then wound it up.');
    },
    expectedText: /slower than your PB/,
  },
  'editor-error-drag': {
    navigate: (app) => typePiece(app, '30 min', '7602 20 Next 300'),
    expectedText: 'Drag 50–250',
  },
  'editor-error-result': {
    navigate: (app) => typePiece(app, '2k', '0:42 Save'),
    expectedText: /^Too fast/,
  },
  'editor-error-row': {
    navigate: (app) => typePiece(app, '8×500 m/1:00r', '1418 30 1750'),
    expectedText: /^Split is m:ss.t/,
  },
  'editor-split-mismatch': {
    navigate: async (app) => {
      await typePiece(app, '2k', '7100 30');
      await app.fillInput('Split', '1:45.0');
    },
    expectedText: /saved as typed/,
  },
  'editor-failed-save': {
    navigate: async (app) => {
      await app.failStatements(/^COMMIT/);
      await typePiece(app, '2k', '6550 31 Save');
    },
    expectedText: "Couldn't save — try again",
  },
  'editor-discard': {
    navigate: async (app) => {
      await typePiece(app, '2k', '6550');
      await app.pressButtons('Cancel');
    },
    expectedText: 'Discard this piece?',
  },
  'editor-edit': {
    navigate: (app) => app.pressButtons(/^2000 m, PB/, 'Edit'),
    expectedText: 'Edit piece',
  },
  'editor-sample-edit': {
    pieces: 'samples',
    navigate: (app) => app.pressButtons(/^2000 m/, 'Edit'),
    expectedText: /^This stays a sample/,
  },
  'editor-duplicate': {
    pieces: 'samples',
    navigate: (app) => app.pressButtons(/^4×1000 m/, 'Duplicate setup'),
    expectedText: 'Each rep',
  },
};
