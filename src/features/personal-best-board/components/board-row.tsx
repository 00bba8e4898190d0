import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@core/navigation';
import {
  formatResult,
  getPreset,
  MISSING_VALUE,
  type PersonalBest,
  useSplitFormatter,
} from '@features/pieces';
import { Badge, Text, TouchableRow } from '@shared/components';
import { formatDate, mergeClassNames } from '@shared/utils';

import { RowGlow } from './row-glow';

export function EmptyBoardRow({ label }: { label: string }): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, no result yet`}
      className="min-h-[52px] flex-row items-center justify-between px-4"
    >
      <Text variant="rowTitle" className="text-muted">
        {label}
      </Text>
      <Text variant="heading" className="text-muted">
        {MISSING_VALUE}
      </Text>
    </View>
  );
}

interface BoardRowProps {
  personalBest: PersonalBest;
  isNewest: boolean;
  isAnnounced: boolean;
}

export function BoardRow({ personalBest, isNewest, isAnnounced }: BoardRowProps): ReactElement {
  const { presetKey, piece, previousPiece } = personalBest;
  const navigation = useAppNavigation();
  const formatSplit = useSplitFormatter();
  const { label } = getPreset(presetKey);
  const result = formatResult(piece);
  const details = `${formatDate(piece.performedAt)} · ${formatSplit(piece.splitTenths)} /500 m`;
  const previousResult = previousPiece ? `Previous ${formatResult(previousPiece)}` : 'First result';

  return (
    <TouchableRow
      aria-label={[label, isNewest && 'new', result, details, previousResult]
        .filter(Boolean)
        .join(', ')}
      className={mergeClassNames('flex-col items-stretch gap-0 py-2', isNewest && 'bg-gold-subtle')}
      onPress={() => navigation.navigate('PieceDetail', { pieceId: piece.id })}
    >
      {isAnnounced && <RowGlow />}
      <View className="flex-row items-center gap-2">
        <Text variant="rowTitle" className="shrink">
          {label}
        </Text>
        {isNewest && <Badge label="NEW" variant="gold" />}
        <Text variant="heading" className="ml-auto">
          {result}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="caption">{details}</Text>
        <Text variant="caption">{previousResult}</Text>
      </View>
    </TouchableRow>
  );
}
