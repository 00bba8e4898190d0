import dayjs from 'dayjs';

import { createOffsetTimestamp } from '@shared/utils';

import type { Piece, PieceMeasurements } from './piece';
import { findPresetKey } from './setups';

type SampleDefinition = PieceMeasurements &
  Pick<Piece, 'strokeRate' | 'dragFactor' | 'feelTag' | 'notes'> & {
    ageDays: number;
    hour: number;
  };

const SAMPLE_DEFINITIONS: SampleDefinition[] = [
  {
    ageDays: 1,
    hour: 18,
    kind: 'distance',
    distanceM: 2000,
    durationTenths: 4384,
    splitTenths: 1096,
    strokeRate: 30,
    dragFactor: 125,
    feelTag: 'strong',
    notes: 'Even through the middle 1000, then up two pips for the last 300.',
    intervalRows: [],
  },
  {
    ageDays: 3,
    hour: 7,
    kind: 'interval',
    distanceM: 4000,
    durationTenths: null,
    splitTenths: 1118,
    strokeRate: 28,
    dragFactor: 125,
    feelTag: 'grind',
    notes: 'The third one hurt. Found a little extra for the last.',
    intervalRows: [1120, 1122, 1129, 1101].map((splitTenths) => ({
      workDistanceM: 1000,
      workDurationTenths: null,
      splitTenths,
      strokeRate: 28,
      restTenths: 1800,
    })),
  },
  {
    ageDays: 5,
    hour: 18,
    kind: 'time',
    distanceM: 7318,
    durationTenths: 18_000,
    splitTenths: 1229,
    strokeRate: 20,
    dragFactor: 120,
    feelTag: 'solid',
    notes: 'Rate capped at 20.',
    intervalRows: [],
  },
  {
    ageDays: 8,
    hour: 9,
    kind: 'distance',
    distanceM: 10_000,
    durationTenths: 25_652,
    splitTenths: 1282,
    strokeRate: 19,
    dragFactor: 115,
    feelTag: 'steady',
    notes: '',
    intervalRows: [],
  },
  {
    ageDays: 10,
    hour: 19,
    kind: 'distance',
    distanceM: 5000,
    durationTenths: 11_873,
    splitTenths: 1187,
    strokeRate: 25,
    dragFactor: 120,
    feelTag: 'rough',
    notes: 'Went out too hard and paid for it from 3k.',
    intervalRows: [],
  },
  {
    ageDays: 13,
    hour: 7,
    kind: 'distance',
    distanceM: 500,
    durationTenths: 986,
    splitTenths: 986,
    strokeRate: 37,
    dragFactor: 135,
    feelTag: 'solid',
    notes: '',
    intervalRows: [],
  },
];

/** Creates the first-launch samples, with fixed ids, dated in the two weeks before `now`. */
export function createSamplePieces(now: Date): Piece[] {
  return SAMPLE_DEFINITIONS.map(({ ageDays, hour, ...fields }, index) => ({
    ...fields,
    id: `00000000-0000-4000-8000-00000000000${index + 1}`,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    performedAt: createOffsetTimestamp(
      dayjs(now).subtract(ageDays, 'day').hour(hour).startOf('hour'),
    ),
    presetKey: findPresetKey(fields),
    isSample: true,
    pbCandidate: false,
  }));
}
