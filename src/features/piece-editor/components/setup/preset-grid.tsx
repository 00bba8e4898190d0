import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  findPersonalBest,
  formatResult,
  MISSING_VALUE,
  type Preset,
  usePersonalBests,
} from '@features/pieces';
import { Text, Touchable } from '@shared/components';
import { useIsNarrowLayout } from '@shared/hooks';

const MAX_LARGE_LABEL_LENGTH = 6;

const LABEL_FONT_SIZES = {
  regular: { short: 22, long: 18 },
  narrow: { short: 19, long: 14 },
};

interface PresetGridProps {
  presets: readonly Preset[];
  onSelect: (preset: Preset) => void;
}

/** Four tiles to a row, each captioned with its personal best. */
export function PresetGrid({ presets, onSelect }: PresetGridProps): ReactElement {
  const personalBests = usePersonalBests().data ?? [];
  const fontSizes = LABEL_FONT_SIZES[useIsNarrowLayout() ? 'narrow' : 'regular'];

  function renderTile(preset: Preset): ReactElement {
    const bestPiece = findPersonalBest(personalBests, preset.key)?.piece;
    const label = preset.key === 'half-marathon' ? 'Half' : preset.label;
    const fontSize = label.length > MAX_LARGE_LABEL_LENGTH ? fontSizes.long : fontSizes.short;

    return (
      <View key={preset.key} className="w-1/4 p-1">
        <Touchable
          aria-label={bestPiece ? `${label}, ${formatResult(bestPiece)} PB` : preset.label}
          className="min-h-16 items-center justify-center rounded-[18px] border border-border bg-card px-0.5"
          onPress={() => onSelect(preset)}
        >
          <View className="min-h-7 justify-center">
            <Text variant="rowTitle" numberOfLines={1} adjustsFontSizeToFit style={{ fontSize }}>
              {label}
            </Text>
          </View>
          <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit className="text-[12px]">
            {bestPiece ? formatResult(bestPiece) : MISSING_VALUE}
          </Text>
        </Touchable>
      </View>
    );
  }

  return <View className="-m-1 flex-row flex-wrap">{presets.map(renderTile)}</View>;
}
