import type { ReactElement } from 'react';

import { useAppNavigation } from '@core/navigation';
import {
  compareResults,
  formatImprovement,
  formatResult,
  getPreset,
  type PersonalBest,
} from '@features/pieces';
import { ListCard, SectionHeading, Text, TouchableRow } from '@shared/components';
import { formatDate, mergeClassNames } from '@shared/utils';

interface PersonalBestHistoryProps {
  history: PersonalBest[];
  openPieceId: string;
}

export function PersonalBestHistory({
  history,
  openPieceId,
}: PersonalBestHistoryProps): ReactElement | null {
  const navigation = useAppNavigation();
  const [currentBest] = history;
  if (!currentBest) {
    return null;
  }

  return (
    <>
      <SectionHeading title={`${getPreset(currentBest.presetKey).label} PB history`} />
      <ListCard>
        {history.map(({ piece, previousPiece }) => (
          <TouchableRow
            key={piece.id}
            disabled={piece.id === openPieceId}
            className="min-h-11 opacity-100"
            onPress={() => navigation.push('PieceDetail', { pieceId: piece.id })}
          >
            <Text
              variant="caption"
              className={mergeClassNames(
                'flex-1 text-[15px]',
                piece.id === openPieceId && 'font-body-bold text-foreground',
              )}
            >
              {formatDate(piece.performedAt)}
            </Text>
            {previousPiece && (
              <Text variant="rowTitle" className="text-[14px] text-success">
                {formatImprovement(compareResults(piece, previousPiece))}
              </Text>
            )}
            <Text variant="rowTitle" className="text-[19px]">
              {formatResult(piece)}
            </Text>
          </TouchableRow>
        ))}
      </ListCard>
    </>
  );
}
