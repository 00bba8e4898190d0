import {
  calculateAverageSplitTenths,
  compareResults,
  findPersonalBest,
  findPresetKey,
  formatComparison,
  formatDistance,
  formatTime,
  getPreset,
  type PersonalBest,
  type Piece,
  type ResultCaption,
} from '@features/pieces/domain';

import { getMeasurements, type PieceDraft } from './piece-draft';

const SPLIT_TOLERANCE_TENTHS = 1;
/** Wider, because the monitor truncates each row's split and distance. */
const ROW_AVERAGE_TOLERANCE_TENTHS = 5;

/** Also names the split that will be saved, when a typed value overrides the rows of a set. */
export function formatRowAverage({ kind, intervalRows, splitTenths }: PieceDraft): string | null {
  const averageTenths = calculateAverageSplitTenths(intervalRows);
  if (averageTenths === null) {
    return null;
  }
  const isOverridden =
    kind === 'interval' &&
    splitTenths !== null &&
    Math.abs(splitTenths - averageTenths) > ROW_AVERAGE_TOLERANCE_TENTHS;
  return isOverridden
    ? `Rows average ${formatTime(averageTenths)}; saving ${formatTime(splitTenths)} from below`
    : `Average ${formatTime(averageTenths)}`;
}

/** Returns a hint if the typed split differs from the split that time and distance yield. */
export function formatSplitMismatch(draft: PieceDraft): string | null {
  const measurements = getMeasurements(draft);
  if (!measurements || draft.totalsSplitTenths === null) {
    return null;
  }
  if (Math.abs(measurements.splitTenths - draft.totalsSplitTenths) <= SPLIT_TOLERANCE_TENTHS) {
    return null;
  }
  return `Time and distance give a ${formatTime(draft.totalsSplitTenths)} split. Your numbers are saved as typed.`;
}

/** Returns null for an incomplete result, a sample or a setup that has no personal best. */
export function compareWithPersonalBest(
  draft: PieceDraft,
  personalBests: PersonalBest[],
  editedPiece: Piece | null,
): ResultCaption | null {
  const result = getMeasurements(draft);
  const presetKey = findPresetKey(draft);
  if (!result || presetKey === null || editedPiece?.isSample) {
    return null;
  }

  const bestPiece = findPersonalBest(personalBests, presetKey)?.piece;
  if (!bestPiece) {
    return { text: `Your first ${getPreset(presetKey).label} result`, isPersonalBest: true };
  }

  const isEditingBest = bestPiece.id === editedPiece?.id;
  const baselineName = isEditingBest ? 'the saved result' : 'your PB';
  const comparison = compareResults(result, bestPiece);
  if (comparison.improvement === 0) {
    return {
      text: isEditingBest ? 'Your current PB' : 'Equals your PB',
      isPersonalBest: isEditingBest,
    };
  }
  if (comparison.measure === 'distance' && comparison.improvement < 0) {
    return {
      text: `${formatDistance(-comparison.improvement)} short of ${baselineName}`,
      isPersonalBest: false,
    };
  }
  return {
    text: `${formatComparison(comparison)} than ${baselineName}`,
    isPersonalBest: comparison.improvement > 0,
  };
}
