import type { WidgetSnapshot } from '@core/services';

export interface FakeWidgetStorage {
  /** Undefined before the first write; null once the snapshot is cleared. */
  lastSnapshot: WidgetSnapshot | null | undefined;
  writeSnapshot: (snapshot: WidgetSnapshot | null) => Promise<void>;
}

export function createFakeWidgetStorage(): FakeWidgetStorage {
  const storage: FakeWidgetStorage = {
    lastSnapshot: undefined,
    writeSnapshot: async (snapshot) => {
      storage.lastSnapshot = snapshot;
    },
  };
  return storage;
}
