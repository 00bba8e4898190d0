import type { LocalDate } from '@shared/utils';

import type { FeelTag } from './feel-tags';

export type DistanceBand = 'sprint' | 'middle' | 'long';

/** Inclusive bounds on a piece's total distance; null is unbounded. */
export const DISTANCE_BANDS: Record<DistanceBand, { minM: number | null; maxM: number | null }> = {
  sprint: { minM: null, maxM: 999 },
  middle: { minM: 1000, maxM: 5000 },
  long: { minM: 5001, maxM: null },
};

/** Ranges are inclusive. `feelTags` combine with OR, and the criteria with AND. */
export interface ListFilter {
  band: DistanceBand | null;
  from: LocalDate | null;
  to: LocalDate | null;
  dragMin: number | null;
  dragMax: number | null;
  feelTags: FeelTag[];
  sort: 'date' | 'split' | 'drag';
  sortDir: 'asc' | 'desc';
}

export const DEFAULT_LIST_FILTER: ListFilter = {
  band: null,
  from: null,
  to: null,
  dragMin: null,
  dragMax: null,
  feelTags: [],
  sort: 'date',
  sortDir: 'desc',
};
