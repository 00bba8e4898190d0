import { isWithinLimit, LIMITS } from '@features/pieces/domain';

import { type FormValues, getTargetUnit, isBlank, isFieldActive } from './form-values';
import { getMeasurements, hasImpossibleTotals, type PieceDraft } from './piece-draft';

export interface ResultError {
  field: 'totalTime' | 'totalDistance' | 'split' | 'reps';
  message: string;
}

/** An interval piece has no target field, so the target limits apply to its total work. */
function findIntervalWorkError(values: FormValues, draft: PieceDraft): ResultError | null {
  const { distanceM, durationTenths } = draft;
  const targetUnit = getTargetUnit(values);

  if (distanceM !== null && targetUnit !== 'time') {
    const field = targetUnit === null ? 'totalDistance' : 'reps';
    const message = `Total distance ${LIMITS.distanceM.rangeText}`;
    return isWithinLimit(distanceM, LIMITS.distanceM) ? null : { field, message };
  }
  if (durationTenths !== null && targetUnit !== 'distance') {
    const field = targetUnit === null ? 'totalTime' : 'reps';
    const message = `Total time ${LIMITS.durationTenths.rangeText}`;
    return isWithinLimit(durationTenths, LIMITS.durationTenths) ? null : { field, message };
  }
  return null;
}

function getTotalField(values: FormValues): 'totalTime' | 'totalDistance' {
  return isFieldActive(values, 'totalTime') ? 'totalTime' : 'totalDistance';
}

function findImpossibleTotalError(values: FormValues, draft: PieceDraft): ResultError | null {
  if (!hasImpossibleTotals(draft)) {
    return null;
  }
  const isTooFast =
    draft.totalsSplitTenths !== null && draft.totalsSplitTenths < LIMITS.splitTenths.min;
  return {
    field: getTotalField(values),
    message: `Too ${isTooFast ? 'fast' : 'slow'}. Split ${LIMITS.splitTenths.rangeText}`,
  };
}

function findMissingResultError(values: FormValues, draft: PieceDraft): ResultError | null {
  if (getMeasurements(draft)) {
    return null;
  }
  const blankFields = (['split', 'totalDistance', 'totalTime'] as const).filter(
    (field) => !isFieldActive(values, field) || isBlank(values[field]),
  );
  const [firstBlankField] = blankFields;

  if (values.kind === 'interval' && values.rows.length === 0) {
    const message = 'Enter two of distance, time and split';
    return firstBlankField && blankFields.length > 1 ? { field: firstBlankField, message } : null;
  }
  // A typed result that is unusable has an error of its own, or an error in its target.
  const hasTypedTotal = getTargetUnit(values) !== null && !isBlank(values[getTotalField(values)]);
  if (!isBlank(values.split) || hasTypedTotal) {
    return null;
  }
  if (values.kind === 'interval') {
    return { field: 'split', message: "Enter the average, or every row's split" };
  }
  const totalName = values.kind === 'distance' ? 'time' : 'distance';
  return { field: getTotalField(values), message: `Enter the ${totalName} or the split` };
}

/** Applies the rules that involve several fields. */
export function findResultError(values: FormValues, draft: PieceDraft): ResultError | null {
  const workError = values.kind === 'interval' ? findIntervalWorkError(values, draft) : null;
  return (
    workError ?? findImpossibleTotalError(values, draft) ?? findMissingResultError(values, draft)
  );
}
