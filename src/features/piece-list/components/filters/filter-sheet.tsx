import type { LucideIcon } from 'lucide-react-native';
import { type ComponentType, type ReactElement, type RefObject, useState } from 'react';

import { type ListFilter, updateListFilter } from '@features/pieces';
import { Button, Sheet, type SheetHandle } from '@shared/components';
import { formatCount } from '@shared/utils';

import type { CriterionName } from '../../domain/filter-labels';
import { useFilterTotals } from '../../hooks/use-piece-list';

export interface Criterion {
  name: CriterionName;
  title: string;
  icon?: LucideIcon;
  /** Writes each change to the filter store, so the list and the count update live. */
  Editor: ComponentType;
  reset?: { label: string; changes: Partial<ListFilter> };
}

interface FilterSheetProps {
  ref: RefObject<SheetHandle | null>;
  criterion: Criterion | null;
}

export function FilterSheet({ ref, criterion }: FilterSheetProps): ReactElement {
  const matchCount = useFilterTotals().data?.matchCount ?? 0;
  // Remounts the editor on reset, which discards text that has not reached the filter.
  const [resetCount, setResetCount] = useState(0);
  const reset = criterion?.reset;

  function resetCriterion(changes: Partial<ListFilter>): void {
    updateListFilter(changes);
    setResetCount(resetCount + 1);
  }

  return (
    <Sheet
      ref={ref}
      title={criterion?.title ?? ''}
      headerAction={
        reset && (
          <Button
            label={reset.label}
            variant="link"
            onPress={() => resetCriterion(reset.changes)}
          />
        )
      }
      footer={
        <Button
          label={`Show ${formatCount(matchCount, 'piece')}`}
          onPress={() => ref.current?.dismiss()}
        />
      }
    >
      {criterion && <criterion.Editor key={resetCount} />}
    </Sheet>
  );
}
