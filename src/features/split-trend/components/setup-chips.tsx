import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';

import { RadioChip } from '@shared/components';

import type { SetupOption } from '../hooks/use-trend-queries';

interface SetupChipsProps {
  options: SetupOption[];
  selectedKey: string;
  onSelect: (setupKey: string) => void;
}

export function SetupChips({ options, selectedKey, onSelect }: SetupChipsProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();

  function centerChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, layout.x + (layout.width - windowWidth) / 2),
      animated: false,
    });
  }

  return (
    <View className="-mx-4">
      <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label="Piece" className="flex-row gap-1.5 px-4 py-3">
          {options.map(({ key, label }) => (
            <RadioChip
              key={key}
              label={label}
              isActive={key === selectedKey}
              onLayout={key === selectedKey ? centerChip : undefined}
              onPress={() => onSelect(key)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
