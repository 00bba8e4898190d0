import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useLayoutEffect } from 'react';
import { View } from 'react-native';

import type { AppScreenProps } from '@core/navigation';
import { formatTitle } from '@features/pieces';
import { HeaderButton, ReadErrorState, ScrollScreen, SectionHeading } from '@shared/components';
import { formatRecordedTime } from '@shared/utils';

import { DetailActions } from '../components/detail-actions';
import { IntervalTable } from '../components/interval-table';
import { NotesCard } from '../components/notes-card';
import { PersonalBestHistory } from '../components/personal-best-history';
import { StatsPanel } from '../components/stats-panel';
import { usePieceDetail } from '../hooks/use-piece-detail';

export function PieceDetailScreen({
  navigation,
  route,
}: AppScreenProps<'PieceDetail'>): ReactElement | null {
  const { pieceId } = route.params;
  const { data: detail, isError, refetch } = usePieceDetail(pieceId);
  const isFocused = useIsFocused();
  const isDeleted = detail === null;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HeaderButton
          label="Edit"
          onPress={() => navigation.navigate('PieceEditor', { mode: 'edit', pieceId })}
        />
      ),
    });
  }, [navigation, pieceId]);

  // The PB history can put a piece on the stack twice, so each copy leaves when it is on top.
  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);

  if (isError) {
    return <ReadErrorState onRetry={refetch} />;
  }
  if (!detail) {
    return null;
  }

  const { piece } = detail;
  return (
    <ScrollScreen
      title={formatTitle(piece)}
      subtitle={formatRecordedTime(piece.performedAt, 'dddd D MMMM YYYY, HH:mm')}
      footer={<DetailActions detail={detail} />}
    >
      <View className="pt-3">
        <StatsPanel detail={detail} />
      </View>
      {piece.intervalRows.length > 0 && (
        <>
          <SectionHeading title={piece.kind === 'interval' ? 'Intervals' : 'Breakdown'} />
          <IntervalTable rows={piece.intervalRows} />
        </>
      )}
      <NotesCard piece={piece} />
      <PersonalBestHistory history={detail.personalBestHistory} openPieceId={pieceId} />
    </ScrollScreen>
  );
}
