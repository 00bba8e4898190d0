import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@shared/components';
import { mergeClassNames } from '@shared/utils';

export function FormHint({ text, className }: { text: string; className?: string }): ReactElement {
  return (
    <View className={mergeClassNames('flex-row items-center gap-2 px-1', className)}>
      <Icon source={Info} color="muted" size={16} />
      <Text variant="caption" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
