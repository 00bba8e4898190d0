import dayjs from 'dayjs';
import fc from 'fast-check';

import {
  calculateAverageSplitTenths,
  calculateDistanceM,
  calculateDurationTenths,
  type FeelTag,
  type IntervalRow,
  type Piece,
  sumWorkDistanceM,
  sumWorkDurationTenths,
} from '@features/pieces/domain';
import { createOffsetTimestamp } from '@shared/utils';

import { buildIntervalRow, buildPiece } from './builders';

interface Workout {
  /** The split at the end of the history. */
  splitTenths: number;
  strokeRate: number;
  feelTags: FeelTag[];
  distanceM?: number;
  durationTenths?: number;
  rows?: Partial<IntervalRow>[];
  notes?: string;
}

const EASY: FeelTag[] = ['steady', 'steady', 'solid'];
const HARD: FeelTag[] = ['strong', 'solid', 'grind', 'grind', 'rough'];

const WORKOUTS: Workout[] = [
  {
    distanceM: 2000,
    splitTenths: 1046,
    strokeRate: 30,
    feelTags: HARD,
    notes: 'Settled early and held it through the third 500. Went at 300 to go.',
  },
  {
    rows: Array(8).fill({ workDistanceM: 500 }),
    splitTenths: 1018,
    strokeRate: 30,
    feelTags: HARD,
  },
  {
    durationTenths: 18_000,
    splitTenths: 1160,
    strokeRate: 20,
    feelTags: HARD,
    notes: 'Rate capped.',
  },
  {
    rows: Array(3).fill({ workDurationTenths: 12_000, restTenths: 1200 }),
    splitTenths: 1242,
    strokeRate: 18,
    feelTags: EASY,
  },
  { distanceM: 5000, splitTenths: 1106, strokeRate: 26, feelTags: HARD },
  { distanceM: 10_000, splitTenths: 1212, strokeRate: 20, feelTags: EASY },
  {
    rows: Array(4).fill({ workDistanceM: 1000, restTenths: 2400 }),
    splitTenths: 1064,
    strokeRate: 28,
    feelTags: HARD,
  },
  { durationTenths: 36_000, splitTenths: 1226, strokeRate: 19, feelTags: EASY },
  { distanceM: 500, splitTenths: 920, strokeRate: 38, feelTags: HARD },
  { distanceM: 8000, splitTenths: 1230, strokeRate: 19, feelTags: EASY },
  { distanceM: 6000, splitTenths: 1136, strokeRate: 25, feelTags: HARD },
  { distanceM: 21_097, splitTenths: 1224, strokeRate: 21, feelTags: HARD },
  { distanceM: 1000, splitTenths: 988, strokeRate: 33, feelTags: HARD },
];

const MAX_HISTORY_HOURS = 10 * 365 * 24;
const MAX_HOURS_BETWEEN_PIECES = 36;
const TOTAL_IMPROVEMENT_TENTHS = 55;
const MAX_VARIATION_TENTHS = 14;

function buildMeasurements(
  workout: Workout,
  splitTenths: number,
  variation: number,
): Partial<Piece> {
  const { distanceM, durationTenths, rows = [], strokeRate } = workout;
  if (distanceM) {
    return {
      distanceM,
      durationTenths: Math.round(calculateDurationTenths(distanceM, splitTenths)) + (variation % 3),
    };
  }
  if (durationTenths) {
    return {
      kind: 'time',
      durationTenths,
      distanceM: Math.round(calculateDistanceM(durationTenths, splitTenths)),
    };
  }
  const intervalRows = rows.map((row, index) =>
    buildIntervalRow({
      ...row,
      strokeRate,
      splitTenths: splitTenths + (index === rows.length - 1 ? -12 : (index * 3 + variation) % 10),
    }),
  );
  return {
    kind: 'interval',
    intervalRows,
    distanceM: sumWorkDistanceM(intervalRows),
    durationTenths: sumWorkDurationTenths(intervalRows),
    splitTenths: calculateAverageSplitTenths(intervalRows),
  };
}

/** Generates the log of a slowly improving rower, newest first, ending yesterday. */
export function generateTrainingHistory(pieceCount: number, seed = 1): Piece[] {
  const hoursBetweenPieces = Math.min(MAX_HOURS_BETWEEN_PIECES, MAX_HISTORY_HOURS / pieceCount);
  const latestTime = dayjs().subtract(1, 'day').hour(18).startOf('hour');
  const variations = fc.sample(fc.noBias(fc.nat(MAX_VARIATION_TENTHS)), {
    seed,
    numRuns: pieceCount,
  });

  return variations.map((variation, index) => {
    const workout = WORKOUTS[index % WORKOUTS.length];
    const splitTenths =
      workout.splitTenths + Math.round((TOTAL_IMPROVEMENT_TENTHS * index) / pieceCount) + variation;
    return buildPiece({
      ...buildMeasurements(workout, splitTenths, variation),
      performedAt: createOffsetTimestamp(
        latestTime.subtract(index * hoursBetweenPieces, 'hour').minute(variation * 4),
      ),
      strokeRate: workout.strokeRate + (workout.rows ? 0 : variation % 2),
      dragFactor: (workout.feelTags === EASY ? 115 : 123) + (variation % 3),
      feelTag: workout.feelTags[variation % workout.feelTags.length],
      notes: workout.notes ?? '',
    });
  });
}
