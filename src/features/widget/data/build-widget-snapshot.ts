import type { WidgetSnapshot } from '@core/services';
import {
  findPersonalBest,
  formatSplit,
  formatTitle,
  formatTotalTime,
  type PieceRepository,
} from '@features/pieces';
import type { SplitStyle } from '@features/preferences';

export async function buildWidgetSnapshot(
  repository: PieceRepository,
  splitStyle: SplitStyle,
): Promise<WidgetSnapshot> {
  const [latestPiece, personalBests] = await Promise.all([
    repository.findLatestRealPiece(),
    repository.listPersonalBests(),
  ]);
  const best2kPiece = findPersonalBest(personalBests, '2k')?.piece ?? null;

  return {
    latestPiece: latestPiece && {
      title: formatTitle(latestPiece),
      split: formatSplit(latestPiece.splitTenths, splitStyle),
    },
    personalBest2k: best2kPiece && {
      time: formatTotalTime(best2kPiece),
      split: formatSplit(best2kPiece.splitTenths, splitStyle),
    },
  };
}
