import type { ReactElement } from 'react';
import { View } from 'react-native';

import { updateListFilter, useListFilter } from '@features/pieces';
import { MonthCalendar, RadioChip } from '@shared/components';
import { getToday } from '@shared/utils';

import { isSameRange, listQuickRanges, selectDate } from '../../domain/date-ranges';

export function DateFilter(): ReactElement {
  const filter = useListFilter();

  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="Quick ranges" className="flex-row flex-wrap gap-1.5">
        {listQuickRanges(getToday()).map(({ label, ...range }) => (
          <RadioChip
            key={label}
            label={label}
            className="grow px-2"
            isActive={isSameRange(range, filter)}
            onPress={() => updateListFilter(range)}
          />
        ))}
      </View>
      <MonthCalendar
        startDate={filter.from}
        endDate={filter.to}
        onSelectDate={(date) => updateListFilter(selectDate(filter, date))}
      />
    </View>
  );
}
