import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useRef } from 'react';
import { ScrollView } from 'react-native';

import { ImportSheet, type ImportSheetHandle } from '@features/csv';
import { resetListFilter } from '@features/pieces';
import { Button, EmptyState, ReadErrorState } from '@shared/components';

import type { PieceListState } from '../hooks/use-piece-list';
import { FilterBar } from './filters/filter-bar';
import { NewPersonalBestLink } from './new-personal-best-link';
import { NoPiecesState } from './no-pieces-state';
import { PieceList } from './piece-list';

interface ListBodyProps extends PieceListState {
  onImport: () => void;
}

function ListBody({
  data,
  totals,
  isError,
  loadNextPage,
  retryRead,
  onImport,
}: ListBodyProps): ReactElement | null {
  if (isError) {
    // The shared key keeps the filter bar mounted, because one of its sheets may be open.
    return (
      <>
        <FilterBar key="filters" />
        <ReadErrorState onRetry={retryRead} />
      </>
    );
  }
  // Without rows, only the totals distinguish an empty log from a filter with no match.
  if (!data || (data.pieces.length === 0 && !totals)) {
    return null;
  }
  if (totals?.totalCount === 0) {
    return <NoPiecesState onImport={onImport} />;
  }
  return (
    <>
      <NewPersonalBestLink personalBests={data.personalBests} />
      <FilterBar key="filters" />
      {totals?.matchCount !== 0 ? (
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

export function ListContent(list: PieceListState): ReactElement {
  const importSheetRef = useRef<ImportSheetHandle>(null);

  return (
    <>
      <ListBody {...list} onImport={() => importSheetRef.current?.startImport()} />
      {/* Outside the empty state, which unmounts as soon as the imported pieces are listed. */}
      <ImportSheet ref={importSheetRef} />
    </>
  );
}
