import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Card, Icon, Text } from '@shared/components';
import { useIsNarrowLayout } from '@shared/hooks';
import { mergeClassNames } from '@shared/utils';

import type { ResultCaption } from '../domain';

/** The dark panel that echoes the erg's monitor. Its 1 px gaps draw the rules between cells. */
export function ResultPanel({ className, ...props }: ViewProps): ReactElement {
  return (
    <Card
      className={mergeClassNames('gap-px border-panel-border bg-panel-border', className)}
      {...props}
    />
  );
}

export function PanelRow(props: ViewProps): ReactElement {
  return <View className="flex-row gap-px" {...props} />;
}

interface PanelStatProps {
  label: string;
  value: string;
  className?: string;
}

export function PanelStat({ label, value, className }: PanelStatProps): ReactElement {
  const isNarrow = useIsNarrowLayout();

  return (
    <View accessible className={mergeClassNames('flex-1 bg-panel py-2.5 pl-4 pr-1', className)}>
      <Text variant="label" numberOfLines={1} adjustsFontSizeToFit className="text-panel-muted">
        {label}
      </Text>
      <Text
        variant="rowTitle"
        numberOfLines={1}
        adjustsFontSizeToFit
        className={mergeClassNames(
          'text-panel-foreground',
          isNarrow ? 'text-[18px]' : 'text-[22px]',
        )}
      >
        {value}
      </Text>
    </View>
  );
}

export function PanelCaption({ text, isPersonalBest }: ResultCaption): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      {isPersonalBest && <Icon source={Trophy} color="gold" size={16} />}
      <Text
        variant="caption"
        className={mergeClassNames(
          'shrink',
          isPersonalBest ? 'font-body-semibold text-gold' : 'text-panel-muted',
        )}
      >
        {text}
      </Text>
    </View>
  );
}
