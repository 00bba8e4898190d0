import { type ReactElement, useRef } from 'react';
import { type ScrollView, useWindowDimensions, View } from 'react-native';

import {
  DISTANCE_PRESETS,
  PersonalBestBanner,
  PRESETS,
  TIME_PRESETS,
  usePieceQuery,
} from '@features/pieces';
import { ReadErrorState, ScrollScreen } from '@shared/components';

import { BoardSection } from '../components/board-section';
import { CandidatesSection } from '../components/candidates-section';
import { FirstResultPrompt } from '../components/first-result-prompt';
import { useAnnouncedPieceId } from '../hooks/use-announced-piece-id';

const TITLE = 'Personal bests';

export function PersonalBestBoardScreen(): ReactElement {
  const announcedPieceId = useAnnouncedPieceId();
  const { height: windowHeight } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const announcedRowRef = useRef<View>(null);
  const { data, isError, refetch } = usePieceQuery(['board'], async (repository) => ({
    personalBests: await repository.listPersonalBests(),
    candidates: await repository.listCandidates(),
  }));

  function scrollToAnnouncedRow(): void {
    if (contentRef.current) {
      announcedRowRef.current?.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - windowHeight / 2) });
      });
    }
  }

  if (isError || !data) {
    return (
      <ScrollScreen title={TITLE} scrollViewRef={scrollViewRef}>
        {isError && <ReadErrorState onRetry={refetch} />}
      </ScrollScreen>
    );
  }

  const { personalBests, candidates } = data;
  const announcedBest = personalBests.find(({ piece }) => piece.id === announcedPieceId);
  const sectionProps = { personalBests, announcedPieceId, announcedRowRef };

  return (
    <ScrollScreen
      title={TITLE}
      subtitle={`${personalBests.length} of ${PRESETS.length} set`}
      scrollViewRef={scrollViewRef}
    >
      <View ref={contentRef} onLayout={scrollToAnnouncedRow}>
        {announcedBest && (
          <View className="pt-3">
            <PersonalBestBanner personalBest={announcedBest} />
          </View>
        )}
        {personalBests.length === 0 && <FirstResultPrompt />}
        <BoardSection title="Distance" presets={DISTANCE_PRESETS} {...sectionProps} />
        <BoardSection title="Time" presets={TIME_PRESETS} {...sectionProps} />
      </View>
      <CandidatesSection candidates={candidates} personalBests={personalBests} />
    </ScrollScreen>
  );
}
