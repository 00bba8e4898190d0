import { useColorScheme } from 'react-native';

import colorTokens from './color-tokens.json';

export type ColorName = keyof typeof colorTokens.light;
type ThemeColors = Record<ColorName, string>;

/** Returns the colors of the system scheme, for props that accept no class name. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === 'dark' ? colorTokens.dark : colorTokens.light;
}
