import type { ReactElement, ReactNode } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import { PIECE_LIST_URL } from '@core/linking';

import { WIDGET_COLORS } from './widget-colors';

const WIDE_STYLE: FlexWidgetStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  flexGap: 12,
  paddingLeft: 18,
  paddingRight: 8,
};
const NARROW_STYLE: FlexWidgetStyle = {
  justifyContent: 'space-between',
  paddingVertical: 12,
  paddingLeft: 14,
  paddingRight: 6,
};

interface WidgetPanelProps {
  /** A screen reader cannot read the text in the widget's bitmap. */
  accessibilityLabel: string;
  isWide: boolean;
  children: ReactNode;
}

/** The widget's root, which opens the piece list when tapped. */
export function WidgetPanel({
  accessibilityLabel,
  isWide,
  children,
}: WidgetPanelProps): ReactElement {
  return (
    <FlexWidget
      accessibilityLabel={accessibilityLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: PIECE_LIST_URL }}
      style={{
        ...(isWide ? WIDE_STYLE : NARROW_STYLE),
        width: 'match_parent',
        height: 'match_parent',
        backgroundColor: WIDGET_COLORS.panel,
        borderColor: WIDGET_COLORS['panel-border'],
        borderWidth: 1,
        borderRadius: 24,
      }}
    >
      {children}
    </FlexWidget>
  );
}
