import {
  compareResults,
  formatComparison,
  formatPersonalBestMargin,
  getPreset,
  type PersonalBest,
  type Piece,
  type ResultCaption,
} from '@features/pieces/domain';
import { formatShortDate } from '@shared/utils';

export interface PieceDetail {
  piece: Piece;
  previousPieceOfSetup: Piece | null;
  /** Newest first. Empty for a sample, a custom setup and intervals. */
  personalBestHistory: PersonalBest[];
}

export function describePersonalBestStatus({
  piece,
  personalBestHistory,
}: PieceDetail): ResultCaption | null {
  if (piece.isSample) {
    return { text: 'Sample · never counts as a PB', isPersonalBest: false };
  }
  const [currentBest] = personalBestHistory;
  if (!currentBest) {
    return null;
  }

  const { label } = getPreset(currentBest.presetKey);
  if (currentBest.piece.id === piece.id) {
    return {
      text: `Current ${label} PB · ${formatPersonalBestMargin(currentBest)}`,
      isPersonalBest: true,
    };
  }
  const nextBest = personalBestHistory.find(({ previousPiece }) => previousPiece?.id === piece.id);
  if (nextBest) {
    return {
      text: `Former ${label} PB · beaten ${formatShortDate(nextBest.piece.performedAt)}`,
      isPersonalBest: false,
    };
  }
  const comparison = compareResults(piece, currentBest.piece);
  const relation = comparison.improvement === 0 ? 'Equals' : `${formatComparison(comparison)} than`;
  return { text: `${relation} your ${label} PB`, isPersonalBest: false };
}

export function describePreviousPiece({ piece, previousPieceOfSetup }: PieceDetail): string | null {
  if (!previousPieceOfSetup) {
    return null;
  }
  const comparison = compareResults(piece, previousPieceOfSetup);
  const relation =
    comparison.improvement === 0 ? 'Same as' : `${formatComparison(comparison)} than`;
  return `${relation} last time (${formatShortDate(previousPieceOfSetup.performedAt)})`;
}
