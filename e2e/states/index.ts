import { generateTrainingHistory } from '@test/training-history';

import type { AppPage } from '../app-page';
import type { AppState, AppStates } from './app-state';
import { BOARD_STATES, TREND_STATES } from './board-and-trend-states';
import { DETAIL_STATES } from './detail-states';
import { EDITOR_STATES } from './editor-states';
import { LIST_STATES } from './list-states';
import { IMPORT_STATES, SETTINGS_STATES } from './settings-states';

const DEFAULT_PIECE_COUNT = 160;
const ANIMATION_TIMEOUT_MS = 800;

export const COLOR_SCHEMES = ['light', 'dark'] as const;

export const APP_STATES: AppStates = {
  ...LIST_STATES,
  ...EDITOR_STATES,
  ...DETAIL_STATES,
  ...BOARD_STATES,
  ...TREND_STATES,
  ...SETTINGS_STATES,
  ...IMPORT_STATES,
};

export async function enterState(app: AppPage, state: AppState) {
  const { pieces = generateTrainingHistory(DEFAULT_PIECE_COUNT) } = state;
  await app.openApp();
  if (pieces !== 'samples') {
    await app.replaceSamples(pieces);
  }
  await state.navigate?.(app);
  await app.getText(state.expectedText).waitFor();
  await app.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}
