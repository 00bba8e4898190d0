import {
  formatDuration,
  insertColons,
  isWithinLimit,
  type Limit,
  LIMITS,
  parseDistance,
  parseDuration,
  parseInteger,
  parseSplit,
  parseTotalTime,
  punctuateSplit,
  punctuateTotalTime,
  TENTHS_PER_SECOND,
} from '@features/pieces/domain';

import {
  type FieldName,
  type FormValues,
  getFieldText,
  getWorkUnit,
  isRowField,
  parseRowField,
  type WorkUnit,
} from './form-values';

export interface FieldFormat {
  label: string;
  /** Shows how typed digits are being read: "6550" → "6:55.0". */
  punctuateText: (text: string) => string;
  parseText: (text: string) => number | null;
  /** Completes the message for text that cannot be parsed. */
  syntaxHint: string;
  /** Null for totals, which are limited by the split that they yield. */
  limit: Limit | null;
  /** The digit count at which the field is validated without waiting for it to lose focus. */
  fullDigitCount: number;
}

function keepText(text: string): string {
  return text;
}

const INTEGER_SYNTAX = {
  punctuateText: keepText,
  parseText: parseInteger,
  syntaxHint: 'is a whole number',
  fullDigitCount: 2,
};

const DISTANCE_SYNTAX = {
  punctuateText: keepText,
  parseText: parseDistance,
  syntaxHint: 'is whole metres, like 2000',
  fullDigitCount: 6,
};

const DURATION_SYNTAX = {
  punctuateText: (text: string) =>
    /^\d{1,2}$/.test(text) ? formatDuration(Number(text) * TENTHS_PER_SECOND) : insertColons(text),
  parseText: parseDuration,
  syntaxHint: 'is m:ss, with seconds 00–59',
  fullDigitCount: 6,
};

export const FIELD_FORMATS = {
  distance: { ...DISTANCE_SYNTAX, label: 'Distance', limit: LIMITS.distanceM },
  duration: { ...DURATION_SYNTAX, label: 'Duration', limit: LIMITS.durationTenths },
  totalDistance: { ...DISTANCE_SYNTAX, label: 'Total distance', limit: null },
  totalTime: {
    label: 'Total time',
    punctuateText: punctuateTotalTime,
    parseText: parseTotalTime,
    syntaxHint: 'is m:ss.t, with seconds 00–59',
    limit: null,
    fullDigitCount: 7,
  },
  split: {
    label: 'Split',
    punctuateText: punctuateSplit,
    parseText: parseSplit,
    syntaxHint: 'is m:ss.t, with seconds 00–59',
    limit: LIMITS.splitTenths,
    fullDigitCount: 4,
  },
  rate: { ...INTEGER_SYNTAX, label: 'Rate', limit: LIMITS.strokeRate },
  drag: { ...INTEGER_SYNTAX, label: 'Drag', limit: LIMITS.dragFactor, fullDigitCount: 3 },
  reps: { ...INTEGER_SYNTAX, label: 'Reps', limit: LIMITS.rowCount },
  rest: { ...DURATION_SYNTAX, label: 'Rest', limit: LIMITS.restTenths, fullDigitCount: 5 },
} satisfies Record<string, FieldFormat>;

export const WORK_FORMATS: Record<WorkUnit, FieldFormat> = {
  distance: { ...DISTANCE_SYNTAX, label: 'Work', limit: LIMITS.rowDistanceM },
  time: { ...DURATION_SYNTAX, label: 'Work', limit: LIMITS.rowDurationTenths },
};

export function getFieldFormat(values: FormValues, name: FieldName): FieldFormat {
  const formatName = isRowField(name) ? parseRowField(name).column : name;
  if (formatName === 'work') {
    return WORK_FORMATS[getWorkUnit(values, name) ?? 'distance'];
  }
  return FIELD_FORMATS[formatName];
}

export function getDisplayedText(values: FormValues, name: FieldName): string {
  return getFieldFormat(values, name).punctuateText(getFieldText(values, name));
}

/** "Split", "Row 3 split" */
export function getFieldLabel(values: FormValues, name: FieldName): string {
  if (!isRowField(name)) {
    return getFieldFormat(values, name).label;
  }
  const { rowIndex, column } = parseRowField(name);
  return `Row ${rowIndex + 1} ${column}`;
}

/** Returns null if `text` is blank, malformed or outside the limit. */
export function parseField({ parseText, limit }: FieldFormat, text: string): number | null {
  const value = parseText(text);
  return limit === null || isWithinLimit(value, limit) ? value : null;
}

/** Explains why `parseField` rejected `text`. */
export function formatFieldError(
  { label, parseText, syntaxHint, limit }: FieldFormat,
  text: string,
): string {
  return limit === null || parseText(text) === null
    ? `${label} ${syntaxHint}`
    : `${label} ${limit.rangeText}`;
}
