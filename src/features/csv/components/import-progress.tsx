import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@shared/components';
import { useAnnouncement } from '@shared/hooks';

interface ImportProgressProps {
  label: string;
  /** From 0 to 1. */
  ratio: number;
}

export function ImportProgress({ label, ratio }: ImportProgressProps): ReactElement {
  const percentage = Math.round(ratio * 100);

  useAnnouncement(label);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="gap-2 pb-3"
    >
      <View className="flex-row items-center justify-between gap-3">
        <Text className="shrink text-muted">{label}</Text>
        <Text variant="rowTitle">{`${percentage}%`}</Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-elevated">
        <View className="h-full rounded-full bg-accent" style={{ width: `${percentage}%` }} />
      </View>
    </View>
  );
}
