import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks';
import { mergeClassNames } from '../utils';
import { Icon } from './icon';
import { Text } from './text';

interface ErrorMessageProps {
  message: string;
  className?: string;
}

export function ErrorMessage({ message, className }: ErrorMessageProps): ReactElement {
  useAnnouncement(message);

  return (
    <View
      role="alert"
      className={mergeClassNames('flex-row items-center gap-1.5 px-1 pt-2', className)}
    >
      <Icon source={CircleAlert} color="error" size={16} />
      <Text variant="strong" className="shrink text-[14px] text-error">
        {message}
      </Text>
    </View>
  );
}
