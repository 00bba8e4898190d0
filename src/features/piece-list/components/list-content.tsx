import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { resetListFilter } from '@features/pieces';
import { Button, EmptyState, ReadErrorState } from '@shared/components';

import type { PieceListState } from '../hooks/use-piece-list';
import { FilterBar } from './filters/filter-bar';
import { NewPersonalBestLink } from './new-personal-best-link';
import { NoPiecesState } from './no-pieces-state';
import { PieceList } from './piece-list';

export function ListContent({
  data,
  isError,
  loadNextPage,
  retryRead,
}: PieceListState): ReactElement | null {
  if (isError) {
    return <ReadErrorState onRetry={retryRead} />;
  }
  if (!data) {
    return null;
  }
  if (data.totals.totalCount === 0) {
    return <NoPiecesState />;
  }
  return (
    <>
      <NewPersonalBestLink personalBests={data.personalBests} />
      <FilterBar />
      {data.totals.matchCount > 0 ? (
        <PieceList data={data} onEndReached={loadNextPage} />
      ) : (
        <ScrollView contentContainerClassName="grow pb-24">
          <EmptyState
            icon={SearchX}
            title="No pieces match"
            message="Widen a filter, or clear them to see your whole log."
            action={
              <Button
                label="Clear"
                aria-label="Clear filters"
                variant="secondary"
                className="px-10"
                onPress={resetListFilter}
              />
            }
          />
        </ScrollView>
      )}
    </>
  );
}
