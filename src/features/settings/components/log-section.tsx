import type { ReactElement } from 'react';

import { ExportCsvItem, ImportCsvItem } from '@features/csv';
import { usePieceCounts } from '@features/pieces';
import { ListCard, ReadErrorState, SectionHeading } from '@shared/components';

import { DeleteAllDataItem } from './delete-all-data-item';
import { RemoveSamplesItem } from './remove-samples-item';

export function LogSection(): ReactElement | null {
  const { data: counts, isError, refetch } = usePieceCounts();

  if (!counts) {
    return isError ? <ReadErrorState onRetry={refetch} /> : null;
  }
  return (
    <>
      <SectionHeading title="Your log" />
      <ListCard>
        <ExportCsvItem counts={counts} />
        <ImportCsvItem />
        <RemoveSamplesItem counts={counts} />
      </ListCard>
      <ListCard className="mt-3">
        <DeleteAllDataItem pieceCount={counts.realCount + counts.sampleCount} />
      </ListCard>
    </>
  );
}
