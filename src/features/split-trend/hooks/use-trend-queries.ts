import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import {
  formatTitle,
  getSetupKey,
  type Piece,
  type PieceRepository,
  PRESETS,
  usePieceQuery,
} from '@features/pieces';

import { MAX_TREND_PIECE_COUNT, MIN_TREND_PIECE_COUNT } from '../domain/trend';

const FALLBACK_SETUP_KEY = '2k';
/** Years of imported pieces can repeat hundreds of setups; the picker offers the most recent. */
const MAX_CUSTOM_SETUP_COUNT = 40;

export interface SetupOption {
  key: string;
  label: string;
}

export interface TrendSetups {
  options: SetupOption[];
  initialSetupKey: string;
}

async function readTrendSetups(repository: PieceRepository): Promise<TrendSetups> {
  const presetPiece = await repository.findLatestRepeatedPresetPiece();
  const customPieces = await repository.listLatestPiecePerCustomSetup({
    minPieceCount: MIN_TREND_PIECE_COUNT,
    limit: MAX_CUSTOM_SETUP_COUNT,
  });
  const initialPiece = presetPiece ?? customPieces[0];

  return {
    options: [
      ...PRESETS,
      ...customPieces.map((piece) => ({ key: getSetupKey(piece), label: formatTitle(piece) })),
    ],
    initialSetupKey: initialPiece ? getSetupKey(initialPiece) : FALLBACK_SETUP_KEY,
  };
}

export function useTrendSetups(): UseQueryResult<TrendSetups> {
  return usePieceQuery(['trendSetups'], readTrendSetups);
}

/** Newest first. */
export function useTrendPieces(setupKey: string): UseQueryResult<Piece[]> {
  return usePieceQuery(
    ['trendPieces', setupKey],
    (repository) => repository.listRecentPiecesOfSetup(setupKey, MAX_TREND_PIECE_COUNT),
    {
      placeholderData: keepPreviousData,
    },
  );
}
