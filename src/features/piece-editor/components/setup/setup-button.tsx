import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { Icon, Text, Touchable } from '@shared/components';

import { formatSetupLabel } from '../../domain/setup-selection';
import { useFormSelector } from '../../hooks/use-editor';

export function SetupButton({ onPress }: { onPress: () => void }): ReactElement {
  const label = useFormSelector(formatSetupLabel);

  return (
    <Touchable
      aria-label={`${label}, change setup`}
      hitSlop={2}
      className="h-10 shrink flex-row items-center gap-1 rounded-full border border-accent bg-accent-subtle pl-4 pr-3"
      onPress={onPress}
    >
      <Text variant="rowTitle" numberOfLines={1} className="shrink text-[18px] text-accent-text">
        {label}
      </Text>
      <Icon source={ChevronDown} color="accent-text" size={16} />
    </Touchable>
  );
}
