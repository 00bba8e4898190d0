import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { logError } from '@core/logging';
import { SAVE_FAILED_MESSAGE, showErrorToast } from '@shared/components';

import type { PieceRepository } from '../data/piece-repository';
import { PIECES_QUERY_KEY } from './use-piece-query';
import { usePieceRepository } from './use-piece-repository';

/** Runs a repository write. Success refreshes every piece query; failure shows a toast. */
export function usePieceMutation<Variables = void, Result = void>(
  writeData: (repository: PieceRepository, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const repository = usePieceRepository();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (variables: Variables) => writeData(repository, variables),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: [PIECES_QUERY_KEY] });
    },
    onError: (error) => {
      logError('Repository write failed', error);
      showErrorToast(SAVE_FAILED_MESSAGE);
    },
  });
}
