import {
  calculateAverageSplitTenths,
  calculateAverageStrokeRate,
  calculateSplitTenths,
  type IntervalRow,
  isWithinLimit,
  LIMITS,
  type PieceMeasurements,
  sumWorkDistanceM,
  sumWorkDurationTenths,
} from '@features/pieces/domain';

import type { ParsedForm, ParsedRow } from './parsed-form';

/** What the form yields so far: each typed value, or else the value derived from the others. */
export interface PieceDraft extends Omit<PieceMeasurements, 'splitTenths'> {
  /** The split that time and distance yield, even if it is outside the limit. */
  totalsSplitTenths: number | null;
  splitTenths: number | null;
  strokeRate: number | null;
}

/** Returns no rows until every row has its work, so no total comes from part of a set. */
function buildIntervalRows(rows: ParsedRow[]): IntervalRow[] {
  if (rows.some((row) => row.work === null)) {
    return [];
  }
  return rows.map(({ unit, work, split, rate, rest }) => ({
    workDistanceM: unit === 'distance' ? work : null,
    workDurationTenths: unit === 'time' ? work : null,
    splitTenths: split,
    strokeRate: rate,
    restTenths: rest ?? 0,
  }));
}

export function derivePieceDraft(form: ParsedForm): PieceDraft {
  const intervalRows = buildIntervalRows(form.rows);
  const rowsDistanceM = sumWorkDistanceM(intervalRows);
  const rowsDurationTenths = sumWorkDurationTenths(intervalRows);
  const targetDistanceM = form.kind === 'interval' ? rowsDistanceM : form.distance;
  const targetDurationTenths = form.kind === 'interval' ? rowsDurationTenths : form.duration;

  const distanceM = targetDistanceM ?? form.totalDistance;
  const durationTenths = targetDurationTenths ?? form.totalTime;
  const totalsSplitTenths =
    distanceM !== null && durationTenths !== null
      ? calculateSplitTenths(durationTenths, distanceM)
      : null;

  // A breakdown of only part of a piece says nothing about the piece's averages.
  const rowsCoverTarget =
    rowsDistanceM === targetDistanceM && rowsDurationTenths === targetDurationTenths;
  const averagedRows = rowsCoverTarget ? intervalRows : [];
  const derivedSplitTenths = totalsSplitTenths ?? calculateAverageSplitTenths(averagedRows);
  const splitTenths =
    form.split ??
    (isWithinLimit(derivedSplitTenths, LIMITS.splitTenths) ? derivedSplitTenths : null);

  return {
    kind: form.kind,
    distanceM,
    durationTenths,
    intervalRows,
    totalsSplitTenths,
    splitTenths,
    strokeRate: form.rate ?? calculateAverageStrokeRate(averagedRows, splitTenths),
  };
}

export function hasImpossibleTotals({ totalsSplitTenths }: PieceDraft): boolean {
  return totalsSplitTenths !== null && !isWithinLimit(totalsSplitTenths, LIMITS.splitTenths);
}

/** Returns null until the draft has a valid split and a measure of the work. */
export function getMeasurements(draft: PieceDraft): PieceMeasurements | null {
  const { kind, distanceM, durationTenths, splitTenths, intervalRows } = draft;
  const hasWorkByKind = {
    distance: distanceM !== null,
    time: durationTenths !== null,
    interval: distanceM !== null || durationTenths !== null || intervalRows.length > 0,
  };
  if (splitTenths === null || !hasWorkByKind[kind] || hasImpossibleTotals(draft)) {
    return null;
  }
  return { kind, distanceM, durationTenths, splitTenths, intervalRows };
}
