import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import type { ColorName } from '@core/theme';

import { mergeClassNames } from '../utils';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon: LucideIcon;
  iconColor?: ColorName;
  iconSize?: number;
}

export function IconButton({
  label,
  icon,
  iconColor,
  iconSize,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={mergeClassNames('h-11 w-11 items-center justify-center rounded-full', className)}
      {...props}
    >
      <Icon source={icon} color={iconColor} size={iconSize} />
    </Touchable>
  );
}
