import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useThemeColors } from '@core/theme';

export function useNavigationTheme(): Theme {
  const colors = useThemeColors();
  const isDark = useColorScheme() === 'dark';

  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.foreground,
        background: colors.background,
        card: colors.background,
        text: colors.foreground,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [colors, isDark],
  );
}
