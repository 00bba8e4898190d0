import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { useThemeColors } from '@core/theme';
import { Text } from '@shared/components';
import { useIsNarrowLayout } from '@shared/hooks';
import { mergeClassNames } from '@shared/utils';

import type { FieldName } from '../../domain/form-values';
import { useFieldError, useIsFieldFocused } from '../../hooks/use-editor';
import { NumericInput } from '../numeric-input';

/** Four cells and two buttons share one row, which leaves less room than other fixed layouts. */
const MAX_CELL_FONT_SCALE = 1.15;

interface TableCellProps {
  field: FieldName;
  /** De-emphasizes a value that the builder filled in. */
  isMuted?: boolean;
  placeholder?: string;
  suffix?: string;
}

export function TableCell({
  field,
  isMuted = false,
  placeholder,
  suffix,
}: TableCellProps): ReactElement {
  const colors = useThemeColors();
  const isNarrow = useIsNarrowLayout();
  const isFocused = useIsFieldFocused(field);
  const isInvalid = useFieldError([field]) !== null;

  return (
    <View
      className={mergeClassNames(
        'justify-center rounded-[14px] border-2',
        isFocused ? 'border-accent bg-card' : 'border-elevated bg-elevated',
        isInvalid && 'border-error',
      )}
    >
      {suffix !== undefined && (
        <Text
          aria-hidden
          variant="caption"
          maxFontSizeMultiplier={1}
          className="absolute right-1 text-[12px]"
        >
          {suffix}
        </Text>
      )}
      <NumericInput
        field={field}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        hitSlop={2}
        // On Android, a drag that starts on a centered single-line input cannot scroll the form.
        multiline={Platform.OS === 'android'}
        numberOfLines={1}
        textAlignVertical="center"
        className={mergeClassNames(
          'h-10 text-center',
          isNarrow ? 'text-[16px]' : 'text-[18px]',
          isMuted && !isFocused ? 'text-muted' : 'text-foreground',
          isInvalid && 'text-error',
          suffix !== undefined && 'pr-3',
        )}
      />
    </View>
  );
}
