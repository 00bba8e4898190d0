import {
  calculateSplitTenths,
  formatDistance,
  formatDuration,
  formatTime,
  hasDurationTarget,
  type IntervalRow,
  isWithinLimit,
  type Limit,
  LIMITS,
  type Piece,
  type PieceMeasurements,
  sumWorkDistanceM,
  sumWorkDurationTenths,
} from '@features/pieces/domain';

// Each function returns the reason that the import preview shows, or null if the value is valid.

function findLimitError(
  label: string,
  value: number | null,
  limit: Limit,
  formatValue: (value: number) => string = String,
): string | null {
  if (value === null || isWithinLimit(value, limit)) {
    return null;
  }
  return `${label} ${formatValue(value)} is outside ${limit.rangeText}`;
}

export function findIntervalRowError(row: IntervalRow): string | null {
  return (
    findLimitError('interval', row.workDistanceM, LIMITS.rowDistanceM, formatDistance) ??
    findLimitError('interval', row.workDurationTenths, LIMITS.rowDurationTenths, formatDuration) ??
    findLimitError('interval split', row.splitTenths, LIMITS.splitTenths, formatTime) ??
    findLimitError('interval rate', row.strokeRate, LIMITS.strokeRate) ??
    findLimitError('rest', row.restTenths, LIMITS.restTenths, formatDuration)
  );
}

function findIntervalsError(rows: IntervalRow[]): string | null {
  if (rows.length > LIMITS.rowCount.max) {
    return `more than ${LIMITS.rowCount.max} intervals`;
  }
  return rows.map(findIntervalRowError).find((error) => error !== null) ?? null;
}

function findWorkTotalError(piece: PieceMeasurements): string | null {
  if (piece.kind !== 'interval') {
    return null;
  }
  const workDistanceM = sumWorkDistanceM(piece.intervalRows);
  if (workDistanceM !== null && workDistanceM !== piece.distanceM) {
    return `the distance isn't the ${formatDistance(workDistanceM)} that the intervals add up to`;
  }
  const workDurationTenths = sumWorkDurationTenths(piece.intervalRows);
  if (workDurationTenths !== null && workDurationTenths !== piece.durationTenths) {
    return `the time isn't the ${formatDuration(workDurationTenths)} that the intervals add up to`;
  }
  return null;
}

function findTargetError(piece: PieceMeasurements): string | null {
  const { kind, distanceM, durationTenths, intervalRows } = piece;
  if (distanceM === null && durationTenths === null) {
    return kind === 'interval' && intervalRows.length > 0 ? null : 'no distance or time';
  }
  if (hasDurationTarget(piece)) {
    return durationTenths === null
      ? 'no time'
      : findLimitError('time', durationTenths, LIMITS.durationTenths, formatDuration);
  }
  return distanceM === null
    ? 'no distance'
    : findLimitError('distance', distanceM, LIMITS.distanceM, formatDistance);
}

function findDerivedSplitError({ distanceM, durationTenths }: PieceMeasurements): string | null {
  if (distanceM === null || durationTenths === null) {
    return null;
  }
  if (distanceM === 0) {
    return 'no distance';
  }
  const splitTenths = calculateSplitTenths(durationTenths, distanceM);
  return findLimitError('split', splitTenths, LIMITS.splitTenths, formatTime);
}

/** Applies the editor's numeric limits. Rate and drag may be null. */
export function findPieceError(piece: Piece): string | null {
  return (
    findIntervalsError(piece.intervalRows) ??
    findWorkTotalError(piece) ??
    findDerivedSplitError(piece) ??
    findTargetError(piece) ??
    findLimitError('split', piece.splitTenths, LIMITS.splitTenths, formatTime) ??
    findLimitError('rate', piece.strokeRate, LIMITS.strokeRate) ??
    findLimitError('drag', piece.dragFactor, LIMITS.dragFactor)
  );
}
