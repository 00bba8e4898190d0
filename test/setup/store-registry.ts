import type { StoreApi } from 'zustand';

const stores: StoreApi<unknown>[] = [];

export function registerStore(store: StoreApi<unknown>) {
  stores.push(store);
  return store;
}

export function resetStores() {
  for (const store of stores) {
    store.setState(store.getInitialState(), true);
  }
}
