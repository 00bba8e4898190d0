import {
  compareResults,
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

  const personalBest = personalBests.find((best) => best.presetKey === presetKey);
  const isEditingBest = editedPiece !== null && personalBest?.piece.id === editedPiece.id;
  const baseline = isEditingBest ? personalBest.previousPiece : personalBest?.piece;
  if (!baseline) {
    return { text: `Your first ${getPreset(presetKey).label} result`, isPersonalBest: true };
  }

  const baselineName = isEditingBest ? 'your previous best' : 'your PB';
  const comparison = compareResults(result, baseline);
  if (comparison.improvement === 0) {
    return { text: `Equals ${baselineName}`, isPersonalBest: false };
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
