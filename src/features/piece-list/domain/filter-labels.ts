import { type DistanceBand, FEEL_LABELS, type ListFilter } from '@features/pieces/domain';
import { formatShortDate, getToday } from '@shared/utils';

import { isSameRange, listQuickRanges } from './date-ranges';

export type CriterionName = 'band' | 'date' | 'drag' | 'feel' | 'sort';

type SortOrder = Pick<ListFilter, 'sort' | 'sortDir'>;

export const BAND_OPTIONS: { band: DistanceBand; label: string; description: string }[] = [
  { band: 'sprint', label: 'Under 1k', description: 'Sprint' },
  { band: 'middle', label: '1k to 5k', description: 'Middle' },
  { band: 'long', label: 'Over 5k', description: 'Long' },
];

/** The first option is the default order. */
export const SORT_OPTIONS: (SortOrder & { label: string; description: string })[] = [
  { sort: 'date', sortDir: 'desc', label: 'Newest first', description: 'Date' },
  { sort: 'date', sortDir: 'asc', label: 'Oldest first', description: 'Date' },
  { sort: 'split', sortDir: 'asc', label: 'Fastest first', description: 'Split' },
  { sort: 'split', sortDir: 'desc', label: 'Slowest first', description: 'Split' },
  { sort: 'drag', sortDir: 'desc', label: 'Highest drag', description: 'Drag' },
  { sort: 'drag', sortDir: 'asc', label: 'Lowest drag', description: 'Drag' },
];

export function isSameSortOrder(first: SortOrder, second: SortOrder): boolean {
  return first.sort === second.sort && first.sortDir === second.sortDir;
}

function formatDateRange(filter: ListFilter): string | null {
  const { from, to } = filter;
  if (from === null || to === null) {
    return null;
  }
  if (from === to) {
    return formatShortDate(from);
  }
  const quickRange = listQuickRanges(getToday()).find((range) => isSameRange(range, filter));
  return quickRange?.label ?? `${formatShortDate(from)} – ${formatShortDate(to)}`;
}

function formatDragRange({ dragMin, dragMax }: ListFilter): string | null {
  if (dragMin === null) {
    return dragMax === null ? null : `Drag up to ${dragMax}`;
  }
  if (dragMax === null) {
    return `Drag from ${dragMin}`;
  }
  return dragMin === dragMax ? `Drag ${dragMin}` : `Drag ${dragMin}–${dragMax}`;
}

/** Returns each criterion's chip text, or null where the criterion has its default value. */
export function formatFilterLabels(filter: ListFilter): Record<CriterionName, string | null> {
  return {
    band: BAND_OPTIONS.find(({ band }) => band === filter.band)?.label ?? null,
    date: formatDateRange(filter),
    drag: formatDragRange(filter),
    feel: filter.feelTags.map((feelTag) => FEEL_LABELS[feelTag]).join(', ') || null,
    sort: SORT_OPTIONS.slice(1).find((option) => isSameSortOrder(option, filter))?.label ?? null,
  };
}
