import type { ComponentProps, ReactElement } from 'react';
import { type TextProps, View } from 'react-native';

import { Badge, Text } from '@shared/components';

import { formatTitle, type Piece } from '../domain';

interface PieceTitleProps extends Pick<TextProps, 'className' | 'maxFontSizeMultiplier'> {
  piece: Piece;
  isPersonalBest: boolean;
}

function getBadge(piece: Piece, isPersonalBest: boolean): ComponentProps<typeof Badge> | null {
  if (piece.isSample) {
    return { label: 'Sample', variant: 'neutral' };
  }
  return isPersonalBest ? { label: 'PB', variant: 'gold' } : null;
}

/** Returns the texts that `PieceTitle` shows, for a row's accessible name. */
export function listTitlePhrases(piece: Piece, isPersonalBest: boolean): string[] {
  const badge = getBadge(piece, isPersonalBest);
  return badge ? [formatTitle(piece), badge.label] : [formatTitle(piece)];
}

/** The title and its badge. A badge that does not fit wraps, so it never shortens the title. */
export function PieceTitle({ piece, isPersonalBest, ...textProps }: PieceTitleProps): ReactElement {
  const badge = getBadge(piece, isPersonalBest);

  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5">
      <Text variant="rowTitle" numberOfLines={1} {...textProps}>
        {formatTitle(piece)}
      </Text>
      {badge && <Badge {...badge} />}
    </View>
  );
}
