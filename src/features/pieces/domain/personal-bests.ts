import type { Piece, PieceResult } from './piece';
import type { PresetKey } from './presets';
import { compareResults, formatComparison, isBetterResult } from './result-comparison';

export interface PersonalBest {
  presetKey: PresetKey;
  piece: Piece;
  /** The piece that `piece` displaced; null for the first result of the preset. */
  previousPiece: Piece | null;
}

/** "5.0 s faster", or "First result" when the personal best displaced no piece. */
export function formatPersonalBestMargin({ piece, previousPiece }: PersonalBest): string {
  return previousPiece ? formatComparison(compareResults(piece, previousPiece)) : 'First result';
}

export function findPersonalBest(
  personalBests: PersonalBest[],
  presetKey: PresetKey,
): PersonalBest | undefined {
  return personalBests.find((personalBest) => personalBest.presetKey === presetKey);
}

export function findNewestPersonalBest(personalBests: PersonalBest[]): PersonalBest | undefined {
  const [newest] = [...personalBests].sort(
    (first, second) =>
      Date.parse(second.piece.performedAt) - Date.parse(first.piece.performedAt) ||
      Date.parse(second.piece.createdAt) - Date.parse(first.piece.createdAt),
  );
  return newest;
}

export function holdsPersonalBest(piece: Piece, personalBests: PersonalBest[]): boolean {
  return personalBests.some((personalBest) => personalBest.piece.id === piece.id);
}

/**
 * Returns each result that was strictly better than the best before it, so the last is the
 * current personal best. `chronologicalResults` are the real pieces of one preset, oldest first.
 */
export function findPersonalBestHistory<Result extends PieceResult>(
  chronologicalResults: Result[],
): Result[] {
  const history: Result[] = [];
  for (const result of chronologicalResults) {
    const bestResult = history.at(-1);
    if (!bestResult || isBetterResult(result, bestResult)) {
      history.push(result);
    }
  }
  return history;
}
