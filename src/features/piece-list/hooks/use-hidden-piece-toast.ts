import { useEffect } from 'react';

import { logError } from '@core/logging';
import { useLastSave, useListFilter, usePieceRepository } from '@features/pieces';
import { showToast } from '@shared/components';

/** Shows a toast when the filter excludes the piece that was just saved. */
export function useHiddenPieceToast(): void {
  const repository = usePieceRepository();
  const lastSave = useLastSave();

  useEffect(() => {
    if (!lastSave) {
      return;
    }
    repository
      .matchesFilter(lastSave.pieceId, useListFilter.getState())
      .then((isListed) => {
        if (!isListed) {
          showToast('Saved, but hidden by your filters');
        }
      })
      .catch((error: unknown) => logError('matchesFilter failed', error));
  }, [repository, lastSave]);
}
