import { randomUUID } from 'node:crypto';

import {
  calculateSplitTenths,
  findPresetKey,
  type IntervalRow,
  type Piece,
} from '@features/pieces/domain';

/** Builds a 2k in 7:00.0. Unless overridden, the split and the preset follow from the totals. */
export function buildPiece(overrides: Partial<Piece> = {}): Piece {
  const { kind = 'distance', distanceM = 2000, durationTenths = 4200 } = overrides;

  return {
    id: randomUUID(),
    createdAt: '2027-01-02T09:00:00.000Z',
    updatedAt: '2027-01-02T09:00:00.000Z',
    performedAt: '2027-01-02T09:00:00+00:00',
    kind,
    presetKey: findPresetKey({ kind, distanceM, durationTenths }),
    distanceM,
    durationTenths,
    splitTenths:
      distanceM && durationTenths ? calculateSplitTenths(durationTenths, distanceM) : 1050,
    strokeRate: 30,
    dragFactor: 125,
    feelTag: 'steady',
    notes: '',
    isSample: false,
    pbCandidate: false,
    intervalRows: [],
    ...overrides,
  };
}

/** Builds 500 m at 1:45.0 with 1:00 rest. */
export function buildIntervalRow(overrides: Partial<IntervalRow> = {}): IntervalRow {
  return {
    workDistanceM: overrides.workDurationTenths ? null : 500,
    workDurationTenths: null,
    splitTenths: 1050,
    strokeRate: 30,
    restTenths: 600,
    ...overrides,
  };
}

/** Builds `rowCount`×500 m/1:00r at 1:45.0. */
export function buildIntervalPiece(rowCount: number, overrides: Partial<Piece> = {}): Piece {
  return buildPiece({
    kind: 'interval',
    distanceM: rowCount * 500,
    durationTenths: null,
    intervalRows: Array.from({ length: rowCount }, () => buildIntervalRow()),
    ...overrides,
  });
}

/** Builds one piece for each entry of `overridesList`, on consecutive days from 1 November 2026. */
export function buildDailyPieces(overridesList: Partial<Piece>[]): Piece[] {
  return overridesList.map((overrides, index) => {
    const date = new Date(Date.UTC(2026, 10, 1 + index)).toISOString().slice(0, 10);
    return buildPiece({ performedAt: `${date}T09:00:00+00:00`, ...overrides });
  });
}
