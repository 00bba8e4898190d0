import { isWithinLimit, LIMITS } from '@features/pieces/domain';

import { FIELD_FORMATS, getFieldFormat, parseField } from './field-formats';
import { type FieldName, type FormValues, getFieldText, isRowField } from './form-values';
import { parseForm } from './parsed-form';
import { derivePieceDraft } from './piece-draft';

const DIGITS_PATTERN = /^\d+$/;
const TENTHS_DIGIT_PATTERN = /[.,]\d$/;

function getTotalsSplitTenths(values: FormValues): number | null {
  return derivePieceDraft(parseForm(values)).totalsSplitTenths;
}

/** True if a total is already so large that a further digit cannot make it valid. */
function isTotalTooLarge(values: FormValues, field: FieldName): boolean {
  if (field === 'totalTime') {
    return (getTotalsSplitTenths(values) ?? 0) > LIMITS.splitTenths.max;
  }
  if (field === 'totalDistance') {
    return (getTotalsSplitTenths(values) ?? Infinity) < LIMITS.splitTenths.min;
  }
  return false;
}

/** True if no further key is expected, so an error is not premature. */
export function isFieldFull(values: FormValues, field: FieldName): boolean {
  const format = getFieldFormat(values, field);
  const text = getFieldText(values, field);
  if (DIGITS_PATTERN.test(text)) {
    return text.length >= format.fullDigitCount || isTotalTooLarge(values, field);
  }
  const hasTenths = format === FIELD_FORMATS.split || format === FIELD_FORMATS.totalTime;
  return hasTenths && TENTHS_DIGIT_PATTERN.test(text);
}

/** True if the keypad should advance from `field` without a tap on Next. */
export function isFieldComplete(values: FormValues, field: FieldName): boolean {
  const format = getFieldFormat(values, field);
  const text = getFieldText(values, field);

  if (field === 'totalTime' || field === 'totalDistance') {
    // A further digit multiplies a total by at least 6, and valid splits span a factor of 5.
    const isUnambiguous =
      field === 'totalDistance' || DIGITS_PATTERN.test(text) || isFieldFull(values, field);
    return isUnambiguous && isWithinLimit(getTotalsSplitTenths(values), LIMITS.splitTenths);
  }
  const advancesWhenFull =
    format === FIELD_FORMATS.split || (format === FIELD_FORMATS.rate && isRowField(field));
  return advancesWhenFull && isFieldFull(values, field) && parseField(format, text) !== null;
}
