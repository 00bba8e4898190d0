import type { OffsetTimestamp } from '@shared/utils';

import type { FeelTag } from './feel-tags';
import type { PresetKey } from './presets';

export const PIECE_KINDS = ['distance', 'time', 'interval'] as const;
export type PieceKind = (typeof PIECE_KINDS)[number];

/**
 * One interval of a set, or one segment of a single piece. Exactly one work measure is non-null.
 * The repository derives a row's id, piece id and order from its index in `Piece.intervalRows`.
 */
export interface IntervalRow {
  workDistanceM: number | null;
  workDurationTenths: number | null;
  splitTenths: number | null;
  strokeRate: number | null;
  restTenths: number;
}

/** A total is null when it is only an estimate from the split. */
export interface PieceResult {
  kind: PieceKind;
  distanceM: number | null;
  durationTenths: number | null;
  /** Tenths of a second per 500 m. */
  splitTenths: number;
}

/** What was rowed and how fast: the input of titles, totals and setup keys. */
export interface PieceMeasurements extends PieceResult {
  intervalRows: IntervalRow[];
}

export interface Piece extends PieceMeasurements {
  id: string;
  /** UTC, in the format of `Date.toISOString`, as is `updatedAt`. */
  createdAt: string;
  updatedAt: string;
  performedAt: OffsetTimestamp;
  presetKey: PresetKey | null;
  /** Rate, drag and feel are null on imported pieces that lack them. */
  strokeRate: number | null;
  dragFactor: number | null;
  feelTag: FeelTag | null;
  notes: string;
  isSample: boolean;
  pbCandidate: boolean;
}
