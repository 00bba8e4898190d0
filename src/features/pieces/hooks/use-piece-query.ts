import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { PieceCounts } from '../data/piece-queries';
import type { PieceRepository } from '../data/piece-repository';
import type { PersonalBest } from '../domain';
import { usePieceRepository } from './use-piece-repository';

/** The first element of every query key that reads the repository; a write invalidates them all. */
export const PIECES_QUERY_KEY = 'pieces';

export function usePieceQuery<Data>(
  queryKey: QueryKey,
  readData: (repository: PieceRepository) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'placeholderData'>,
): UseQueryResult<Data> {
  const repository = usePieceRepository();

  return useQuery({
    queryKey: [PIECES_QUERY_KEY, ...queryKey],
    queryFn: () => readData(repository),
    ...options,
  });
}

export function usePersonalBests(): UseQueryResult<PersonalBest[]> {
  return usePieceQuery(['personalBests'], (repository) => repository.listPersonalBests());
}

export function usePieceCounts(): UseQueryResult<PieceCounts> {
  return usePieceQuery(['counts'], (repository) => repository.countPieces());
}
