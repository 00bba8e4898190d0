import Repeat from 'lucide-react-native/icons/repeat';
import Ruler from 'lucide-react-native/icons/ruler';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DISTANCE_PRESETS, TIME_PRESETS } from '@features/pieces';
import { Icon, SectionHeading, Text, Touchable } from '@shared/components';

import type { SetupSelection } from '../../domain/setup-selection';
import { PresetGrid } from './preset-grid';

const CUSTOM_SETUPS = [
  { kind: 'distance', label: 'Custom distance', icon: Ruler },
  { kind: 'time', label: 'Custom time', icon: Timer },
  { kind: 'interval', label: 'Intervals', icon: Repeat },
] as const;

interface SetupPickerProps {
  onSelect: (selection: SetupSelection) => void;
  /** Further sections, shown last. */
  children?: ReactNode;
}

export function SetupPicker({ onSelect, children }: SetupPickerProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <ScrollView>
      <View className="-mt-3 px-4" style={{ paddingBottom: insets.bottom + 20 }}>
        <SectionHeading title="Distance" />
        <PresetGrid presets={DISTANCE_PRESETS} onSelect={onSelect} />
        <SectionHeading title="Time" />
        <PresetGrid presets={TIME_PRESETS} onSelect={onSelect} />
        <SectionHeading title="Your own" />
        <View className="flex-row gap-2">
          {CUSTOM_SETUPS.map(({ kind, label, icon }) => (
            <Touchable
              key={kind}
              className="min-h-20 flex-1 items-center gap-1.5 rounded-[18px] border border-border bg-card px-1 pb-3 pt-4"
              onPress={() => onSelect(kind)}
            >
              <Icon source={icon} />
              <Text variant="rowTitle" className="text-center text-[14px]">
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
        {children}
      </View>
    </ScrollView>
  );
}
