import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@core/theme';
import {
  FeelChip,
  formatTitle,
  MISSING_VALUE,
  PieceBadges,
  PieceLink,
  type PieceRowProps,
  useSplitFormatter,
} from '@features/pieces';
import { Text } from '@shared/components';
import { useIsNarrowLayout } from '@shared/hooks';
import { formatRecordedTime, isInCurrentYear, mergeClassNames } from '@shared/utils';

interface TableLayout {
  rowClassName: string;
  columns: Record<'date' | 'split' | 'rate' | 'drag' | 'feel', Pick<ViewStyle, 'width'>>;
}

/** Fixed columns grow with the user's text size; the title takes the remaining width. */
function useTableLayout(): TableLayout {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FIXED_LAYOUT_FONT_SCALE);

  return {
    rowClassName: useIsNarrowLayout() ? 'gap-1 px-2' : 'gap-1.5 px-4',
    columns: {
      date: { width: 42 * scale },
      split: { width: 48 * scale },
      rate: { width: 25 * scale },
      drag: { width: 28 * scale },
      feel: { width: 52 * scale },
    },
  };
}

export function CompactColumnHeadings(): ReactElement {
  const { rowClassName, columns } = useTableLayout();

  return (
    <View
      aria-hidden
      className={mergeClassNames('flex-row border-b border-border pb-1.5 pt-2.5', rowClassName)}
    >
      <Text variant="caption" className="text-[12px]" style={columns.date}>
        Date
      </Text>
      <Text variant="caption" className="flex-1 text-[12px]">
        Piece
      </Text>
      <Text variant="caption" className="text-right text-[12px]" style={columns.split}>
        /500 m
      </Text>
      <Text variant="caption" className="text-right text-[12px]" style={columns.rate}>
        spm
      </Text>
      <Text variant="caption" className="text-right text-[12px]" style={columns.drag}>
        Drag
      </Text>
      <Text variant="caption" className="text-center text-[12px]" style={columns.feel}>
        Feel
      </Text>
    </View>
  );
}

export function CompactMonthHeading({ title }: { title: string }): ReactElement {
  const { rowClassName } = useTableLayout();

  return (
    <View className={mergeClassNames('border-b border-border py-1.5', rowClassName)}>
      <Text variant="label" role="heading" className="text-[11px]">
        {title}
      </Text>
    </View>
  );
}

export const CompactPieceRow = memo(function CompactPieceRow({
  piece,
  isPersonalBest,
  isYearHidden = false,
}: PieceRowProps): ReactElement {
  const formatSplit = useSplitFormatter();
  const { rowClassName, columns } = useTableLayout();
  const datePattern =
    isYearHidden || isInCurrentYear(piece.performedAt) ? 'D MMM' : 'D MMM[\n]YYYY';

  return (
    <PieceLink
      piece={piece}
      isPersonalBest={isPersonalBest}
      className={mergeClassNames('min-h-[45px] border-b border-border bg-card', rowClassName)}
    >
      <Text variant="caption" className="text-[13px]" style={columns.date}>
        {formatRecordedTime(piece.performedAt, datePattern)}
      </Text>
      <View className="flex-1 flex-row items-center gap-1">
        <Text variant="rowTitle" numberOfLines={1} className="shrink text-[17px]">
          {formatTitle(piece)}
        </Text>
        <PieceBadges isPersonalBest={isPersonalBest} isSample={piece.isSample} />
      </View>
      <Text variant="rowTitle" className="text-right text-[18px]" style={columns.split}>
        {formatSplit(piece.splitTenths)}
      </Text>
      <Text variant="rowTitle" className="text-right text-[15px] text-muted" style={columns.rate}>
        {piece.strokeRate ?? MISSING_VALUE}
      </Text>
      <Text variant="rowTitle" className="text-right text-[15px] text-muted" style={columns.drag}>
        {piece.dragFactor ?? MISSING_VALUE}
      </Text>
      <View style={columns.feel}>
        {piece.feelTag && <FeelChip feelTag={piece.feelTag} className="px-0" />}
      </View>
    </PieceLink>
  );
});
