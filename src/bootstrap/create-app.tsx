import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { type AppServices, ServicesContext } from '@core/services';
import { ToastHost } from '@shared/components';

import { AppLoader } from './app-loader';
import { createQueryClient } from './create-query-client';
import { ErrorBoundary } from './error-boundary';

/** Creates the root component. The splash screen stays until the list or an error is ready. */
export function createApp(services: AppServices): ComponentType {
  const queryClient = createQueryClient();
  void preventAutoHideAsync();

  return function App(): ReactElement {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <TrueSheetProvider>
              <ServicesContext value={services}>
                <QueryClientProvider client={queryClient}>
                  <StatusBar style="auto" />
                  <ErrorBoundary>
                    <AppLoader />
                  </ErrorBoundary>
                  <ToastHost />
                </QueryClientProvider>
              </ServicesContext>
            </TrueSheetProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
