import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';

import { logError } from '@core/logging';
import { useServices } from '@core/services';
import { usePieceQuery } from '@features/pieces';
import { usePreference } from '@features/preferences';

import { buildWidgetSnapshot } from '../data/build-widget-snapshot';

/** Writes the snapshot on mount, after each repository write and when its preferences change. */
export function WidgetSynchronizer(): null {
  const { writeWidgetSnapshot } = useServices();
  const glanceEnabled = usePreference('glanceEnabled');
  const splitStyle = usePreference('splitStyle');
  const [writeMutex] = useState(() => new Mutex());

  const { data: snapshot, dataUpdatedAt } = usePieceQuery(
    ['widgetSnapshot', glanceEnabled, splitStyle],
    async (repository) => (glanceEnabled ? buildWidgetSnapshot(repository, splitStyle) : null),
  );

  // dataUpdatedAt triggers a write of an unchanged snapshot too, which retries a failed write.
  useEffect(() => {
    if (snapshot !== undefined) {
      writeMutex
        .runExclusive(() => writeWidgetSnapshot(snapshot))
        .catch((error: unknown) => logError('Writing the widget snapshot failed', error));
    }
  }, [snapshot, dataUpdatedAt, writeMutex, writeWidgetSnapshot]);

  return null;
}
