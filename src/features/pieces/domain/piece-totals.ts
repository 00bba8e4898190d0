import { calculateDistanceM, calculateDurationTenths } from './formulas';
import {
  estimateWorkDistanceM,
  estimateWorkDurationTenths,
  sumWorkDistanceM,
  sumWorkDurationTenths,
} from './interval-totals';
import type { PieceMeasurements } from './piece';

export interface Total {
  value: number;
  isEstimate: boolean;
}

function getExactDistanceM(piece: PieceMeasurements): number | null {
  return (
    piece.distanceM ?? (piece.kind === 'interval' ? sumWorkDistanceM(piece.intervalRows) : null)
  );
}

function getExactDurationTenths(piece: PieceMeasurements): number | null {
  return (
    piece.durationTenths ??
    (piece.kind === 'interval' ? sumWorkDurationTenths(piece.intervalRows) : null)
  );
}

function createEstimate(value: number | null): Total {
  if (value === null) {
    throw new Error('A piece requires distanceM, durationTenths or intervalRows');
  }
  return { value: Math.round(value), isEstimate: true };
}

/** Returns the metres rowed, estimated from the split when they were not recorded. */
export function getTotalDistance(piece: PieceMeasurements): Total {
  const distanceM = getExactDistanceM(piece);
  if (distanceM !== null) {
    return { value: distanceM, isEstimate: false };
  }
  const durationTenths = getExactDurationTenths(piece);
  return createEstimate(
    durationTenths === null
      ? estimateWorkDistanceM(piece.intervalRows, piece.splitTenths)
      : calculateDistanceM(durationTenths, piece.splitTenths),
  );
}

/** Returns the work time in tenths, estimated from the split when it was not recorded. */
export function getTotalDuration(piece: PieceMeasurements): Total {
  const durationTenths = getExactDurationTenths(piece);
  if (durationTenths !== null) {
    return { value: durationTenths, isEstimate: false };
  }
  const distanceM = getExactDistanceM(piece);
  return createEstimate(
    distanceM === null
      ? estimateWorkDurationTenths(piece.intervalRows, piece.splitTenths)
      : calculateDurationTenths(distanceM, piece.splitTenths),
  );
}
