import { keepPreviousData, useInfiniteQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  type FilterTotals,
  type ListFilter,
  type PersonalBest,
  type Piece,
  PIECES_QUERY_KEY,
  useListFilter,
  usePersonalBests,
  usePieceQuery,
  usePieceRepository,
} from '@features/pieces';

const PAGE_SIZE = 60;

export interface PieceListData {
  /** The filter that produced `pieces`. It lags the store while a new filter is being read. */
  filter: ListFilter;
  pieces: Piece[];
  personalBests: PersonalBest[];
}

export interface PieceListState {
  /** Null until the first read completes. */
  data: PieceListData | null;
  /** Arrives after `data`, because it is the only read that scans the whole log. */
  totals: FilterTotals | undefined;
  isError: boolean;
  loadNextPage: () => void;
  retryRead: () => void;
}

export function useFilterTotals(): UseQueryResult<FilterTotals> {
  const filter = useListFilter();

  return usePieceQuery(['totals', filter], (repository) => repository.getFilterTotals(filter), {
    placeholderData: keepPreviousData,
  });
}

export function usePieceList(): PieceListState {
  const repository = usePieceRepository();
  const filter = useListFilter();
  const pagesQuery = useInfiniteQuery({
    queryKey: [PIECES_QUERY_KEY, 'pages', filter],
    queryFn: async ({ pageParam: offset }) => ({
      filter,
      pieces: await repository.listFilteredPieces(filter, { offset, limit: PAGE_SIZE }),
    }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.pieces.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    placeholderData: keepPreviousData,
  });
  const personalBestsQuery = usePersonalBests();
  const totalsQuery = useFilterTotals();
  const queries = [pagesQuery, totalsQuery, personalBestsQuery];

  const pages = pagesQuery.data?.pages;
  const pieces = useMemo(() => pages?.flatMap((page) => page.pieces) ?? [], [pages]);
  const loadedFilter = pages?.[0]?.filter;
  const personalBests = personalBestsQuery.data;

  return {
    data: loadedFilter && personalBests ? { filter: loadedFilter, pieces, personalBests } : null,
    totals: totalsQuery.data,
    isError: queries.some((query) => query.isError),
    loadNextPage: () => {
      if (pagesQuery.hasNextPage) {
        // Cancelling a refetch would keep the pages read before the last write.
        void pagesQuery.fetchNextPage({ cancelRefetch: false });
      }
    },
    retryRead: () => queries.forEach((query) => void query.refetch()),
  };
}
