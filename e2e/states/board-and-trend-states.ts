import { buildDailyPieces } from '@test/builders';

import type { AppPage } from '../app-page';
import type { AppState, AppStates } from './app-state';

async function scrollToCandidates(app: AppPage) {
  await app.pressButtons('Personal bests');
  await app.getText('Candidates').evaluate((heading) => heading.scrollIntoView());
}

async function openBoardAfterSave(app: AppPage, setupName: string, keySequence: string) {
  await app.logPiece(setupName, keySequence);
  await app.pressButtons('Personal bests');
}

async function openTrend(app: AppPage, setupName: string) {
  await app.pressButtons('Split trend');
  await app.selectOption(setupName);
}

function createTrendState(
  durationsTenths: number[],
  expectedText: AppState['expectedText'],
): AppState {
  return {
    pieces: buildDailyPieces(durationsTenths.map((durationTenths) => ({ durationTenths }))),
    navigate: (app) => app.pressButtons('Split trend'),
    expectedText,
  };
}

export const BOARD_STATES: AppStates = {
  'board-empty': {
    pieces: 'samples',
    navigate: (app) => app.pressButtons('Personal bests'),
    expectedText: '0 of 12 set',
  },
  'board-partly-filled': {
    navigate: (app) => app.pressButtons('Personal bests'),
    expectedText: '9 of 12 set',
  },
  'board-new-pb': {
    navigate: (app) => openBoardAfterSave(app, '2k', '6550 31'),
    expectedText: 'NEW',
  },
  'board-new-pb-scrolled': {
    navigate: (app) => openBoardAfterSave(app, '60 min', '15020 22'),
    expectedText: 'NEW',
  },
  'board-no-candidates': { navigate: scrollToCandidates, expectedText: /^Open a piece/ },
  'board-candidates': {
    pieces: buildDailyPieces([
      {},
      { durationTenths: 4212, pbCandidate: true },
      { distanceM: 1500, durationTenths: 3090, pbCandidate: true },
    ]),
    navigate: scrollToCandidates,
    expectedText: '1500 m',
  },
};

export const TREND_STATES: AppStates = {
  'trend-0-pieces': createTrendState([], /^Log at least 2/),
  'trend-1-piece': createTrendState([4200], /^One more/),
  'trend-2-pieces': createTrendState([4200, 4150], 'faster'),
  'trend-12-pieces': { navigate: (app) => openTrend(app, '5k'), expectedText: '5000 m' },
  'trend-equal': createTrendState([4200, 4200, 4200], 'level'),
  'trend-slower': createTrendState([4150, 4190, 4170, 4240, 4280], 'slower'),
  'trend-intervals': { navigate: (app) => openTrend(app, '8×500 m/1:00r'), expectedText: 'Median' },
};
