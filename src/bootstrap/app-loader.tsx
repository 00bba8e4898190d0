import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { UnsupportedSchemaError } from '@core/database';
import { useServices } from '@core/services';
import { PieceRepositoryContext } from '@features/pieces';
import { WidgetSynchronizer } from '@features/widget';

import { AppNavigator } from './app-navigator';
import { ErrorScreen } from './error-screen';
import { initializeApp } from './initialize-app';

function getStartupErrorMessage(error: Error): string {
  if (error instanceof UnsupportedSchemaError) {
    return 'It was saved by a newer version of Ergslate. Update the app to open it. Nothing has been deleted.';
  }
  return 'Nothing has been deleted. If your phone is low on storage, free some space and try again.';
}

/** Renders nothing, behind the splash screen, until initialization succeeds or fails. */
export function AppLoader(): ReactElement | null {
  const services = useServices();
  const {
    data: repository,
    error,
    refetch,
  } = useQuery({
    queryKey: ['initialization'],
    queryFn: () => initializeApp(services),
  });

  if (error) {
    return (
      <ErrorScreen
        title="Couldn't open your log"
        message={getStartupErrorMessage(error)}
        onRetry={refetch}
      />
    );
  }
  if (!repository) {
    return null;
  }
  return (
    <PieceRepositoryContext value={repository}>
      <AppNavigator />
      <WidgetSynchronizer />
    </PieceRepositoryContext>
  );
}
