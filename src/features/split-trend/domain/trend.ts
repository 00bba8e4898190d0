import type { Piece } from '@features/pieces/domain';

export const MIN_TREND_PIECE_COUNT = 2;
export const MAX_TREND_PIECE_COUNT = 12;

export interface Trend {
  /** Oldest first. */
  pieces: Piece[];
  firstPiece: Piece;
  lastPiece: Piece;
  medianSplitTenths: number;
  /** Negative when the last piece is faster than the first. */
  deltaTenths: number;
}

/** Truncates the mean of the two middle values, as splits are truncated everywhere. */
function calculateMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  const middleValues = sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
  return Math.floor((Math.min(...middleValues) + Math.max(...middleValues)) / 2);
}

/** Returns null for fewer than `MIN_TREND_PIECE_COUNT` pieces. */
export function calculateTrend(newestFirstPieces: Piece[]): Trend | null {
  const pieces = [...newestFirstPieces].reverse();
  const firstPiece = pieces.at(0);
  const lastPiece = pieces.at(-1);
  if (!firstPiece || !lastPiece || pieces.length < MIN_TREND_PIECE_COUNT) {
    return null;
  }
  return {
    pieces,
    firstPiece,
    lastPiece,
    medianSplitTenths: calculateMedian(pieces.map((piece) => piece.splitTenths)),
    deltaTenths: lastPiece.splitTenths - firstPiece.splitTenths,
  };
}
