import { memo, type ReactElement } from 'react';
import { type TextProps, useWindowDimensions, View } from 'react-native';

import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@core/theme';
import {
  FeelChip,
  listTitlePhrases,
  MISSING_VALUE,
  PieceLink,
  type PieceRowProps,
  PieceTitle,
  useSplitFormatter,
} from '@features/pieces';
import { Text } from '@shared/components';
import { useIsNarrowLayout } from '@shared/hooks';
import { formatRecordedTime, isInCurrentYear, mergeClassNames } from '@shared/utils';

const COLUMN_WIDTHS = { date: 42, split: 48, rate: 25, drag: 28, feel: 52 };
/** The fixed columns and a legible title, at the default text size. */
const MIN_TABLE_WIDTH = 305;

interface TableLayout {
  rowClassName: string;
  /** The user's text scale, limited to what the window's width can hold. */
  scale: number;
}

function useTableLayout(): TableLayout {
  const { width, fontScale } = useWindowDimensions();

  return {
    rowClassName: useIsNarrowLayout() ? 'gap-1 px-2' : 'gap-1.5 px-4',
    scale: Math.max(1, Math.min(fontScale, MAX_FIXED_LAYOUT_FONT_SCALE, width / MIN_TABLE_WIDTH)),
  };
}

function getColumnProps(column: keyof typeof COLUMN_WIDTHS, scale: number): TextProps {
  return { maxFontSizeMultiplier: scale, style: { width: COLUMN_WIDTHS[column] * scale } };
}

export function CompactColumnHeadings(): ReactElement {
  const { rowClassName, scale } = useTableLayout();

  return (
    <View
      aria-hidden
      className={mergeClassNames('flex-row border-b border-border pb-1.5 pt-2.5', rowClassName)}
    >
      <Text variant="caption" className="text-[12px]" {...getColumnProps('date', scale)}>
        Date
      </Text>
      <Text variant="caption" className="flex-1 text-[12px]" maxFontSizeMultiplier={scale}>
        Piece
      </Text>
      <Text
        variant="caption"
        className="text-right text-[12px]"
        {...getColumnProps('split', scale)}
      >
        /500 m
      </Text>
      <Text variant="caption" className="text-right text-[12px]" {...getColumnProps('rate', scale)}>
        spm
      </Text>
      <Text variant="caption" className="text-right text-[12px]" {...getColumnProps('drag', scale)}>
        Drag
      </Text>
      <Text
        variant="caption"
        className="text-center text-[12px]"
        {...getColumnProps('feel', scale)}
      >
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
  const { rowClassName, scale } = useTableLayout();
  const datePattern =
    isYearHidden || isInCurrentYear(piece.performedAt) ? 'D MMM' : 'D MMM[\n]YYYY';
  const date = formatRecordedTime(piece.performedAt, datePattern);
  const split = formatSplit(piece.splitTenths);
  const rate = String(piece.strokeRate ?? MISSING_VALUE);
  const drag = String(piece.dragFactor ?? MISSING_VALUE);

  return (
    <PieceLink
      piece={piece}
      labelPhrases={[date, ...listTitlePhrases(piece, isPersonalBest), split, rate, drag]}
      accessibilityHint="Date, piece, split, rate, drag and feel"
      className={mergeClassNames('min-h-[45px] border-b border-border bg-card py-1', rowClassName)}
    >
      <Text variant="caption" className="text-[13px]" {...getColumnProps('date', scale)}>
        {date}
      </Text>
      <PieceTitle
        piece={piece}
        isPersonalBest={isPersonalBest}
        className="text-[17px]"
        maxFontSizeMultiplier={scale}
      />
      <Text
        variant="rowTitle"
        className="text-right text-[18px]"
        {...getColumnProps('split', scale)}
      >
        {split}
      </Text>
      <Text
        variant="rowTitle"
        className="text-right text-[15px] text-muted"
        {...getColumnProps('rate', scale)}
      >
        {rate}
      </Text>
      <Text
        variant="rowTitle"
        className="text-right text-[15px] text-muted"
        {...getColumnProps('drag', scale)}
      >
        {drag}
      </Text>
      <View style={{ width: COLUMN_WIDTHS.feel * scale }}>
        {piece.feelTag && <FeelChip feelTag={piece.feelTag} className="px-0" />}
      </View>
    </PieceLink>
  );
});
