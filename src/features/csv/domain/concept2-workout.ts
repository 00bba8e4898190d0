import {
  calculateSplitTenths,
  findPresetKey,
  type IntervalRow,
  isWithinLimit,
  LIMITS,
  parseClockTime,
  type PieceKind,
  type PieceMeasurements,
  sumWorkDistanceM,
  sumWorkDurationTenths,
  TENTHS_PER_SECOND,
} from '@features/pieces/domain';

import { parseWork } from './interval-notation';
import { findIntervalRowError } from './piece-validation';

/** The totals exclude rest. */
interface Concept2Workout {
  description: string;
  distanceM: number;
  durationTenths: number;
  restTenths: number;
}

/** "3x1000m/2:00r row", or "v300m/0:32r...10 row" for variable intervals. */
const INTERVAL_DESCRIPTION_PATTERN = /^(\d+\s?[x×]\s?|v)[\d:]/i;
const REPEATED_INTERVAL_PATTERN = /^(\d+)\s?[x×]\s?([^/]+)\/([\d:.]*)r/i;
/** "30:00 row" */
const TIME_DESCRIPTION_PATTERN = /^\d*:\d\d/;

function classifyWorkout(workout: Concept2Workout): PieceKind {
  const { description, distanceM, durationTenths, restTenths } = workout;
  // Before the presets, because the work distance of 5x1000m equals that of a 5k.
  if (restTenths > 0 || INTERVAL_DESCRIPTION_PATTERN.test(description)) {
    return 'interval';
  }
  const isPresetDistance = findPresetKey({ kind: 'distance', distanceM, durationTenths }) !== null;
  const isPresetTime = findPresetKey({ kind: 'time', distanceM, durationTenths }) !== null;
  if (isPresetDistance !== isPresetTime) {
    return isPresetDistance ? 'distance' : 'time';
  }
  const isWholeSeconds = durationTenths % TENTHS_PER_SECOND === 0;
  return isWholeSeconds && TIME_DESCRIPTION_PATTERN.test(description) ? 'time' : 'distance';
}

/** Returns no rows unless the described set is within the limits and adds up to the work total. */
function createIntervalRows(workout: Concept2Workout): IntervalRow[] {
  const [, countText, workText = '', restText] =
    REPEATED_INTERVAL_PATTERN.exec(workout.description) ?? [];
  const rowCount = Number(countText);
  const work = parseWork(workText);
  const restTenths = restText ? parseClockTime(restText) : 0;
  if (!work || restTenths === null || !isWithinLimit(rowCount, LIMITS.rowCount)) {
    return [];
  }

  const row: IntervalRow = { ...work, splitTenths: null, strokeRate: null, restTenths };
  const rows = Array.from({ length: rowCount }, () => row);
  const matchesWorkTotal =
    sumWorkDistanceM(rows) === workout.distanceM ||
    sumWorkDurationTenths(rows) === workout.durationTenths;
  return matchesWorkTotal && findIntervalRowError(row) === null ? rows : [];
}

export function convertWorkout(workout: Concept2Workout): PieceMeasurements {
  const { distanceM, durationTenths } = workout;
  return {
    kind: classifyWorkout(workout),
    distanceM,
    durationTenths,
    splitTenths: calculateSplitTenths(durationTenths, distanceM),
    intervalRows: createIntervalRows(workout),
  };
}
