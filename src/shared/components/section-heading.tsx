import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-1 pb-2 pt-5">
      <Text variant="label" role="heading">
        {title}
      </Text>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}
