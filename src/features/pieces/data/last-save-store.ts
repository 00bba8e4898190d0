import { create } from 'zustand';

import { logError } from '@core/logging';
import { getPreferences, updatePreferences } from '@features/preferences';

import type { Piece } from '../domain';
import type { SaveOutcome } from './piece-writes';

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

export function recordSave(piece: Piece, { isPersonalBest, isNewPersonalBest }: SaveOutcome): void {
  useLastSaveStore.setState({ lastSave: { pieceId: piece.id, isNewPersonalBest } });

  const { lastPbKey, lastPbPieceId } = getPreferences();
  const affectsAnnouncement =
    piece.id === lastPbPieceId || (lastPbKey !== null && piece.presetKey === lastPbKey);
  if (isNewPersonalBest) {
    setUnannouncedPersonalBest(piece);
  } else if (affectsAnnouncement && !isPersonalBest) {
    // After a slower 2k, "New PB for 2k" would appear to describe the slower piece.
    setUnannouncedPersonalBest(null);
  }
}

export function clearPersonalBestAnnouncement(): void {
  useLastSaveStore.setState({ lastSave: null });
  setUnannouncedPersonalBest(null);
}
