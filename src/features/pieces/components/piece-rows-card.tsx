import type { ReactElement } from 'react';

import { ListCard } from '@shared/components';

import { holdsPersonalBest, type PersonalBest, type Piece } from '../domain';
import { PieceRow } from './piece-row';

interface PieceRowsCardProps {
  pieces: Piece[];
  personalBests: PersonalBest[];
}

/** Not virtualized; for short lists. */
export function PieceRowsCard({ pieces, personalBests }: PieceRowsCardProps): ReactElement {
  return (
    <ListCard>
      {pieces.map((piece) => (
        <PieceRow
          key={piece.id}
          piece={piece}
          isPersonalBest={holdsPersonalBest(piece, personalBests)}
        />
      ))}
    </ListCard>
  );
}
