import type { ReactElement } from 'react';
import { type TextProps, View } from 'react-native';

import { Badge, Text } from '@shared/components';

import { formatTitle, type Piece } from '../domain';

interface PieceTitleProps extends Pick<TextProps, 'className' | 'maxFontSizeMultiplier'> {
  piece: Piece;
  isPersonalBest: boolean;
}

/** The title and its badge. A badge that does not fit wraps, so it never shortens the title. */
export function PieceTitle({ piece, isPersonalBest, ...textProps }: PieceTitleProps): ReactElement {
  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5">
      <Text variant="rowTitle" numberOfLines={1} {...textProps}>
        {formatTitle(piece)}
      </Text>
      {isPersonalBest && <Badge label="PB" variant="gold" />}
      {piece.isSample && <Badge label="Sample" variant="neutral" />}
    </View>
  );
}
