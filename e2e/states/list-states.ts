import type { AppPage } from '../app-page';
import type { AppStates } from './app-state';

async function changeSetting(app: AppPage, optionName: string) {
  await app.pressButtons('Settings');
  await app.selectOption(optionName);
  await app.navigateBack();
}

async function selectFilter(app: AppPage, chipName: string, optionName: RegExp) {
  await app.pressButtons(chipName);
  await app.selectOption(optionName);
}

async function restartWithFailure(app: AppPage, statementPattern: RegExp) {
  await app.failStatements(statementPattern);
  await app.page.reload();
}

export const LIST_STATES: AppStates = {
  'launch-startup-error': {
    pieces: 'samples',
    navigate: (app) => restartWithFailure(app, /user_version/),
    expectedText: "Couldn't open your log",
  },
  'launch-render-error': {
    pieces: 'samples',
    navigate: async (app) => {
      // Formatting a split calls padStart, so the first row throws while rendering.
      await app.pressButtons('Settings');
      await app.page.evaluate('String.prototype.padStart = null');
      await app.selectOption('1:45');
    },
    expectedText: 'Something went wrong',
  },
  'list-first-launch': { pieces: 'samples', expectedText: 'Sample' },
  'list-history': { expectedText: /^160 pieces/ },
  'list-compact': { navigate: (app) => changeSetting(app, 'Compact'), expectedText: 'spm' },
  'list-compact-samples': {
    pieces: 'samples',
    navigate: (app) => changeSetting(app, 'Compact'),
    expectedText: 'spm',
  },
  'list-whole-seconds': { navigate: (app) => changeSetting(app, '1:45'), expectedText: 'Pieces' },
  'list-sheet-distance': {
    navigate: (app) => selectFilter(app, 'Distance', /^1k to 5k/),
    expectedText: 'Any distance',
  },
  'list-sheet-date': {
    navigate: (app) => selectFilter(app, 'Date', /This week/),
    expectedText: 'Any date',
  },
  'list-sheet-drag': {
    navigate: (app) => app.pressButtons('Drag', 'Increase minimum drag'),
    expectedText: 'Any drag',
  },
  'list-sheet-feel': {
    navigate: async (app) => {
      await app.pressButtons('Feel');
      await app.getControl('checkbox', 'Grind').click();
    },
    expectedText: 'Any feel',
  },
  'list-sheet-sort': {
    navigate: (app) => selectFilter(app, 'Sort', /^Fastest/),
    expectedText: 'Lowest drag',
  },
  'list-filtered': {
    navigate: async (app) => {
      await changeSetting(app, 'Compact');
      await selectFilter(app, 'Sort', /^Fastest/);
      await app.pressButtons(/^Show/);
      await selectFilter(app, 'Distance', /^Over 5k/);
      await app.pressButtons(/^Show/);
    },
    expectedText: 'Clear',
  },
  'list-no-match': {
    navigate: async (app) => {
      await app.pressButtons('Drag');
      await app.fillInput('Minimum drag', '200');
      await app.pressButtons('Show 0 pieces');
    },
    expectedText: 'No pieces match',
  },
  'list-empty': { pieces: [], expectedText: /^No pieces yet/ },
  'list-new-pb': {
    navigate: (app) => app.logPiece('2k', '6550 31'),
    expectedText: 'New PB for 2k',
  },
  'list-failed-read': {
    pieces: 'samples',
    navigate: (app) => restartWithFailure(app, /OFFSET/),
    expectedText: "Couldn't read your log",
  },
};
