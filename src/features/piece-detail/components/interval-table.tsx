import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  createSplitScale,
  formatDuration,
  formatRowWork,
  type IntervalRow,
  MISSING_VALUE,
  useSplitFormatter,
} from '@features/pieces';
import { Card, Text } from '@shared/components';
import { useIsNarrowLayout } from '@shared/hooks';
import { mergeClassNames } from '@shared/utils';

const COLUMN_CLASS_NAMES = {
  number: 'w-4',
  work: 'w-[66px]',
  bar: 'flex-1',
  split: 'w-12 text-right',
  rate: 'w-9 text-right',
  rest: 'w-11 text-right',
};

interface CellProps {
  column: keyof typeof COLUMN_CLASS_NAMES;
  text: string;
  className?: string;
}

function HeaderCell({ column, text }: CellProps): ReactElement {
  return (
    <Text
      variant="label"
      numberOfLines={1}
      adjustsFontSizeToFit
      className={COLUMN_CLASS_NAMES[column]}
    >
      {text}
    </Text>
  );
}

function ValueCell({ column, text, className }: CellProps): ReactElement {
  return (
    <Text
      variant="rowTitle"
      numberOfLines={1}
      adjustsFontSizeToFit
      className={mergeClassNames('text-[17px]', COLUMN_CLASS_NAMES[column], className)}
    >
      {text}
    </Text>
  );
}

export function IntervalTable({ rows }: { rows: IntervalRow[] }): ReactElement {
  const formatSplit = useSplitFormatter();
  const isNarrow = useIsNarrowLayout();
  const splitsTenths = rows.flatMap((row) => row.splitTenths ?? []);
  const getBarRatio = createSplitScale(splitsTenths);

  function renderRow(row: IntervalRow, index: number): ReactElement {
    const work = formatRowWork(row);
    const split = row.splitTenths === null ? MISSING_VALUE : formatSplit(row.splitTenths);
    const rate = String(row.strokeRate ?? MISSING_VALUE);
    const rest = formatDuration(row.restTenths);
    const barRatio = row.splitTenths === null ? 0 : getBarRatio(row.splitTenths);

    return (
      <View
        key={index}
        accessible
        role="group"
        aria-label={`Row ${index + 1}: ${work} at ${split}, rate ${rate}, rest ${rest}`}
        className="min-h-8 flex-row items-center gap-1"
      >
        <ValueCell column="number" text={String(index + 1)} className="text-[14px] text-muted" />
        <ValueCell column="work" text={work} />
        <View className={COLUMN_CLASS_NAMES.bar}>
          <View
            className={mergeClassNames(
              'h-2.5 rounded-full',
              barRatio === 1 ? 'bg-accent' : 'bg-border',
            )}
            style={{ width: `${barRatio * 100}%` }}
          />
        </View>
        <ValueCell column="split" text={split} />
        <ValueCell column="rate" text={rate} className="text-muted" />
        <ValueCell column="rest" text={rest} className="text-muted" />
      </View>
    );
  }

  return (
    <Card className={mergeClassNames('px-4 py-3', isNarrow && '-mx-4 rounded-none border-x-0')}>
      <View aria-hidden className="flex-row gap-1 pb-1">
        <View className={COLUMN_CLASS_NAMES.number} />
        <HeaderCell column="work" text="Work" />
        <View className={COLUMN_CLASS_NAMES.bar} />
        <HeaderCell column="split" text="Split" />
        <HeaderCell column="rate" text="Rate" />
        <HeaderCell column="rest" text="Rest" />
      </View>
      {rows.map(renderRow)}
    </Card>
  );
}
