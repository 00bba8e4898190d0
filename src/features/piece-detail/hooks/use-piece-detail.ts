import type { UseQueryResult } from '@tanstack/react-query';

import { usePieceQuery } from '@features/pieces';

import type { PieceDetail } from '../domain/piece-detail';

/** The data is null once the piece has been deleted. */
export function usePieceDetail(pieceId: string): UseQueryResult<PieceDetail | null> {
  return usePieceQuery(['detail', pieceId], async (repository) => {
    const piece = await repository.findPiece(pieceId);
    if (!piece) {
      return null;
    }
    const { presetKey, isSample } = piece;
    return {
      piece,
      previousPieceOfSetup: await repository.findPreviousPieceOfSetup(piece),
      personalBestHistory:
        presetKey && !isSample ? await repository.listPersonalBestHistory(presetKey) : [],
    };
  });
}
