import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FeelChip, type Piece, usePieceMutation } from '@features/pieces';
import { ListCard, MenuItem, Text } from '@shared/components';

function CandidateItem({ piece }: { piece: Piece }): ReactElement {
  const { mutate: setPbCandidate } = usePieceMutation((repository, pbCandidate: boolean) =>
    repository.setPbCandidate(piece.id, pbCandidate),
  );

  if (!piece.pbCandidate) {
    return <MenuItem label="Mark PB candidate" icon={Flag} onPress={() => setPbCandidate(true)} />;
  }
  return (
    <MenuItem
      label="Unmark PB candidate"
      icon={FlagOff}
      detail={piece.isSample ? 'Sample, not listed' : 'On your board'}
      onPress={() => setPbCandidate(false)}
    />
  );
}

export function NotesCard({ piece }: { piece: Piece }): ReactElement {
  const hasNotes = piece.notes.trim() !== '';

  return (
    <ListCard className="mt-3">
      {(piece.feelTag !== null || hasNotes) && (
        <View className="gap-2 px-4 py-3.5">
          {piece.feelTag && (
            <View accessible className="flex-row items-center gap-2.5">
              <Text variant="label">Feel</Text>
              <FeelChip feelTag={piece.feelTag} />
            </View>
          )}
          {hasNotes && (
            <Text selectable className="leading-[22px]">
              {piece.notes}
            </Text>
          )}
        </View>
      )}
      <CandidateItem piece={piece} />
    </ListCard>
  );
}
