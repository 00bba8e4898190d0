export { type ColorName, useThemeColors } from './colors';
export { FONT_ASSETS, FONT_FAMILIES, MAX_FIXED_LAYOUT_FONT_SCALE, TABULAR_NUMERALS } from './fonts';
