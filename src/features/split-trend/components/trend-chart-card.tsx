import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { holdsPersonalBest, type PersonalBest, useSplitFormatter } from '@features/pieces';
import { Badge, Card, Text } from '@shared/components';
import { formatDate } from '@shared/utils';

import type { Trend } from '../domain/trend';
import { TrendBars } from './trend-bars';

interface TrendChartCardProps {
  trend: Trend;
  personalBests: PersonalBest[];
}

export function TrendChartCard({ trend, personalBests }: TrendChartCardProps): ReactElement {
  const formatSplit = useSplitFormatter();
  const [selectedPieceId, setSelectedPieceId] = useState<string | null>(null);
  const selectedPiece = trend.pieces.find(({ id }) => id === selectedPieceId) ?? trend.lastPiece;

  return (
    <Card className="gap-3 p-4">
      <View accessible testID="selected-bar">
        <Text variant="label">{formatDate(selectedPiece.performedAt)}</Text>
        <View className="flex-row items-center justify-between">
          <View className="flex-row items-baseline gap-2">
            <Text variant="result" className="text-[46px]">
              {formatSplit(selectedPiece.splitTenths)}
            </Text>
            <Text variant="caption">/500 m</Text>
          </View>
          {holdsPersonalBest(selectedPiece, personalBests) && <Badge label="PB" variant="gold" />}
        </View>
      </View>
      <TrendBars
        trend={trend}
        selectedPiece={selectedPiece}
        onSelect={({ id }) => setSelectedPieceId(id)}
      />
    </Card>
  );
}
