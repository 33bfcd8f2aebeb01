import { focusManager, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { createPersistOptions } from './cachePersistence';

const STALE_TIME_MS = 60_000;

function createQueryClient(): QueryClient {
  // With networkMode 'always', an offline call fails at once. The default would pause it, leaving
  // a query on its skeleton and sending a write long after the user has moved on.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        // Garbage collection would also remove a query from the stored cache.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Provides the query cache, stores it on the device, and refetches stale data on foregrounding. */
export function QueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      focusManager.setFocused(status === 'active');
    });
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
