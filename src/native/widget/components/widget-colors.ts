import type { HexColor } from 'react-native-android-widget';

import type { ColorName } from '@core/theme';
import colorTokens from '@core/theme/color-tokens.json';

/** The widget is dark in both schemes. The cast narrows hex values that JSON types as `string`. */
export const WIDGET_COLORS = colorTokens.dark as Record<ColorName, HexColor>;
