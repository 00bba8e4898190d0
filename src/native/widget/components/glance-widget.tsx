import type { ReactElement } from 'react';

import type { WidgetSnapshot } from '@core/services';

import { WidgetMessage } from './widget-message';
import { WidgetResults } from './widget-results';

const MIN_WIDE_LAYOUT_WIDTH_DP = 250;

interface GlanceWidgetProps {
  snapshot: WidgetSnapshot | null;
  widthDp: number;
}

/** The library calls widget components outside React: no hooks, fragments or null results. */
export function GlanceWidget({ snapshot, widthDp }: GlanceWidgetProps): ReactElement {
  const isWide = widthDp >= MIN_WIDE_LAYOUT_WIDTH_DP;

  if (!snapshot) {
    return <WidgetMessage title="Turn on Home glance in Settings" isWide={isWide} />;
  }
  if (!snapshot.latestPiece) {
    return <WidgetMessage title="No pieces yet" isWide={isWide} />;
  }
  return (
    <WidgetResults
      latestPiece={snapshot.latestPiece}
      personalBest={snapshot.personalBest2k}
      isWide={isWide}
    />
  );
}
