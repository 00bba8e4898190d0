import { calculateDistanceM, calculateDurationTenths, calculateSplitTenths } from './formulas';
import type { IntervalRow } from './piece';

/** Returns null if `values` is empty or contains null. */
function sumKnownValues(values: (number | null)[]): number | null {
  let total = 0;
  for (const value of values) {
    if (value === null) {
      return null;
    }
    total += value;
  }
  return values.length > 0 ? total : null;
}

function calculateRowDistanceM(
  row: IntervalRow,
  fallbackSplitTenths: number | null,
): number | null {
  const splitTenths = row.splitTenths ?? fallbackSplitTenths;
  if (row.workDurationTenths === null || splitTenths === null) {
    return row.workDistanceM;
  }
  return calculateDistanceM(row.workDurationTenths, splitTenths);
}

function calculateRowDurationTenths(
  row: IntervalRow,
  fallbackSplitTenths: number | null,
): number | null {
  const splitTenths = row.splitTenths ?? fallbackSplitTenths;
  if (row.workDistanceM === null || splitTenths === null) {
    return row.workDurationTenths;
  }
  return calculateDurationTenths(row.workDistanceM, splitTenths);
}

/** Returns the exact work distance, or null unless every row is set in metres. */
export function sumWorkDistanceM(rows: IntervalRow[]): number | null {
  return sumKnownValues(rows.map((row) => row.workDistanceM));
}

/** Returns the exact work time, or null unless every row is set in time. */
export function sumWorkDurationTenths(rows: IntervalRow[]): number | null {
  return sumKnownValues(rows.map((row) => row.workDurationTenths));
}

export function sumRestTenths(rows: IntervalRow[]): number | null {
  return sumKnownValues(rows.map((row) => row.restTenths));
}

/** Unrounded. `fallbackSplitTenths` applies to rows without a split. */
export function estimateWorkDistanceM(
  rows: IntervalRow[],
  fallbackSplitTenths: number | null,
): number | null {
  return sumKnownValues(rows.map((row) => calculateRowDistanceM(row, fallbackSplitTenths)));
}

/** Unrounded. `fallbackSplitTenths` applies to rows without a split. */
export function estimateWorkDurationTenths(
  rows: IntervalRow[],
  fallbackSplitTenths: number | null,
): number | null {
  return sumKnownValues(rows.map((row) => calculateRowDurationTenths(row, fallbackSplitTenths)));
}

/** Returns total work time over total work distance, or null unless every row has a split. */
export function calculateAverageSplitTenths(rows: IntervalRow[]): number | null {
  const distanceM = estimateWorkDistanceM(rows, null);
  const durationTenths = estimateWorkDurationTenths(rows, null);
  if (distanceM === null || durationTenths === null) {
    return null;
  }
  return calculateSplitTenths(durationTenths, distanceM);
}

/** Returns the time-weighted mean, or null unless every row has a rate and a known duration. */
export function calculateAverageStrokeRate(
  rows: IntervalRow[],
  fallbackSplitTenths: number | null,
): number | null {
  let weightedRateSum = 0;
  let totalDurationTenths = 0;
  for (const row of rows) {
    const durationTenths = calculateRowDurationTenths(row, fallbackSplitTenths);
    if (durationTenths === null || row.strokeRate === null) {
      return null;
    }
    weightedRateSum += row.strokeRate * durationTenths;
    totalDurationTenths += durationTenths;
  }
  return rows.length > 0 ? Math.round(weightedRateSum / totalDurationTenths) : null;
}
