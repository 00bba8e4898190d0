import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@shared/components';
import { formatRecordedTime, isInCurrentYear } from '@shared/utils';

import { MISSING_VALUE, type Piece } from '../domain';
import { useSplitFormatter } from '../hooks/use-split-formatter';
import { FeelChip } from './feel-chip';
import { PieceLink } from './piece-link';
import { listTitlePhrases, PieceTitle } from './piece-title';

export interface PieceRowProps {
  piece: Piece;
  isPersonalBest: boolean;
  /** True under a month heading, which already states the year. */
  isYearHidden?: boolean;
}

export const PieceRow = memo(function PieceRow({
  piece,
  isPersonalBest,
  isYearHidden = false,
}: PieceRowProps): ReactElement {
  const formatSplit = useSplitFormatter();
  const split = formatSplit(piece.splitTenths);
  const datePattern =
    isYearHidden || isInCurrentYear(piece.performedAt) ? 'ddd D MMM' : 'D MMM YYYY';
  const details = [
    formatRecordedTime(piece.performedAt, datePattern),
    `${piece.strokeRate ?? MISSING_VALUE} spm`,
    `drag ${piece.dragFactor ?? MISSING_VALUE}`,
  ];

  return (
    <PieceLink
      piece={piece}
      labelPhrases={[...listTitlePhrases(piece, isPersonalBest), split, ...details]}
      className="flex-col items-stretch gap-0.5 py-2.5"
    >
      <View className="flex-row items-center gap-2">
        <PieceTitle piece={piece} isPersonalBest={isPersonalBest} />
        <Text variant="heading">{split}</Text>
      </View>
      <View className="min-h-[22px] flex-row items-center justify-between gap-2">
        <Text variant="caption" className="shrink">
          {details.join(' · ')}
        </Text>
        {piece.feelTag && <FeelChip feelTag={piece.feelTag} />}
      </View>
    </PieceLink>
  );
});
