import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { useCurrentUserRefresh } from '@/modules/session/hooks/useCurrentUserRefresh';
import { persistTokenChanges, restoreToken } from '@/modules/session/lib/tokenPersistence';
import { expireSession, useSessionStore } from '@/modules/session/stores/sessionStore';
import { useShoppingListSync } from '@/modules/shopping-list/hooks/useShoppingListSync';
import { configureHttpClient } from '@/shared/lib/http/configureHttpClient';
import { useConnectivityMonitor } from '@/shared/lib/http/useConnectivityMonitor';
import { usePlatformServices, type PlatformServices } from '@/shared/lib/platform/platformServices';

import { hydrateStores } from './stores';
import { subscribeToAccountChanges } from './subscribeToAccountChanges';

async function initializeApp(services: PlatformServices): Promise<void> {
  configureHttpClient({
    apiUrl: services.apiUrl,
    getToken: () => useSessionStore.getState().token,
    onTokenRejected: expireSession,
  });
  await hydrateStores();
  await restoreToken(services);
}

/** The subscriptions that last as long as the app, whichever screen is open. */
function AppSubscriptions(): null {
  const services = usePlatformServices();
  const queryClient = useQueryClient();

  useEffect(() => persistTokenChanges(services), [services]);
  useEffect(() => subscribeToAccountChanges(queryClient), [queryClient]);
  useConnectivityMonitor();
  useCurrentUserRefresh();
  useShoppingListSync();
  return null;
}

/** Renders `children` once stored state has loaded, so no screen runs without the exclusions. */
export function StartupGate({ children }: PropsWithChildren) {
  const services = usePlatformServices();
  const isRestoringCache = useIsRestoring();
  const [isInitialized, setIsInitialized] = useState(false);

  useEffect(() => {
    if (!isInitialized) void initializeApp(services).then(() => setIsInitialized(true));
  }, [isInitialized, services]);

  if (!isInitialized || isRestoringCache) return null;
  return (
    <>
      <AppSubscriptions />
      {children}
    </>
  );
}
