import { create } from 'zustand';

import { DEFAULT_LIST_FILTER, type ListFilter } from '../domain';

/** Not persisted: the filter resets on restart. */
export const useListFilter = create<ListFilter>(() => DEFAULT_LIST_FILTER);

export function updateListFilter(changes: Partial<ListFilter>): void {
  useListFilter.setState(changes);
}

export function resetListFilter(): void {
  useListFilter.setState(DEFAULT_LIST_FILTER);
}
