import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatSignedTimeDifference, useSplitFormatter } from '@features/pieces';
import { Card, Text } from '@shared/components';
import { mergeClassNames } from '@shared/utils';

import type { Trend } from '../domain/trend';

function describeDelta(deltaTenths: number): { word: string; className: string } {
  if (deltaTenths === 0) {
    return { word: 'level', className: 'text-foreground' };
  }
  return deltaTenths < 0
    ? { word: 'faster', className: 'text-success' }
    : { word: 'slower', className: 'text-error' };
}

export function TrendSummary({ trend }: { trend: Trend }): ReactElement {
  const formatSplit = useSplitFormatter();
  const { word, className } = describeDelta(trend.deltaTenths);

  return (
    <View className="flex-row gap-2">
      <Card accessible className="flex-[2] px-4 py-3">
        <Text variant="label">Median</Text>
        <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit className="text-[28px]">
          {formatSplit(trend.medianSplitTenths)}
        </Text>
      </Card>
      <Card accessible className="flex-[3] px-4 py-3">
        <Text variant="label">First to last</Text>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="heading" className={mergeClassNames('text-[28px]', className)}>
            {formatSignedTimeDifference(trend.deltaTenths)}
          </Text>
          <Text variant="caption" className={className}>
            {word}
          </Text>
        </View>
      </Card>
    </View>
  );
}
