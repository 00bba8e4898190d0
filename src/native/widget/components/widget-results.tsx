import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import type { WidgetSnapshot } from '@core/services';

import { WIDGET_COLORS } from './widget-colors';
import { WidgetPanel } from './widget-panel';
import { WidgetText } from './widget-text';

// The personal best takes the width of its text first; `flex` then divides the remaining width.
const LATEST_COLUMN_STYLE: FlexWidgetStyle = { flex: 4, width: 0 };
const PERSONAL_BEST_COLUMN_STYLE: FlexWidgetStyle = {
  flex: 1,
  paddingLeft: 16,
  borderLeftWidth: 1,
  borderColor: WIDGET_COLORS['panel-border'],
};
const INLINE_STYLE: FlexWidgetStyle = { flexDirection: 'row', flexGap: 6 };

interface WidgetResultsProps {
  latestPiece: NonNullable<WidgetSnapshot['latestPiece']>;
  personalBest: WidgetSnapshot['personalBest2k'];
  isWide: boolean;
}

export function WidgetResults({
  latestPiece,
  personalBest,
  isWide,
}: WidgetResultsProps): ReactElement {
  const latestPieceLabel = `Latest piece, ${latestPiece.title}, split ${latestPiece.split}`;
  const personalBestLabel = personalBest
    ? `2k personal best, ${personalBest.time}, split ${personalBest.split}`
    : 'No 2k personal best yet';
  const splitUnit = isWide ? ' /500 m' : '';

  return (
    <WidgetPanel accessibilityLabel={`${latestPieceLabel}. ${personalBestLabel}`} isWide={isWide}>
      <FlexWidget style={isWide ? LATEST_COLUMN_STYLE : undefined}>
        <WidgetText variant="label" text="LATEST" color="panel-muted" />
        <WidgetText variant="result" text={latestPiece.split} />
        <WidgetText variant="caption" text={latestPiece.title} color="panel-muted" />
      </FlexWidget>
      <FlexWidget style={isWide ? PERSONAL_BEST_COLUMN_STYLE : undefined}>
        <WidgetText variant="label" text="2K PB" color="gold" />
        <FlexWidget style={isWide ? undefined : INLINE_STYLE}>
          <WidgetText variant={isWide ? 'result' : 'title'} text={personalBest?.time ?? '—'} />
          <WidgetText
            variant="caption"
            text={personalBest ? personalBest.split + splitUnit : 'No 2k yet'}
            color="panel-muted"
          />
        </FlexWidget>
      </FlexWidget>
    </WidgetPanel>
  );
}
