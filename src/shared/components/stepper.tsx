import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { MAX_FIXED_LAYOUT_FONT_SCALE, TABULAR_NUMERALS, useThemeColors } from '@core/theme';

import { mergeClassNames } from '../utils';
import { IconButton } from './icon-button';

interface StepperProps extends Pick<
  TextInputProps,
  'value' | 'placeholder' | 'onChangeText' | 'onBlur'
> {
  label: string;
  isInvalid: boolean;
  onStep: (direction: -1 | 1) => void;
}

/** An integer field between decrement and increment buttons. */
export function Stepper({ label, isInvalid, onStep, ...inputProps }: StepperProps): ReactElement {
  const colors = useThemeColors();

  return (
    <View className="flex-row items-center justify-between rounded-[14px] bg-elevated">
      <IconButton
        label={`Decrease ${label.toLowerCase()}`}
        icon={Minus}
        iconSize={18}
        onPress={() => onStep(-1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
        className={mergeClassNames(
          'h-11 w-11 grow p-0 text-center font-display text-[20px]',
          isInvalid ? 'text-error' : 'text-foreground',
        )}
        style={TABULAR_NUMERALS}
        {...inputProps}
      />
      <IconButton
        label={`Increase ${label.toLowerCase()}`}
        icon={Plus}
        iconSize={18}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
