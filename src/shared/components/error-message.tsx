import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks';
import { mergeClassNames } from '../utils';
import { Icon } from './icon';
import { Text } from './text';

export interface ErrorMessageProps {
  message: string;
  /** True on the result panel, which is dark in both color schemes. */
  isOnPanel?: boolean;
  className?: string;
}

export function ErrorMessage({
  message,
  isOnPanel = false,
  className,
}: ErrorMessageProps): ReactElement {
  useAnnouncement(message);

  return (
    <View
      role="alert"
      className={mergeClassNames('flex-row items-center gap-1.5 px-1 pt-2', className)}
    >
      <Icon source={CircleAlert} color={isOnPanel ? 'panel-error' : 'error'} size={16} />
      <Text
        variant="strong"
        className={mergeClassNames(
          'shrink text-[14px]',
          isOnPanel ? 'text-panel-error' : 'text-error',
        )}
      >
        {message}
      </Text>
    </View>
  );
}
