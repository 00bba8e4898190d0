import type { Piece } from '@features/pieces/domain';
import { buildDailyPieces, buildIntervalPiece, buildIntervalRow, buildPiece } from '@test/builders';

import type { AppState, AppStates } from './app-state';

const LONG_NOTES = [
  'Warm-up: 15 minutes easy with three bursts of ten.',
  'The plan was 1:46 to halfway and then a negative split. The first 500 was a touch quick, and the third was the usual argument. Kept the length, took the rate up two at 400 to go, and emptied it from 200.',
  'Next time: settle by stroke 12, and try the drag five lower.',
].join('\n\n');

const TWO_K_PIECES = buildDailyPieces([
  { durationTenths: 4283 },
  { durationTenths: 4200 },
  {
    durationTenths: 4150,
    feelTag: 'strong',
    strokeRate: 31,
    notes: 'Settled early and held it through the third 500. Went at 300 to go.',
  },
  { durationTenths: 4184, feelTag: 'grind' },
]);

function createDetailState(piece: Piece, expectedText: AppState['expectedText']): AppState {
  return { pieces: [piece], navigate: (app) => app.getPieceRows().click(), expectedText };
}

export const DETAIL_STATES: AppStates = {
  'detail-current-pb': {
    pieces: TWO_K_PIECES,
    navigate: (app) => app.pressButtons(/, 1:43.7,/),
    expectedText: /^Current 2k PB/,
  },
  'detail-former-pb': {
    pieces: TWO_K_PIECES,
    navigate: (app) => app.pressButtons(/, 1:45.0,/),
    expectedText: /^Former 2k PB/,
  },
  'detail-ordinary': {
    pieces: TWO_K_PIECES,
    navigate: (app) => app.pressButtons(/, 1:44.6,/),
    expectedText: /slower than your 2k PB/,
  },
  'detail-interval': {
    navigate: (app) => app.pressButtons(/^8×500 m/),
    expectedText: 'Average split',
  },
  'detail-average-only': createDetailState(
    buildIntervalPiece(4, {
      distanceM: null,
      durationTenths: 48_000,
      splitTenths: 1246,
      intervalRows: Array(4).fill(
        buildIntervalRow({ workDurationTenths: 12_000, splitTenths: null, strokeRate: null }),
      ),
    }),
    'Average split',
  ),
  'detail-split-only': createDetailState(
    buildPiece({ kind: 'time', durationTenths: 36_000, distanceM: null, splitTenths: 1232 }),
    'Total distance',
  ),
  'detail-sample': {
    pieces: 'samples',
    navigate: (app) => app.pressButtons(/^30:00/),
    expectedText: /never counts as a PB/,
  },
  'detail-imported': createDetailState(
    buildPiece({
      distanceM: 1224,
      durationTenths: 2719,
      strokeRate: null,
      dragFactor: null,
      feelTag: null,
    }),
    'Total time',
  ),
  'detail-long-notes': createDetailState(buildPiece({ notes: LONG_NOTES }), /^Warm-up/),
  'detail-candidate': createDetailState(buildPiece({ pbCandidate: true }), 'Unmark PB candidate'),
  'detail-delete': {
    pieces: TWO_K_PIECES,
    navigate: (app) => app.pressButtons(/, 1:43.7,/, 'Delete'),
    expectedText: 'Delete this piece?',
  },
};
