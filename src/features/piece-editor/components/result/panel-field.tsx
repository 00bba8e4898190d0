import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useThemeColors } from '@core/theme';
import { Text } from '@shared/components';
import { useIsNarrowLayout } from '@shared/hooks';
import { mergeClassNames } from '@shared/utils';

import { FIELD_FORMATS, getDisplayedText } from '../../domain/field-formats';
import type { PieceField } from '../../domain/form-values';
import {
  useEditor,
  useFieldError,
  useFormSelector,
  useIsFieldFocused,
} from '../../hooks/use-editor';
import { focusField } from '../../state/focus-actions';
import { NumericInput } from '../numeric-input';

const FONT_SIZES = {
  large: { regular: 64, narrow: 46 },
  medium: { regular: 28, narrow: 24 },
};

/** Shown faintly in a blank field, like the unlit digits of the monitor. */
const BLANK_VALUE_MASKS: Record<PieceField, string> = {
  distance: '0000',
  duration: '00:00',
  totalDistance: '0000',
  totalTime: '0:00.0',
  split: '0:00.0',
  rate: '00',
  drag: '000',
};

interface PanelFieldProps {
  field: PieceField;
  proposal?: string;
  size?: keyof typeof FONT_SIZES;
  className?: string;
  /** Shown below the value. */
  children?: ReactNode;
}

/** Positions the unit after an invisible copy of the value, since an input cannot contain it. */
function MetresSuffix({ value, fontSize }: { value: string; fontSize: number }): ReactElement {
  return (
    <View aria-hidden className="absolute inset-0 justify-center">
      <View className="flex-row items-baseline gap-1.5">
        <Text variant="result" className="opacity-0" style={{ fontSize }}>
          {value}
        </Text>
        <Text variant="heading" className="text-[22px] text-panel-muted">
          m
        </Text>
      </View>
    </View>
  );
}

export function PanelField({
  field,
  proposal,
  size = 'medium',
  className,
  children,
}: PanelFieldProps): ReactElement {
  const editor = useEditor();
  const colors = useThemeColors();
  const isNarrow = useIsNarrowLayout();
  const fontSize = FONT_SIZES[size][isNarrow ? 'narrow' : 'regular'];
  const text = useFormSelector((values) => getDisplayedText(values, field));
  const isFocused = useIsFieldFocused(field);
  const isInvalid = useFieldError([field]) !== null;
  const isProposed = text === '' && proposal !== undefined;
  const shownValue = isProposed ? proposal : text;
  const isInMetres = field === 'distance' || field === 'totalDistance';

  return (
    // Extends the input's touch target to the whole cell.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => focusField(editor, field)}
      className={mergeClassNames('flex-1 bg-panel pb-2 pl-4 pt-2.5', className)}
    >
      <Text
        aria-hidden
        variant="label"
        numberOfLines={1}
        adjustsFontSizeToFit
        className={mergeClassNames(
          'text-panel-muted',
          isNarrow && 'text-[11px] tracking-[0px]',
          isFocused && 'text-accent',
          isInvalid && 'text-panel-error',
        )}
      >
        {FIELD_FORMATS[field].label + (isProposed ? ' · auto' : '')}
      </Text>
      <View>
        {isInMetres && shownValue !== '' && <MetresSuffix value={shownValue} fontSize={fontSize} />}
        <NumericInput
          field={field}
          placeholder={proposal ?? BLANK_VALUE_MASKS[field]}
          placeholderTextColor={isProposed ? colors['panel-muted'] : colors['panel-border']}
          accessibilityHint={isProposed ? `Auto, ${proposal}. Type to replace.` : undefined}
          className={isInvalid ? 'text-panel-error' : 'text-panel-foreground'}
          style={{ fontSize }}
        />
      </View>
      {children}
      {isFocused && (
        <View
          className={mergeClassNames(
            'absolute inset-x-0 bottom-0 h-[3px]',
            isInvalid ? 'bg-panel-error' : 'bg-accent',
          )}
        />
      )}
    </Pressable>
  );
}
