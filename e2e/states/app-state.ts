import type { Piece } from '@features/pieces/domain';

import type { AppPage } from '../app-page';

export interface AppState {
  /** The stored log. Defaults to a 160-piece training history. */
  pieces?: Piece[] | 'samples';
  /** Reaches the state from the list. */
  navigate?: (app: AppPage) => Promise<unknown>;
  /** Text that is visible once the state has been reached. */
  expectedText: string | RegExp;
}

export type AppStates = Record<string, AppState>;
