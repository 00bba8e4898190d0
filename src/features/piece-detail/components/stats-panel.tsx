import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  calculateWatts,
  formatDuration,
  formatResult,
  formatTotalDistance,
  formatTotalTime,
  MISSING_VALUE,
  PanelCaption,
  PanelRow,
  PanelStat,
  type Piece,
  type PieceKind,
  ResultPanel,
  sumRestTenths,
  useSplitFormatter,
} from '@features/pieces';
import { Text } from '@shared/components';
import { useIsNarrowLayout } from '@shared/hooks';
import { mergeClassNames } from '@shared/utils';

import {
  describePersonalBestStatus,
  describePreviousPiece,
  type PieceDetail,
} from '../domain/piece-detail';

const RESULT_LABELS: Record<PieceKind, string> = {
  distance: 'Total time',
  time: 'Total distance',
  interval: 'Average split',
};

function RateAndDragStats({ piece }: { piece: Piece }): ReactElement {
  return (
    <>
      <PanelStat label="Rate" value={String(piece.strokeRate ?? MISSING_VALUE)} />
      <PanelStat label="Drag" value={String(piece.dragFactor ?? MISSING_VALUE)} />
    </>
  );
}

function SinglePieceStats({ piece }: { piece: Piece }): ReactElement {
  const formatSplit = useSplitFormatter();

  return (
    <PanelRow>
      <PanelStat label="Split" value={formatSplit(piece.splitTenths)} className="flex-[1.4]" />
      <PanelStat label="Watts" value={String(calculateWatts(piece))} className="flex-[1.1]" />
      <RateAndDragStats piece={piece} />
    </PanelRow>
  );
}

function IntervalPieceStats({ piece }: { piece: Piece }): ReactElement {
  const restTenths = sumRestTenths(piece.intervalRows);

  return (
    <>
      <PanelRow>
        <PanelStat label="Work" value={formatTotalDistance(piece)} />
        <PanelStat label="Time" value={formatTotalTime(piece)} />
        <PanelStat label="Watts" value={String(calculateWatts(piece))} className="flex-[0.65]" />
      </PanelRow>
      <PanelRow>
        <RateAndDragStats piece={piece} />
        <PanelStat
          label="Rest"
          value={restTenths === null ? MISSING_VALUE : formatDuration(restTenths)}
          className="flex-[0.65]"
        />
      </PanelRow>
    </>
  );
}

export function StatsPanel({ detail }: { detail: PieceDetail }): ReactElement {
  const { piece } = detail;
  const formatSplit = useSplitFormatter();
  const isNarrow = useIsNarrowLayout();
  const personalBestStatus = describePersonalBestStatus(detail);
  const previousComparison = describePreviousPiece(detail);
  const isInterval = piece.kind === 'interval';

  return (
    <ResultPanel>
      <View accessible className="gap-0.5 bg-panel px-4 pb-3.5 pt-3.5">
        <Text variant="label" className="text-panel-muted">
          {RESULT_LABELS[piece.kind]}
        </Text>
        <Text
          variant="result"
          numberOfLines={1}
          adjustsFontSizeToFit
          className={mergeClassNames('text-panel-foreground', isNarrow && 'text-[52px]')}
        >
          {isInterval ? formatSplit(piece.splitTenths) : formatResult(piece)}
        </Text>
        {personalBestStatus && <PanelCaption {...personalBestStatus} />}
        {previousComparison !== null && (
          <PanelCaption text={previousComparison} isPersonalBest={false} />
        )}
      </View>
      {isInterval ? <IntervalPieceStats piece={piece} /> : <SinglePieceStats piece={piece} />}
    </ResultPanel>
  );
}
