import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import { mergeClassNames } from '../utils';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  isActive?: boolean;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  isActive = false,
  trailingIcon,
  className,
  ...props
}: ChipProps): ReactElement {
  return (
    <Touchable
      hitSlop={2}
      className={mergeClassNames(
        'h-10 min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-3.5',
        isActive ? 'border-accent bg-accent-subtle' : 'border-border bg-card',
        className,
      )}
      {...props}
    >
      <Text
        variant="strong"
        className={mergeClassNames('text-[14px]', isActive && 'text-accent-text')}
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon source={trailingIcon} color={isActive ? 'accent-text' : 'foreground'} size={15} />
      )}
    </Touchable>
  );
}

/** One of several chips of which at most one is active. */
export function RadioChip(props: ChipProps & { isActive: boolean }): ReactElement {
  return <Chip role="radio" aria-checked={props.isActive} {...props} />;
}
