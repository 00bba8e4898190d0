import type { ReactElement, ReactNode } from 'react';

import { useAppNavigation } from '@core/navigation';
import { TouchableRow } from '@shared/components';

import { FEEL_LABELS, type Piece } from '../domain';

interface PieceLinkProps {
  piece: Piece;
  /**
   * The row's texts before its feel chip, in visual order, so that speech input can match them
   * (WCAG 2.5.3). Words that are spoken but not shown go in `accessibilityHint`.
   */
  labelPhrases: string[];
  accessibilityHint?: string;
  className: string;
  children: ReactNode;
}

/** A row that opens the piece's detail and that a screen reader reads as one sentence. */
export function PieceLink({ piece, labelPhrases, ...props }: PieceLinkProps): ReactElement {
  const navigation = useAppNavigation();
  const phrases = piece.feelTag ? [...labelPhrases, FEEL_LABELS[piece.feelTag]] : labelPhrases;

  return (
    <TouchableRow
      testID="piece-row"
      aria-label={phrases.join(', ')}
      onPress={() => navigation.navigate('PieceDetail', { pieceId: piece.id })}
      {...props}
    />
  );
}
