import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '../utils';
import { Text } from './text';
import { Touchable } from './touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames('h-11 flex-row rounded-[14px] bg-elevated p-[3px]', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(option.value)}
            className={mergeClassNames(
              'min-w-11 grow items-center justify-center rounded-[11px] px-2.5',
              isSelected ? 'bg-control' : 'bg-elevated',
            )}
          >
            <Text
              variant="strong"
              className={mergeClassNames('text-[14px]', !isSelected && 'text-muted')}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
