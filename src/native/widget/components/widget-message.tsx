import type { ReactElement } from 'react';
import { FlexWidget, ImageWidget } from 'react-native-android-widget';

import logoImage from '../../../../assets/widget-logo.png';
import { WidgetPanel } from './widget-panel';
import { WidgetText } from './widget-text';

const LOGO_SIZE_DP = 36;

interface WidgetMessageProps {
  title: string;
  isWide: boolean;
}

export function WidgetMessage({ title, isWide }: WidgetMessageProps): ReactElement {
  return (
    <WidgetPanel accessibilityLabel={title} isWide={isWide}>
      <ImageWidget
        image={logoImage}
        imageWidth={LOGO_SIZE_DP}
        imageHeight={LOGO_SIZE_DP}
        radius={10}
      />
      <FlexWidget>
        <WidgetText variant="title" text={title} maxLines={3} />
        <WidgetText variant="caption" text="Tap to open" color="panel-muted" />
      </FlexWidget>
    </WidgetPanel>
  );
}
