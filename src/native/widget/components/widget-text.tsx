import type { ReactElement } from 'react';
import { TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { type ColorName, FONT_FAMILIES } from '@core/theme';

import { WIDGET_COLORS } from './widget-colors';

const VARIANT_STYLES = {
  label: { fontFamily: FONT_FAMILIES['body-semibold'], fontSize: 12, letterSpacing: 0.9 },
  caption: { fontFamily: FONT_FAMILIES.body, fontSize: 13 },
  title: { fontFamily: FONT_FAMILIES.display, fontSize: 20 },
  result: { fontFamily: FONT_FAMILIES.display, fontSize: 32 },
} satisfies Record<string, TextWidgetStyle>;

interface WidgetTextProps {
  text: string;
  variant: keyof typeof VARIANT_STYLES;
  color?: ColorName;
  maxLines?: number;
}

/** Ignores the system font scale, because the widget is a bitmap of a fixed size. */
export function WidgetText({
  text,
  variant,
  color = 'panel-foreground',
  maxLines = 1,
}: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ ...VARIANT_STYLES[variant], color: WIDGET_COLORS[color] }}
    />
  );
}
