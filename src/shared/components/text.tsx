import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FIXED_LAYOUT_FONT_SCALE, TABULAR_NUMERALS } from '@core/theme';

import { mergeClassNames } from '../utils';

// No variant sets a line height: Barlow's own (1.2) follows the user's text size.
const VARIANT_CLASS_NAMES = {
  body: 'font-body text-[16px] text-foreground',
  strong: 'font-body-semibold text-[16px] text-foreground',
  caption: 'font-body text-[14px] text-muted',
  label: 'font-body-semibold text-[12px] uppercase tracking-[0.9px] text-muted',
  rowTitle: 'font-display text-[20px] text-foreground',
  heading: 'font-display text-[24px] text-foreground',
  title: 'font-display-bold text-[36px] text-foreground',
  result: 'font-display text-[64px] text-foreground',
};

type TextVariant = keyof typeof VARIANT_CLASS_NAMES;

const NUMERIC_VARIANTS: TextVariant[] = ['rowTitle', 'heading', 'title', 'result'];
const MAX_BODY_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
}

export function Text({ variant = 'body', className, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'body' ? MAX_BODY_FONT_SCALE : MAX_FIXED_LAYOUT_FONT_SCALE}
      className={mergeClassNames(VARIANT_CLASS_NAMES[variant], className)}
      style={[NUMERIC_VARIANTS.includes(variant) && TABULAR_NUMERALS, style]}
      {...props}
    />
  );
}
