import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { Icon, Text } from '@shared/components';
import { useAnnouncement } from '@shared/hooks';

import { formatPersonalBestMargin, formatResult, getPreset, type PersonalBest } from '../domain';

interface PersonalBestBannerProps {
  personalBest: PersonalBest;
  accessory?: ReactNode;
}

export function PersonalBestBanner({
  personalBest,
  accessory,
}: PersonalBestBannerProps): ReactElement {
  const { presetKey, piece } = personalBest;
  const title = `New PB for ${getPreset(presetKey).label}`;
  const subtitle = `${formatResult(piece)} · ${formatPersonalBestMargin(personalBest)}`;

  useAnnouncement(`${title}, ${subtitle}`);

  return (
    <Animated.View entering={FadeInUp.duration(260)}>
      <View className="min-h-14 flex-row items-center gap-3 rounded-[20px] bg-gold px-4 py-2">
        <Icon source={Trophy} color="accent-foreground" />
        <View className="flex-1">
          <Text className="font-body-bold text-[17px] text-accent-foreground">{title}</Text>
          <Text variant="caption" className="text-accent-foreground">
            {subtitle}
          </Text>
        </View>
        {accessory}
      </View>
    </Animated.View>
  );
}
