import type { ReactElement } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { useThemeColors } from '@core/theme';

const THUMB_COLOR = '#FFFFFF';

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function Switch({ label, ...props }: SwitchProps): ReactElement {
  const colors = useThemeColors();

  return (
    <NativeSwitch
      // The native switch ignores aria-label, and on iOS aligns itself to flex-start.
      accessibilityLabel={label}
      style={{ alignSelf: 'center' }}
      thumbColor={THUMB_COLOR}
      trackColor={{ false: colors['panel-muted'], true: colors.accent }}
      {...props}
    />
  );
}
