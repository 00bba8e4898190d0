import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, TouchableRow } from '@shared/components';
import { mergeClassNames } from '@shared/utils';

interface OptionRowProps {
  label: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <TouchableRow
      role="radio"
      aria-checked={isSelected}
      className={mergeClassNames('min-h-[52px]', isSelected && 'bg-accent-subtle')}
      onPress={onPress}
    >
      <Text
        variant="strong"
        className={mergeClassNames('flex-1', isSelected && 'text-accent-text')}
      >
        {label}
      </Text>
      <Text variant="caption">{description}</Text>
      <View className="w-5">
        {isSelected && <Icon source={Check} color="accent-text" size={20} />}
      </View>
    </TouchableRow>
  );
}
