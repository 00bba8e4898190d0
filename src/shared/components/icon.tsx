import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, useThemeColors } from '@core/theme';

interface IconProps {
  source: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the surrounding control carries the accessible name. */
export function Icon({ source: Source, color = 'foreground', size = 22 }: IconProps): ReactElement {
  const colors = useThemeColors();

  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size} />
    </View>
  );
}
