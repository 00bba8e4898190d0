import type { ReactElement } from 'react';

import { updateListFilter, useListFilter } from '@features/pieces';
import { ListCard } from '@shared/components';

import { isSameSortOrder, SORT_OPTIONS } from '../../domain/filter-labels';
import { OptionRow } from './option-row';

export function SortOptions(): ReactElement {
  const filter = useListFilter();

  return (
    <ListCard role="radiogroup" aria-label="Sort">
      {SORT_OPTIONS.map(({ label, description, ...sortOrder }) => (
        <OptionRow
          key={label}
          label={label}
          description={description}
          isSelected={isSameSortOrder(sortOrder, filter)}
          onPress={() => updateListFilter(sortOrder)}
        />
      ))}
    </ListCard>
  );
}
