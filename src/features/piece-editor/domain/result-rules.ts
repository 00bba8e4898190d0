import {
  calculateSplitTenths,
  formatTime,
  hasDurationTarget,
  isWithinLimit,
  LIMITS,
  parseTotalTime,
} from '@features/pieces/domain';

import { FIELD_FORMATS } from './field-formats';
import {
  type FormValues,
  getTargetUnit,
  hasTypedTotal,
  isBlank,
  isFieldActive,
} from './form-values';
import { getMeasurements, hasImpossibleTotals, type PieceDraft } from './piece-draft';

interface ResultError {
  field: 'totalTime' | 'totalDistance' | 'split' | 'reps';
  message: string;
}

/** An interval piece has no target field, so the target limits apply to its total work. */
function findIntervalWorkError(values: FormValues, draft: PieceDraft): ResultError | null {
  const { field, value, limit } = hasDurationTarget(draft)
    ? ({ field: 'totalTime', value: draft.durationTenths, limit: LIMITS.durationTenths } as const)
    : ({ field: 'totalDistance', value: draft.distanceM, limit: LIMITS.distanceM } as const);
  if (value === null || isWithinLimit(value, limit)) {
    return null;
  }
  // A total that the rows determine has no field of its own.
  return {
    field: isFieldActive(values, field) ? field : 'reps',
    message: `${FIELD_FORMATS[field].label} ${limit.rangeText}`,
  };
}

function getTotalField(values: FormValues): 'totalTime' | 'totalDistance' {
  return isFieldActive(values, 'totalTime') ? 'totalTime' : 'totalDistance';
}

/** Recognizes "1930" typed for 19:30.0. No valid total time is a prefix of another. */
function findMissingTenthsError(values: FormValues, { distanceM }: PieceDraft): ResultError | null {
  const completedText = `${values.totalTime}0`;
  const durationTenths = /^\d{2,}$/.test(completedText) ? parseTotalTime(completedText) : null;
  if (durationTenths === null || distanceM === null || !isFieldActive(values, 'totalTime')) {
    return null;
  }
  return isWithinLimit(calculateSplitTenths(durationTenths, distanceM), LIMITS.splitTenths)
    ? {
        field: 'totalTime',
        message: `Add the tenths: ${completedText} is ${formatTime(durationTenths)}`,
      }
    : null;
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
  if (!isBlank(values.split) || (getTargetUnit(values) !== null && hasTypedTotal(values))) {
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
    workError ??
    findMissingTenthsError(values, draft) ??
    findImpossibleTotalError(values, draft) ??
    findMissingResultError(values, draft)
  );
}
