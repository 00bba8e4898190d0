import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import {
  findNewestPersonalBest,
  findPersonalBest,
  type PersonalBest,
  type Preset,
} from '@features/pieces';
import { ListCard, SectionHeading } from '@shared/components';

import { BoardRow, EmptyBoardRow } from './board-row';

interface BoardSectionProps {
  title: string;
  presets: readonly Preset[];
  personalBests: PersonalBest[];
  announcedPieceId: string | null;
  announcedRowRef: Ref<View>;
}

export function BoardSection({
  title,
  presets,
  personalBests,
  announcedPieceId,
  announcedRowRef,
}: BoardSectionProps): ReactElement {
  const newestPersonalBest = findNewestPersonalBest(personalBests);

  return (
    <View>
      <SectionHeading title={title} />
      <ListCard>
        {presets.map(({ key, label }) => {
          const personalBest = findPersonalBest(personalBests, key);
          if (!personalBest) {
            return <EmptyBoardRow key={key} label={label} />;
          }
          const isAnnounced = personalBest.piece.id === announcedPieceId;
          return (
            <View key={key} ref={isAnnounced ? announcedRowRef : null}>
              <BoardRow
                personalBest={personalBest}
                isNewest={personalBest === newestPersonalBest}
                isAnnounced={isAnnounced}
              />
            </View>
          );
        })}
      </ListCard>
    </View>
  );
}
