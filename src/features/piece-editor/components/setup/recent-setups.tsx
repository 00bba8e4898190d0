import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { formatTitle, type Piece, usePieceQuery, useSplitFormatter } from '@features/pieces';
import { Icon, ListCard, SectionHeading, Text, TouchableRow } from '@shared/components';
import { formatRelativeDate } from '@shared/utils';

const RECENT_SETUP_COUNT = 3;

export function RecentSetups({
  onSelect,
}: {
  onSelect: (piece: Piece) => void;
}): ReactElement | null {
  const formatSplit = useSplitFormatter();
  const { data: pieces = [] } = usePieceQuery(['recentSetups'], (repository) =>
    repository.listLatestPiecePerCustomSetup({
      minPieceCount: 1,
      limit: RECENT_SETUP_COUNT,
    }),
  );

  function formatLastResult(piece: Piece): string {
    return `${formatRelativeDate(piece.performedAt)} · ${formatSplit(piece.splitTenths)}`;
  }

  if (pieces.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Row it again" />
      <ListCard>
        {pieces.map((piece) => (
          <TouchableRow
            key={piece.id}
            aria-label={`${formatTitle(piece)}, ${formatLastResult(piece)}, row it again`}
            className="gap-1.5 pr-3"
            onPress={() => onSelect(piece)}
          >
            <Text variant="rowTitle" className="flex-1 text-[19px]">
              {formatTitle(piece)}
            </Text>
            <Text variant="caption">{formatLastResult(piece)}</Text>
            <Icon source={ChevronRight} color="muted" size={18} />
          </TouchableRow>
        ))}
      </ListCard>
    </>
  );
}
