import type { Piece } from '@features/pieces/domain';
import { formatRecordedTime } from '@shared/utils';

export type ListItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'piece'; key: string; piece: Piece; isFirstInGroup: boolean; isLastInGroup: boolean };

const MONTH_PREFIX_LENGTH = 'YYYY-MM'.length;

/** Flattens `pieces` into list items: one group, or a group with a heading for each month. */
export function buildListItems(pieces: Piece[], isGroupedByMonth: boolean): ListItem[] {
  const groupKeys = pieces.map((piece) =>
    isGroupedByMonth ? piece.performedAt.slice(0, MONTH_PREFIX_LENGTH) : 'all',
  );

  const items: ListItem[] = [];
  for (const [index, piece] of pieces.entries()) {
    const isFirstInGroup = groupKeys[index] !== groupKeys[index - 1];
    const isLastInGroup = groupKeys[index] !== groupKeys[index + 1];
    if (isFirstInGroup && isGroupedByMonth) {
      const title = formatRecordedTime(piece.performedAt, 'MMMM YYYY');
      items.push({ type: 'heading', key: `heading:${piece.id}`, title });
    }
    items.push({ type: 'piece', key: piece.id, piece, isFirstInGroup, isLastInGroup });
  }
  return items;
}
