import { create } from 'zustand';

import { logError } from '@core/logging';
import { getPreferences, updatePreferences } from '@features/preferences';

import type { Piece } from '../domain';

interface LastSave {
  pieceId: string;
  isNewPersonalBest: boolean;
}

const useLastSaveStore = create<{ lastSave: LastSave | null }>(() => ({ lastSave: null }));

/** Persisted, so the board announces the personal best even after a restart. */
function setUnannouncedPersonalBest(piece: Piece | null): void {
  updatePreferences({
    lastPbKey: piece?.presetKey ?? null,
    lastPbPieceId: piece?.id ?? null,
  }).catch((error: unknown) => logError('Writing lastPbKey failed', error));
}

/** Returns the editor's latest save in this session. */
export function useLastSave(): LastSave | null {
  return useLastSaveStore((state) => state.lastSave);
}

export function recordSave(piece: Piece, isNewPersonalBest: boolean): void {
  useLastSaveStore.setState({ lastSave: { pieceId: piece.id, isNewPersonalBest } });

  const { lastPbKey, lastPbPieceId } = getPreferences();
  if (isNewPersonalBest) {
    setUnannouncedPersonalBest(piece);
  } else if (lastPbKey !== null && piece.presetKey === lastPbKey && piece.id !== lastPbPieceId) {
    // After a slower 2k, "New PB for 2k" would appear to describe the slower piece.
    setUnannouncedPersonalBest(null);
  }
}

export function clearPersonalBestAnnouncement(): void {
  useLastSaveStore.setState({ lastSave: null });
  setUnannouncedPersonalBest(null);
}
