import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { type PersonalBest, type Piece, PieceRowsCard } from '@features/pieces';
import { Card, Icon, SectionHeading, Text } from '@shared/components';

interface CandidatesSectionProps {
  candidates: Piece[];
  personalBests: PersonalBest[];
}

export function CandidatesSection({
  candidates,
  personalBests,
}: CandidatesSectionProps): ReactElement {
  return (
    <>
      <SectionHeading title="Candidates" />
      {candidates.length > 0 ? (
        <PieceRowsCard pieces={candidates} personalBests={personalBests} />
      ) : (
        <Card className="flex-row items-center gap-3 p-4">
          <Icon source={Flag} color="muted" />
          <Text className="flex-1 text-[15px] text-muted">
            Open a piece and tap Mark PB candidate to keep it here.
          </Text>
        </Card>
      )}
    </>
  );
}
