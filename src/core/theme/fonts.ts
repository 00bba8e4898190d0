import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import type { TextStyle } from 'react-native';

import fontFamilies from './font-families.json';

export const FONT_FAMILIES = fontFamilies;

/** Each weight is registered as its own family, so one name works on iOS and Android. */
export const FONT_ASSETS = {
  [fontFamilies.body]: Barlow_500Medium,
  [fontFamilies['body-semibold']]: Barlow_600SemiBold,
  [fontFamilies['body-bold']]: Barlow_700Bold,
  [fontFamilies.display]: BarlowSemiCondensed_600SemiBold,
  [fontFamilies['display-bold']]: BarlowSemiCondensed_700Bold,
};

/** A style object, because NativeWind ignores the equivalent class on iOS and Android. */
export const TABULAR_NUMERALS: TextStyle = { fontVariant: ['tabular-nums'] };

/** The `maxFontSizeMultiplier` of text in fixed-size cells, keys and table columns. */
export const MAX_FIXED_LAYOUT_FONT_SCALE = 1.3;
