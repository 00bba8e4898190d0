import {
  findRepeatedRow,
  formatDuration,
  formatTime,
  type IntervalRow,
  type Piece,
} from '@features/pieces/domain';
import { createOffsetTimestamp } from '@shared/utils';

import { type FormValues, isFieldActive, type RowValues } from './form-values';
import { formatReps } from './interval-builder';
import { parseForm } from './parsed-form';
import { derivePieceDraft } from './piece-draft';

function formatOptional(
  value: number | null,
  formatValue: (value: number) => string = String,
): string {
  return value === null ? '' : formatValue(value);
}

/** Formats a time as the keypad would type it, so Backspace and a new digit correct it. */
function formatTimeDigits(tenths: number): string {
  return formatTime(tenths).replace(/\D/g, '');
}

function formatRowSetup(row: IntervalRow): Pick<RowValues, 'unit' | 'work' | 'rest'> {
  const rest = formatDuration(row.restTenths);
  return row.workDurationTenths === null
    ? { unit: 'distance', work: formatOptional(row.workDistanceM), rest }
    : { unit: 'time', work: formatDuration(row.workDurationTenths), rest };
}

function formatRow(row: IntervalRow, index: number): RowValues {
  return {
    ...formatRowSetup(row),
    key: index,
    split: formatOptional(row.splitTenths, formatTimeDigits),
    rate: formatOptional(row.strokeRate),
  };
}

export function createBlankValues(defaultDrag: number): FormValues {
  return {
    kind: 'distance',
    isTargetEditable: false,
    distance: '',
    duration: '',
    totalTime: '',
    totalDistance: '',
    split: '',
    rate: '',
    drag: String(defaultDrag),
    reps: '',
    work: '',
    unit: 'distance',
    rest: '',
    rows: [],
    performedAt: createOffsetTimestamp(new Date()),
    feelTag: 'steady',
    notes: '',
  };
}

/** Copies kind, target, drag, and each row's work and rest. */
export function createDuplicateValues(piece: Piece, defaultDrag: number): FormValues {
  const { kind, distanceM, durationTenths, intervalRows } = piece;
  const rows = intervalRows.map((row, index) => ({
    ...formatRow(row, index),
    split: '',
    rate: '',
  }));
  const repeatedRow = findRepeatedRow(intervalRows);
  const values: FormValues = {
    ...createBlankValues(piece.dragFactor ?? defaultDrag),
    ...(repeatedRow && formatRowSetup(repeatedRow)),
    kind,
    isTargetEditable: piece.presetKey === null,
    distance: kind === 'distance' ? formatOptional(distanceM) : '',
    duration: kind === 'time' ? formatOptional(durationTenths, formatDuration) : '',
    reps: formatReps(rows),
    rows,
  };

  if (kind !== 'interval' || rows.length > 0) {
    return values;
  }
  // Without rows, a total is the only record of an interval piece's target.
  return distanceM === null
    ? { ...values, totalTime: formatOptional(durationTenths, formatTimeDigits) }
    : { ...values, totalDistance: String(distanceM) };
}

/** A stored split or rate that equals the derived value is left blank, so it reopens as a proposal. */
export function createEditValues(piece: Piece, defaultDrag: number): FormValues {
  const setupValues = createDuplicateValues(piece, defaultDrag);
  const values: FormValues = {
    ...setupValues,
    totalTime: isFieldActive(setupValues, 'totalTime')
      ? formatOptional(piece.durationTenths, formatTimeDigits)
      : '',
    totalDistance: isFieldActive(setupValues, 'totalDistance')
      ? formatOptional(piece.distanceM)
      : '',
    drag: formatOptional(piece.dragFactor),
    rows: piece.intervalRows.map(formatRow),
    performedAt: piece.performedAt,
    feelTag: piece.feelTag,
    notes: piece.notes,
  };

  if (derivePieceDraft(parseForm(values)).splitTenths !== piece.splitTenths) {
    values.split = formatTimeDigits(piece.splitTenths);
  }
  // Derived again, because the average rate depends on the split.
  if (derivePieceDraft(parseForm(values)).strokeRate !== piece.strokeRate) {
    values.rate = formatOptional(piece.strokeRate);
  }
  return values;
}
