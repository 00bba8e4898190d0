import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import { mergeClassNames } from '../utils';
import { Icon } from './icon';
import { Text } from './text';
import { TouchableRow } from './touchable';

interface MenuItemProps extends Pick<PressableProps, 'disabled' | 'onPress'> {
  label: string;
  icon: LucideIcon;
  detail?: string;
  isDestructive?: boolean;
}

/** A row of a `ListCard` that runs a command. When disabled, its `detail` stays legible. */
export function MenuItem({
  label,
  icon,
  detail,
  isDestructive = false,
  ...props
}: MenuItemProps): ReactElement {
  const enabledColor = isDestructive ? 'error' : 'foreground';

  return (
    <TouchableRow className="py-2 opacity-100" {...props}>
      <Icon source={icon} color={props.disabled ? 'muted' : enabledColor} />
      <Text
        className={mergeClassNames(
          'flex-1',
          isDestructive && 'text-error',
          props.disabled && 'text-muted',
        )}
      >
        {label}
      </Text>
      {detail !== undefined && <Text variant="caption">{detail}</Text>}
    </TouchableRow>
  );
}
