export type SplitStyle = 'tenths' | 'seconds';
export type ListDensity = 'compact' | 'comfortable';

export interface Preferences {
  defaultDrag: number;
  splitStyle: SplitStyle;
  density: ListDensity;
  glanceEnabled: boolean;
  samplesSeeded: boolean;
  /** The preset and piece of a new personal best that the board has not yet announced. */
  lastPbKey: string | null;
  lastPbPieceId: string | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  defaultDrag: 120,
  splitStyle: 'tenths',
  density: 'comfortable',
  glanceEnabled: true,
  samplesSeeded: false,
  lastPbKey: null,
  lastPbPieceId: null,
};
