import { ESTIMATE_PREFIX, formatDistance, formatDuration, formatTime } from './formatting';
import type { IntervalRow, PieceMeasurements } from './piece';
import { getTotalDistance, getTotalDuration, type Total } from './piece-totals';
import { findRepeatedRow } from './setups';

function formatTotal({ value, isEstimate }: Total, formatValue: (value: number) => string): string {
  return `${isEstimate ? ESTIMATE_PREFIX : ''}${formatValue(value)}`;
}

/** "2000 m", or "≈7826 m" for an estimate. */
export function formatTotalDistance(piece: PieceMeasurements): string {
  return formatTotal(getTotalDistance(piece), formatDistance);
}

/** "6:55.0", or "≈7:00.0" for an estimate. */
export function formatTotalTime(piece: PieceMeasurements): string {
  return formatTotal(getTotalDuration(piece), formatTime);
}

/** Formats the total that ranks the piece: distance for a timed piece, otherwise time. */
export function formatResult(piece: PieceMeasurements): string {
  return piece.kind === 'time' ? formatTotalDistance(piece) : formatTotalTime(piece);
}

/** "500 m" or "20:00" */
export function formatRowWork({ workDistanceM, workDurationTenths }: IntervalRow): string {
  if (workDistanceM !== null) {
    return formatDistance(workDistanceM);
  }
  if (workDurationTenths !== null) {
    return formatDuration(workDurationTenths);
  }
  throw new Error('An interval row requires workDistanceM or workDurationTenths');
}

/** Returns "8×500 m/1:00r", or null if `rows` is empty or its rows differ. */
export function formatRepeatedRows(rows: IntervalRow[]): string | null {
  const row = findRepeatedRow(rows);
  if (!row) {
    return null;
  }
  const restSuffix = row.restTenths > 0 ? `/${formatDuration(row.restTenths)}r` : '';
  return `${rows.length}×${formatRowWork(row)}${restSuffix}`;
}

export function formatTitle(piece: PieceMeasurements): string {
  if (piece.kind === 'distance') {
    return formatTotalDistance(piece);
  }
  if (piece.kind === 'time') {
    return formatDuration(getTotalDuration(piece).value);
  }
  const rowCount = piece.intervalRows.length;
  const prefix = rowCount === 0 ? 'Intervals' : `${rowCount} intervals`;
  return formatRepeatedRows(piece.intervalRows) ?? `${prefix} · ${formatTotalDistance(piece)}`;
}
