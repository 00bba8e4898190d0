import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '../utils';
import { Text } from './text';

const VARIANT_STYLES = {
  gold: { container: 'bg-gold', text: 'text-accent-foreground' },
  neutral: { container: 'bg-elevated', text: 'text-muted' },
};

interface BadgeProps {
  label: string;
  variant: keyof typeof VARIANT_STYLES;
}

export function Badge({ label, variant }: BadgeProps): ReactElement {
  const styles = VARIANT_STYLES[variant];

  return (
    <View className={mergeClassNames('rounded-md px-1.5 py-0.5', styles.container)}>
      <Text
        variant="caption"
        className={mergeClassNames('font-body-bold text-[11px]', styles.text)}
      >
        {label}
      </Text>
    </View>
  );
}
