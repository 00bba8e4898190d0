import { logError } from '@core/logging';
import { useServices } from '@core/services';
import { clearPersonalBestAnnouncement, resetListFilter, usePieceMutation } from '@features/pieces';
import { DEFAULT_PREFERENCES, updatePreferences } from '@features/preferences';
import { showErrorToast, showToast } from '@shared/components';

export function useDeleteAllData(): () => void {
  const { fileSharing } = useServices();

  const { mutate } = usePieceMutation(async (repository) => {
    await repository.deleteAllPieces();
    resetListFilter();
    clearPersonalBestAnnouncement();
    try {
      await Promise.all([
        updatePreferences({ ...DEFAULT_PREFERENCES, samplesSeeded: true }),
        fileSharing.deleteCachedFiles(),
      ]);
      showToast('All data deleted');
    } catch (error) {
      logError('Resetting preferences or deleting cached files failed', error);
      showErrorToast('Pieces deleted, but some settings or exports remain — try again');
    }
  });

  return () => mutate();
}
