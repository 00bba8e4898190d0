import type { ReactElement } from 'react';

import { updateListFilter, useListFilter } from '@features/pieces';
import { ListCard } from '@shared/components';

import { BAND_OPTIONS } from '../../domain/filter-labels';
import { OptionRow } from './option-row';

export function BandFilter(): ReactElement {
  const selectedBand = useListFilter((filter) => filter.band);

  return (
    <ListCard role="radiogroup" aria-label="Distance">
      {BAND_OPTIONS.map(({ band, ...texts }) => (
        <OptionRow
          key={band}
          {...texts}
          isSelected={band === selectedBand}
          onPress={() => updateListFilter({ band })}
        />
      ))}
    </ListCard>
  );
}
