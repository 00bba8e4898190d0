import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PieceRowsCard, usePersonalBests } from '@features/pieces';
import { Card, EmptyState, ReadErrorState } from '@shared/components';

import { calculateTrend } from '../domain/trend';
import { useTrendPieces } from '../hooks/use-trend-queries';
import { TrendChartCard } from './trend-chart-card';
import { TrendSummary } from './trend-summary';

export function SetupTrend({ setupKey }: { setupKey: string }): ReactElement | null {
  const { data: pieces, isError, refetch } = useTrendPieces(setupKey);
  const { data: personalBests = [] } = usePersonalBests();

  if (isError) {
    return <ReadErrorState onRetry={refetch} />;
  }
  if (!pieces) {
    return null;
  }

  const trend = calculateTrend(pieces);
  return (
    <View className="gap-2">
      {trend ? (
        <>
          <TrendChartCard key={trend.lastPiece.id} trend={trend} personalBests={personalBests} />
          <TrendSummary trend={trend} />
        </>
      ) : (
        <Card>
          <EmptyState
            icon={ChartNoAxesColumnIncreasing}
            title="Log at least 2 pieces at this distance"
            message={
              pieces.length === 1
                ? 'One more and your trend starts here.'
                : "Your splits appear here as bars. Samples don't count."
            }
          />
        </Card>
      )}
      {pieces.length > 0 && <PieceRowsCard pieces={pieces} personalBests={personalBests} />}
    </View>
  );
}
