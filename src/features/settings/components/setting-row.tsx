import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@shared/components';

interface SettingRowProps {
  label: string;
  description?: string;
  /** The control that changes the setting. */
  children: ReactNode;
}

export function SettingRow({ label, description, children }: SettingRowProps): ReactElement {
  return (
    <View className="min-h-[60px] flex-row flex-wrap content-center items-center gap-2 py-2 pl-4 pr-3">
      <View className="min-w-20 flex-1">
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" className="text-[13px]">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
