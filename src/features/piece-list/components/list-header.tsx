import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import Settings from 'lucide-react-native/icons/settings';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@core/navigation';
import { type FilterTotals, formatDistance } from '@features/pieces';
import { IconButton, Text } from '@shared/components';
import { formatCount, groupThousands } from '@shared/utils';

const DESTINATIONS = [
  { routeName: 'PersonalBestBoard', label: 'Personal bests', icon: Trophy },
  { routeName: 'SplitTrend', label: 'Split trend', icon: ChartNoAxesColumnIncreasing },
  { routeName: 'Settings', label: 'Settings', icon: Settings },
] as const;

/** A no-break space, which keeps the subtitle's height until the totals arrive. */
const LINE_PLACEHOLDER = '\u00a0';

function formatTotals({ totalCount, matchCount, matchDistanceM }: FilterTotals): string {
  const totalText = formatCount(totalCount, 'piece');
  const countText =
    matchCount === totalCount ? totalText : `${groupThousands(matchCount)} of ${totalText}`;
  return matchCount === 0 ? countText : `${countText} · ${formatDistance(matchDistanceM)}`;
}

export function ListHeader({ totals }: { totals: FilterTotals | undefined }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <View className="pb-2 pl-5 pr-4 pt-3">
      <View className="flex-row items-center gap-2">
        <Text variant="title" role="heading" className="flex-1">
          Pieces
        </Text>
        {DESTINATIONS.map(({ routeName, label, icon }) => (
          <IconButton
            key={routeName}
            label={label}
            icon={icon}
            className="border border-border bg-card"
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </View>
      <Text variant="caption">{totals ? formatTotals(totals) : LINE_PLACEHOLDER}</Text>
    </View>
  );
}
