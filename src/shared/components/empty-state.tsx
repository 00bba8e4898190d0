import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppLogo } from './app-logo';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  /** Defaults to the app logo. */
  icon?: LucideIcon;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center px-6 py-8">
      {icon ? (
        <View className="h-[72px] w-[72px] items-center justify-center rounded-3xl bg-elevated">
          <Icon source={icon} color="muted" size={32} />
        </View>
      ) : (
        <AppLogo />
      )}
      <Text variant="heading" role="heading" className="mt-4 max-w-[280px] text-center">
        {title}
      </Text>
      <Text className="mt-2 max-w-[300px] text-center text-muted">{message}</Text>
      {action && <View className="mt-5">{action}</View>}
    </View>
  );
}

export function ReadErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      icon={TriangleAlert}
      title="Couldn't read your log"
      message="Nothing has been changed or deleted."
      action={<Button label="Retry" className="px-10" onPress={() => onRetry()} />}
    />
  );
}
