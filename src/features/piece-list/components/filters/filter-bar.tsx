import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { resetListFilter, useListFilter } from '@features/pieces';
import { Chip, type SheetHandle } from '@shared/components';

import { formatFilterLabels } from '../../domain/filter-labels';
import { BandFilter } from './band-filter';
import { DateFilter } from './date-filter';
import { DragFilter } from './drag-filter';
import { FeelFilter } from './feel-filter';
import { type Criterion, FilterSheet } from './filter-sheet';
import { SortOptions } from './sort-options';

const CRITERIA: Criterion[] = [
  {
    name: 'band',
    title: 'Distance',
    Editor: BandFilter,
    reset: { label: 'Any distance', changes: { band: null } },
  },
  {
    name: 'date',
    title: 'Date',
    Editor: DateFilter,
    reset: { label: 'Any date', changes: { from: null, to: null } },
  },
  {
    name: 'drag',
    title: 'Drag',
    Editor: DragFilter,
    reset: { label: 'Any drag', changes: { dragMin: null, dragMax: null } },
  },
  {
    name: 'feel',
    title: 'Feel',
    Editor: FeelFilter,
    reset: { label: 'Any feel', changes: { feelTags: [] } },
  },
  { name: 'sort', title: 'Sort', Editor: SortOptions, icon: ArrowDownUp },
];

export function FilterBar(): ReactElement {
  const labels = formatFilterLabels(useListFilter());
  const sheetRef = useRef<SheetHandle>(null);
  const [openCriterion, setOpenCriterion] = useState<Criterion | null>(null);
  const hasActiveCriterion = Object.values(labels).some((label) => label !== null);

  function openSheet(criterion: Criterion): void {
    setOpenCriterion(criterion);
    sheetRef.current?.present();
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-4 py-1"
      >
        {hasActiveCriterion && <Chip label="Clear" trailingIcon={X} onPress={resetListFilter} />}
        {CRITERIA.map((criterion) => (
          <Chip
            key={criterion.name}
            label={labels[criterion.name] ?? criterion.title}
            isActive={labels[criterion.name] !== null}
            trailingIcon={criterion.icon}
            onPress={() => openSheet(criterion)}
          />
        ))}
      </ScrollView>
      <FilterSheet ref={sheetRef} criterion={openCriterion} />
    </View>
  );
}
