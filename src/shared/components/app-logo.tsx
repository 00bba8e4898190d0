import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import logoImage from '../../../assets/icon.png';

const LOGO_SIZE = 88;

export function AppLogo(): ReactElement {
  return (
    <View aria-hidden className="overflow-hidden rounded-3xl border border-panel-border">
      <Image source={logoImage} style={{ width: LOGO_SIZE, height: LOGO_SIZE }} />
    </View>
  );
}
