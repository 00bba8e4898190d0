import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { mergeClassNames } from '../utils';

/** A button with the app's press and disabled feedback and no appearance of its own. */
export function Touchable({ className, ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={mergeClassNames('active:opacity-60', props.disabled && 'opacity-40', className)}
      {...props}
    />
  );
}

/** A full-width list row, which shows a press by its background. */
export function TouchableRow({ className, ...props }: PressableProps): ReactElement {
  return (
    <Touchable
      className={mergeClassNames(
        'min-h-14 flex-row items-center gap-3 px-4 active:bg-elevated active:opacity-100',
        className,
      )}
      {...props}
    />
  );
}
