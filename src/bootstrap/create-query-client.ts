import { QueryCache, QueryClient } from '@tanstack/react-query';

import { logError } from '@core/logging';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => logError(`Query ${query.queryHash} failed`, error),
    }),
    defaultOptions: {
      queries: {
        // The default mode pauses while the device is offline.
        networkMode: 'always',
        retry: false,
        // Only this app writes the database, and each write invalidates the queries.
        staleTime: Infinity,
        // A reopened screen reads again instead of first showing an outdated result.
        gcTime: 0,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
