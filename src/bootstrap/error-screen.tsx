import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { ScrollView } from 'react-native';

import { Button, EmptyState } from '@shared/components';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps): ReactElement {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <ScrollView className="bg-background" contentContainerClassName="grow py-12">
      <EmptyState
        title={title}
        message={message}
        action={<Button label="Retry" className="px-10" onPress={() => onRetry()} />}
      />
    </ScrollView>
  );
}
