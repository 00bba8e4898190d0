import type { ReactElement, ReactNode } from 'react';

import { useAppNavigation } from '@core/navigation';
import { TouchableRow } from '@shared/components';
import { formatRecordedTime } from '@shared/utils';

import { FEEL_LABELS, formatTitle, type Piece } from '../domain';
import { useSplitFormatter } from '../hooks/use-split-formatter';

export interface PieceRowProps {
  piece: Piece;
  isPersonalBest: boolean;
  /** True under a month heading, which already states the year. */
  isYearHidden?: boolean;
}

interface PieceLinkProps extends Pick<PieceRowProps, 'piece' | 'isPersonalBest'> {
  className: string;
  children: ReactNode;
}

/** A row that opens the piece's detail and that a screen reader reads as one sentence. */
export function PieceLink({ piece, isPersonalBest, ...props }: PieceLinkProps): ReactElement {
  const navigation = useAppNavigation();
  const formatSplit = useSplitFormatter();
  const phrases = [
    formatTitle(piece),
    isPersonalBest && 'personal best',
    piece.isSample && 'sample',
    formatRecordedTime(piece.performedAt, 'dddd D MMMM YYYY'),
    `split ${formatSplit(piece.splitTenths)}`,
    piece.strokeRate !== null && `rate ${piece.strokeRate}`,
    piece.dragFactor !== null && `drag ${piece.dragFactor}`,
    piece.feelTag && FEEL_LABELS[piece.feelTag],
  ];

  return (
    <TouchableRow
      aria-label={phrases.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('PieceDetail', { pieceId: piece.id })}
      {...props}
    />
  );
}
